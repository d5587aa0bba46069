"""One function per query transition."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, ParentType
from plenum.attachments.services import delete_attachments
from plenum.core.errors import ConflictError, ForbiddenError, InvalidInputError
from plenum.core.identity import assume_system_role
from plenum.core.lookup import find_visible_object, get_visible_object
from plenum.core.rate_limit import enforce_rate_limit
from plenum.core.roles import Role
from plenum.core.transactions import acquire_transaction_lock
from plenum.customers.models import Customer
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.notifications.models import Notification, SubjectType
from plenum.products.models import Product
from plenum.queries.announcements import announce_closure, announce_message, announce_query_change
from plenum.queries.models import Query, QueryDeletion, QueryMessage, QueryStatus

QUERIES_PER_HOUR = 30
MESSAGES_PER_HOUR = 200
# The limits above count stored rows, so unlimited deletions would lift them.
DELETIONS_PER_HOUR = 10


def raise_query(
    *,
    author: User,
    id: UUID,
    subject: str,
    message: str,
    product_id: UUID | None = None,
    equipment_id: UUID | None = None,
    is_equipment_down: bool = False,
) -> tuple[Query, bool]:
    """Return the query and whether this call created it. A replay returns the stored query."""
    stored_message = find_replayed_message(author=author, message_id=id, query_id=id)
    if stored_message is not None:
        return stored_message.query, False

    enforce_hourly_limit(author, Query.objects.all(), limit=QUERIES_PER_HOUR, noun="queries")
    customer = author.customer if author.role == Role.CUSTOMER else None
    equipment = get_customer_equipment(customer, equipment_id) if equipment_id else None
    is_recorded_down = equipment is not None and equipment.status == EquipmentStatus.DOWN
    query = Query.objects.create(
        id=id,
        author=author,
        author_name=author.name,
        company_name=customer.company_name if customer else author.company_name,
        customer=customer,
        product=get_product(product_id) if product_id else None,
        equipment=equipment,
        subject=subject,
        is_urgent=is_equipment_down or is_recorded_down,
    )
    create_message(query, author, id=id, body=message)
    return query, True


def reply_to_query(
    *, author: User, query_id: UUID, id: UUID, body: str
) -> tuple[QueryMessage, bool]:
    """Return the message and whether this call created it. A replay returns the stored message."""
    stored_message = find_replayed_message(author=author, message_id=id, query_id=query_id)
    if stored_message is not None:
        return stored_message, False

    enforce_hourly_limit(
        author, QueryMessage.objects.all(), limit=MESSAGES_PER_HOUR, noun="messages"
    )
    query = get_query_for_update(query_id)
    is_coordinator = author.role == Role.COORDINATOR
    if not is_coordinator and query.author_id != author.id:
        raise ForbiddenError("not_author", "Only the person who raised this query can reply.")
    require_unclosed_status(query)
    query.status = QueryStatus.ANSWERED if is_coordinator else QueryStatus.OPEN
    query.last_message_at = timezone.now()
    query.save(update_fields=["status", "last_message_at"])
    return create_message(query, author, id=id, body=body), True


def close_query(*, query_id: UUID) -> None:
    query = get_visible_object(Query.objects.select_for_update(), query_id)
    if query.status == QueryStatus.CLOSED:
        return
    query.status = QueryStatus.CLOSED
    query.save(update_fields=["status"])
    announce_closure(query=query)


def delete_query(*, user: User, query_id: UUID) -> None:
    """Delete the user's open query. A missing query is a replay and succeeds."""
    query = lock_query(query_id) or find_visible_object(Query.objects.all(), query_id)
    if query is None:
        return
    if query.author_id != user.id:
        raise ForbiddenError("not_author", "Only the person who raised this query can delete it.")
    require_unclosed_status(query)
    if query.messages.exclude(id=query.id).exists():
        raise ConflictError("query_has_replies", "This query has replies and can't be deleted.")
    # An unconfirmed customer cannot read jobs, and no role has the DELETE privilege.
    with assume_system_role():
        if query.jobs.exists():
            raise ConflictError(
                "query_has_job", "A visit was booked for this query, so it can't be deleted."
            )
        enforce_hourly_limit(
            user,
            QueryDeletion.objects.all(),
            limit=DELETIONS_PER_HOUR,
            noun="queries",
            verb="deleted",
        )
        QueryDeletion.objects.create(author=user)
        delete_threads(Query.objects.filter(id=query_id))
    announce_query_change(query=query)


def delete_threads(queries: QuerySet[Query]) -> None:
    """Delete queries with their messages, photos and notifications. Requires the system role."""
    message_ids = QueryMessage.objects.filter(query__in=queries).values("id")
    delete_attachments(
        Attachment.objects.filter(parent_type=ParentType.QUERY, parent_id__in=message_ids)
    )
    delete_query_notifications(queries)
    queries.delete()


def delete_query_notifications(queries: QuerySet[Query]) -> None:
    Notification.objects.filter(
        subject_type=SubjectType.QUERY, subject_id__in=queries.values("id")
    ).delete()


def lock_query(query_id: UUID) -> Query | None:
    """Lock the query. An author's UPDATE policy matches only their own unclosed queries."""
    return Query.objects.select_for_update().filter(id=query_id).first()


def get_query_for_update(query_id: UUID) -> Query:
    """Like get_visible_object, but also lock the query if the caller may update it."""
    return lock_query(query_id) or get_visible_object(Query.objects.all(), query_id)


def require_unclosed_status(query: Query) -> None:
    if query.status == QueryStatus.CLOSED:
        raise ConflictError("query_closed", "This query is closed and can't be changed.")


def find_replayed_message(*, author: User, message_id: UUID, query_id: UUID) -> QueryMessage | None:
    acquire_transaction_lock(f"query-message:{message_id}")
    message = find_visible_object(QueryMessage.objects.all(), message_id)
    if message is not None and (message.query_id != query_id or message.author_id != author.id):
        raise ConflictError("id_in_use", "This message was already sent elsewhere.", field="id")
    return message


def create_message(query: Query, author: User, *, id: UUID, body: str) -> QueryMessage:
    message = query.messages.create(
        id=id, author=author, author_name=author.name, body=body, created_at=query.last_message_at
    )
    announce_message(message=message)
    return message


def enforce_hourly_limit(
    author: User, rows: QuerySet[Any], *, limit: int, noun: str, verb: str = "sent"
) -> None:
    acquire_transaction_lock(f"query-author:{author.id}")
    enforce_rate_limit(
        rows.filter(author=author),
        limit=limit,
        window=timedelta(hours=1),
        code=f"too_many_{noun}",
        reason=f"You've {verb} too many {noun}.",
    )


def get_customer_equipment(customer: Customer | None, equipment_id: UUID) -> Equipment:
    equipment = customer.equipment.filter(id=equipment_id).first() if customer else None
    if equipment is None:
        raise InvalidInputError(
            "unknown_equipment", "Choose one of your company's units.", field="equipmentId"
        )
    return equipment


def get_product(product_id: UUID) -> Product:
    product = Product.objects.filter(id=product_id).first()
    if product is None:
        raise InvalidInputError(
            "unknown_product", "Choose a product from the catalogue.", field="productId"
        )
    return product
