from celery import shared_task
from django.core.mail import send_mail


# smtplib.SMTPException and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=12)
def send_email(*, recipient: str, subject: str, body: str) -> None:
    send_mail(subject, body, from_email=None, recipient_list=[recipient])
