import pytest

from tests.api import (
    assert_statement_denied,
    assume_user_identity,
    authenticate_client,
    execute_sql,
    get_errors,
)
from tests.factories import (
    CustomerUserFactory,
    EquipmentFactory,
    JobFactory,
    SiteFactory,
)


def edit_as_customer(equipment, body, **user_fields):
    user = CustomerUserFactory(**{"customer": equipment.customer, **user_fields})
    return authenticate_client(user).patch(f"/equipment/{equipment.id}", body)


def test_edit_changes_only_the_fields_sent(client):
    equipment = EquipmentFactory(notes="Gate 2", next_service_date="2027-03-01")

    row = client.patch(f"/equipment/{equipment.id}", {"status": "down"}).json()

    assert (row["status"], row["notes"], row["nextServiceDate"]) == ("down", "Gate 2", "2027-03-01")


def test_edit_moves_equipment_to_another_site(client):
    equipment = EquipmentFactory()
    site = SiteFactory(customer=equipment.customer, label="Workshop")

    response = client.patch(f"/equipment/{equipment.id}", {"siteId": site.id})

    assert response.json()["site"]["label"] == "Workshop"


def test_edit_rejects_site_of_other_customer(client):
    response = client.patch(f"/equipment/{EquipmentFactory().id}", {"siteId": SiteFactory().id})

    assert get_errors(response) == [("siteId", "unknown_site")]


def test_edit_rejects_duplicate_serial_number(client):
    EquipmentFactory(serial_no="VS22-10482")

    response = client.patch(f"/equipment/{EquipmentFactory().id}", {"serialNo": "vs22-10482"})

    assert get_errors(response) == [("serialNo", "duplicate_serial_no")]


def test_edit_rejects_status_of_decommissioned_equipment(client):
    equipment = EquipmentFactory(status="decommissioned")

    response = client.patch(f"/equipment/{equipment.id}", {"status": "running"})

    assert get_errors(response) == [(None, "equipment_decommissioned")]


def test_customer_edits_site_label_and_notes():
    row = edit_as_customer(EquipmentFactory(), {"siteLabel": "कताई", "notes": "Gate 2"}).json()

    assert (row["site"]["label"], row["notes"]) == ("कताई", "Gate 2")


@pytest.mark.parametrize(
    "body", [{"status": "down"}, {"serialNo": "X"}, {"notes": "A", "nextServiceDate": None}]
)
def test_customer_cannot_edit_other_fields(body):
    assert edit_as_customer(EquipmentFactory(), body).status_code == 403


@pytest.mark.parametrize("column", ["status", "running_hours", "customer_id", "site_id"])
def test_database_refuses_customer_update_of_column(column):
    user = CustomerUserFactory(customer=EquipmentFactory().customer)

    assert_statement_denied(user, f"UPDATE equipment_equipment SET {column} = {column}")


def test_database_limits_customer_update_to_own_equipment():
    user = CustomerUserFactory(customer=EquipmentFactory().customer)
    EquipmentFactory()

    with assume_user_identity(user):
        assert execute_sql("UPDATE equipment_equipment SET notes = 'A'") == 1


def test_unconfirmed_customer_cannot_edit():
    response = edit_as_customer(EquipmentFactory(), {"notes": "A"}, is_link_confirmed=False)

    assert get_errors(response) == [(None, "link_unconfirmed")]


def test_other_customer_cannot_edit():
    response = edit_as_customer(EquipmentFactory(), {"notes": "A"}, customer=SiteFactory().customer)

    assert response.status_code == 403


def test_engineer_cannot_edit():
    job = JobFactory()
    client = authenticate_client(job.engineer)

    assert client.patch(f"/equipment/{job.equipment_id}", {"status": "down"}).status_code == 403
