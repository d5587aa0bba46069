from uuid import UUID

from django.core.mail import send_mail

from plenum.accounts.authentication import set_user_identity
from plenum.core.identity import assume_system_role
from plenum.notifications.models import Notification

EMAIL_FOOTER = (
    "Open the Plenum app for details.\n"
    "To stop these emails, switch off Email notifications in your Profile."
)


@assume_system_role()
def send_email_once(*, notification_id: UUID) -> None:
    """Email the notification if that is still pending. Safe to repeat concurrently."""
    notification = (
        Notification.objects.select_related("recipient")
        .select_for_update(of=["self"])
        .filter(id=notification_id, is_email_pending=True)
        .first()
    )
    if notification is None:
        return
    recipient = notification.recipient
    # Each of these can change while the task waits in the queue.
    if recipient.is_active and recipient.is_email_enabled and is_visible_to_recipient(notification):
        send_mail(
            notification.title,
            f"{notification.body}\n\n{EMAIL_FOOTER}",
            from_email=None,
            recipient_list=[recipient.auth_subject],
        )
    notification.is_email_pending = False
    notification.save(update_fields=["is_email_pending"])


def is_visible_to_recipient(notification: Notification) -> bool:
    # Leaving the block restores the caller's role.
    with assume_system_role():
        set_user_identity(notification.recipient)
        return Notification.objects.filter(id=notification.id).exists()
