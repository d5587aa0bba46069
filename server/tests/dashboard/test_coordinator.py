from uuid import uuid4

import pytest

from tests.api import authenticate_client
from tests.dashboard.helpers import count_list_rows, get_counts, get_dashboard
from tests.factories import DraftFactory, EquipmentFactory, JobFactory, ReportFactory


def get_week_counts(coordinator):
    return get_counts(get_dashboard(coordinator)["reportsByWeek"], "weekStart")


def get_job_counts(coordinator):
    return get_counts(get_dashboard(coordinator)["jobsByGroup"], "jobGroup")


def test_open_query_count_matches_list(coordinator, customer_user):
    query_ids = [str(uuid4()) for _ in range(3)]
    for query_id in query_ids:
        body = {"id": query_id, "subject": "Oil leak", "message": "Oil leaks under the unit."}
        authenticate_client(customer_user).post("/queries", body)
    authenticate_client(coordinator).post(f"/queries/{query_ids[0]}/close")

    assert get_dashboard(coordinator)["openQueryCount"] == 2
    assert count_list_rows(coordinator, "/queries?status=open") == 2


@pytest.mark.parametrize(
    ("group", "expected_count"), [("unassigned", 1), ("assigned", 2), ("in_progress", 3)]
)
def test_open_job_count_matches_list(coordinator, group, expected_count):
    JobFactory(engineer=None)
    JobFactory.create_batch(2, scheduled_at="2026-01-01T10:00Z")
    JobFactory.create_batch(3, status="in_progress")

    assert get_job_counts(coordinator)[group] == expected_count
    assert count_list_rows(coordinator, f"/jobs?group={group}") == expected_count


@pytest.mark.parametrize("status", ["submitted", "cancelled"])
@pytest.mark.parametrize(
    ("closed_at", "expected_count"),
    [("2026-12-12T23:59:59+05:30", 0), ("2026-12-13T00:00:00+05:30", 1)],
)
def test_closed_job_is_counted_for_30_days(coordinator, status, closed_at, expected_count):
    JobFactory(status=status, closed_at=closed_at)

    assert get_job_counts(coordinator)[status] == expected_count
    assert count_list_rows(coordinator, f"/jobs?group={status}&isRecent=true") == expected_count


def test_weeks_without_submitted_reports_are_zero(coordinator):
    DraftFactory()

    assert list(get_week_counts(coordinator).items()) == [
        ("2026-11-23", 0),
        ("2026-11-30", 0),
        ("2026-12-07", 0),
        ("2026-12-14", 0),
        ("2026-12-21", 0),
        ("2026-12-28", 0),
        ("2027-01-04", 0),
        ("2027-01-11", 0),
    ]


@pytest.mark.parametrize(
    ("now", "expected_week"),
    [("2027-01-10T23:59:59+05:30", "2027-01-04"), ("2027-01-11T00:00:00+05:30", "2027-01-11")],
)
def test_current_week_starts_on_monday_at_local_midnight(clock, coordinator, now, expected_week):
    clock.move_to(now)

    assert list(get_week_counts(coordinator))[-1] == expected_week


@pytest.mark.parametrize(
    ("submitted_at", "expected_counts"),
    [
        ("2026-11-22T23:59:59+05:30", [0, 0, 0, 0, 0, 0, 0, 0]),
        ("2026-11-23T00:00:00+05:30", [1, 0, 0, 0, 0, 0, 0, 0]),
        ("2027-01-01T00:00:00+05:30", [0, 0, 0, 0, 0, 1, 0, 0]),
        ("2027-01-10T23:59:59+05:30", [0, 0, 0, 0, 0, 0, 1, 0]),
        ("2027-01-11T00:00:00+05:30", [0, 0, 0, 0, 0, 0, 0, 1]),
    ],
)
def test_week_counts_match_lists(coordinator, submitted_at, expected_counts):
    ReportFactory(submitted_at=submitted_at)

    week_counts = get_week_counts(coordinator)
    row_counts = [count_list_rows(coordinator, f"/reports?weekStart={day}") for day in week_counts]

    assert list(week_counts.values()) == row_counts == expected_counts


def test_week_boundary_follows_daylight_saving(clock, coordinator, settings):
    clock.move_to("2027-03-30T12:00:00+01:00")
    settings.TIME_ZONE = "Europe/London"
    ReportFactory(submitted_at="2027-03-21T23:30:00+00:00")
    ReportFactory(submitted_at="2027-03-29T00:30:00+01:00")

    assert list(get_week_counts(coordinator).values())[-3:] == [1, 0, 1]


def test_equipment_of_all_customers_is_counted(coordinator):
    EquipmentFactory.create_batch(2, status="down")

    assert get_counts(get_dashboard(coordinator)["equipmentByStatus"]) == {"down": 2}
    assert count_list_rows(coordinator, "/equipment?status=down") == 2
