import logging

from celery import shared_task
from django.core.mail import send_mail
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_email(*, recipient: str, subject: str, body: str) -> bool:
    """Enqueue the email at once and return whether the broker accepted it."""
    try:
        send_email.delay(recipient=recipient, subject=subject, body=body)
    except OperationalError:
        logger.exception("Cannot enqueue an email: the Celery broker is unreachable")
        return False
    return True


# smtplib.SMTPException and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=12)
def send_email(*, recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])
