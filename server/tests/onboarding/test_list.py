import pytest

from tests.api import count_statements, get_result_ids
from tests.factories import ContactFactory, CustomerFactory, CustomerUserFactory, UserFactory
from tests.onboarding.helpers import (
    MOBILE,
    ApplicantFactory,
    create_coordinator_client,
    put_profile,
)


def get_only_applicant():
    [applicant] = create_coordinator_client().get("/onboarding").json()["results"]
    return applicant


def test_list_has_pending_visitors_and_unconfirmed_links_newest_first():
    visitor = ApplicantFactory()
    unconfirmed_user = CustomerUserFactory(is_link_confirmed=False)

    response = create_coordinator_client().get("/onboarding")

    assert get_result_ids(response) == [str(unconfirmed_user.id), str(visitor.id)]


def test_list_omits_users_who_need_no_decision():
    UserFactory(mobile="")
    CustomerUserFactory()
    ApplicantFactory(onboarding_status="rejected")
    ApplicantFactory(is_active=False)

    assert get_result_ids(create_coordinator_client().get("/onboarding")) == []


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("isLinked=true", "Meera"), ("isLinked=false", "Rohan"), ("search=98000 00001", "Rohan")],
)
def test_list_is_filtered(query, expected_name):
    ApplicantFactory(name="Rohan", mobile=MOBILE)
    CustomerUserFactory(name="Meera", is_link_confirmed=False)

    response = create_coordinator_client().get(f"/onboarding?{query}")

    assert [row["name"] for row in response.json()["results"]] == [expected_name]


def test_counts_separate_approvals_from_confirmations():
    ApplicantFactory.create_batch(2)
    CustomerUserFactory(is_link_confirmed=False)

    response = create_coordinator_client().get("/onboarding/counts")

    assert response.json() == {"approvalCount": 2, "confirmationCount": 1}


@pytest.mark.parametrize(
    ("company_name", "expected_names"),
    [
        ("kaveri", ["Kaveri Textiles Pvt Ltd"]),
        ("Kavery Textile", ["Kaveri Textiles Pvt Ltd"]),
        ("M/s. Kaveri Textiles Private Limited", ["Kaveri Textiles Pvt Ltd"]),
        ("Om Pvt Ltd", []),
        ("Ganga Textiles", []),
        ("The Company", []),
    ],
)
def test_customers_are_suggested_by_company_name(company_name, expected_names):
    CustomerFactory(company_name="Kaveri Textiles Pvt Ltd")
    CustomerFactory(company_name="Mula Pvt Ltd")
    ApplicantFactory(company_name=company_name)

    customers = get_only_applicant()["similarCustomers"]

    assert [customer["companyName"] for customer in customers] == expected_names


def test_contacts_are_suggested_by_number_and_sign_in_email():
    ContactFactory(name="By number", mobile=MOBILE)
    ContactFactory(name="By email", email="Rohan@shree.test")
    ContactFactory(name="Unrelated")
    ApplicantFactory(mobile=MOBILE, auth_subject="rohan@shree.test")

    matches = get_only_applicant()["contactMatches"]

    assert {match["name"] for match in matches} == {"By number", "By email"}


def test_suggested_contact_is_marked_if_other_account_has_it():
    CustomerUserFactory(mobile=MOBILE, customer=ContactFactory(mobile=MOBILE).customer)
    ApplicantFactory(mobile=MOBILE)

    assert get_only_applicant()["contactMatches"][0]["isClaimed"] is True


def test_own_contact_is_not_marked_as_claimed():
    customer = ContactFactory(mobile=MOBILE).customer
    CustomerUserFactory(mobile=MOBILE, customer=customer, is_link_confirmed=False)

    assert get_only_applicant()["contactMatches"][0]["isClaimed"] is False


def test_link_keeps_matched_number_after_profile_number_changes():
    ContactFactory(mobile="+919800000001")
    user = UserFactory()
    put_profile(user, mobile="+919800000001")

    put_profile(user, mobile="+919800000002")

    assert get_only_applicant()["contact"]["mobile"] == "+919800000001"


@pytest.mark.parametrize("path", ["/onboarding", "/customers"])
def test_list_takes_at_most_six_statements(path):
    for contact in ContactFactory.create_batch(8):
        ApplicantFactory(mobile=contact.mobile, company_name=contact.customer.company_name)
        CustomerUserFactory(customer=contact.customer, is_link_confirmed=False)
    client = create_coordinator_client()

    assert count_statements(lambda: client.get(path)) <= 6
