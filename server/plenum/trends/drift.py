"""The drift rule: three changes in one direction that leave the range within two more visits."""

from collections import defaultdict
from collections.abc import Sequence
from fractions import Fraction
from itertools import pairwise
from typing import TypedDict

from django.db import models

from plenum.reports.models import ParameterReading

DRIFT_READING_COUNT = 4
# Exceeds DRIFT_READING_COUNT because a report can leave an optional parameter blank.
DRIFT_REPORT_COUNT = 6
PROJECTED_VISIT_COUNT = 2


class DriftDirection(models.TextChoices):
    RISING = "rising"
    FALLING = "falling"


class Drift(TypedDict):
    key: str
    label: str
    direction: DriftDirection


def find_drifts(parameter_lists: Sequence[Sequence[ParameterReading]]) -> list[Drift]:
    """Return the drifting parameters, given each report's `parameters`, oldest report first.

    Only the last DRIFT_REPORT_COUNT lists are read, so a longer history gives the same result.
    """
    readings_by_key: dict[str, list[ParameterReading]] = defaultdict(list)
    for parameters in parameter_lists[-DRIFT_REPORT_COUNT:]:
        for reading in parameters:
            readings_by_key[reading["key"]].append(reading)
    return [
        Drift(key=key, label=readings[-1]["label"], direction=direction)
        for key, readings in readings_by_key.items()
        if (direction := find_direction(readings[-DRIFT_READING_COUNT:]))
    ]


def find_direction(readings: Sequence[ParameterReading]) -> DriftDirection | None:
    """Project the mean change of `readings` and compare it with the latest reading's range."""
    if len(readings) < DRIFT_READING_COUNT or len({reading["unit"] for reading in readings}) > 1:
        return None

    values = [reading["value"] for reading in readings]
    is_rising = all(earlier < later for earlier, later in pairwise(values))
    is_falling = all(earlier > later for earlier, later in pairwise(values))

    minimum, maximum = readings[-1]["min"], readings[-1]["max"]
    if is_rising and maximum is not None and project_value(values) > convert_to_fraction(maximum):
        return DriftDirection.RISING
    if is_falling and minimum is not None and project_value(values) < convert_to_fraction(minimum):
        return DriftDirection.FALLING
    return None


def project_value(values: Sequence[float]) -> Fraction:
    first_value, last_value = convert_to_fraction(values[0]), convert_to_fraction(values[-1])
    mean_change = (last_value - first_value) / (len(values) - 1)
    return last_value + PROJECTED_VISIT_COUNT * mean_change


def convert_to_fraction(value: float) -> Fraction:
    """Return the decimal that was typed (0.1 is exactly 1/10), not its binary approximation."""
    return Fraction(str(value))
