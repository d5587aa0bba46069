import re
from decimal import Decimal

from django.core.exceptions import ValidationError

from plenum.data_import.parsing.cells import SCIENTIFIC_NOTATION, Cell, parse_text

MAX_HOURS = Decimal("999999.99")
UNIT_SUFFIX = re.compile(r" ?(h|hrs?|hours?)\.?$", re.IGNORECASE)
# 5.200 is 5.2 with a decimal point and 5200 with a grouping point.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}\.\d{3}")
# Groups have three digits, or two in the Indian system: 1,25,000.
DECIMAL_POINT_NUMBER = re.compile(r"(\d+|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d*))?")
DECIMAL_COMMA_NUMBER = re.compile(r"(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})")


def parse_hours(cell: Cell) -> Decimal:
    text = parse_text(cell)
    if text.startswith(("-", "−")):
        raise ValidationError(f"“{text}” is negative. Running hours start at 0.")
    hours = Decimal(text) if isinstance(cell, int | float) else parse_number(text)
    if hours > MAX_HOURS:
        raise ValidationError(f"“{text}” is too large. Running hours go up to 999,999.")
    return round(hours, 2)


def parse_number(text: str) -> Decimal:
    number_text = UNIT_SUFFIX.sub("", text).lstrip("'+")
    if SCIENTIFIC_NOTATION.fullmatch(number_text):
        return Decimal(number_text.replace(",", "."))
    if AMBIGUOUS_NUMBER.fullmatch(number_text):
        raise ValidationError(
            f"“{text}” could mean {number_text.replace('.', '')} or {float(number_text):g}."
            " Write it without the point, or with at most two decimals."
        )
    for pattern in [DECIMAL_POINT_NUMBER, DECIMAL_COMMA_NUMBER]:
        if match := pattern.fullmatch(number_text):
            integer_digits = re.sub(r"\D", "", match[1])
            return Decimal(f"{integer_digits}.{match[2] or 0}")
    raise ValidationError(f"“{text}” isn’t a number of hours.")
