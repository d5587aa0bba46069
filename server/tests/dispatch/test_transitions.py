import pytest
from django.utils import timezone

from plenum.reports.models import ServiceReport
from tests.api import authenticate_client, get_errors, get_result_ids
from tests.factories import (
    DraftFactory,
    EngineerFactory,
    JobFactory,
)
from tests.reports.helpers import build_submission, start_report, submit_draft


@pytest.mark.parametrize("action", ["assign", "reschedule", "cancel"])
def test_engineer_cannot_change_own_job(action):
    job = JobFactory()

    assert authenticate_client(job.engineer).post(f"/jobs/{job.id}/{action}").status_code == 403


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


def test_reschedule_moves_job_and_keeps_draft(client):
    draft = DraftFactory()

    response = client.post(f"/jobs/{draft.job_id}/reschedule", {"scheduledAt": "2027-01-12T04:30Z"})

    assert response.json()["scheduledAt"] == "2027-01-12T10:00:00+05:30"
    assert (response.json()["status"], ServiceReport.objects.count()) == ("in_progress", 1)


@pytest.mark.parametrize("status", ["submitted", "cancelled"])
def test_reschedule_rejects_closed_job(client, status):
    job = JobFactory(status=status)

    response = client.post(f"/jobs/{job.id}/reschedule", {"scheduledAt": timezone.now()})

    assert get_errors(response) == [(None, f"job_{status}")]


def test_reopen_rejects_decommissioned_equipment(client):
    job = JobFactory(status="cancelled", equipment__status="decommissioned")

    response = client.post(f"/jobs/{job.id}/assign", {"engineerId": job.engineer_id})

    assert get_errors(response) == [("equipmentId", "equipment_decommissioned")]


def test_cancel_sets_closed_at(client):
    assert client.post(f"/jobs/{JobFactory().id}/cancel").json()["closedAt"] is not None


def test_submit_sets_closed_at(client):
    draft = DraftFactory()

    submit_draft(draft)

    assert client.get(f"/jobs/{draft.job_id}").json()["closedAt"] is not None


def test_reopen_clears_closed_at(client):
    job = JobFactory(status="cancelled", closed_at=timezone.now())

    response = client.post(f"/jobs/{job.id}/assign", {"engineerId": job.engineer_id})

    assert response.json()["closedAt"] is None
