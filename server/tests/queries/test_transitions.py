from uuid import uuid4

import pytest

from plenum.attachments.models import Attachment
from plenum.queries.models import Query
from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import CoordinatorFactory, CustomerUserFactory, JobFactory
from tests.queries.helpers import (
    EquipmentQueryFactory,
    MessageFactory,
    QueryFactory,
    delete_query,
    post_photo,
    post_reply,
)


def close_query(user, query):
    return authenticate_client(user).post(f"/queries/{query.id}/close")


def test_coordinator_reply_sets_answered():
    assert post_reply(CoordinatorFactory(), QueryFactory()).json()["status"] == "answered"


def test_author_reply_sets_open():
    query = QueryFactory(status="answered")

    assert post_reply(query.author, query).json()["status"] == "open"


def test_closed_query_takes_no_reply():
    query = QueryFactory(status="closed")

    assert get_errors(post_reply(query.author, query)) == [(None, "query_closed")]
    assert get_errors(post_reply(CoordinatorFactory(), query)) == [(None, "query_closed")]


def test_colleague_cannot_reply():
    query = EquipmentQueryFactory()

    assert post_reply(CustomerUserFactory(customer=query.customer), query).status_code == 403


def test_replayed_reply_changes_nothing():
    query, reply_id = QueryFactory(), uuid4()
    post_reply(query.author, query, id=reply_id)
    expected_thread = post_reply(CoordinatorFactory(), query).json()

    assert post_reply(query.author, query, id=reply_id).json() == expected_thread


def test_reply_id_of_another_query_conflicts():
    query = QueryFactory()
    other_query = QueryFactory(author=query.author)

    assert get_errors(post_reply(query.author, query, id=other_query.id)) == [("id", "id_in_use")]


def test_replies_are_rate_limited():
    query = QueryFactory()
    MessageFactory.create_batch(199, query=query)

    assert post_reply(query.author, query).status_code == 429


@pytest.mark.parametrize("status", ["open", "answered", "closed"])
def test_coordinator_closes_query(status):
    response = close_query(CoordinatorFactory(), QueryFactory(status=status))

    assert response.json()["status"] == "closed"


def test_author_cannot_close_query():
    query = QueryFactory()

    assert close_query(query.author, query).status_code == 403


def test_author_deletes_query_with_its_photos():
    query = QueryFactory()
    post_photo(query.author, query.id)

    delete_query(query.author, query)

    assert (Query.objects.count(), Attachment.objects.count()) == (0, 0)


def test_replayed_deletion_succeeds():
    query = QueryFactory()
    delete_query(query.author, query)

    assert delete_query(query.author, query).status_code == 204


def test_query_with_reply_cannot_be_deleted():
    query = QueryFactory()
    post_reply(query.author, query)

    assert get_errors(delete_query(query.author, query)) == [(None, "query_has_replies")]


def test_closed_query_cannot_be_deleted():
    query = QueryFactory(status="closed")

    assert get_errors(delete_query(query.author, query)) == [(None, "query_closed")]


def test_query_with_hidden_job_cannot_be_deleted():
    query = EquipmentQueryFactory(author__is_link_confirmed=False)
    JobFactory(equipment=query.equipment, source_query=query)

    assert get_errors(delete_query(query.author, query)) == [(None, "query_has_job")]


def test_colleague_cannot_delete_query():
    query = EquipmentQueryFactory()

    assert delete_query(CustomerUserFactory(customer=query.customer), query).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_reply_and_deletion_succeeds():
    query, coordinator = QueryFactory(), CoordinatorFactory()

    responses = send_concurrently(
        lambda: post_reply(coordinator, query), lambda: delete_query(query.author, query)
    )

    assert [response.status_code for response in responses] in ([201, 409], [404, 204])
