from datetime import datetime, timedelta

import pytest

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory, EquipmentFactory

# The UTC date is still 10 January.
NOW = datetime.fromisoformat("2027-01-11T02:00+05:30")


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def build_reading(days_ago, hours, source="report"):
    return {"recorded_at": NOW - timedelta(days=days_ago), "running_hours": hours, "source": source}


def build_correction(days_ago, previous_hours, hours):
    return {**build_reading(days_ago, hours, "correction"), "previous_hours": previous_hours}


def get_forecast(readings, **equipment_fields):
    equipment = EquipmentFactory(**equipment_fields)
    for reading in readings:
        equipment.hours_readings.create(**reading)
    client = authenticate_client(CoordinatorFactory())
    return client.get(f"/equipment/{equipment.id}/hours-forecast").json()


TEN_HOURS_A_DAY = [build_reading(190, 4100, "registration"), build_reading(100, 5000)]


def test_forecast_extends_the_average_from_the_latest_reading():
    assert get_forecast(TEN_HOURS_A_DAY, next_service_date="2027-01-31") == {
        "estimatedOn": "2027-01-11",
        "hoursPerDay": 10,
        "hoursToday": 6000,
        "hoursAtNextService": 6200,
        "isLatestReadingIgnored": False,
    }


def test_average_is_weighted_by_days():
    forecast = get_forecast([*TEN_HOURS_A_DAY, build_reading(90, 5200)])

    assert forecast["hoursPerDay"] == 11


def test_estimate_uses_the_unrounded_average():
    forecast = get_forecast([build_reading(330, 0), build_reading(300, 100)])

    assert (forecast["hoursPerDay"], forecast["hoursToday"]) == (3.3, 1100)


@pytest.mark.parametrize("readings", [[], [build_reading(30, 5000)]])
def test_no_forecast_from_fewer_than_two_readings(readings):
    forecast = get_forecast(readings)

    assert (forecast["hoursPerDay"], forecast["hoursToday"]) == (None, None)


@pytest.mark.parametrize(
    ("elapsed_days", "added_hours", "expected_hours_per_day"),
    [
        pytest.param(0, 0, None, id="same instant"),
        pytest.param(6.99, 70, None, id="under a week"),
        pytest.param(7, 70, 10, id="a week"),
        pytest.param(10, 0, 0, id="idle"),
        pytest.param(10, 240, 24, id="never stopped"),
        pytest.param(10, 264, 24, id="at the tolerance"),
        pytest.param(10, 265, None, id="beyond the tolerance"),
        pytest.param(10, -1, None, id="decreasing"),
    ],
)
def test_average_of_one_interval(elapsed_days, added_hours, expected_hours_per_day):
    readings = [build_reading(elapsed_days, 5000), build_reading(0, 5000 + added_hours)]

    assert get_forecast(readings)["hoursPerDay"] == expected_hours_per_day


@pytest.mark.parametrize(
    ("later_readings", "expected_hours_today"),
    [
        pytest.param([build_reading(70, 53_000)], 6000, id="uncorrected typo"),
        pytest.param(
            [build_reading(70, 53_000), build_correction(70, 53_000, 5300)],
            6000,
            id="corrected typo",
        ),
        pytest.param(
            [build_reading(70, 5600), build_correction(70, 5600, 5300)],
            6000,
            id="possible value corrected down",
        ),
        pytest.param(
            [build_reading(70, 5030), build_correction(70, 5030, 5300)],
            6000,
            id="possible value corrected up",
        ),
        pytest.param(
            [
                build_reading(70, 53_000),
                build_correction(40, 53_000, 5300),
                build_reading(10, 5900),
            ],
            6000,
            id="typo corrected a month later",
        ),
        pytest.param(
            [
                build_reading(70, 53_000),
                build_reading(40, 53_000),
                build_reading(10, 53_000),
                build_correction(10, 53_000, 5900),
            ],
            6000,
            id="typo repeated by later reports",
        ),
        pytest.param(
            [build_reading(70, 5300), build_correction(60, 5300, 0)], 600, id="replaced meter"
        ),
        pytest.param(
            [
                build_reading(70, 5300),
                build_correction(60, 5300, 0),
                build_reading(40, 250),
                build_reading(10, 550),
            ],
            650,
            id="reports on a replaced meter",
        ),
        pytest.param([build_reading(10, 5100, "registration")], 5200, id="imported again"),
    ],
)
def test_average_stays_at_ten_hours_a_day(later_readings, expected_hours_today):
    forecast = get_forecast([*TEN_HOURS_A_DAY, *later_readings])

    assert (forecast["hoursPerDay"], forecast["hoursToday"]) == (10, expected_hours_today)


def test_impossible_latest_reading_is_flagged():
    forecast = get_forecast([*TEN_HOURS_A_DAY, build_reading(70, 53_000)])

    assert forecast["isLatestReadingIgnored"] is True


def test_only_the_latest_twelve_readings_count():
    latest_readings = [build_reading(10 * index, 5000 - 100 * index) for index in range(12)]

    assert get_forecast([build_reading(900, 0), *latest_readings])["hoursPerDay"] == 10


@pytest.mark.parametrize(
    ("next_service_date", "expected_hours"),
    [(None, None), ("2027-01-10", None), ("2027-01-11", 6000), ("2027-01-12", 6010)],
)
def test_next_service_is_estimated_unless_overdue(next_service_date, expected_hours):
    forecast = get_forecast(TEN_HOURS_A_DAY, next_service_date=next_service_date)

    assert forecast["hoursAtNextService"] == expected_hours


@pytest.mark.parametrize("status", ["down", "under_service", "decommissioned"])
def test_stopped_equipment_has_an_average_but_no_estimate(status):
    forecast = get_forecast(TEN_HOURS_A_DAY, status=status)

    assert (forecast["hoursPerDay"], forecast["hoursToday"]) == (10, None)
