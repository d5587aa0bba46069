from datetime import date

import pytest
import time_machine

from tests.api import count_statements
from tests.factories import CustomerFactory, EquipmentFactory, JobFactory, SiteFactory
from tests.planning.helpers import create_due_equipment


def list_serial_numbers(client, **parameters):
    sites = client.get("/planning/due-sites", parameters).json()["results"]
    return [equipment["serialNo"] for site in sites for equipment in site["equipment"]]


@pytest.mark.parametrize(
    ("due_in_days", "is_listed"), [(-400, True), (-1, True), (0, True), (30, True), (31, False)]
)
def test_equipment_is_listed_up_to_30_days_ahead(client, due_in_days, is_listed):
    create_due_equipment(due_in_days)

    assert bool(list_serial_numbers(client)) is is_listed


@pytest.mark.parametrize(
    ("now", "is_listed"), [("2026-01-01T18:29:00Z", False), ("2026-01-01T18:30:00Z", True)]
)
def test_period_advances_at_local_midnight(client, now, is_listed):
    EquipmentFactory(next_service_date=date(2026, 2, 1))

    with time_machine.travel(now):
        assert bool(list_serial_numbers(client)) is is_listed


def test_equipment_without_service_date_is_not_listed(client):
    EquipmentFactory(next_service_date=None)

    assert client.get("/planning/due-sites").json()["results"] == []


@pytest.mark.parametrize(
    ("status", "is_listed"), [("down", True), ("under_service", True), ("decommissioned", False)]
)
def test_only_decommissioned_status_hides_equipment(client, status, is_listed):
    create_due_equipment(status=status)

    assert bool(list_serial_numbers(client)) is is_listed


@pytest.mark.parametrize(
    ("job_type", "job_status", "is_listed"),
    [
        ("preventive", "assigned", False),
        ("preventive", "in_progress", False),
        ("preventive", "cancelled", True),
        ("preventive", "submitted", True),
        ("breakdown", "assigned", True),
    ],
)
def test_only_open_preventive_job_hides_equipment(client, job_type, job_status, is_listed):
    JobFactory(equipment=create_due_equipment(), type=job_type, status=job_status)

    assert bool(list_serial_numbers(client)) is is_listed


def test_equipment_is_ordered_by_customer_site_and_date(client):
    customer = CustomerFactory(company_name="Deccan")
    workshop = SiteFactory(customer=customer, label="Workshop")
    create_due_equipment(-9, serial_no="D", customer__company_name="Kaveri")
    create_due_equipment(5, serial_no="C", customer=customer, site=workshop)
    create_due_equipment(-5, serial_no="B", customer=customer, site=workshop)
    create_due_equipment(9, serial_no="A", customer=customer, site__label="Press shop")

    assert list_serial_numbers(client) == ["A", "B", "C", "D"]


def test_overdue_filter_excludes_today(client):
    create_due_equipment(-1, serial_no="YESTERDAY")
    create_due_equipment(0, serial_no="TODAY")

    assert list_serial_numbers(client, isOverdue=True) == ["YESTERDAY"]


def test_search_limits_equipment_within_a_site(client):
    first = create_due_equipment(serial_no="VS22-1")
    create_due_equipment(serial_no="VP5-2", customer=first.customer, site=first.site)

    assert list_serial_numbers(client, search="vs22") == ["VS22-1"]


def test_pages_list_each_site_of_a_customer_once(client):
    customer = CustomerFactory()
    site_ids = [str(create_due_equipment(customer=customer).site_id) for _ in range(16)]

    first_page = client.get("/planning/due-sites").json()
    second_page = client.get(first_page["next"]).json()

    sites = first_page["results"] + second_page["results"]
    assert sorted(site["id"] for site in sites) == sorted(site_ids)


def test_search_uses_at_most_6_statements(client):
    for _ in range(5):
        create_due_equipment()

    assert count_statements(lambda: client.get("/planning/due-sites?search=SN")) <= 6
