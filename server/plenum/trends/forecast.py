"""Estimates running hours from the average hours per day between meter readings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction
from itertools import pairwise

from django.utils import timezone

from plenum.equipment.models import Equipment, EquipmentStatus, HoursReading, ReadingSource

FORECAST_READING_COUNT = 12
MIN_MEASURED_DAYS = 7
MAX_HOURS_PER_DAY = 24
# A meter is read some time before its report is submitted, so equipment that never stops can
# show more running hours than have elapsed between two submissions.
READING_TOLERANCE_HOURS = 24
SECONDS_PER_DAY = 86_400


@dataclass(frozen=True)
class HoursForecast:
    estimated_on: date
    hours_per_day: Fraction | None = None
    hours_today: int | None = None
    hours_at_next_service: int | None = None
    is_latest_reading_ignored: bool = False


@dataclass(frozen=True)
class Interval:
    """The period between two consecutive readings."""

    start: HoursReading
    end: HoursReading

    @property
    def running_hours(self) -> Fraction:
        return Fraction(self.end.running_hours - self.start.running_hours)

    @property
    def elapsed_days(self) -> Fraction:
        elapsed_seconds = (self.end.recorded_at - self.start.recorded_at) // timedelta(seconds=1)
        return Fraction(elapsed_seconds, SECONDS_PER_DAY)

    @property
    def is_possible(self) -> bool:
        max_hours = self.elapsed_days * MAX_HOURS_PER_DAY + READING_TOLERANCE_HOURS
        return 0 <= self.running_hours <= max_hours


def calculate_forecast(equipment: Equipment) -> HoursForecast:
    today = timezone.localdate()
    latest_readings = equipment.hours_readings.order_by("-recorded_at", "-created_at")
    readings = list(latest_readings[:FORECAST_READING_COUNT])[::-1]
    hours_per_day = calculate_hours_per_day(readings)
    if hours_per_day is None:
        return HoursForecast(estimated_on=today)
    if equipment.status != EquipmentStatus.RUNNING:
        return HoursForecast(estimated_on=today, hours_per_day=round(hours_per_day, 1))

    baseline = find_baseline(readings)
    service_date = equipment.next_service_date
    return HoursForecast(
        estimated_on=today,
        hours_per_day=round(hours_per_day, 1),
        hours_today=estimate_hours(baseline, hours_per_day, today),
        hours_at_next_service=(
            estimate_hours(baseline, hours_per_day, service_date)
            if service_date and service_date >= today
            else None
        ),
        is_latest_reading_ignored=baseline != readings[-1],
    )


def calculate_hours_per_day(readings: Sequence[HoursReading]) -> Fraction | None:
    """Average the intervals that one meter measured and that no correction contradicts."""
    intervals = [
        interval
        for interval in build_intervals(readings)
        if interval.is_possible
        and interval.start.source != ReadingSource.CORRECTION
        and interval.end.source == ReadingSource.REPORT
        and not is_corrected(interval.start, readings)
        and not is_corrected(interval.end, readings)
    ]
    measured_days = sum(interval.elapsed_days for interval in intervals)
    if measured_days < MIN_MEASURED_DAYS:
        return None
    running_hours = sum(interval.running_hours for interval in intervals)
    return min(Fraction(running_hours, measured_days), Fraction(MAX_HOURS_PER_DAY))


def build_intervals(readings: Sequence[HoursReading]) -> list[Interval]:
    return [Interval(start, end) for start, end in pairwise(readings)]


def is_corrected(reading: HoursReading, readings: Sequence[HoursReading]) -> bool:
    return any(
        other.previous_hours == reading.running_hours and other.recorded_at >= reading.recorded_at
        for other in readings
    )


def find_baseline(readings: Sequence[HoursReading]) -> HoursReading:
    """Return the latest reading that a coordinator entered or that can follow the one before it."""
    for interval in reversed(build_intervals(readings)):
        if interval.is_possible or interval.end.source != ReadingSource.REPORT:
            return interval.end
    return readings[0]


def estimate_hours(baseline: HoursReading, hours_per_day: Fraction, day: date) -> int:
    elapsed_days = (day - timezone.localdate(baseline.recorded_at)).days
    return round(Fraction(baseline.running_hours) + hours_per_day * elapsed_days)
