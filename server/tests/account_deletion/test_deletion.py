import pytest

from plenum.accounts.models import SignInChallenge, User
from plenum.queries.models import Query
from tests.accounts.helpers import request_code, verify_code
from tests.api import ApiClient, authenticate_client, execute_sql
from tests.factories import (
    ContactFactory,
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.onboarding.helpers import MOBILE, ApplicantFactory, post_decision, put_profile
from tests.queries.helpers import QueryFactory


def delete_account(user):
    return authenticate_client(user).delete("/account")


def recreate_account(user):
    delete_account(user)
    verify_code(*request_code(user.auth_subject))
    return User.objects.get(auth_subject=user.auth_subject)


def test_deletion_erases_personal_fields():
    user = UserFactory(auth_subject="rohan@shree.test")
    put_profile(user, name="Rohan", mobile="9800000001", companyName="Shree", email="r@mail.test")

    assert delete_account(user).status_code == 204

    [(row_text,)] = execute_sql("SELECT lower(accounts_user::text) FROM accounts_user")
    assert [text for text in ["rohan", "shree", "9800000001", "r@mail"] if text in row_text] == []


def test_deletion_erases_sign_in_history():
    user = ApplicantFactory()
    ApiClient().post("/auth/start", {"email": user.auth_subject})

    delete_account(user)

    assert not SignInChallenge.objects.exists()


def test_deletion_revokes_token():
    client = authenticate_client(ApplicantFactory())

    client.delete("/account")

    assert client.get("/me").status_code == 401


def test_company_query_stays_without_author_name():
    user = CustomerUserFactory()
    query = QueryFactory(author=user)

    delete_account(user)

    query.refresh_from_db()
    assert query.author_name == "Deleted user"


def test_visitor_query_is_deleted():
    user = ApplicantFactory()
    QueryFactory(author=user)

    delete_account(user)

    assert not Query.objects.exists()


def test_contact_of_deleted_account_links_new_account():
    contact = ContactFactory(mobile=MOBILE)
    delete_account(CustomerUserFactory(customer=contact.customer, contact=contact, mobile=MOBILE))

    assert put_profile(UserFactory()).json()["customerId"] == str(contact.customer_id)


@pytest.mark.parametrize("factory", [CoordinatorFactory, EngineerFactory, SalesEngineerFactory])
def test_staff_cannot_delete_their_account(factory):
    assert delete_account(factory()).status_code == 403


def test_linked_user_is_linked_again_with_new_account():
    user = CustomerUserFactory()
    ContactFactory(customer=user.customer, mobile=MOBILE, email=user.auth_subject)

    assert put_profile(recreate_account(user)).json()["role"] == "customer"


def test_unlinked_user_is_not_linked_again_with_new_account():
    user = CustomerUserFactory()
    ContactFactory(customer=user.customer, mobile=MOBILE, email=user.auth_subject)
    post_decision(user, "unlink")

    assert put_profile(recreate_account(user)).json()["role"] == "visitor"
