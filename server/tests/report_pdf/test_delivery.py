from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
import time_machine
from django.core.mail.backends.locmem import EmailBackend
from django.utils import timezone

from plenum.report_pdf.models import ReportDelivery
from plenum.report_pdf.tasks import send_missed_report_emails, send_report_emails
from tests.api import (
    assert_policy_violation,
    assert_statement_denied,
    run_as_worker,
    send_concurrently,
    simulate_broker_outage,
)
from tests.factories import CustomerUserFactory, DraftFactory, JobFactory, ReportFactory
from tests.report_pdf.helpers import extract_text
from tests.reports.helpers import submit_draft

pytestmark = pytest.mark.django_db(transaction=True)

MEERA = "meera@kaveri.test"
RAVI = "ravi@kaveri.test"
ATTEMPTS_PER_TASK = 6


@pytest.fixture
def draft():
    draft = DraftFactory(
        job__equipment__serial_no="004512",
        job__equipment__product__model="S22",
        # Keeps the coordinator's notification out of the outbox.
        job__equipment__customer__created_by__is_email_enabled=False,
    )
    CustomerUserFactory(customer=draft.customer, auth_subject=MEERA, email="unverified@kaveri.test")
    return draft


@pytest.fixture
def smtp_errors(monkeypatch):
    """Maps an address to the errors that the next attempts to send to it raise."""
    errors_by_address = {}
    send_messages = EmailBackend.send_messages

    def send_or_raise(backend, messages):
        if errors := errors_by_address.get(messages[0].to[0]):
            raise errors.pop()
        return send_messages(backend, messages)

    monkeypatch.setattr(EmailBackend, "send_messages", send_or_raise)
    return errors_by_address


def submit_without_broker(draft):
    with simulate_broker_outage():
        return submit_draft(draft)


def get_addresses(mailoutbox):
    return [email.recipients() for email in mailoutbox]


def test_submit_emails_the_pdf(draft, mailoutbox):
    submit_draft(draft, workDone="Belt replaced.")

    [email] = mailoutbox
    [(file_name, content, mime)] = email.attachments
    assert email.subject == f"Service report {draft.number}: S22 (004512)"
    assert (file_name, mime) == (f"Service-report-{draft.number}.pdf", "application/pdf")
    assert "Belt replaced." in extract_text(content)


def test_each_user_gets_own_email_at_sign_in_address(draft, mailoutbox):
    CustomerUserFactory(customer=draft.customer, auth_subject=RAVI)

    submit_draft(draft)

    assert get_addresses(mailoutbox) == [[MEERA], [RAVI]]


@pytest.mark.parametrize("overrides", [{"is_link_confirmed": False}, {"is_active": False}])
def test_colleague_without_access_gets_no_email(draft, mailoutbox, overrides):
    CustomerUserFactory(customer=draft.customer, **overrides)

    submit_draft(draft)

    assert get_addresses(mailoutbox) == [[MEERA]]


def test_other_company_gets_no_email(mailoutbox):
    other_user = CustomerUserFactory()

    submit_draft(DraftFactory())

    assert [other_user.auth_subject] not in [email.to for email in mailoutbox]


def test_line_break_in_serial_number_stays_out_of_headers(mailoutbox):
    draft = DraftFactory(job__equipment__serial_no="45\n12")
    CustomerUserFactory(customer=draft.customer)

    submit_draft(draft)

    [pdf_email] = [email for email in mailoutbox if email.attachments]
    assert pdf_email.subject.endswith("(45 12)")


def test_rejected_submit_sends_no_email(draft, mailoutbox):
    submit_draft(draft, runningHours=4900)

    run_as_worker(send_missed_report_emails)

    assert mailoutbox == []


def test_replayed_submit_sends_one_email(draft, mailoutbox):
    submit_draft(draft)

    response = submit_draft(draft)

    assert response.status_code == 200
    assert len(mailoutbox) == 1


def test_redelivered_task_sends_one_email(draft, mailoutbox):
    submit_draft(draft)

    run_as_worker(send_report_emails, report_id=str(draft.id))

    assert len(mailoutbox) == 1


def test_concurrent_tasks_send_one_email(mailoutbox):
    report = ReportFactory()
    CustomerUserFactory(customer=report.customer)
    ReportDelivery.objects.create(report=report)

    def run_task():
        run_as_worker(send_report_emails, report_id=str(report.id))

    send_concurrently(run_task, run_task)

    assert len(mailoutbox) == 1


def test_retry_skips_users_already_emailed(draft, mailoutbox, smtp_errors):
    CustomerUserFactory(customer=draft.customer, auth_subject=RAVI)
    smtp_errors[RAVI] = [TimeoutError()]

    submit_draft(draft)

    assert get_addresses(mailoutbox) == [[MEERA], [RAVI]]


def test_refused_address_is_retried_after_the_others(draft, mailoutbox, smtp_errors):
    CustomerUserFactory(customer=draft.customer, auth_subject=RAVI)
    smtp_errors[MEERA] = [SMTPRecipientsRefused({MEERA: (452, b"Mailbox full")})]
    submit_draft(draft)

    run_as_worker(send_missed_report_emails)

    assert get_addresses(mailoutbox) == [[RAVI], [MEERA]]


def test_submit_succeeds_while_broker_is_down(draft):
    assert submit_without_broker(draft).status_code == 200


@pytest.mark.parametrize(("outage_hours", "expected_count"), [(71, 1), (73, 0)])
def test_periodic_task_covers_broker_outage_of_three_days(
    draft, mailoutbox, outage_hours, expected_count
):
    submit_without_broker(draft)

    with time_machine.travel(timezone.now() + timedelta(hours=outage_hours)):
        run_as_worker(send_missed_report_emails)

    assert len(mailoutbox) == expected_count


def test_periodic_task_sends_email_after_retries_are_exhausted(draft, mailoutbox, smtp_errors):
    smtp_errors[MEERA] = [ConnectionRefusedError()] * ATTEMPTS_PER_TASK
    submit_draft(draft)
    assert mailoutbox == []

    run_as_worker(send_missed_report_emails)

    assert get_addresses(mailoutbox) == [[MEERA]]


def test_user_confirmed_after_delivery_gets_no_email(draft, mailoutbox):
    submit_draft(draft)
    CustomerUserFactory(customer=draft.customer)

    run_as_worker(send_missed_report_emails)

    assert get_addresses(mailoutbox) == [[MEERA]]


def test_periodic_task_ignores_seeded_reports(mailoutbox):
    CustomerUserFactory(customer=ReportFactory().customer)

    run_as_worker(send_missed_report_emails)

    assert mailoutbox == []


def test_database_rejects_delivery_of_draft(draft):
    with assert_policy_violation(draft.engineer):
        ReportDelivery.objects.create(report=draft)


def test_database_rejects_delivery_of_other_engineers_report():
    report = ReportFactory()
    engineer = JobFactory(equipment=report.equipment).engineer

    with assert_policy_violation(engineer):
        ReportDelivery.objects.create(report=report)


def test_database_hides_deliveries_from_engineer(draft):
    assert_statement_denied(draft.engineer, "SELECT * FROM report_pdf_reportdelivery")
