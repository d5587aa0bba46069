import pytest

from tests.dashboard.helpers import count_list_rows, get_counts, get_dashboard
from tests.factories import CustomerUserFactory, DraftFactory, EquipmentFactory, ReportFactory


def test_rows_of_other_customers_are_excluded(customer_user):
    ReportFactory(job__equipment__next_service_date="2027-01-20")

    assert get_dashboard(customer_user) == {
        "role": "customer",
        "equipmentByStatus": [],
        "dueSoonCount": 0,
        "nextDueEquipment": [],
        "latestReports": [],
    }


def test_equipment_counts_match_lists(customer_user):
    expected_counts = {"running": 4, "under_service": 3, "down": 2, "decommissioned": 1}
    for status, count in expected_counts.items():
        EquipmentFactory.create_batch(count, customer=customer_user.customer, status=status)

    assert get_counts(get_dashboard(customer_user)["equipmentByStatus"]) == expected_counts
    for status, count in expected_counts.items():
        assert count_list_rows(customer_user, f"/equipment?status={status}") == count


@pytest.mark.parametrize(
    ("now", "next_service_date", "status", "expected_count"),
    [
        ("2027-01-10T23:59:59+05:30", "2027-02-10", "running", 0),
        ("2027-01-11T00:00:00+05:30", "2027-02-10", "running", 1),
        ("2027-01-11T23:59:59+05:30", "2027-02-11", "running", 0),
        ("2027-01-11T12:00:00+05:30", "2026-06-01", "down", 1),
        ("2027-01-11T12:00:00+05:30", "2027-01-20", "decommissioned", 0),
        ("2027-01-11T12:00:00+05:30", None, "running", 0),
    ],
)
def test_due_soon_count_matches_list(
    clock, customer_user, now, next_service_date, status, expected_count
):
    clock.move_to(now)
    EquipmentFactory(
        customer=customer_user.customer, next_service_date=next_service_date, status=status
    )

    assert get_dashboard(customer_user)["dueSoonCount"] == expected_count
    assert count_list_rows(customer_user, "/equipment?isDueSoon=true") == expected_count


def test_next_due_equipment_is_the_three_earliest(customer_user):
    for day in ["2027-01-25", "2027-01-02", "2027-02-01", "2027-01-15"]:
        EquipmentFactory(customer=customer_user.customer, next_service_date=day)

    rows = get_dashboard(customer_user)["nextDueEquipment"]

    assert [row["nextServiceDate"] for row in rows] == ["2027-01-02", "2027-01-15", "2027-01-25"]


def test_latest_reports_are_the_five_newest(customer_user):
    equipment = EquipmentFactory(customer=customer_user.customer)
    DraftFactory(job__equipment=equipment)
    for day in [3, 1, 6, 2, 5, 4]:
        ReportFactory(job__equipment=equipment, number=day, submitted_at=f"2027-01-0{day}T10:00Z")

    reports = get_dashboard(customer_user)["latestReports"]

    assert [report["number"] for report in reports] == [6, 5, 4, 3, 2]


def test_unconfirmed_customer_gets_equipment_without_reports():
    user = CustomerUserFactory(is_link_confirmed=False)
    ReportFactory(job__equipment__customer=user.customer)

    dashboard = get_dashboard(user)

    assert dashboard["equipmentByStatus"] == [{"status": "running", "count": 1}]
    assert dashboard["latestReports"] == []
