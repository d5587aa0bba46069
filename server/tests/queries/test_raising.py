from uuid import uuid4

import pytest

from plenum.queries.models import Query
from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    EquipmentFactory,
    ProductFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.queries.helpers import QueryFactory, post_query


def test_visitor_query_on_product_is_saved_as_open():
    product = ProductFactory(model="Vayu S22")

    query = post_query(UserFactory(), productId=product.id, message="Please send a quote.").json()

    assert (query["status"], query["product"]["model"]) == ("open", "Vayu S22")
    assert [message["body"] for message in query["messages"]] == ["Please send a quote."]


@pytest.mark.parametrize("message", ["x" * 10, "😀" * 2000, "कीमत क्या है? <b>x</b>"], ids=len)
def test_valid_message_is_stored_unchanged(message):
    assert post_query(UserFactory(), message=message).json()["messages"][0]["body"] == message


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"message": "x" * 9}, ("message", "min_length")),
        ({"message": "  12345678  "}, ("message", "min_length")),
        ({"message": "x" * 2001}, ("message", "max_length")),
        ({"message": "0123456789\0"}, ("message", "null_characters_not_allowed")),
        ({"subject": " "}, ("subject", "blank")),
        ({"productId": uuid4()}, ("productId", "unknown_product")),
        ({"isEquipmentDown": True}, ("equipmentId", "required")),
    ],
)
def test_invalid_input_names_its_field(overrides, expected_error):
    assert get_errors(post_query(UserFactory(), **overrides)) == [expected_error]


@pytest.mark.parametrize("user_factory", [UserFactory, CustomerUserFactory])
def test_equipment_of_another_company_is_rejected(user_factory):
    response = post_query(user_factory(), equipmentId=EquipmentFactory().id)

    assert get_errors(response) == [("equipmentId", "unknown_equipment")]


@pytest.mark.parametrize("factory", [CoordinatorFactory, EngineerFactory, SalesEngineerFactory])
def test_staff_cannot_raise_queries(factory):
    assert post_query(factory()).status_code == 403


@pytest.mark.parametrize(
    ("status", "is_reported_down", "expected_urgency"),
    [("running", False, False), ("running", True, True), ("down", False, True)],
)
def test_query_is_urgent_when_equipment_is_down(status, is_reported_down, expected_urgency):
    user = CustomerUserFactory(is_link_confirmed=False)
    equipment = EquipmentFactory(customer=user.customer, status=status)

    response = post_query(user, equipmentId=equipment.id, isEquipmentDown=is_reported_down)

    assert response.json()["isUrgent"] is expected_urgency


def test_replay_returns_stored_query():
    query = QueryFactory(subject="Original")

    response = post_query(query.author, id=query.id, subject="Changed")

    assert (response.status_code, response.json()["subject"]) == (200, "Original")


def test_id_of_another_users_query_is_forbidden():
    assert post_query(UserFactory(), id=QueryFactory().id).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_query():
    user, query_id = UserFactory(), uuid4()
    authenticate_client(user)

    responses = send_concurrently(*[lambda: post_query(user, id=query_id)] * 2)

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert Query.objects.count() == 1


def test_thirty_first_query_in_an_hour_is_rate_limited():
    user = UserFactory()
    QueryFactory.create_batch(30, author=user)

    assert post_query(user).status_code == 429
