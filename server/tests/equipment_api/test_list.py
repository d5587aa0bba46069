import pytest
import time_machine

from tests.api import authenticate_client, get_result_ids
from tests.factories import (
    CustomerUserFactory,
    EquipmentFactory,
    JobFactory,
    SalesEngineerFactory,
    UserFactory,
)


def test_customer_lists_only_own_equipment():
    equipment = EquipmentFactory()
    EquipmentFactory()

    response = authenticate_client(CustomerUserFactory(customer=equipment.customer)).get(
        "/equipment"
    )

    assert get_result_ids(response) == [str(equipment.id)]


def test_engineer_lists_equipment_of_jobs_that_are_not_cancelled():
    job = JobFactory()
    JobFactory(engineer=job.engineer, status="cancelled")
    JobFactory(equipment__customer=job.customer)

    response = authenticate_client(job.engineer).get("/equipment")

    assert get_result_ids(response) == [str(job.equipment_id)]


@pytest.mark.parametrize("user_factory", [UserFactory, SalesEngineerFactory])
def test_other_roles_get_403(user_factory):
    assert authenticate_client(user_factory()).get("/equipment").status_code == 403


@pytest.mark.parametrize("search", ["VS22-10482", " vs22 10482", "10482", "vayu", "kaveri"])
def test_search_matches_serial_model_and_customer(client, search):
    equipment = EquipmentFactory(
        serial_no="VS22-10482", product__model="Vayu S22", customer__company_name="Kaveri Textiles"
    )
    EquipmentFactory()

    assert get_result_ids(client.get("/equipment", {"search": search})) == [str(equipment.id)]


def test_site_filter(client):
    equipment = EquipmentFactory()
    EquipmentFactory(customer=equipment.customer)

    assert get_result_ids(client.get("/equipment", {"siteId": equipment.site_id})) == [
        str(equipment.id)
    ]


def test_status_filter(client):
    equipment = EquipmentFactory(status="under_service")
    EquipmentFactory(status="running")

    assert get_result_ids(client.get("/equipment?status=under_service")) == [str(equipment.id)]


def test_list_orders_stopped_equipment_first_then_by_service_date(client):
    EquipmentFactory(serial_no="A", status="decommissioned", next_service_date="2020-01-01")
    EquipmentFactory(serial_no="B", next_service_date="2027-03-01")
    EquipmentFactory(serial_no="C", next_service_date="2027-02-01")
    EquipmentFactory(serial_no="D", status="down", next_service_date="2027-04-01")

    rows = client.get("/equipment").json()["results"]

    assert [row["serialNo"] for row in rows] == ["D", "C", "B", "A"]


def test_cursor_returns_each_row_once(client):
    first = EquipmentFactory()
    EquipmentFactory.create_batch(
        54, customer=first.customer, site=first.site, product=first.product
    )

    first_page = client.get("/equipment")
    second_page = client.get(first_page.json()["next"])

    assert len({*get_result_ids(first_page), *get_result_ids(second_page)}) == 55
    assert second_page.json()["next"] is None


def test_equipment_of_inactive_product_stays_listed():
    equipment = EquipmentFactory(product__active=False)

    response = authenticate_client(CustomerUserFactory(customer=equipment.customer)).get(
        "/equipment"
    )

    assert get_result_ids(response) == [str(equipment.id)]


def test_status_counts_cover_only_visible_equipment():
    user = CustomerUserFactory()
    EquipmentFactory.create_batch(2, customer=user.customer, status="under_service")
    EquipmentFactory(status="down")

    response = authenticate_client(user).get("/equipment/status-counts")

    assert response.json() == [{"status": "under_service", "count": 2}]


def test_next_visit_is_earliest_open_job():
    job = JobFactory(scheduled_at="2027-01-11T10:00Z", engineer__name="Arjun Kale")
    JobFactory(equipment=job.equipment, scheduled_at="2027-01-12T10:00Z")
    JobFactory(equipment=job.equipment, scheduled_at="2027-01-10T10:00Z", status="cancelled")
    client = authenticate_client(CustomerUserFactory(customer=job.customer))

    response = client.get(f"/equipment/{job.equipment_id}")

    assert response.json()["nextVisit"]["engineerName"] == "Arjun Kale"


def test_specs_keep_their_spelling_and_order(client):
    equipment = EquipmentFactory(product__spec_rows=[["Power (kW)", "22"], ["air_flow", "130"]])

    specs = client.get(f"/equipment/{equipment.id}").json()["product"]["specs"]

    assert list(specs) == ["Power (kW)", "air_flow"]


@time_machine.travel("2021-01-01T02:00+05:30")
def test_due_soon_filter_includes_overdue_and_excludes_decommissioned(client):
    EquipmentFactory(serial_no="overdue", next_service_date="2020-06-01")
    EquipmentFactory(serial_no="day 30", next_service_date="2021-01-31")
    EquipmentFactory(serial_no="day 31", next_service_date="2021-02-01")
    EquipmentFactory(serial_no="no date")
    EquipmentFactory(status="decommissioned", next_service_date="2021-01-02")

    rows = client.get("/equipment?isDueSoon=true").json()["results"]

    assert [row["serialNo"] for row in rows] == ["overdue", "day 30"]


def test_serviceable_filter_excludes_decommissioned(client):
    equipment = EquipmentFactory(status="down")
    EquipmentFactory(status="decommissioned")

    assert get_result_ids(client.get("/equipment?isServiceable=true")) == [str(equipment.id)]
