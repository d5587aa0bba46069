"""XLSX stores a character that XML cannot hold as _xHHHH_. openpyxl leaves that to its caller."""

import re

# The last alternative is the underscore of text that already looks like an escape sequence.
UNSAFE_CHARACTER = re.compile("[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4}_)")
ESCAPE_SEQUENCE = re.compile("_x(00[01][0-9A-Fa-f]|005[Ff]|FFF[EF])_")


def escape_text(text: str) -> str:
    return UNSAFE_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", text)


def unescape_text(text: str) -> str:
    return ESCAPE_SEQUENCE.sub(lambda match: chr(int(match[1], 16)), text)
