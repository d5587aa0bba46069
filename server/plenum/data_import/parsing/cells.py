"""Parsers for text cells. Each takes a non-blank cell and raises ValidationError."""

import re
import unicodedata
from datetime import date

from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator

from plenum.core.mobile import normalize_mobile_number
from plenum.customers.tax_id import normalize_tax_id
from plenum.equipment.models import EquipmentStatus

Cell = str | int | float | date

# Spreadsheets keep 15 significant digits of a number.
SMALLEST_ROUNDED_NUMBER = 10**15
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d\d", re.IGNORECASE)
# '004512 and ="004512" are the two ways to mark digits as text in a CSV file.
TEXT_MARKER = re.compile(r"""^(?:'(\+?[\d ]+)|="(.*)")$""")
INVISIBLE_CHARACTERS = re.compile("[\x00\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")


class FormulaError(str):
    """The value of a cell whose formula failed, such as #REF!."""


def clean_text(text: str) -> str:
    """Return text in NFC form, trimmed, with LF, plain spaces and no invisible characters."""
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return re.sub(r"\r\n?", "\n", visible_text).replace("\N{NO-BREAK SPACE}", " ").strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(clean_text(text).split())


def parse_multiline_text(cell: Cell) -> str:
    return f"{cell:%d/%m/%Y}" if isinstance(cell, date) else clean_text(str(cell))


def parse_text(cell: Cell) -> str:
    return " ".join(parse_multiline_text(cell).split())


def parse_identifier(cell: Cell) -> str:
    """Parse text in which every digit matters, rejecting a value that a spreadsheet converted."""
    text = TEXT_MARKER.sub(r"\1\2", parse_text(cell))
    remedy = "Format the column as Text and type the value again."
    if isinstance(cell, date):
        raise ValidationError(f"The spreadsheet turned this into the date {text}. {remedy}")
    is_rounded = not isinstance(cell, str) and cell >= SMALLEST_ROUNDED_NUMBER
    if is_rounded or SCIENTIFIC_NOTATION.fullmatch(text):
        raise ValidationError(f"The spreadsheet rounded this to {text}. {remedy}")
    return text


def parse_tax_id(cell: Cell) -> str:
    return normalize_tax_id(parse_identifier(cell))


def parse_mobile(cell: Cell) -> str:
    text = parse_identifier(cell)
    try:
        # A column formatted as a number is saved as 9800000001.00 or 9,800,000,001.
        return normalize_mobile_number(re.sub(r"^([\d,]+)[.,]00?$", r"\1", text).replace(",", ""))
    except ValidationError as error:
        raise ValidationError(f"“{text}” isn’t one valid mobile number.") from error


def parse_email(cell: Cell) -> str:
    text = parse_text(cell)
    try:
        EmailValidator()(text)
    except ValidationError as error:
        raise ValidationError(f"“{text}” isn’t one valid email address.") from error
    return text.lower()


def parse_status(cell: Cell) -> str:
    text = parse_text(cell)
    status = re.sub(r"[ -]", "_", text.lower())
    if status not in EquipmentStatus.values:
        labels = ", ".join(map(str, EquipmentStatus.labels))
        raise ValidationError(f"“{text}” isn’t a status. Use one of: {labels}.")
    return status
