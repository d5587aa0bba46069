import logging
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMessage

from plenum.accounts.audiences import build_confirmed_member_condition
from plenum.accounts.models import User
from plenum.core.identity import assume_system_role
from plenum.dealer.models import get_dealer
from plenum.report_pdf.formatting import (
    NO_FINDINGS_TEXT,
    format_file_name,
    format_findings,
    format_line,
    format_timestamp,
)
from plenum.report_pdf.models import ReportDelivery
from plenum.report_pdf.rendering import REPORT_PDF_RELATIONS, render_report_pdf
from plenum.reports.models import ServiceReport

logger = logging.getLogger(__name__)


def get_recipients(report: ServiceReport) -> list[User]:
    users = User.objects.filter(
        build_confirmed_member_condition([report.customer_id]),
        is_active=True,
        is_email_enabled=True,
    )
    return list(users.order_by("created_at"))


def deliver_report(*, report_id: UUID) -> None:
    """Email the PDF to each recipient who has not been sent it. Safe to repeat concurrently."""
    with assume_system_role():
        if ReportDelivery.objects.get(report_id=report_id).is_complete:
            return
        report = ServiceReport.objects.select_related(*REPORT_PDF_RELATIONS).get(id=report_id)
        recipients = get_recipients(report)
        pdf = render_report_pdf(report) if recipients else b""

    is_complete = True
    for recipient in recipients:
        try:
            send_email_once(report, recipient, pdf)
        except SMTPRecipientsRefused:
            # One refused address must not block the others. The periodic task retries it.
            logger.warning("SMTP refused user_id=%s for report_id=%s", recipient.id, report_id)
            is_complete = False
    if is_complete:
        with assume_system_role():
            ReportDelivery.objects.filter(report_id=report_id).update(is_complete=True)


def send_email_once(report: ServiceReport, recipient: User, pdf: bytes) -> None:
    # One transaction per recipient, so that a later failure does not roll this record back.
    with assume_system_role():
        delivery = ReportDelivery.objects.select_for_update().get(report_id=report.id)
        if recipient.id in delivery.emailed_user_ids:
            return
        build_email(report, recipient, pdf).send()
        delivery.emailed_user_ids.append(recipient.id)
        delivery.save(update_fields=["emailed_user_ids"])


def build_email(report: ServiceReport, recipient: User, pdf: bytes) -> EmailMessage:
    dealer = get_dealer()
    equipment = report.equipment
    equipment_name = f"{equipment.product.model} ({equipment.serial_no})"
    lines = [
        f"Your service report from {dealer.name} is attached.",
        "",
        f"Unit: {equipment_name}",
        f"Site: {equipment.site.label}",
        f"Visit: {report.get_job_type_display()}, {format_timestamp(report.submitted_at)}",
        f"Engineer: {report.engineer_name}",
        f"Findings: {format_findings(report) or NO_FINDINGS_TEXT}",
        "",
        "You can also read it in the Plenum app, in the unit's history.",
    ]
    if dealer.helpline:
        lines.append(f"For help, call {dealer.helpline}.")
    email = EmailMessage(
        subject=format_line(f"Service report {report.number}: {equipment_name}"),
        body="\n".join(lines),
        to=[recipient.auth_subject],
    )
    email.attach(format_file_name(report), pdf, "application/pdf")
    return email
