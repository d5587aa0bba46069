import pytest
from django.utils import timezone

from plenum.reports.models import ServiceReport
from tests.api import authenticate_client, get_errors, get_result_ids
from tests.factories import (
    CoordinatorFactory,
    DraftFactory,
    EngineerFactory,
    EquipmentFactory,
    JobFactory,
    SalesEngineerFactory,
)
from tests.reports.helpers import build_submission, start_report


@pytest.fixture
def client():
    return authenticate_client(CoordinatorFactory())


def build_job_body(equipment, **overrides):
    return {
        "equipmentId": equipment.id,
        "type": "audit",
        "scheduledAt": timezone.now(),
        **overrides,
    }


def test_create_pins_product_templates(client):
    equipment = EquipmentFactory()

    job = client.post("/jobs", build_job_body(equipment)).json()

    assert job["parameterTemplateId"] == str(equipment.product.parameter_template_id)
    assert job["checklistTemplateId"] == str(equipment.product.checklist_template_id)


def test_create_rejects_decommissioned_equipment(client):
    response = client.post("/jobs", build_job_body(EquipmentFactory(status="decommissioned")))

    assert get_errors(response) == [("equipmentId", "equipment_decommissioned")]


def test_create_rejects_assignee_with_other_role(client):
    body = build_job_body(EquipmentFactory(), engineerId=SalesEngineerFactory().id)

    assert get_errors(client.post("/jobs", body)) == [("engineerId", "unknown_engineer")]


def test_engineer_cannot_cancel_own_job():
    job = JobFactory()

    assert authenticate_client(job.engineer).post(f"/jobs/{job.id}/cancel").status_code == 403


def test_engineer_lists_only_own_jobs():
    job = JobFactory()
    JobFactory(equipment=job.equipment)

    assert get_result_ids(authenticate_client(job.engineer).get("/jobs")) == [str(job.id)]


def test_cancel_deletes_draft(client):
    draft = DraftFactory()

    response = client.post(f"/jobs/{draft.job_id}/cancel")

    assert (response.json()["status"], ServiceReport.objects.count()) == ("cancelled", 0)


def test_cancel_rejects_submitted_job(client):
    response = client.post(f"/jobs/{JobFactory(status='submitted').id}/cancel")

    assert get_errors(response) == [(None, "job_submitted")]


def test_reassign_deletes_draft_and_resets_status(client):
    draft = DraftFactory()

    response = client.post(f"/jobs/{draft.job_id}/assign", {"engineerId": EngineerFactory().id})

    assert (response.json()["status"], ServiceReport.objects.count()) == ("assigned", 0)


def test_assign_to_current_engineer_keeps_draft(client):
    draft = DraftFactory()

    response = client.post(f"/jobs/{draft.job_id}/assign", {"engineerId": draft.engineer_id})

    assert (response.json()["status"], ServiceReport.objects.count()) == ("in_progress", 1)


def test_submit_after_cancellation_names_the_reason(client):
    draft = DraftFactory()
    body = build_submission(draft)
    client.post(f"/jobs/{draft.job_id}/cancel")

    response = authenticate_client(draft.engineer).post(f"/reports/{draft.id}/submit", body)

    assert get_errors(response) == [(None, "draft_deleted")]


def test_report_starts_again_after_cancelled_job_is_assigned_back(client):
    draft = DraftFactory()
    client.post(f"/jobs/{draft.job_id}/cancel")
    client.post(f"/jobs/{draft.job_id}/assign", {"engineerId": draft.engineer_id})

    assert start_report(draft.job, id=draft.id).status_code == 201
