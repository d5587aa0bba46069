from datetime import timedelta

from django.utils import timezone

from plenum.back_office.tasks import delete_stale_data
from plenum.queries.models import QueryDeletion
from tests.api import run_as_worker
from tests.factories import UserFactory
from tests.queries.helpers import QueryFactory, delete_query


def test_eleventh_deletion_in_an_hour_is_rate_limited():
    queries = QueryFactory.create_batch(11, author=UserFactory())

    statuses = [delete_query(query.author, query).status_code for query in queries]

    assert statuses == [204] * 10 + [429]


def test_cleanup_keeps_only_deletions_that_limit_counts():
    user = UserFactory()
    recent_deletion = QueryDeletion.objects.create(author=user)
    QueryDeletion.objects.create(author=user, created_at=timezone.now() - timedelta(hours=1))

    run_as_worker(delete_stale_data)

    assert list(QueryDeletion.objects.all()) == [recent_deletion]
