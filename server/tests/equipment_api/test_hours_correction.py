from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.api import assume_user_identity, authenticate_client, execute_sql, get_errors
from tests.factories import CustomerUserFactory, DraftFactory, EquipmentFactory
from tests.reports.helpers import submit_draft


def correct_hours(client, equipment, **overrides):
    body = {"runningHours": 5200, "reason": "Typing mistake", **overrides}
    return client.post(f"/equipment/{equipment.id}/correct-hours", body)


def submit_hours(equipment, running_hours, **overrides):
    draft = DraftFactory(job__equipment=equipment)
    return submit_draft(draft, runningHours=running_hours, **overrides)


def test_report_is_accepted_after_typo_is_corrected(client):
    equipment = EquipmentFactory(running_hours=5000)
    submit_hours(equipment, 52_000)
    correct_hours(client, equipment, runningHours=5200)

    response = submit_hours(equipment, 5300)

    assert (response.status_code, equipment.running_hours) == (200, 5300)


def test_report_signed_before_the_correction_is_accepted_on_retry(client):
    equipment = EquipmentFactory(running_hours=5000)
    submit_hours(equipment, 52_000, submittedAt=timezone.now() - timedelta(days=2))
    correct_hours(client, equipment, runningHours=5200)

    response = submit_hours(equipment, 5300, submittedAt=timezone.now() - timedelta(days=1))

    assert response.status_code == 200


def test_correction_is_listed_with_previous_value_reason_and_author(client):
    equipment = EquipmentFactory(running_hours=52_000)
    correct_hours(client, equipment, runningHours=0, reason="Meter replaced")

    [row] = client.get(f"/equipment/{equipment.id}/hours-corrections").json()

    assert (row["previousHours"], row["runningHours"]) == (52_000, 0)
    assert (row["reason"], row["authorName"]) == ("Meter replaced", "Priya Nair")


def test_correction_requires_reason(client):
    assert get_errors(correct_hours(client, EquipmentFactory(), reason=" ")) == [
        ("reason", "blank")
    ]


def test_correction_rejects_unchanged_hours(client):
    response = correct_hours(client, EquipmentFactory(running_hours=5200), runningHours=5200)

    assert get_errors(response) == [("runningHours", "hours_unchanged")]


def test_replayed_correction_is_recorded_once(client):
    equipment = EquipmentFactory()
    correction_id = uuid4()
    correct_hours(client, equipment, id=correction_id)

    response = correct_hours(client, equipment, id=correction_id)

    assert (response.status_code, equipment.hours_readings.count()) == (200, 1)


@pytest.mark.parametrize(("is_link_confirmed", "expected_count"), [(True, 1), (False, 0)])
def test_customer_reads_readings_only_after_confirmation(client, is_link_confirmed, expected_count):
    equipment = EquipmentFactory()
    correct_hours(client, equipment)
    correct_hours(client, EquipmentFactory())
    user = CustomerUserFactory(customer=equipment.customer, is_link_confirmed=is_link_confirmed)

    response = authenticate_client(user).get(f"/equipment/{equipment.id}/hours-corrections")

    assert len(response.json()) == expected_count
    with assume_user_identity(user):
        assert execute_sql("SELECT count(*) FROM equipment_hoursreading") == [(expected_count,)]


@pytest.mark.parametrize(("running_hours", "expected_status"), [(5200, 200), (5099, 400)])
def test_report_older_than_correction_is_compared_with_reading_before_typo(
    client, running_hours, expected_status
):
    equipment = EquipmentFactory(running_hours=5000)
    submit_hours(equipment, 5100, submittedAt=timezone.now() - timedelta(days=4))
    submit_hours(equipment, 52_000, submittedAt=timezone.now() - timedelta(days=3))
    correct_hours(client, equipment, runningHours=5240)

    response = submit_hours(
        equipment, running_hours, submittedAt=timezone.now() - timedelta(days=2)
    )

    assert response.status_code == expected_status
