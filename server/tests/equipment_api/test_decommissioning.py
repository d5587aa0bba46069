import pytest

from plenum.reports.models import ServiceReport
from tests.api import (
    authenticate_client,
    get_result_ids,
)
from tests.factories import (
    CustomerUserFactory,
    DraftFactory,
    EquipmentFactory,
    ReportFactory,
)


def test_decommission_cancels_open_jobs_and_deletes_drafts(client):
    draft = DraftFactory()

    client.post(f"/equipment/{draft.equipment_id}/decommission")

    assert client.get(f"/jobs/{draft.job_id}").json()["status"] == "cancelled"
    assert not ServiceReport.objects.exists()


def test_decommission_keeps_history(client):
    report = ReportFactory()

    response = client.post(f"/equipment/{report.equipment_id}/decommission")

    assert response.json()["status"] == "decommissioned"
    assert get_result_ids(client.get("/reports")) == [str(report.id)]


def test_recommission_sets_running(client):
    equipment = EquipmentFactory(status="decommissioned")

    assert client.post(f"/equipment/{equipment.id}/recommission").json()["status"] == "running"


@pytest.mark.parametrize("action", ["decommission", "recommission", "correct-hours"])
def test_customer_cannot_run_coordinator_action(action):
    equipment = EquipmentFactory()
    client = authenticate_client(CustomerUserFactory(customer=equipment.customer))

    assert client.post(f"/equipment/{equipment.id}/{action}").status_code == 403
