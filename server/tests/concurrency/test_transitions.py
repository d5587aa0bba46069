"""Two conflicting transitions end in a state that one of their two orders would give."""

import time
from functools import partial

import pytest
from django.db import transaction
from django.utils import timezone

from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.queries.models import Query
from plenum.reports.models import ServiceReport
from plenum.sales.models import Enquiry
from tests.accounts.helpers import create_challenge, verify_code
from tests.api import authenticate_client
from tests.back_office.admin_client import authenticate_admin_client
from tests.concurrency.helpers import collect_statuses
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    EquipmentFactory,
    JobFactory,
)
from tests.onboarding.helpers import MOBILE, get_link
from tests.planning.helpers import create_due_equipment
from tests.queries.helpers import QueryFactory, post_reply
from tests.reports.helpers import build_submission, start_report, upload_file
from tests.sales.factories import EnquiryFactory, MeetingFactory, build_enquiry_body

COMMIT_DELAY_SECONDS = 1


@pytest.fixture
def client():
    return authenticate_client(CoordinatorFactory())


def prepare_submit(draft):
    client = authenticate_client(draft.engineer)
    return partial(client.post, f"/reports/{draft.id}/submit", build_submission(draft))


def get_job_and_report_status():
    return Job.objects.get().status, ServiceReport.objects.values_list("status", flat=True).first()


def test_code_is_used_once():
    challenge = create_challenge("a@plenum.test", "123456")
    send_code = partial(verify_code, challenge.id, "123456")

    assert sorted(collect_statuses(send_code, send_code)) == [200, 400]


@pytest.mark.parametrize(
    ("action", "job_status"), [("cancel", "cancelled"), ("assign", "assigned")]
)
def test_submit_or_job_change_succeeds(client, action, job_status):
    draft = DraftFactory()

    statuses = collect_statuses(
        prepare_submit(draft),
        partial(client.post, f"/jobs/{draft.job_id}/{action}", {"engineerId": None}),
    )

    assert (statuses, get_job_and_report_status()) in [
        ([200, 409], ("submitted", "submitted")),
        ([404, 200], (job_status, None)),
    ]


def test_submit_or_draft_deletion_succeeds():
    draft = DraftFactory()

    statuses = collect_statuses(
        prepare_submit(draft),
        partial(authenticate_client(draft.engineer).delete, f"/reports/{draft.id}"),
    )

    assert (statuses, get_job_and_report_status()) in [
        ([200, 409], ("submitted", "submitted")),
        ([404, 204], ("assigned", None)),
    ]


def test_upload_during_submit_is_not_attached():
    draft = DraftFactory()

    collect_statuses(prepare_submit(draft), partial(upload_file, draft))

    assert [attachment.kind for attachment in draft.get_attachments()] == ["signature"]


def test_job_cancelled_during_start_has_no_draft(client):
    job = JobFactory()

    collect_statuses(partial(start_report, job), partial(client.post, f"/jobs/{job.id}/cancel"))

    assert get_job_and_report_status() == ("cancelled", None)


def test_job_started_on_two_phones_has_one_draft():
    start_job = partial(start_report, JobFactory())

    statuses = collect_statuses(start_job, start_job)

    assert (statuses, ServiceReport.objects.count()) == ([201, 201], 1)


def test_equipment_decommissioned_during_job_creation_has_no_open_job(client):
    equipment = EquipmentFactory()
    body = {"equipmentId": equipment.id, "type": "audit", "scheduledAt": timezone.now()}

    statuses = collect_statuses(
        partial(client.post, "/jobs", body),
        partial(client.post, f"/equipment/{equipment.id}/decommission"),
    )

    assert statuses in [[201, 200], [400, 200]]
    assert not Job.objects.filter(status__in=OPEN_JOB_STATUSES).exists()


@pytest.mark.parametrize("path", ["/jobs", "/jobs/{job_id}/assign", "/planning/job-batches"])
def test_engineer_deactivated_during_assignment_has_no_job(client, path):
    engineer = EngineerFactory()
    job = JobFactory(equipment=create_due_equipment(), type="audit")
    body = {
        "engineerId": engineer.id,
        "equipmentId": job.equipment_id,
        "equipmentIds": [job.equipment_id],
        "type": "audit",
        "scheduledAt": timezone.now(),
    }
    deactivation = {"action": "deactivate_members", "_selected_action": engineer.id}

    def assign_with_delayed_commit():
        with transaction.atomic():
            response = client.post(path.format(job_id=job.id), body)
            time.sleep(COMMIT_DELAY_SECONDS)
        return response

    statuses = collect_statuses(
        assign_with_delayed_commit,
        partial(authenticate_admin_client().post, "/admin/back_office/staffmember/", deactivation),
    )

    assert statuses in [[200, 302], [201, 302], [400, 302]]
    assert not Job.objects.filter(engineer=engineer).exists()


def test_reply_does_not_reopen_closed_query(client):
    query = QueryFactory()

    collect_statuses(
        partial(post_reply, query.author, query), partial(client.post, f"/queries/{query.id}/close")
    )

    assert Query.objects.get().status == "closed"


def test_confirmation_does_not_restore_removed_link(client):
    user = CustomerUserFactory(is_link_confirmed=False, mobile=MOBILE)

    collect_statuses(
        partial(client.post, f"/onboarding/{user.id}/confirm"),
        partial(client.post, f"/onboarding/{user.id}/unlink"),
    )

    assert get_link(user) == ("visitor", "rejected", None, False)


def test_enquiry_is_reopened_once():
    enquiry = EnquiryFactory(status="lost")
    client = authenticate_client(enquiry.sales_engineer)
    reopen_enquiry = partial(client.post, f"/enquiries/{enquiry.id}/reopen")

    assert sorted(collect_statuses(reopen_enquiry, reopen_enquiry)) == [200, 201]


def test_deleted_meeting_keeps_no_enquiry():
    meeting = MeetingFactory()
    client = authenticate_client(meeting.sales_engineer)

    statuses = collect_statuses(
        partial(client.post, f"/meetings/{meeting.id}/enquiries", build_enquiry_body()),
        partial(client.delete, f"/meetings/{meeting.id}"),
    )

    assert statuses in [[201, 204], [404, 204]]
    assert not Enquiry.objects.exists()
