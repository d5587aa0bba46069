from uuid import uuid4

import pytest

from plenum.reports.models import ServiceReport
from tests.api import authenticate_client, get_errors
from tests.factories import (
    DraftFactory,
    EngineerFactory,
    JobFactory,
    ReportFactory,
    create_report_attachment,
)
from tests.reports.helpers import start_report


def test_start_moves_job_to_in_progress():
    job = JobFactory()

    response = start_report(job)

    job.refresh_from_db()
    assert (response.status_code, job.status) == (201, "in_progress")


def test_start_time_before_job_creation_is_clamped():
    job = JobFactory(created_at="2021-01-11T10:00:00+05:30")

    response = start_report(job, startedAt="0205-04-28T00:00:00Z")

    assert response.json()["startedAt"] == "2021-01-11T10:00:00+05:30"


def test_replayed_start_returns_stored_draft():
    draft = DraftFactory()

    response = start_report(draft.job, id=draft.id)

    assert (response.status_code, response.json()["id"]) == (200, str(draft.id))


def test_replayed_start_returns_submitted_report():
    report = ReportFactory()

    response = start_report(report.job, id=report.id, retainedAttachmentIds=[])

    assert (response.status_code, response.json()["status"]) == (200, "submitted")


def test_replayed_start_stores_late_location_fix():
    draft = DraftFactory()

    response = start_report(draft.job, id=draft.id, lat=18.6, lng=73.8)

    assert (response.json()["lat"], response.json()["lng"]) == (18.6, 73.8)


def test_replayed_start_deletes_uploads_that_are_not_retained():
    draft = DraftFactory()
    retained_photo = create_report_attachment(draft)
    create_report_attachment(draft)

    start_report(draft.job, id=draft.id, retainedAttachmentIds=[retained_photo.id])

    assert list(draft.get_attachments()) == [retained_photo]


def test_start_replaces_earlier_draft_of_same_job():
    draft = DraftFactory()
    report_id = uuid4()

    start_report(draft.job, id=report_id)

    assert ServiceReport.objects.get().id == report_id


@pytest.mark.parametrize(
    ("job_status", "expected_code"),
    [("cancelled", "job_cancelled"), ("submitted", "job_submitted")],
)
def test_start_rejects_closed_job(job_status, expected_code):
    response = start_report(JobFactory(status=job_status))

    assert (response.status_code, get_errors(response)) == (409, [(None, expected_code)])


def test_start_rejects_job_of_other_engineer():
    response = start_report(JobFactory(), engineer=EngineerFactory())

    assert (response.status_code, get_errors(response)) == (403, [(None, "job_reassigned")])


def test_delete_resets_job_to_assigned():
    draft = DraftFactory()

    authenticate_client(draft.engineer).delete(f"/reports/{draft.id}")

    draft.job.refresh_from_db()
    assert (draft.job.status, ServiceReport.objects.count()) == ("assigned", 0)


def test_replayed_delete_succeeds():
    response = authenticate_client(EngineerFactory()).delete(f"/reports/{uuid4()}")

    assert response.status_code == 204


def test_delete_rejects_submitted_report():
    report = ReportFactory()

    response = authenticate_client(report.engineer).delete(f"/reports/{report.id}")

    assert get_errors(response) == [(None, "report_locked")]


def test_start_rejects_latitude_without_longitude():
    assert get_errors(start_report(JobFactory(), lat=18.6)) == [("lat", "incomplete_location")]
