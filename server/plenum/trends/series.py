"""Regroups the readings of the equipment's reports into one series per parameter."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile
from typing import TypedDict
from uuid import UUID

from plenum.reports.models import ParameterReading, ReportStatus, ServiceReport
from plenum.trends.drift import DriftDirection, find_drifts

TREND_REPORT_COUNT = 100

LATEST_REPORTS = ServiceReport.objects.filter(status=ReportStatus.SUBMITTED).order_by(
    "-submitted_at", "id"
)


class ReportRow(TypedDict):
    id: UUID
    submitted_at: datetime | None
    parameters: list[ParameterReading]


class TrendReading(ParameterReading):
    report_id: UUID
    submitted_at: datetime | None


@dataclass(frozen=True)
class Trend:
    key: str
    label: str
    unit: str
    min: float | None
    max: float | None
    readings: list[TrendReading]
    drift: DriftDirection | None
    has_unit_changed: bool


def build_trends(reports: Sequence[ReportRow]) -> list[Trend]:
    """Return the trends of reports, which are newest first, in the newest report's order."""
    drifts = find_drifts([report["parameters"] for report in reversed(reports)])
    direction_by_key = {drift["key"]: drift["direction"] for drift in drifts}
    readings_by_key: dict[str, list[TrendReading]] = defaultdict(list)
    for report in reports:
        for reading in report["parameters"]:
            readings_by_key[reading["key"]].append(
                {**reading, "report_id": report["id"], "submitted_at": report["submitted_at"]}
            )
    return [
        build_trend(readings, direction_by_key.get(key))
        for key, readings in readings_by_key.items()
    ]


def build_trend(readings: Sequence[TrendReading], drift: DriftDirection | None) -> Trend:
    """Return the trend since the last change of unit. `readings` is newest first."""
    latest = readings[0]
    comparable_readings = list(
        takewhile(lambda reading: reading["unit"] == latest["unit"], readings)
    )
    return Trend(
        key=latest["key"],
        label=latest["label"],
        unit=latest["unit"],
        min=latest["min"],
        max=latest["max"],
        readings=comparable_readings[::-1],
        drift=drift,
        has_unit_changed=len(comparable_readings) < len(readings),
    )
