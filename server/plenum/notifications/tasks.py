from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from plenum.core.identity import assume_system_role
from plenum.notifications.emails import send_email_once
from plenum.notifications.models import Notification

MAX_EMAIL_AGE = timedelta(days=1)


def enqueue_emails(notification_ids: Sequence[UUID]) -> None:
    if notification_ids:
        dispatch_notification_emails.delay(notification_ids=list(map(str, notification_ids)))


@shared_task
def dispatch_notification_emails(*, notification_ids: list[str]) -> None:
    """Start one task per email, so that each retries alone and a request enqueues only once."""
    for notification_id in notification_ids:
        send_notification_email.delay(notification_id=notification_id)


# smtplib.SMTPException and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=20, max_retries=5)
def send_notification_email(*, notification_id: str) -> None:
    send_email_once(notification_id=UUID(notification_id))


@shared_task
def send_missed_notification_emails() -> None:
    """Dispatch the emails that an outage of the broker, the worker or SMTP left pending."""
    with assume_system_role():
        notifications = Notification.objects.filter(
            is_email_pending=True, created_at__gte=timezone.now() - MAX_EMAIL_AGE
        )
        notification_ids = list(notifications.order_by("created_at").values_list("id", flat=True))
    enqueue_emails(notification_ids)
