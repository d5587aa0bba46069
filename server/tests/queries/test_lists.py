import pytest

from tests.api import authenticate_client, count_statements
from tests.factories import CoordinatorFactory, CustomerUserFactory
from tests.queries.helpers import EquipmentQueryFactory, QueryFactory, post_reply


def get_subjects(user, path="/queries"):
    return [query["subject"] for query in authenticate_client(user).get(path).json()["results"]]


def test_coordinator_list_has_unclosed_urgent_queries_first():
    QueryFactory(subject="Urgent", is_urgent=True)
    QueryFactory(subject="Closed", is_urgent=True, status="closed")
    QueryFactory(subject="Newest")

    assert get_subjects(CoordinatorFactory()) == ["Urgent", "Newest", "Closed"]


def test_second_page_continues_after_urgent_queries():
    author = QueryFactory(subject="Routine").author
    QueryFactory.create_batch(50, author=author, is_urgent=True)
    coordinator = CoordinatorFactory()

    next_url = authenticate_client(coordinator).get("/queries").json()["next"]

    assert get_subjects(coordinator, next_url) == ["Routine"]


def test_query_with_latest_reply_is_listed_first():
    query = QueryFactory()
    QueryFactory(author=query.author)
    post_reply(CoordinatorFactory(), query, body="On our way")

    results = authenticate_client(query.author).get("/queries").json()["results"]

    assert results[0]["lastMessage"]["body"] == "On our way"


@pytest.mark.parametrize("parameters", ["status=answered", "search=DRYER"])
def test_visitor_filters_own_queries(parameters):
    author = QueryFactory(subject="Dryer", status="answered").author
    QueryFactory(author=author, subject="Oil")

    assert get_subjects(author, f"/queries?{parameters}") == ["Dryer"]


def test_search_matches_serial_number():
    EquipmentQueryFactory(subject="Noise", equipment__serial_no="VS22-10482")
    EquipmentQueryFactory(subject="Oil")

    assert get_subjects(CoordinatorFactory(), "/queries?search=10482") == ["Noise"]


def test_status_counts_cover_visible_queries_only():
    author = QueryFactory().author
    QueryFactory()

    response = authenticate_client(author).get("/queries/status-counts")

    assert response.json() == [{"status": "open", "count": 1}]


def test_list_takes_at_most_six_statements():
    author = CustomerUserFactory()
    EquipmentQueryFactory.create_batch(7, author=author)
    client = authenticate_client(author)

    assert count_statements(lambda: client.get("/queries")) <= 6
