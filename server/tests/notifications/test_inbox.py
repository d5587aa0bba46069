from datetime import timedelta

import pytest
from django.db import ProgrammingError
from django.utils import timezone

from plenum.back_office.staff import update_staff_member
from plenum.back_office.tasks import delete_stale_data
from plenum.jobs.announcements import announce_created_jobs
from plenum.notifications.models import Notification
from tests.api import assume_user_identity, authenticate_client, count_statements, execute_sql
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    JobFactory,
    SalesEngineerFactory,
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
from tests.queries.helpers import EquipmentQueryFactory, QueryFactory, post_query, post_reply
from tests.reports.helpers import submit_draft


@pytest.mark.parametrize(
    "user_factory",
    [UserFactory, CustomerUserFactory, CoordinatorFactory, EngineerFactory, SalesEngineerFactory],
)
def test_inbox_lists_own_notifications_newest_first(user_factory):
    user = user_factory()
    NotificationFactory(recipient=user, title="First")
    NotificationFactory(recipient=user, title="Second")
    NotificationFactory(title="For another user")

    assert [row["title"] for row in get_inbox(user)] == ["Second", "First"]


def test_inbox_uses_at_most_6_statements():
    user = UserFactory()
    NotificationFactory.create_batch(10, recipient=user)
    client = authenticate_client(user)

    assert count_statements(lambda: client.get("/notifications")) <= 6


def test_read_marks_one_notification():
    user = UserFactory()
    notification, _ = NotificationFactory.create_batch(2, recipient=user)

    send_write(user, f"/notifications/{notification.id}/read")

    assert get_unread_count(user) == 1


def test_read_of_another_users_notification_is_forbidden():
    client = authenticate_client(CoordinatorFactory())

    assert client.post(f"/notifications/{NotificationFactory().id}/read").status_code == 403


def test_read_all_marks_only_own_notifications():
    own, other = NotificationFactory.create_batch(2)

    send_write(own.recipient, "/notifications/read-all")

    assert [get_unread_count(own.recipient), get_unread_count(other.recipient)] == [0, 1]


def test_read_all_can_be_limited_to_subject():
    query = QueryFactory()
    post_reply(CoordinatorFactory(), query)
    NotificationFactory(recipient=query.author)

    send_write(query.author, "/notifications/read-all", {"subjectId": query.id})

    assert [row["isRead"] for row in get_inbox(query.author)] == [False, True]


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

    with (
        pytest.raises(ProgrammingError, match="permission denied"),
        assume_user_identity(recipient),
    ):
        execute_sql(statement)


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


def test_query_deletion_deletes_its_notifications():
    CoordinatorFactory()
    author = UserFactory()
    query_id = post_query(author).json()["id"]

    send_write(author, f"/queries/{query_id}", method="delete")

    assert not Notification.objects.exists()


def test_account_deletion_deletes_notifications_to_and_about_user():
    user = UserFactory()
    customer_id = CustomerUserFactory().customer_id
    put_profile(user)
    post_decision(user, "approve", {"customerId": customer_id})
    post_query(user)

    send_write(user, "/account", method="delete")

    assert not Notification.objects.exists()


def test_decision_marks_request_as_read_for_every_coordinator():
    coordinator = CoordinatorFactory()
    applicant = UserFactory()
    put_profile(applicant)

    post_decision(applicant, "reject", {"reason": "Unknown company"})

    assert [row["isRead"] for row in get_inbox(coordinator)] == [True]


def test_query_about_down_equipment_is_urgent():
    query = EquipmentQueryFactory(equipment__status="down")

    post_query(query.author, subject="No air", equipmentId=query.equipment_id)

    assert get_inbox(query.customer.created_by)[0]["title"] == "Urgent: No air"


def test_job_batch_sends_one_notification_per_engineer():
    engineer = EngineerFactory()
    single_job = JobFactory()

    announce_created_jobs(
        jobs=[*JobFactory.create_batch(3, engineer=engineer), single_job, JobFactory(engineer=None)]
    )

    assert sorted(Notification.objects.values_list("title", "recipient_id")) == [
        ("3 jobs are assigned to you", engineer.id),
        (f"Job {single_job.number} is assigned to you", single_job.engineer_id),
    ]


def test_deactivation_sends_coordinator_one_notification():
    engineer = EngineerFactory()
    job, _ = JobFactory.create_batch(2, engineer=engineer)
    engineer.is_active = False

    update_staff_member(member=engineer)

    assert [row["title"] for row in get_inbox(job.created_by)] == ["2 jobs need a new engineer"]


def test_cleanup_deletes_notifications_after_90_days():
    recent = NotificationFactory(created_at=timezone.now() - timedelta(days=89))
    NotificationFactory(created_at=timezone.now() - timedelta(days=90))

    delete_stale_data()

    assert list(Notification.objects.all()) == [recent]
