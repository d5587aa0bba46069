from datetime import date, timedelta

import pytest
from django.utils import timezone

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory, DraftFactory
from tests.reports.helpers import submit_draft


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
