import pytest
from django.db import ProgrammingError

from plenum.accounts.models import User
from tests.api import (
    assert_policy_violation,
    assume_user_identity,
    authenticate_client,
    execute_sql,
)
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EquipmentFactory,
    JobFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.queries.helpers import (
    EquipmentQueryFactory,
    MessageFactory,
    QueryFactory,
    get_query,
    post_photo,
)


def create_colleague(query, **fields):
    return CustomerUserFactory(customer=query.customer, **fields)


def assign_engineer(query, **fields):
    return JobFactory(equipment=query.equipment, **fields).engineer


def update_author(query, **fields):
    User.objects.filter(id=query.author_id).update(**fields)
    return User.objects.get(id=query.author_id)


READERS = {
    "author": (lambda query: query.author, True),
    "unconfirmed author": (lambda query: update_author(query, is_link_confirmed=False), True),
    "colleague": (create_colleague, True),
    "coordinator": (lambda query: CoordinatorFactory(), True),
    "engineer of its job": (lambda query: assign_engineer(query, source_query=query), True),
    "engineer of cancelled job": (
        lambda query: assign_engineer(query, source_query=query, status="cancelled"),
        False,
    ),
    "engineer of other job": (assign_engineer, False),
    "unconfirmed colleague": (
        lambda query: create_colleague(query, is_link_confirmed=False),
        False,
    ),
    "unlinked author": (lambda query: update_author(query, role="visitor", customer=None), False),
    "other customer": (lambda query: CustomerUserFactory(), False),
    "visitor": (lambda query: UserFactory(), False),
}
for_each_reader = pytest.mark.parametrize(
    ("create_reader", "is_visible"), READERS.values(), ids=READERS
)


@for_each_reader
def test_api_access_to_query_and_photo(create_reader, is_visible):
    query = EquipmentQueryFactory()
    photo_id = post_photo(query.author, query.id).json()["id"]
    client = authenticate_client(create_reader(query))

    expected_status = 200 if is_visible else 403
    assert client.get(f"/queries/{query.id}").status_code == expected_status
    assert client.get(f"/attachments/{photo_id}").status_code == expected_status


@for_each_reader
def test_sql_access_to_query_message_and_photo(create_reader, is_visible):
    query = EquipmentQueryFactory()
    post_photo(query.author, query.id)
    tables = ["queries_query", "queries_querymessage", "attachments_attachment"]

    with assume_user_identity(create_reader(query)):
        has_rows = [bool(execute_sql(f"SELECT id FROM {table}")) for table in tables]

    assert has_rows == [is_visible] * 3


def test_sales_engineer_cannot_read_queries():
    assert get_query(SalesEngineerFactory(), QueryFactory()).status_code == 403


def test_query_raised_as_visitor_stays_private_after_onboarding():
    author = CustomerUserFactory()
    query = QueryFactory(author=author, customer=None)

    assert get_query(author, query).status_code == 200
    assert get_query(CustomerUserFactory(customer=author.customer), query).status_code == 403


def test_author_mobile_is_hidden_from_colleagues():
    query = EquipmentQueryFactory(author__mobile="+919800000001")

    assert get_query(CoordinatorFactory(), query).json()["authorMobile"] == "+919800000001"
    assert get_query(create_colleague(query), query).json()["authorMobile"] is None


def test_database_rejects_query_on_equipment_of_another_company():
    user, equipment = CustomerUserFactory(), EquipmentFactory()

    with assert_policy_violation(user):
        QueryFactory(author=user, equipment=equipment)


def test_database_rejects_message_from_colleague():
    query = EquipmentQueryFactory()
    user = create_colleague(query)

    with assert_policy_violation(user):
        MessageFactory(query=query, author=user)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE queries_query SET status = 'answered'",
        "UPDATE queries_query SET is_urgent = true",
        "UPDATE queries_querymessage SET body = 'Changed'",
        "DELETE FROM queries_querymessage",
    ],
)
def test_database_rejects_other_changes_by_author(statement):
    author = QueryFactory().author

    with pytest.raises(ProgrammingError), assume_user_identity(author):
        execute_sql(statement)
