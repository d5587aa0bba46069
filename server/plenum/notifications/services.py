from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.utils.text import Truncator

from plenum.accounts.models import User
from plenum.core.circuit_breaker import dispatch_after_commit
from plenum.core.live_events import Topic, publish_event
from plenum.notifications.models import Notification, NotificationKind, SubjectType
from plenum.notifications.tasks import enqueue_emails

MAX_BODY_LENGTH = 500


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    kind: NotificationKind
    subject_type: SubjectType
    subject_id: UUID | None = None
    title: str
    body: str


def notify_users(
    recipients: Sequence[User], content: NotificationContent, *, should_email: bool = True
) -> None:
    """Add content to each recipient's inbox and email it. Requires the system role."""
    save_notifications(
        [build_notification(user, content, should_email=should_email) for user in recipients]
    )


def build_notification(
    recipient: User, content: NotificationContent, *, should_email: bool = True
) -> Notification:
    return Notification(
        recipient=recipient,
        kind=content.kind,
        subject_type=content.subject_type,
        subject_id=content.subject_id,
        # The title is also an email subject, which cannot contain a line break.
        title=" ".join(content.title.split()),
        body=Truncator(content.body).chars(MAX_BODY_LENGTH),
        is_email_pending=should_email and recipient.is_email_enabled,
    )


def save_notifications(notifications: Sequence[Notification]) -> None:
    """Insert notifications in one statement. Requires the system role."""
    Notification.objects.bulk_create(notifications)
    publish_event([notification.recipient for notification in notifications], Topic.NOTIFICATIONS)
    pending_ids = [row.id for row in notifications if row.is_email_pending]
    dispatch_after_commit(lambda: enqueue_emails(pending_ids))


def mark_notifications_read(*, user: User, notifications: QuerySet[Notification]) -> None:
    if notifications.filter(is_read=False).update(is_read=True):
        publish_event([user], Topic.NOTIFICATIONS)


def save_notification_settings(*, user: User, is_email_enabled: bool) -> None:
    user.is_email_enabled = is_email_enabled
    user.save(update_fields=["is_email_enabled"])
    publish_event([user], Topic.ME, user.id)
