import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from plenum.accounts.models import User
from plenum.notifications.tasks import send_missed_notification_emails
from tests.api import run_as_worker, simulate_broker_outage
from tests.factories import CoordinatorFactory, CustomerUserFactory, DraftFactory
from tests.notifications.helpers import get_inbox_kinds, send_write
from tests.queries.helpers import EquipmentQueryFactory, QueryFactory, post_reply
from tests.reports.helpers import submit_draft

pytestmark = pytest.mark.django_db(transaction=True)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.envelopes.append(envelope)
        return "250 OK"

    def get_messages(self, user):
        return [
            message_from_bytes(envelope.content, policy=policy.default)
            for envelope in self.envelopes
            if user.auth_subject in envelope.rcpt_tos
        ]


@pytest.fixture
def smtp_server(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.EMAIL_PORT = listener.getsockname()[1]
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


def reply_without_broker(query):
    with simulate_broker_outage():
        post_reply(CoordinatorFactory(), query)


def switch_email_off(user):
    send_write(user, "/notification-settings", {"isEmailEnabled": False}, "put")


def test_reply_is_sent_as_plain_text(smtp_server):
    query = QueryFactory(subject="दबाव\n<low>")

    post_reply(CoordinatorFactory(name="Priya"), query, body="कल आएँगे <b>&</b>")

    [message] = smtp_server.get_messages(query.author)
    assert message["Subject"] == "New reply: दबाव <low>"
    assert message.get_content_type() == "text/plain"
    assert message.get_content().splitlines()[0] == "Priya: कल आएँगे <b>&</b>"


def test_temporary_smtp_failure_is_retried(smtp_server):
    query = QueryFactory()
    smtp_server.remaining_failure_count = 2

    post_reply(CoordinatorFactory(), query)

    assert len(smtp_server.get_messages(query.author)) == 1


def test_switch_stops_email_but_not_notification(smtp_server):
    query = QueryFactory()
    switch_email_off(query.author)

    post_reply(CoordinatorFactory(), query)

    assert smtp_server.envelopes == []
    assert get_inbox_kinds(query.author) == ["query_replied"]


def test_customer_gets_one_email_per_report(smtp_server):
    member = CustomerUserFactory()

    submit_draft(DraftFactory(job__equipment__customer=member.customer))

    [message] = smtp_server.get_messages(member)
    assert [part.get_content_type() for part in message.iter_attachments()] == ["application/pdf"]


def test_switch_stops_report_pdf(smtp_server):
    member = CustomerUserFactory()
    switch_email_off(member)

    submit_draft(DraftFactory(job__equipment__customer=member.customer))

    assert smtp_server.get_messages(member) == []
    assert get_inbox_kinds(member) == ["report_submitted"]


def test_email_missed_in_broker_outage_is_sent_once(smtp_server):
    query = QueryFactory()
    reply_without_broker(query)

    run_as_worker(send_missed_notification_emails)
    run_as_worker(send_missed_notification_emails)

    assert len(smtp_server.get_messages(query.author)) == 1


@pytest.mark.parametrize(
    "changes",
    [{"role": "visitor", "customer": None}, {"is_active": False}, {"is_email_enabled": False}],
)
def test_pending_email_is_dropped_after_recipient_changes(smtp_server, changes):
    query = EquipmentQueryFactory()
    reply_without_broker(query)
    User.objects.filter(id=query.author_id).update(**changes)

    run_as_worker(send_missed_notification_emails)

    assert smtp_server.envelopes == []
