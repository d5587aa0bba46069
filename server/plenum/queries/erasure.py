from plenum.accounts.models import User
from plenum.core.identity import assume_system_role
from plenum.queries.announcements import announce_query_change
from plenum.queries.models import Query, QueryMessage
from plenum.queries.services import delete_query_notifications, delete_threads

ERASED_AUTHOR_NAME = "Deleted user"


def erase_author_details(*, user: User) -> None:
    """Delete the queries that user raised as a visitor, and erase their name from the others."""
    with assume_system_role():
        queries = Query.objects.filter(author=user)
        for query in queries:
            announce_query_change(query=query)
        delete_query_notifications(queries)
        delete_threads(queries.filter(customer=None))
        queries.update(author_name=ERASED_AUTHOR_NAME)
        QueryMessage.objects.filter(author=user).update(author_name=ERASED_AUTHOR_NAME)
