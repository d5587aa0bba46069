from datetime import datetime
from uuid import uuid4

import pytest

from plenum.jobs.models import Job
from plenum.notifications.models import Notification
from tests.api import authenticate_client, count_statements, get_errors, send_concurrently
from tests.factories import EngineerFactory, JobFactory
from tests.planning.helpers import create_due_equipment

SCHEDULED_AT = "2027-01-12T10:00:00+05:30"


def create_due_ids(count):
    return [create_due_equipment().id for _ in range(count)]


def schedule_batch(client, equipment_ids, **overrides):
    body = {"equipmentIds": equipment_ids, "scheduledAt": SCHEDULED_AT, **overrides}
    return client.post("/planning/job-batches", body)


def test_batch_creates_one_job_per_equipment(client):
    equipment_ids = create_due_ids(3)

    response = schedule_batch(client, equipment_ids)

    assert (response.status_code, response.json()) == (201, {"createdCount": 3, "skippedCount": 0})
    assert sorted(Job.objects.values_list("equipment", flat=True)) == sorted(equipment_ids)


def test_job_is_preventive_and_takes_the_request_values(client):
    engineer = EngineerFactory(name="Arjun Kale")

    schedule_batch(client, create_due_ids(1), engineerId=engineer.id, description="Gate 2.")

    job = Job.objects.get()
    assert (job.type, job.status, job.description) == ("preventive", "assigned", "Gate 2.")
    assert (job.engineer, job.engineer_name) == (engineer, "Arjun Kale")
    assert job.scheduled_at == datetime.fromisoformat(SCHEDULED_AT)


def test_job_pins_the_templates_of_its_product(client):
    equipment = create_due_equipment()

    schedule_batch(client, [equipment.id, *create_due_ids(1)])

    job = equipment.jobs.get()
    assert job.parameter_template == equipment.product.parameter_template
    assert job.checklist_template == equipment.product.checklist_template


def test_repeated_batch_creates_nothing(client):
    equipment_ids = create_due_ids(2)
    schedule_batch(client, equipment_ids)

    response = schedule_batch(client, equipment_ids)

    assert (response.status_code, response.json()) == (200, {"createdCount": 0, "skippedCount": 2})
    assert Job.objects.count() == 2


def test_engineer_gets_one_notification_for_a_repeated_batch(client):
    engineer, equipment_ids = EngineerFactory(), create_due_ids(10)

    schedule_batch(client, equipment_ids, engineerId=engineer.id)
    schedule_batch(client, equipment_ids, engineerId=engineer.id)

    notifications = Notification.objects.values_list("recipient", "title")
    assert list(notifications) == [(engineer.id, "10 jobs are assigned to you")]


def test_id_listed_twice_creates_one_job(client):
    response = schedule_batch(client, create_due_ids(1) * 2)

    assert response.json() == {"createdCount": 1, "skippedCount": 0}


@pytest.mark.django_db(transaction=True)
def test_concurrent_overlapping_batches_create_one_job_per_equipment(coordinator):
    equipment_ids = create_due_ids(6)
    clients = [authenticate_client(coordinator) for _ in range(3)]

    responses = send_concurrently(
        lambda: schedule_batch(clients[0], equipment_ids),
        lambda: schedule_batch(clients[1], equipment_ids[::-1]),
        lambda: schedule_batch(clients[2], equipment_ids[2:]),
    )

    assert sum(response.json()["createdCount"] for response in responses) == 6
    assert Job.objects.count() == 6


def test_batch_skips_equipment_that_left_the_due_list(client):
    skipped_ids = [
        create_due_equipment(31).id,
        create_due_equipment(status="decommissioned").id,
        JobFactory(equipment=create_due_equipment()).equipment_id,
    ]

    response = schedule_batch(client, [*skipped_ids, create_due_equipment(30).id])

    assert response.json() == {"createdCount": 1, "skippedCount": 3}


def test_unknown_equipment_rejects_the_whole_batch(client):
    response = schedule_batch(client, [*create_due_ids(1), uuid4()])

    assert get_errors(response) == [("equipmentIds", "unknown_equipment")]
    assert not Job.objects.exists()


def test_inactive_engineer_rejects_the_whole_batch(client):
    engineer = EngineerFactory(is_active=False)

    response = schedule_batch(client, create_due_ids(1), engineerId=engineer.id)

    assert get_errors(response) == [("engineerId", "unknown_engineer")]
    assert not Job.objects.exists()


@pytest.mark.parametrize(
    ("id_count", "expected_code"),
    [(0, "min_length"), (500, "unknown_equipment"), (501, "max_length")],
)
def test_batch_size_is_1_to_500(client, id_count, expected_code):
    response = schedule_batch(client, [uuid4() for _ in range(id_count)])

    assert get_errors(response) == [("equipmentIds", expected_code)]


def test_statement_count_does_not_grow_with_batch_size(client):
    engineer_id = EngineerFactory().id
    few_ids, many_ids = create_due_ids(2), create_due_ids(12)

    few_count = count_statements(lambda: schedule_batch(client, few_ids, engineerId=engineer_id))
    many_count = count_statements(lambda: schedule_batch(client, many_ids, engineerId=engineer_id))

    assert few_count == many_count
