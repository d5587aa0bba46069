from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Value
from django.db.models.functions import Upper
from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.errors import ConflictError, ForbiddenError, InvalidInputError
from plenum.core.replays import require_same_values
from plenum.customers.models import Customer, Site
from plenum.dispatch.services import cancel_job
from plenum.equipment.hours import record_reading, record_registered_hours
from plenum.equipment.models import (
    EDIT_TIME_FIELDS,
    NORMALIZED_SERIAL_NO,
    Equipment,
    EquipmentStatus,
    HoursReading,
    ReadingSource,
)
from plenum.equipment.service_dates import calculate_first_service_date
from plenum.jobs.announcements import announce_equipment_change
from plenum.jobs.models import OPEN_JOB_STATUSES
from plenum.products.models import Product


def register_equipment(
    *,
    id: UUID,
    customer_id: UUID,
    site_id: UUID,
    product_id: UUID,
    serial_no: str,
    running_hours: Decimal,
    install_date: date | None,
    last_service_date: date | None,
    next_service_date: date | None,
    notes: str,
) -> tuple[Equipment, bool]:
    """Return the equipment and whether this call created it. A replay returns the stored row."""
    next_service_date = next_service_date or calculate_first_service_date(
        last_service_date=last_service_date, install_date=install_date
    )
    stored_equipment = Equipment.objects.filter(id=id).first()
    if stored_equipment is not None:
        require_same_values(
            stored_equipment,
            site_id=site_id,
            product_id=product_id,
            serial_no=serial_no,
            running_hours=running_hours,
            install_date=install_date,
            next_service_date=next_service_date,
            notes=notes,
        )
        return stored_equipment, False
    validate_references(customer_id=customer_id, site_id=site_id, product_id=product_id)
    if last_service_date and last_service_date > timezone.localdate():
        raise InvalidInputError(
            "future_date", "The last service can't be in the future.", field="lastServiceDate"
        )
    with reject_duplicate_serial_no(serial_no):
        equipment, is_created = Equipment.objects.get_or_create(
            id=id,
            defaults={
                "customer_id": customer_id,
                "site_id": site_id,
                "product_id": product_id,
                "serial_no": serial_no,
                "running_hours": running_hours,
                "hours_recorded_at": timezone.now(),
                "install_date": install_date,
                "next_service_date": next_service_date,
                "notes": notes,
            },
        )
    if is_created:
        record_registered_hours([equipment])
        announce_equipment_change(equipment=equipment)
    return equipment, is_created


def edit_equipment(*, equipment: Equipment, site_label: str | None = None, **changes: Any) -> None:
    """Write the fields in changes. Column grants refuse those that the caller may not edit."""
    equipment = lock_editable_equipment(equipment.id)
    if "status" in changes and equipment.status == EquipmentStatus.DECOMMISSIONED:
        raise ConflictError(
            "equipment_decommissioned",
            "This unit has been decommissioned. Return it to service to change its status.",
        )
    for field_name, time_field_name in EDIT_TIME_FIELDS.items():
        if field_name in changes and changes[field_name] != getattr(equipment, field_name):
            changes[time_field_name] = timezone.now()
    for field_name, value in changes.items():
        setattr(equipment, field_name, value)
    validate_references(
        customer_id=equipment.customer_id,
        site_id=equipment.site_id,
        product_id=equipment.product_id,
    )
    with reject_duplicate_serial_no(equipment.serial_no):
        equipment.save(update_fields=list(changes))
    if site_label is not None:
        Site.objects.filter(id=equipment.site_id).update(label=site_label)
    announce_equipment_change(equipment=equipment)


def decommission_equipment(*, equipment: Equipment) -> None:
    """Cancel the open jobs of equipment and stop it from taking new ones."""
    equipment = lock_editable_equipment(equipment.id)
    for job in equipment.jobs.filter(status__in=OPEN_JOB_STATUSES):
        cancel_job(job=job)
    equipment.status = EquipmentStatus.DECOMMISSIONED
    equipment.save(update_fields=["status"])
    announce_equipment_change(equipment=equipment)


def recommission_equipment(*, equipment: Equipment) -> None:
    Equipment.objects.filter(id=equipment.id, status=EquipmentStatus.DECOMMISSIONED).update(
        status=EquipmentStatus.RUNNING, status_edited_at=timezone.now()
    )
    announce_equipment_change(equipment=equipment)


def correct_running_hours(
    *, coordinator: User, equipment: Equipment, id: UUID, running_hours: Decimal, reason: str
) -> None:
    """Replace the running hours of equipment. A replay of id changes nothing."""
    equipment = lock_editable_equipment(equipment.id)
    stored_reading = HoursReading.objects.filter(id=id).first()
    if stored_reading is not None:
        require_same_values(stored_reading, running_hours=running_hours, reason=reason)
        return
    if running_hours == equipment.running_hours:
        raise InvalidInputError(
            "hours_unchanged", "The unit already shows these hours.", field="runningHours"
        )
    record_reading(
        HoursReading(
            id=id,
            equipment=equipment,
            previous_hours=equipment.running_hours,
            running_hours=running_hours,
            recorded_at=timezone.now(),
            source=ReadingSource.CORRECTION,
            reason=reason,
            author_name=coordinator.name,
        )
    )
    announce_equipment_change(equipment=equipment)


def lock_editable_equipment(equipment_id: UUID) -> Equipment:
    """Lock the equipment. The UPDATE policy matches no row for an unconfirmed customer."""
    equipment = Equipment.objects.select_for_update(no_key=True).filter(id=equipment_id).first()
    if equipment is None:
        raise ForbiddenError(
            "link_unconfirmed", "You can edit units once your coordinator confirms your account."
        )
    return equipment


def validate_references(*, customer_id: UUID, site_id: UUID, product_id: UUID) -> None:
    if not Customer.objects.filter(id=customer_id).exists():
        raise InvalidInputError("unknown_customer", "Choose a customer.", field="customerId")
    if not Site.objects.filter(id=site_id, customer_id=customer_id).exists():
        raise InvalidInputError(
            "unknown_site", "Choose one of this customer's sites.", field="siteId"
        )
    if not Product.objects.filter(id=product_id).exists():
        raise InvalidInputError("unknown_product", "Choose a model.", field="productId")


@contextmanager
def reject_duplicate_serial_no(serial_no: str) -> Iterator[None]:
    """Convert a unique violation on serial_no inside the block to a field error."""
    try:
        with transaction.atomic():
            yield
    except IntegrityError as error:
        duplicate = (
            Equipment.objects.annotate(normalized_serial_no=NORMALIZED_SERIAL_NO)
            .filter(normalized_serial_no=Upper(Value(serial_no)))
            .first()
        )
        if duplicate is None:
            raise
        raise InvalidInputError(
            "duplicate_serial_no",
            f"{duplicate.serial_no} is already registered to {duplicate.customer.company_name}.",
            field="serialNo",
        ) from error
