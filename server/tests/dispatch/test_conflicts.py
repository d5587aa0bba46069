import pytest

from plenum.reports.models import ServiceReport
from tests.api import get_error_message, get_errors, send_concurrently
from tests.factories import EngineerFactory, JobFactory
from tests.reports.helpers import start_report

CHANGES = [
    ("assign", {"engineerId": None}),
    ("reschedule", {"scheduledAt": "2027-01-12T10:00Z"}),
    ("cancel", {}),
]


@pytest.mark.parametrize(("action", "body"), CHANGES)
def test_stale_change_is_refused_with_the_current_state(client, other_client, action, body):
    job = JobFactory(scheduled_at="2027-01-11T10:30+05:30")
    engineer = EngineerFactory(name="Imran Shaikh")
    other_client.post(f"/jobs/{job.id}/assign", {"engineerId": engineer.id, "version": 1})

    response = client.post(f"/jobs/{job.id}/{action}", {**body, "version": 1})

    assert response.status_code == 409
    assert get_error_message(response) == (
        "Someone has just changed this job. It is now assigned to Imran Shaikh,"
        " for 11 Jan 2027 at 10:30\N{NO-BREAK SPACE}am. Your change wasn't saved."
    )


@pytest.mark.parametrize(("action", "body"), CHANGES)
def test_repeated_change_succeeds_without_new_version(client, action, body):
    job = JobFactory()
    client.post(f"/jobs/{job.id}/{action}", {**body, "version": 1})

    response = client.post(f"/jobs/{job.id}/{action}", {**body, "version": 1})

    assert response.json()["version"] == 2


def test_stale_assignment_does_not_reopen_cancelled_job(client, other_client):
    job = JobFactory()
    other_client.post(f"/jobs/{job.id}/cancel")

    response = client.post(f"/jobs/{job.id}/assign", {"engineerId": job.engineer_id, "version": 1})

    assert get_errors(response) == [(None, "job_changed")]


def test_stale_cancellation_keeps_draft_that_was_just_started(client):
    job = JobFactory()
    start_report(job)

    response = client.post(f"/jobs/{job.id}/cancel", {"version": 1})

    assert (response.status_code, ServiceReport.objects.count()) == (409, 1)


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_assignments_succeeds(client, other_client):
    path = f"/jobs/{JobFactory(engineer=None).id}/assign"
    first_engineer, second_engineer = EngineerFactory.create_batch(2)

    responses = send_concurrently(
        lambda: client.post(path, {"engineerId": first_engineer.id, "version": 1}),
        lambda: other_client.post(path, {"engineerId": second_engineer.id, "version": 1}),
    )

    assert {response.status_code for response in responses} == {200, 409}
