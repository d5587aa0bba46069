"""Who is sent an event, a notification and an email for each write."""

from collections import defaultdict
from dataclasses import dataclass
from types import SimpleNamespace
from uuid import uuid4

import pytest
from channels.layers import InMemoryChannelLayer

from plenum.accounts.models import User
from plenum.notifications.models import Notification
from tests.api import authenticate_client
from tests.data_import.helpers import build_row, import_rows
from tests.factories import (
    ContactFactory,
    CoordinatorFactory,
    CustomerFactory,
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    JobFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.notifications.helpers import send_write
from tests.onboarding.helpers import MOBILE, ApplicantFactory, build_customer, put_profile
from tests.queries.helpers import EquipmentQueryFactory, post_photo, post_query, post_reply
from tests.reports.helpers import start_report, submit_draft
from tests.sales.factories import EnquiryFactory, build_meeting_body

pytestmark = pytest.mark.django_db(transaction=True)

READERS = {"coordinator", "author", "colleague", "engineer"}
EQUIPMENT_READERS = READERS | {"unconfirmed"}
SCHEDULE = {"scheduledAt": "2030-01-15T09:00:00+05:30"}


@pytest.fixture
def rows():
    """A query and its job, with a user of each kind that may and may not read them."""
    coordinator = CoordinatorFactory(name="coordinator")
    customer, other_customer = CustomerFactory.create_batch(2, created_by=coordinator)
    query = EquipmentQueryFactory(author__name="author", author__customer=customer)
    job = JobFactory(equipment=query.equipment, source_query=query, engineer__name="engineer")
    JobFactory(equipment=query.equipment, source_query=query, status="cancelled")
    CustomerUserFactory(name="colleague", customer=customer)
    CustomerUserFactory(name="unconfirmed", customer=customer, is_link_confirmed=False)
    CustomerUserFactory(name="other customer", customer=other_customer)
    CoordinatorFactory(name="deactivated", is_active=False)
    return SimpleNamespace(
        coordinator=coordinator,
        query=query,
        job=job,
        visitor=UserFactory(name="visitor"),
        other_engineer=EngineerFactory(name="other engineer"),
        sales_engineer=SalesEngineerFactory(name="sales engineer"),
    )


@dataclass
class Recipients:
    """Recipients by user name."""

    events: list
    outbox: list

    @property
    def by_topic(self):
        names_by_topic = defaultdict(set)
        for user_id, topic in self.events:
            names_by_topic[topic].add(User.objects.get(id=user_id).name)
        return names_by_topic

    def get_notified(self):
        return sorted(Notification.objects.values_list("recipient__name", flat=True))

    def get_emailed(self):
        return sorted(User.objects.get(auth_subject=email.to[0]).name for email in self.outbox)


@pytest.fixture
def recipients(monkeypatch, mailoutbox):
    events = []

    async def record_message(layer, group_name, envelope):
        for user_id, messages in envelope["messages_by_user_id"].items():
            events.extend((user_id, message["topic"]) for message in messages if "topic" in message)

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", record_message)
    return Recipients(events, mailoutbox)


def test_visitor_query_reaches_coordinators(rows, recipients):
    post_query(rows.visitor)

    assert recipients.by_topic == {
        "queries": {"coordinator", "visitor"},
        "notifications": {"coordinator"},
    }
    assert recipients.get_notified() == recipients.get_emailed() == ["coordinator"]


def test_coordinator_reply_notifies_author(rows, recipients):
    post_reply(rows.coordinator, rows.query)

    assert recipients.by_topic == {"queries": READERS, "notifications": {"author"}}
    assert recipients.get_notified() == recipients.get_emailed() == ["author"]


def test_replayed_author_reply_notifies_coordinators_once(rows, recipients):
    message_id = uuid4()

    for _ in range(2):
        post_reply(rows.query.author, rows.query, id=message_id)

    assert recipients.get_notified() == recipients.get_emailed() == ["coordinator"]


def test_reply_does_not_reach_unlinked_author(rows, recipients):
    User.objects.filter(name="author").update(role="visitor", customer=None)

    post_reply(rows.coordinator, rows.query)

    assert recipients.by_topic == {"queries": READERS - {"author"}}
    assert recipients.get_notified() == recipients.get_emailed() == []


def test_closure_notifies_author(rows, recipients):
    send_write(rows.coordinator, f"/queries/{rows.query.id}/close")

    assert recipients.by_topic == {"queries": READERS, "notifications": {"author"}}


def test_photo_reaches_query_readers(rows, recipients):
    post_photo(rows.query.author, rows.query.id)

    assert recipients.by_topic == {"queries": READERS}


def test_new_job_notifies_its_engineer(rows, recipients):
    body = {"equipmentId": rows.job.equipment_id, "engineerId": rows.job.engineer_id}

    send_write(rows.coordinator, "/jobs", {"type": "audit", **body, **SCHEDULE})

    assert recipients.by_topic == {"jobs": READERS, "notifications": {"engineer"}}
    assert recipients.get_notified() == recipients.get_emailed() == ["engineer"]


@pytest.mark.parametrize("transition", ["reschedule", "cancel"])
def test_repeated_job_transition_notifies_its_engineer_once(rows, recipients, transition):
    for _ in range(2):
        send_write(rows.coordinator, f"/jobs/{rows.job.id}/{transition}", SCHEDULE)

    assert recipients.by_topic == {"jobs": READERS, "notifications": {"engineer"}}
    assert recipients.get_notified() == recipients.get_emailed() == ["engineer"]


def test_reassignment_notifies_both_engineers(rows, recipients):
    send_write(
        rows.coordinator, f"/jobs/{rows.job.id}/assign", {"engineerId": rows.other_engineer.id}
    )

    assert recipients.by_topic["jobs"] == READERS | {"other engineer"}
    assert recipients.get_notified() == recipients.get_emailed() == ["engineer", "other engineer"]


def test_started_report_reaches_job_readers(rows, recipients):
    start_report(rows.job)

    assert recipients.by_topic == {"jobs": READERS}


def test_submission_reaches_report_readers(rows, recipients):
    submit_draft(create_started_draft(rows.job))

    assert recipients.by_topic["reports"] == READERS
    assert recipients.by_topic["equipment"] == EQUIPMENT_READERS
    assert (
        recipients.get_notified()
        == recipients.get_emailed()
        == ["author", "colleague", "coordinator"]
    )


def create_started_draft(job):
    job.status = "in_progress"
    job.save(update_fields=["status"])
    return DraftFactory(job=job)


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("patch", "", {"notes": "Moved"}),
        ("post", "/correct-hours", {"id": uuid4(), "runningHours": 10, "reason": "New meter"}),
        ("post", "/recommission", None),
    ],
)
def test_equipment_change_reaches_its_readers(rows, recipients, method, suffix, body):
    send_write(rows.coordinator, f"/equipment/{rows.job.equipment_id}{suffix}", body, method)

    assert recipients.by_topic == {"equipment": EQUIPMENT_READERS}


