import pytest

from tests.api import authenticate_client, count_statements
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.notifications.helpers import (
    NotificationFactory,
    get_inbox,
    get_unread_count,
    send_write,
)
from tests.onboarding.helpers import post_decision, put_profile
from tests.queries.helpers import QueryFactory, post_reply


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


def test_decision_marks_request_as_read_for_every_coordinator():
    coordinator = CoordinatorFactory()
    applicant = UserFactory()
    put_profile(applicant)

    post_decision(applicant, "reject", {"reason": "Unknown company"})

    assert [row["isRead"] for row in get_inbox(coordinator)] == [True]
