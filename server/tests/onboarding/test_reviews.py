from functools import partial
from uuid import uuid4

import pytest

from plenum.customers.models import Customer
from tests.api import authenticate_client, get_error_message, get_errors, send_concurrently
from tests.factories import (
    ContactFactory,
    CustomerFactory,
    CustomerUserFactory,
    EngineerFactory,
    EquipmentFactory,
    ReportFactory,
)
from tests.onboarding.helpers import (
    MOBILE,
    ApplicantFactory,
    build_customer,
    create_coordinator_client,
    get_link,
    post_decision,
)


def test_approval_gives_confirmed_link():
    user, customer = ApplicantFactory(), CustomerFactory()

    post_decision(user, "approve", {"customerId": customer.id})

    assert get_link(user) == ("customer", "approved", customer.id, True)


def test_approval_confirms_link_by_number():
    user = CustomerUserFactory(is_link_confirmed=False)

    response = post_decision(user, "approve", {"customerId": user.customer_id})

    assert response.json()["isLinkConfirmed"] is True


def test_repeated_approval_succeeds():
    user = CustomerUserFactory()

    assert post_decision(user, "approve", {"customerId": user.customer_id}).status_code == 200


def test_approval_for_second_customer_names_first():
    user = CustomerUserFactory(name="Rohan", customer__company_name="Kaveri Textiles")

    response = post_decision(user, "approve", {"customerId": CustomerFactory().id})

    assert response.status_code == 409
    assert get_error_message(response) == "Rohan has already been linked to Kaveri Textiles."


@pytest.mark.parametrize(
    ("user_fields", "expected_code"),
    [
        ({"onboarding_status": "rejected"}, "already_rejected"),
        ({"is_active": False}, "account_closed"),
        ({"mobile": ""}, "profile_incomplete"),
    ],
)
def test_approval_requires_open_request(user_fields, expected_code):
    user = ApplicantFactory(**user_fields)

    response = post_decision(user, "approve", {"customerId": CustomerFactory().id})

    assert get_errors(response) == [(None, expected_code)]


def test_approval_requires_existing_customer():
    response = post_decision(ApplicantFactory(), "approve", {"customerId": uuid4()})

    assert get_errors(response) == [("customerId", "unknown_customer")]


def test_staff_cannot_be_approved_as_customer():
    response = post_decision(EngineerFactory(), "approve", {"customerId": CustomerFactory().id})

    assert response.status_code == 403


def test_approval_with_new_customer_gives_confirmed_link():
    user = ApplicantFactory(mobile=MOBILE)

    post_decision(user, "approve-new-customer", build_customer())

    assert get_link(user) == ("customer", "approved", Customer.objects.get().id, True)


def test_repeated_approval_with_new_customer_creates_one_customer():
    user, body = ApplicantFactory(), build_customer(id=uuid4())
    post_decision(user, "approve-new-customer", body)

    assert post_decision(user, "approve-new-customer", body).status_code == 200
    assert Customer.objects.count() == 1


def test_decided_request_creates_no_customer():
    user = ApplicantFactory(onboarding_status="rejected")

    assert post_decision(user, "approve-new-customer", build_customer()).status_code == 409
    assert not Customer.objects.exists()


def test_refused_customer_leaves_request_pending():
    ContactFactory(mobile=MOBILE)
    user = ApplicantFactory()

    assert post_decision(user, "approve-new-customer", build_customer()).status_code == 400
    assert get_link(user) == ("visitor", "pending", None, False)


def test_rejected_visitor_reads_reason():
    user = ApplicantFactory()

    post_decision(user, "reject", {"reason": "Unknown company."})

    body = authenticate_client(user).get("/me").json()
    assert (body["onboardingStatus"], body["rejectReason"]) == ("rejected", "Unknown company.")


def test_rejection_requires_reason():
    response = post_decision(ApplicantFactory(), "reject", {"reason": " "})

    assert get_errors(response) == [("reason", "blank")]


def test_repeated_rejection_succeeds():
    user = ApplicantFactory(onboarding_status="rejected", reject_reason="Unknown company.")

    assert post_decision(user, "reject", {"reason": "Unknown company."}).status_code == 200


def test_approved_user_cannot_be_rejected():
    response = post_decision(CustomerUserFactory(), "reject", {"reason": "Unknown company."})

    assert get_errors(response) == [(None, "already_approved")]


def test_confirmation_opens_reports():
    report = ReportFactory()
    user = CustomerUserFactory(customer=report.customer, is_link_confirmed=False)
    client = authenticate_client(user)
    assert client.get(f"/reports/{report.id}").status_code == 403

    post_decision(user, "confirm")

    assert client.get(f"/reports/{report.id}").status_code == 200


def test_unlinked_user_cannot_be_confirmed():
    user = CustomerUserFactory(mobile=MOBILE, is_link_confirmed=False)
    post_decision(user, "unlink")

    assert get_errors(post_decision(user, "confirm")) == [(None, "not_linked")]


def test_unlinking_ends_access_of_existing_token():
    equipment = EquipmentFactory()
    user = CustomerUserFactory(customer=equipment.customer)
    client = authenticate_client(user)

    post_decision(user, "unlink")

    assert client.get(f"/equipment/{equipment.id}").status_code == 403


@pytest.mark.django_db(transaction=True)
def test_concurrent_decisions_have_one_result():
    path = f"/onboarding/{ApplicantFactory().id}"
    decisions = [
        (f"{path}/approve", {"customerId": CustomerFactory().id}),
        (f"{path}/approve-new-customer", build_customer()),
        (f"{path}/reject", {"reason": "Unknown company."}),
    ]

    responses = send_concurrently(
        *[partial(create_coordinator_client().post, *decision) for decision in decisions]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
