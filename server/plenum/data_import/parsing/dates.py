import re
import time
from contextlib import suppress
from datetime import date, timedelta

from django.core.exceptions import ValidationError
from django.utils import timezone

from plenum.core.serializers import MAX_YEAR, MIN_YEAR
from plenum.data_import.parsing.cells import Cell, parse_text

# Formats apply after every separator has become a space.
DATE_FORMATS = [
    *(f"%d {month} {year}" for month in ["%m", "%b", "%B"] for year in ["%Y", "%y"]),
    "%Y %m %d",
    "%b %d %Y",
    "%B %d %Y",
]
MONTH_FIRST_FORMATS = ["%m %d %Y", "%m %d %y"]
TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|[+-]\d\d:?\d\d)?$")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
COMPACT_ISO_DATE = re.compile(r"^((?:19|20)\d\d)([01]\d)([0-3]\d)$")
# A date cell that lost its format shows the number of days since SPREADSHEET_EPOCH.
DAY_NUMBER = re.compile(r"([2-5]\d{4})(\.\d+)?")
SPREADSHEET_EPOCH = date(1899, 12, 30)


def parse_date(cell: Cell) -> date:
    text = parse_text(cell)
    if day_number := DAY_NUMBER.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(day_number[1]))
    parsed_date = match_date_formats(text, DATE_FORMATS)
    if parsed_date and MIN_YEAR <= parsed_date.year <= MAX_YEAR:
        return parsed_date
    if not parsed_date and match_date_formats(text, MONTH_FIRST_FORMATS):
        raise ValidationError(
            f"“{text}” has the month first. Write every date in this column with the day first,"
            " like 25/04/2021."
        )
    raise ValidationError(f"“{text}” isn’t a date. Write day, month and year, like 25/04/2021.")


def parse_past_date(cell: Cell) -> date:
    parsed_date = parse_date(cell)
    if parsed_date > timezone.localdate():
        raise ValidationError(f"“{parse_text(cell)}” is in the future.")
    return parsed_date


def match_date_formats(text: str, date_formats: list[str]) -> date | None:
    date_text = ORDINAL_SUFFIX.sub("", TIME_SUFFIX.sub("", text.lower()))
    parts = re.findall(r"\d+|[^\W\d]+", COMPACT_ISO_DATE.sub(r"\1 \2 \3", date_text))
    spaced_text = " ".join("sep" if part == "sept" else part for part in parts)
    for date_format in date_formats:
        with suppress(ValueError):
            return date(*time.strptime(spaced_text, date_format)[:3])
    return None
