from plenum.accounts.models import User
from plenum.core.identity import assume_system_role
from plenum.queries.models import Query, QueryMessage
from plenum.queries.services import delete_threads

ERASED_AUTHOR_NAME = "Deleted user"


def erase_author_details(*, user: User) -> None:
    """Delete the queries that user raised as a visitor, and erase their name from the others."""
    with assume_system_role():
        delete_threads(Query.objects.filter(author=user, customer=None))
        Query.objects.filter(author=user).update(author_name=ERASED_AUTHOR_NAME)
        QueryMessage.objects.filter(author=user).update(author_name=ERASED_AUTHOR_NAME)
