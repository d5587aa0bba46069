import pytest

from tests.api import get_errors
from tests.factories import CoordinatorFactory, UserFactory
from tests.queries.helpers import MessageFactory, QueryFactory, get_query, post_photo


def test_each_message_lists_its_own_photos():
    query, coordinator = QueryFactory(), CoordinatorFactory()
    reply = MessageFactory(query=query, author=coordinator)
    opening_ids = [post_photo(query.author, query.id).json()["id"] for _ in range(3)]
    reply_ids = [post_photo(coordinator, reply.id).json()["id"]]

    messages = get_query(query.author, query).json()["messages"]

    assert [message["photoIds"] for message in messages] == [opening_ids, reply_ids]


def test_fourth_photo_is_rejected():
    query = QueryFactory()

    responses = [post_photo(query.author, query.id) for _ in range(4)]

    assert get_errors(responses[3]) == [("file", "too_many_attachments")]


def test_replay_succeeds_at_photo_limit():
    query = QueryFactory()
    photo_ids = [post_photo(query.author, query.id).json()["id"] for _ in range(3)]

    assert post_photo(query.author, query.id, id=photo_ids[2]).status_code == 200


@pytest.mark.parametrize("user_factory", [UserFactory, CoordinatorFactory])
def test_only_message_author_attaches(user_factory):
    assert post_photo(user_factory(), QueryFactory().id).status_code == 403


def test_closed_query_takes_no_photo():
    query = QueryFactory(status="closed")

    assert get_errors(post_photo(query.author, query.id)) == [(None, "query_closed")]


def test_query_takes_no_document():
    query = QueryFactory()

    response = post_photo(query.author, query.id, kind="document")

    assert get_errors(response) == [("kind", "unsupported_kind")]
