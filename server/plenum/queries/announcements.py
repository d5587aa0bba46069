"""Events and notifications about queries. The audience mirrors the SELECT policies."""

from django.db.models import Q

from plenum.accounts.audiences import (
    IS_COORDINATOR,
    build_confirmed_member_condition,
    build_engineer_condition,
    filter_by_role,
    find_active_users,
)
from plenum.accounts.models import User
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event
from plenum.core.roles import Role
from plenum.notifications.models import NotificationKind, SubjectType
from plenum.notifications.services import NotificationContent, notify_users
from plenum.queries.models import Query, QueryMessage
from plenum.queries.policies import AUTHOR_ROLES


@assume_system_role()
def announce_message(*, message: QueryMessage) -> None:
    """Notify coordinators of the author's message, and the author of a coordinator's."""
    query = message.query
    readers = find_query_readers(query)
    publish_event(readers, Topic.QUERIES, query.id)
    if message.author_id == query.author_id:
        recipients = filter_by_role(readers, Role.COORDINATOR)
    else:
        recipients = [user for user in readers if user.id == query.author_id]
    notify_users(recipients, build_message_content(message))


@assume_system_role()
def announce_closure(*, query: Query) -> None:
    readers = find_query_readers(query)
    publish_event(readers, Topic.QUERIES, query.id)
    content = NotificationContent(
        kind=NotificationKind.QUERY_CLOSED,
        subject_type=SubjectType.QUERY,
        subject_id=query.id,
        title=f"Query closed: {query.subject}",
        body="If you need more help, raise a new query.",
    )
    notify_users([user for user in readers if user.id == query.author_id], content)


@assume_system_role()
def announce_query_change(*, query: Query) -> None:
    publish_event(find_query_readers(query), Topic.QUERIES, query.id)


def find_query_readers(query: Query) -> list[User]:
    is_author = Q(id=query.author_id, role__in=AUTHOR_ROLES)
    if query.customer_id is None:
        return find_active_users(IS_COORDINATOR | is_author)
    return find_active_users(
        IS_COORDINATOR
        | (is_author & Q(customer_id=query.customer_id))
        | build_confirmed_member_condition([query.customer_id])
        | build_engineer_condition(query.jobs.all())
    )


def build_message_content(message: QueryMessage) -> NotificationContent:
    query = message.query
    if message.id != query.id:
        kind, prefix = NotificationKind.QUERY_REPLIED, "New reply"
    elif query.is_urgent:
        kind, prefix = NotificationKind.URGENT_QUERY_RAISED, "Urgent"
    else:
        kind, prefix = NotificationKind.QUERY_RAISED, "New query"
    sender = message.author_name
    if message.author_id == query.author_id and query.company_name:
        sender += f", {query.company_name}"
    return NotificationContent(
        kind=kind,
        subject_type=SubjectType.QUERY,
        subject_id=query.id,
        title=f"{prefix}: {query.subject}",
        body=f"{sender}: {message.body}",
    )
