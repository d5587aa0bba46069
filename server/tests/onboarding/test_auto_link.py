from functools import partial

import pytest

from tests.api import authenticate_client, send_concurrently
from tests.factories import (
    ContactFactory,
    CoordinatorFactory,
    CustomerFactory,
    CustomerUserFactory,
    EngineerFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.onboarding.helpers import (
    MOBILE,
    ApplicantFactory,
    build_profile,
    create_coordinator_client,
    get_link,
    post_decision,
    put_profile,
)

PENDING = ("visitor", "pending", None, False)


def add_contact(customer, **overrides):
    body = {"name": "Rohan Shah", "mobile": MOBILE} | overrides
    return create_coordinator_client().post(f"/customers/{customer.id}/contacts", body)


def test_matching_number_and_sign_in_email_give_confirmed_link():
    contact = ContactFactory(mobile=MOBILE, email="Rohan@shree.test")
    user = UserFactory(auth_subject="rohan@shree.test")

    put_profile(user)

    assert get_link(user) == ("customer", "approved", contact.customer_id, True)


def test_contact_without_email_gives_unconfirmed_link():
    contact = ContactFactory(mobile=MOBILE)
    user = UserFactory()

    put_profile(user, mobile="98000 00001")

    assert get_link(user) == ("customer", "approved", contact.customer_id, False)


def test_response_names_linked_company():
    ContactFactory(mobile=MOBILE, customer__company_name="Kaveri Textiles")

    assert put_profile(UserFactory()).json()["customerName"] == "Kaveri Textiles"


def test_unmatched_number_stays_pending():
    ContactFactory(mobile="+919800000002")
    user = UserFactory()

    put_profile(user, mobile="+919800000001")

    assert get_link(user) == PENDING


@pytest.mark.parametrize("profile_email", ["", "owner@shree.test"])
def test_contact_with_other_email_stays_pending(profile_email):
    ContactFactory(mobile=MOBILE, email="owner@shree.test")
    user = UserFactory(auth_subject="stranger@mail.test")

    put_profile(user, email=profile_email)

    assert get_link(user) == PENDING


def test_contact_linked_to_other_account_stays_pending():
    CustomerUserFactory(mobile=MOBILE, customer=ContactFactory(mobile=MOBILE).customer)
    user = UserFactory()

    put_profile(user)

    assert get_link(user) == PENDING


def test_contact_stays_claimed_after_its_user_changes_number():
    ContactFactory(mobile=MOBILE)
    first_user, second_user = UserFactory.create_batch(2)
    put_profile(first_user)
    put_profile(first_user, mobile="+919800000002")

    put_profile(second_user)

    assert get_link(second_user) == PENDING


def test_several_matching_contacts_stay_pending():
    ContactFactory(mobile=MOBILE)
    ContactFactory(email="rohan@shree.test")
    user = UserFactory(auth_subject="rohan@shree.test")

    put_profile(user)

    assert get_link(user) == PENDING


@pytest.mark.parametrize(
    ("earlier_mobiles", "expected_role"),
    [
        (["9800000002", "9800000003"], "customer"),
        (["9800000002", "98000 00002", "9800000003", "9800000002"], "customer"),
        (["9800000002", "9800000003", "9800000004"], "visitor"),
    ],
)
def test_only_three_distinct_numbers_are_matched(earlier_mobiles, expected_role):
    ContactFactory(mobile=MOBILE)
    user = UserFactory()
    for mobile in earlier_mobiles:
        put_profile(user, mobile=mobile)

    assert put_profile(user).json()["role"] == expected_role


def test_rejected_user_goes_to_coordinator():
    user = ApplicantFactory()
    ContactFactory(mobile=MOBILE, email=user.auth_subject)
    post_decision(user, "reject", {"reason": "Unknown company."})

    put_profile(user)

    assert get_link(user) == PENDING


def test_unlinked_user_goes_to_coordinator():
    ContactFactory(mobile=MOBILE)
    user = UserFactory()
    put_profile(user)
    post_decision(user, "unlink")

    put_profile(user)

    assert get_link(user) == PENDING


def test_number_change_does_not_move_linked_user():
    customer = CustomerFactory()
    user = CustomerUserFactory(customer=customer)
    ContactFactory(mobile=MOBILE, email=user.auth_subject)

    put_profile(user)

    assert get_link(user) == ("customer", "approved", customer.id, True)


@pytest.mark.parametrize("factory", [CoordinatorFactory, EngineerFactory, SalesEngineerFactory])
def test_staff_never_auto_link(factory):
    user = factory()
    expected_link = get_link(user)
    ContactFactory(mobile=MOBILE, email=user.auth_subject)

    assert put_profile(user).status_code == 200
    assert get_link(user) == expected_link


@pytest.mark.parametrize(
    ("contact_email", "expected_role", "is_confirmed"),
    [
        ("rohan@shree.test", "customer", True),
        ("", "customer", False),
        ("owner@shree.test", "visitor", False),
    ],
)
def test_new_contact_applies_rules_to_pending_visitor(contact_email, expected_role, is_confirmed):
    user = ApplicantFactory(mobile=MOBILE, auth_subject="rohan@shree.test")

    add_contact(CustomerFactory(), email=contact_email)

    user.refresh_from_db()
    assert (user.role, user.is_link_confirmed) == (expected_role, is_confirmed)


def test_new_contact_links_neither_of_two_visitors_with_its_number():
    users = ApplicantFactory.create_batch(2, mobile=MOBILE)

    add_contact(CustomerFactory())

    assert [get_link(user) for user in users] == [PENDING, PENDING]


def test_corrected_contact_number_links_pending_visitor():
    user = ApplicantFactory(mobile=MOBILE)
    contact = ContactFactory()

    create_coordinator_client().patch(
        f"/customers/{contact.customer_id}/contacts/{contact.id}",
        {"name": "Rohan Shah", "mobile": MOBILE},
    )

    assert get_link(user) == ("customer", "approved", contact.customer_id, False)


@pytest.mark.django_db(transaction=True)
def test_concurrent_profiles_claim_contact_once():
    ContactFactory(mobile=MOBILE)
    clients = [authenticate_client(user) for user in UserFactory.create_batch(3)]

    responses = send_concurrently(
        *[partial(client.put, "/profile", build_profile()) for client in clients]
    )

    roles = sorted(response.json()["role"] for response in responses)
    assert roles == ["customer", "visitor", "visitor"]
