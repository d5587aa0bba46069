from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from tests.api import authenticate_client, count_statements, get_errors, send_concurrently
from tests.factories import (
    DraftFactory,
    EngineerFactory,
    create_report_attachment,
)
from tests.reports.helpers import build_submission, submit_draft

MONDAY = "2027-01-11T10:00:00+05:30"
TUESDAY = "2027-01-12T10:00:00+05:30"
WEDNESDAY = "2027-01-13T10:00:00+05:30"


@pytest.fixture(autouse=True)
def _set_clock():
    with time_machine.travel(datetime.fromisoformat(WEDNESDAY), tick=False):
        yield


def test_submit_marks_job_submitted():
    draft = DraftFactory()

    submit_draft(draft)

    assert draft.job.status == "submitted"


def test_submit_stores_out_of_range_flag():
    response = submit_draft(DraftFactory(), parameters=[{"key": "discharge_pressure", "value": 12}])

    assert response.json()["parameters"][0]["outOfRange"] is True


def test_submit_updates_running_hours():
    draft = DraftFactory(job__equipment__running_hours=5000)

    submit_draft(draft, runningHours=5200)

    assert draft.equipment.running_hours == 5200


def test_rejected_submit_changes_nothing():
    draft = DraftFactory(job__equipment__running_hours=5000)

    submit_draft(draft, runningHours=4900)

    assert (draft.equipment.running_hours, draft.job.status) == (5000, "in_progress")


def test_preventive_report_sets_next_service_90_days_after_local_submit_date():
    draft = DraftFactory(job__type="preventive")

    submit_draft(draft, submittedAt="2027-01-10T20:30:00Z")  # 11 January, 02:00 IST

    assert draft.equipment.next_service_date == date(2027, 4, 11)


@pytest.mark.parametrize("job_type", ["breakdown", "installation", "audit"])
def test_other_job_types_keep_next_service_date(job_type):
    draft = DraftFactory(job__type=job_type, job__equipment__next_service_date=date(2027, 2, 1))

    submit_draft(draft)

    assert draft.equipment.next_service_date == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("phone_time", "expected_time"),
    [("2020-01-01T00:00:00Z", MONDAY), (TUESDAY, TUESDAY), ("2030-01-01T00:00:00Z", WEDNESDAY)],
)
def test_submit_time_is_clamped_between_job_creation_and_arrival(phone_time, expected_time):
    response = submit_draft(DraftFactory(job__created_at=MONDAY), submittedAt=phone_time)

    assert response.json()["submittedAt"] == expected_time


@pytest.mark.parametrize(
    ("current_status", "reported_status", "expected_status"),
    [
        ("running", "down", "down"),
        ("down", "running", "running"),
        ("down", None, "down"),
        ("decommissioned", "running", "decommissioned"),
    ],
)
def test_submit_applies_equipment_status(current_status, reported_status, expected_status):
    draft = DraftFactory(job__equipment__status=current_status)

    submit_draft(draft, equipmentStatus=reported_status)

    assert draft.equipment.status == expected_status


@pytest.mark.parametrize(("value", "expected_code"), [(1e20, "max_value"), (-1e20, "min_value")])
def test_reading_above_64_bits_is_rejected(value, expected_code):
    parameters = [{"key": "discharge_pressure", "value": value}]

    response = submit_draft(DraftFactory(), parameters=parameters)

    assert get_errors(response) == [("parameters.0.value", expected_code)]


def test_replay_returns_stored_report_before_validating():
    draft = DraftFactory()
    first_response = submit_draft(draft, runningHours=5200)

    replay_response = submit_draft(draft, runningHours=1)

    assert (replay_response.status_code, replay_response.json()) == (200, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_concurrent_submits_record_one_reading():
    draft = DraftFactory()
    body = build_submission(draft)
    clients = [authenticate_client(draft.engineer) for _ in range(4)]

    responses = send_concurrently(
        *[
            lambda client=client: client.post(f"/reports/{draft.id}/submit", body)
            for client in clients
        ]
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert draft.equipment.hours_readings.count() == 1


def test_submit_stores_captions():
    draft = DraftFactory()
    photo = create_report_attachment(draft)

    response = submit_draft(draft, attachments=[{"id": photo.id, "caption": "Oil leak"}])

    assert [row["caption"] for row in response.json()["attachments"]] == ["Oil leak"]


def test_submit_deletes_unlisted_upload():
    draft = DraftFactory()
    create_report_attachment(draft)

    response = submit_draft(draft, attachments=[])

    assert response.json()["attachments"] == []


def test_submit_rejects_attachment_that_was_not_uploaded():
    response = submit_draft(DraftFactory(), attachments=[{"id": uuid4(), "caption": ""}])

    assert get_errors(response) == [("attachments", "attachment_missing")]


def test_submit_rejects_signature_of_another_report():
    other_signature = create_report_attachment(DraftFactory(), "signature")

    response = submit_draft(DraftFactory(), signatureFileId=other_signature.id)

    assert get_errors(response) == [("signatureFileId", "required")]


def test_submit_rejects_other_engineer():
    draft = DraftFactory()

    response = authenticate_client(EngineerFactory()).post(
        f"/reports/{draft.id}/submit", build_submission(draft)
    )

    assert response.status_code == 403


def test_start_time_never_follows_submit_time():
    draft = DraftFactory(started_at=timezone.now() + timedelta(days=400))

    response = submit_draft(draft, submittedAt=TUESDAY)

    assert response.json()["startedAt"] == TUESDAY


def test_submit_with_30_photos_uses_at_most_27_statements():
    draft = DraftFactory()
    attachments = [{"id": create_report_attachment(draft).id, "caption": "x"} for _ in range(30)]
    body = build_submission(draft, attachments=attachments)
    client = authenticate_client(draft.engineer)

    assert count_statements(lambda: client.post(f"/reports/{draft.id}/submit", body)) <= 27
