from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from plenum.core.circuit_breaker import dispatch_after_commit
from plenum.core.identity import assume_system_role
from plenum.report_pdf.delivery import deliver_report
from plenum.report_pdf.models import ReportDelivery

MAX_DELIVERY_AGE = timedelta(days=3)


def schedule_report_emails(*, report_id: UUID) -> None:
    ReportDelivery.objects.create(report_id=report_id)
    dispatch_after_commit(lambda: send_report_emails.delay(report_id=str(report_id)))


# smtplib.SMTPException and socket errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=20, max_retries=5)
def send_report_emails(*, report_id: str) -> None:
    deliver_report(report_id=UUID(report_id))


@shared_task
def send_missed_report_emails() -> None:
    """Dispatch the deliveries that an outage of the broker, the worker or SMTP left incomplete."""
    with assume_system_role():
        deliveries = ReportDelivery.objects.filter(
            is_complete=False, created_at__gte=timezone.now() - MAX_DELIVERY_AGE
        )
        report_ids = list(deliveries.order_by("created_at").values_list("report_id", flat=True))
    for report_id in report_ids:
        send_report_emails.delay(report_id=str(report_id))
