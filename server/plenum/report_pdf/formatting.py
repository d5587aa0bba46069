"""Formats values as the app does."""

import unicodedata
from datetime import datetime
from decimal import Decimal

from django.utils import dateformat, numberformat, timezone

from plenum.reports.models import ChecklistResult, ParameterReading, ServiceReport

INDIAN_DIGIT_GROUPING = (3, 2, 0)
CONTROL_CATEGORY = "Cc"
NO_FINDINGS_TEXT = "No readings or checks flagged"


def format_line(text: str) -> str:
    """Return text as one line, with each run of whitespace or control characters as one space."""
    characters = (
        " " if unicodedata.category(character) == CONTROL_CATEGORY else character
        for character in text
    )
    return " ".join("".join(characters).split())


def format_address(address: str) -> str:
    lines = (line.strip(" ,") for line in address.splitlines())
    return ", ".join(line for line in lines if line)


def format_number(value: float | Decimal) -> str:
    text = numberformat.format(
        Decimal(str(round(value, 6))).normalize(),
        decimal_sep=".",
        grouping=INDIAN_DIGIT_GROUPING,
        thousand_sep=",",
        force_grouping=True,
    )
    return text.replace("-", "−")


def format_range(reading: ParameterReading) -> str:
    minimum, maximum, unit = reading["min"], reading["max"], reading["unit"]
    if minimum is not None and maximum is not None:
        return f"{format_number(minimum)} to {format_number(maximum)} {unit}"
    if maximum is not None:
        return f"Up to {format_number(maximum)} {unit}"
    if minimum is not None:
        return f"At least {format_number(minimum)} {unit}"
    return "No set range"


def format_timestamp(timestamp: datetime | None) -> str:
    return dateformat.format(timezone.localtime(timestamp), "j M Y, H:i T") if timestamp else ""


def format_location(report: ServiceReport) -> str:
    if report.lat is None or report.lng is None:
        return "Location not captured"
    return f"Location {report.lat:.4f}, {report.lng:.4f}"


def format_findings(report: ServiceReport) -> str:
    """Return the counts of flagged readings and checks, or an empty string if there are none."""
    results = [entry["result"] for entry in report.checklist]
    out_of_range_count = sum(reading["out_of_range"] for reading in report.parameters)
    findings = [
        (out_of_range_count, "reading out of range", "readings out of range"),
        (results.count(ChecklistResult.FAILED), "check failed", "checks failed"),
        (
            results.count(ChecklistResult.ATTENTION),
            "check needs attention",
            "checks need attention",
        ),
    ]
    return ", ".join(
        f"{count} {singular if count == 1 else plural}"
        for count, singular, plural in findings
        if count
    )


def format_file_name(report: ServiceReport) -> str:
    return f"Service-report-{report.number}.pdf"