def test_renamed_customer_reaches_its_readers(rows, recipients):
    send_write(
        rows.coordinator, f"/customers/{rows.job.customer_id}", {"companyName": "Acme"}, "patch"
    )

    assert recipients.by_topic == {"customers": EQUIPMENT_READERS | {"sales engineer"}}


def test_import_reaches_readers_of_its_customers(rows, recipients):
    row = build_row(
        company_name=rows.job.customer.company_name, model=rows.job.equipment.product.model
    )

    import_rows(row)

    uploader = User.objects.get(is_staff=True)
    assert recipients.by_topic == {
        "customers": EQUIPMENT_READERS | {"sales engineer", uploader.name}
    }


def test_meeting_does_not_reach_other_sales_engineers(rows, recipients):
    SalesEngineerFactory()

    send_write(rows.sales_engineer, "/meetings", build_meeting_body())

    assert recipients.by_topic == {"sales": {"coordinator", "sales engineer"}}


def test_enquiry_status_reaches_coordinators(rows, recipients):
    enquiry = EnquiryFactory(sales_engineer=rows.sales_engineer)

    send_write(
        rows.sales_engineer,
        f"/enquiries/{enquiry.id}/status",
        {"status": "won", "note": "Order received"},
    )

    assert recipients.by_topic == {"sales": {"coordinator", "sales engineer"}}


def test_repeated_profile_save_notifies_coordinators_once(rows, recipients):
    for _ in range(2):
        put_profile(rows.visitor, name="visitor")

    assert recipients.by_topic["onboarding"] == {"coordinator"}
    assert recipients.get_notified() == recipients.get_emailed() == ["coordinator"]


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_repeated_decision_notifies_applicant_once(rows, recipients, decision):
    applicant = ApplicantFactory(name="applicant")
    body = {"customerId": rows.job.customer_id, "reason": "Unknown company"}

    for _ in range(2):
        send_write(rows.coordinator, f"/onboarding/{applicant.id}/{decision}", body)

    assert recipients.by_topic["me"] == {"applicant"}
    assert recipients.get_notified() == recipients.get_emailed() == ["applicant"]


def test_approval_that_also_auto_links_notifies_applicant_once(rows, recipients):
    applicant = ApplicantFactory(name="applicant", mobile=MOBILE)

    send_write(
        rows.coordinator, f"/onboarding/{applicant.id}/approve-new-customer", build_customer()
    )

    assert recipients.get_notified() == recipients.get_emailed() == ["applicant"]


def test_rolled_back_write_reaches_nobody(rows, recipients):
    ApplicantFactory(mobile=MOBILE)
    duplicate_contacts = [
        {"name": "Rohan", "mobile": MOBILE},
        {"name": "Ravi", "mobile": ContactFactory().mobile},
    ]

    response = authenticate_client(rows.coordinator).post(
        "/customers", build_customer(contacts=duplicate_contacts)
    )

    assert response.status_code == 400
    assert recipients.by_topic == {}
    assert recipients.get_notified() == recipients.get_emailed() == []
