from datetime import timedelta

from django.utils import timezone

from plenum.back_office.tasks import delete_stale_data
from plenum.notifications.models import Notification
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    UserFactory,
)
from tests.notifications.helpers import (
    NotificationFactory,
    send_write,
)
from tests.onboarding.helpers import post_decision, put_profile
from tests.queries.helpers import post_query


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


def test_cleanup_deletes_notifications_after_90_days():
    recent = NotificationFactory(created_at=timezone.now() - timedelta(days=89))
    NotificationFactory(created_at=timezone.now() - timedelta(days=90))

    delete_stale_data()

    assert list(Notification.objects.all()) == [recent]
