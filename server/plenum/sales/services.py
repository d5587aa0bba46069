"""Every write locks its meeting first, so concurrent requests on one meeting run in turn."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any, TypedDict
from uuid import UUID

from django.db.models import QuerySet, Sum
from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.counts import count_rows_by_status
from plenum.core.errors import ConflictError, InvalidInputError
from plenum.core.identity import assume_system_role
from plenum.core.lookup import find_visible_object, get_visible_object
from plenum.core.replays import require_same_values
from plenum.core.transactions import acquire_transaction_lock
from plenum.customers.models import Customer
from plenum.products.models import Product
from plenum.sales.announcements import announce_meeting_change
from plenum.sales.models import (
    FINAL_ENQUIRY_STATUSES,
    MEETING_DELETION_PERIOD,
    Enquiry,
    Meeting,
    MeetingDeletion,
)
from plenum.sales.policies import MEETING_DELETION_DAYS


class EnquiryInput(TypedDict):
    id: UUID
    product_id: UUID | None
    quantity: int
    budget: Decimal | None
    expected_close: date | None
    status: str


def create_meeting(
    *,
    sales_engineer: User,
    id: UUID,
    company_name: str,
    customer_id: UUID | None,
    contact_name: str,
    contact_mobile: str,
    at: datetime,
    lat: float | None,
    lng: float | None,
    notes: str,
    enquiry: EnquiryInput | None,
) -> bool:
    """Return whether this call created the meeting. A replay changes nothing."""
    lock_meeting(id)
    if find_visible_object(Meeting.objects.all(), id) is not None:
        return False
    with assume_system_role():
        if MeetingDeletion.objects.filter(id=id).exists():
            raise ConflictError("meeting_deleted", "You already deleted this meeting.")
    if customer_id and not Customer.objects.filter(id=customer_id).exists():
        raise InvalidInputError(
            "unknown_customer",
            "This customer no longer exists. Enter the company again.",
            field="customerId",
        )

    Meeting.objects.create(
        id=id,
        sales_engineer=sales_engineer,
        sales_engineer_name=sales_engineer.name,
        company_name=company_name,
        customer_id=customer_id,
        contact_name=contact_name,
        contact_mobile=contact_mobile,
        at=at,
        lat=lat,
        lng=lng,
        notes=notes,
    )
    if enquiry is not None:
        create_enquiry(meeting_id=id, **enquiry)
    announce_meeting_change(meeting_id=id, sales_engineer_id=sales_engineer.id)
    return True


def delete_meeting(*, meeting_id: UUID) -> None:
    """Delete the meeting with its enquiries. A missing meeting can no longer be created."""
    lock_meeting(meeting_id)
    meeting = find_visible_object(Meeting.objects.all(), meeting_id)
    if meeting and timezone.now() >= meeting.created_at + MEETING_DELETION_PERIOD:
        raise ConflictError(
            "deletion_period_over",
            f"A meeting can be deleted only within {MEETING_DELETION_DAYS} days of saving it.",
        )
    with assume_system_role():
        MeetingDeletion.objects.get_or_create(id=meeting_id)
    if meeting is None:
        return
    meeting.delete()
    announce_meeting_change(meeting_id=meeting_id, sales_engineer_id=meeting.sales_engineer_id)


def create_enquiry(
    *,
    meeting_id: UUID,
    id: UUID,
    product_id: UUID | None,
    quantity: int,
    budget: Decimal | None,
    expected_close: date | None,
    status: str,
) -> bool:
    """Return whether this call created the enquiry. A replay changes nothing."""
    lock_meeting(meeting_id)
    acquire_transaction_lock(f"enquiry:{id}")
    meeting = get_visible_object(Meeting.objects.all(), meeting_id)
    stored_enquiry = find_visible_object(Enquiry.objects.all(), id)
    if stored_enquiry is not None:
        if stored_enquiry.meeting_id != meeting_id:
            raise ConflictError("id_in_use", "This enquiry belongs to another meeting.", field="id")
        require_same_values(
            stored_enquiry,
            product_id=product_id,
            quantity=quantity,
            budget=budget,
            expected_close=expected_close,
        )
        return False
    # An inactive product is accepted: it may have been withdrawn while the phone was offline.
    if product_id and not Product.objects.filter(id=product_id).exists():
        raise InvalidInputError(
            "unknown_product",
            "This model is no longer in the catalogue. Choose another.",
            field="productId",
        )
    meeting.enquiries.create(
        id=id,
        sales_engineer_id=meeting.sales_engineer_id,
        product_id=product_id,
        quantity=quantity,
        budget=budget,
        expected_close=expected_close,
        status=status,
        closed_at=timezone.now() if status in FINAL_ENQUIRY_STATUSES else None,
    )
    announce_meeting_change(meeting_id=meeting_id, sales_engineer_id=meeting.sales_engineer_id)
    return True


def change_enquiry_status(*, user: User, enquiry_id: UUID, status: str, note: str) -> None:
    """Set the status and record the change. Repeating the latest change changes nothing."""
    enquiry = lock_enquiry(enquiry_id)
    latest_change = enquiry.status_changes.last()
    if latest_change and (latest_change.to_status, latest_change.note) == (status, note):
        return
    if enquiry.status in FINAL_ENQUIRY_STATUSES:
        raise ConflictError(
            "enquiry_closed",
            f"This enquiry is {enquiry.status}, which is final. Reopen it to start a new one.",
        )
    if enquiry.status == status:
        raise InvalidInputError(
            "status_unchanged", f"This enquiry is already {status}.", field="status"
        )
    change = enquiry.status_changes.create(
        from_status=enquiry.status, to_status=status, note=note, by=user, by_name=user.name
    )
    enquiry.status = status
    enquiry.closed_at = change.at if status in FINAL_ENQUIRY_STATUSES else None
    enquiry.save(update_fields=["status", "closed_at"])
    announce_meeting_change(
        meeting_id=enquiry.meeting_id, sales_engineer_id=enquiry.sales_engineer_id
    )


def reopen_enquiry(*, enquiry_id: UUID) -> tuple[Enquiry, bool]:
    """Return the one new enquiry that continues a closed one, and whether this call created it."""
    enquiry = lock_enquiry(enquiry_id)
    if enquiry.status not in FINAL_ENQUIRY_STATUSES:
        raise ConflictError("enquiry_open", "This enquiry is still open.")
    announce_meeting_change(
        meeting_id=enquiry.meeting_id, sales_engineer_id=enquiry.sales_engineer_id
    )
    return Enquiry.objects.get_or_create(
        reopened_from=enquiry,
        defaults={
            "meeting_id": enquiry.meeting_id,
            "sales_engineer_id": enquiry.sales_engineer_id,
            "product_id": enquiry.product_id,
            "quantity": enquiry.quantity,
            "budget": enquiry.budget,
        },
    )


def count_enquiries_by_status(enquiries: QuerySet[Enquiry]) -> list[Any]:
    """Return `{status, count, value}` for each status that occurs in enquiries."""
    return count_rows_by_status(enquiries, value=Sum("budget", default=0))


def lock_meeting(meeting_id: UUID) -> None:
    # An advisory lock also covers a meeting that is not stored yet.
    acquire_transaction_lock(f"meeting:{meeting_id}")


def lock_enquiry(enquiry_id: UUID) -> Enquiry:
    lock_meeting(get_visible_object(Enquiry.objects.all(), enquiry_id).meeting_id)
    # Read again: a concurrent request may have changed or deleted the row while this one waited.
    return get_visible_object(Enquiry.objects.all(), enquiry_id)
