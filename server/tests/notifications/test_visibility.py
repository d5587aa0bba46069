import pytest

from plenum.back_office.staff import update_staff_member
from plenum.jobs.announcements import announce_created_jobs
from tests.api import (
    assert_statement_denied,
    assume_user_identity,
    execute_sql,
)
from tests.factories import (
    CoordinatorFactory,
    DraftFactory,
    JobFactory,
    UserFactory,
)
from tests.notifications.helpers import (
    NotificationFactory,
    get_inbox,
    get_inbox_kinds,
    get_unread_count,
    send_write,
)
from tests.onboarding.helpers import post_decision, put_profile
from tests.queries.helpers import EquipmentQueryFactory, post_query, post_reply
from tests.reports.helpers import submit_draft


def test_database_hides_other_users_notifications():
    NotificationFactory()

    with assume_user_identity(CoordinatorFactory()):
        assert execute_sql("SELECT id FROM notifications_notification") == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE notifications_notification SET subject_id = NULL",
        "INSERT INTO notifications_notification SELECT * FROM notifications_notification",
        "DELETE FROM notifications_notification",
    ],
)
def test_database_refuses_other_writes(statement):
    recipient = NotificationFactory().recipient

    assert_statement_denied(recipient, statement)


def test_unlinked_user_loses_company_notifications():
    query = EquipmentQueryFactory()
    post_reply(CoordinatorFactory(), query)
    submit_draft(DraftFactory(job__equipment=query.equipment))
    assert get_inbox_kinds(query.author) == ["report_submitted", "query_replied"]

    post_decision(query.author, "unlink")

    assert get_inbox_kinds(query.author) == ["onboarding_rejected"]
    assert get_unread_count(query.author) == 1


def test_former_engineer_keeps_only_job_number():
    job = JobFactory()
    announce_created_jobs(jobs=[job])

    send_write(job.created_by, f"/jobs/{job.id}/assign", {"engineerId": None})

    assert [(row["title"], row["body"], row["subjectId"]) for row in get_inbox(job.engineer)] == [
        (
            f"Job {job.number} is no longer assigned to you",
            "You don't need to make this visit.",
            None,
        )
    ]


def test_former_coordinator_loses_notifications():
    coordinator = CoordinatorFactory()
    put_profile(UserFactory())
    post_query(UserFactory())
    assert get_inbox_kinds(coordinator) == ["query_raised", "onboarding_requested"]
    coordinator.role = "sales_engineer"

    update_staff_member(member=coordinator)

    assert get_inbox(coordinator) == []


def test_cancellation_has_no_link_or_details():
    job = JobFactory()

    send_write(job.created_by, f"/jobs/{job.id}/cancel")

    assert [(row["title"], row["body"], row["subjectId"]) for row in get_inbox(job.engineer)] == [
        (f"Job {job.number} was cancelled", "You don't need to make this visit.", None)
    ]
