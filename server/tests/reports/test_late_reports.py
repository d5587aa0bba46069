from datetime import date, timedelta

import pytest
from django.utils import timezone

from tests.api import authenticate_client, get_errors
from tests.factories import CoordinatorFactory, DraftFactory, EquipmentFactory
from tests.reports.helpers import submit_draft

MONDAY = "2027-01-11T10:00:00+05:30"
TUESDAY = "2027-01-12T10:00:00+05:30"
WEDNESDAY = "2027-01-13T10:00:00+05:30"


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    time_machine.move_to(WEDNESDAY)


def edit_equipment(draft, **changes):
    authenticate_client(CoordinatorFactory()).patch(f"/equipment/{draft.equipment_id}", changes)


@pytest.mark.parametrize(
    ("report_age_hours", "expected_status"), [(1, "under_service"), (0, "down")]
)
def test_later_of_report_and_edit_decides_status(report_age_hours, expected_status):
    draft = DraftFactory()
    edit_equipment(draft, status="under_service")

    submit_draft(
        draft,
        equipmentStatus="down",
        submittedAt=timezone.now() - timedelta(hours=report_age_hours),
    )

    assert draft.equipment.status == expected_status


def test_late_report_keeps_service_date_that_was_edited_after_it():
    draft = DraftFactory(job__type="preventive")
    edit_equipment(draft, nextServiceDate="2031-05-01")

    submit_draft(draft, submittedAt=timezone.now() - timedelta(hours=1))

    assert draft.equipment.next_service_date == date(2031, 5, 1)


def test_edit_that_keeps_status_does_not_override_late_report():
    draft = DraftFactory(job__equipment__status="running")
    edit_equipment(draft, status="running", notes="Use gate 2.")

    submit_draft(draft, equipmentStatus="down", submittedAt=timezone.now() - timedelta(hours=1))

    assert draft.equipment.status == "down"


def test_late_report_keeps_status_of_equipment_that_was_recommissioned_after_it():
    draft = DraftFactory(job__equipment__status="decommissioned")
    authenticate_client(CoordinatorFactory()).post(f"/equipment/{draft.equipment_id}/recommission")

    submit_draft(draft, equipmentStatus="down", submittedAt=timezone.now() - timedelta(hours=1))

    assert draft.equipment.status == "running"


def test_late_report_is_accepted_without_lowering_hours():
    equipment = EquipmentFactory(running_hours=5000)
    submit_draft(DraftFactory(job__equipment=equipment), runningHours=5200, submittedAt=TUESDAY)

    submit_draft(DraftFactory(job__equipment=equipment), runningHours=5100, submittedAt=MONDAY)

    assert equipment.reports.filter(status="submitted").count() == 2
    assert equipment.running_hours == 5200


def test_late_report_is_validated_against_preceding_reading():
    equipment = EquipmentFactory()
    submit_draft(DraftFactory(job__equipment=equipment), runningHours=5100, submittedAt=MONDAY)
    submit_draft(DraftFactory(job__equipment=equipment), runningHours=5300, submittedAt=WEDNESDAY)

    response = submit_draft(
        DraftFactory(job__equipment=equipment), runningHours=5050, submittedAt=TUESDAY
    )

    assert get_errors(response) == [("runningHours", "hours_too_low")]


def test_late_report_keeps_newer_status():
    equipment = EquipmentFactory(status="running")
    submit_draft(DraftFactory(job__equipment=equipment), submittedAt=TUESDAY)

    submit_draft(DraftFactory(job__equipment=equipment), submittedAt=MONDAY, equipmentStatus="down")

    assert equipment.status == "running"


@pytest.mark.parametrize(
    ("later_job_type", "expected_date"),
    [("preventive", date(2027, 4, 12)), ("breakdown", date(2027, 4, 11))],
)
def test_next_service_date_follows_latest_preventive_report(later_job_type, expected_date):
    equipment = EquipmentFactory()
    submit_draft(
        DraftFactory(job__equipment=equipment, job__type=later_job_type), submittedAt=TUESDAY
    )

    submit_draft(DraftFactory(job__equipment=equipment, job__type="preventive"), submittedAt=MONDAY)

    assert equipment.next_service_date == expected_date
