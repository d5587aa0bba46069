from factory import SubFactory
from factory.django import DjangoModelFactory

from tests.api import authenticate_client
from tests.factories import UserFactory


class NotificationFactory(DjangoModelFactory):
    class Meta:
        model = "notifications.Notification"

    recipient = SubFactory(UserFactory)
    kind = "onboarding_approved"
    subject_type = "account"
    title = "You've joined Kaveri Textiles"
    body = "Welcome."


def get_inbox(user):
    return authenticate_client(user).get("/notifications").json()["results"]


def get_inbox_kinds(user):
    return [row["kind"] for row in get_inbox(user)]


def get_unread_count(user):
    return authenticate_client(user).get("/notifications/unread-count").json()["count"]


def send_write(user, path, body=None, method="post"):
    response = getattr(authenticate_client(user), method)(path, body)
    assert response.status_code < 300, response.content
    return response
