from django.core.files.storage import default_storage

from plenum.queries.erasure import erase_author_details
from plenum.queries.models import Query
from tests.api import assume_user_identity
from tests.factories import CoordinatorFactory
from tests.queries.helpers import (
    EquipmentQueryFactory,
    QueryFactory,
    get_query,
    post_photo,
    post_reply,
)


def erase_as_user(user):
    with assume_user_identity(user):
        erase_author_details(user=user)


def test_own_visitor_queries_are_deleted():
    query, other_query = QueryFactory.create_batch(2)
    post_reply(CoordinatorFactory(), query)

    erase_as_user(query.author)

    assert list(Query.objects.all()) == [other_query]


def test_photo_files_of_visitor_queries_are_deleted(django_capture_on_commit_callbacks):
    query = QueryFactory()
    file_key = post_photo(query.author, query.id).json()["fileKey"]

    with django_capture_on_commit_callbacks(execute=True):
        erase_as_user(query.author)

    assert not default_storage.exists(file_key)


def test_company_query_stays_without_author_name():
    query, coordinator = EquipmentQueryFactory(), CoordinatorFactory(name="Priya")
    post_reply(coordinator, query)

    erase_as_user(query.author)

    thread = get_query(coordinator, query).json()
    assert thread["authorName"] == "Deleted user"
    assert [message["authorName"] for message in thread["messages"]] == ["Deleted user", "Priya"]
