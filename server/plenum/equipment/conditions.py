"""Conditions on Equipment, shared by the lists and the figures that count them."""

from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from plenum.equipment.models import Equipment, EquipmentStatus

DUE_SOON_DAYS = 30
MAX_SEARCH_TERMS = 8


def build_serviceable_condition() -> Q:
    return ~Q(status=EquipmentStatus.DECOMMISSIONED)


def build_due_soon_condition() -> Q:
    """Match serviceable equipment that is overdue or due within DUE_SOON_DAYS."""
    last_day = timezone.localdate() + timedelta(days=DUE_SOON_DAYS)
    return Q(next_service_date__lte=last_day) & build_serviceable_condition()


def build_search_condition(text: str) -> Q:
    """Match equipment with each word of text in its serial number, model or customer name."""
    equipment_ids = Equipment.objects.values("id")
    condition = Q()
    for term in text.replace(",", " ").split()[:MAX_SEARCH_TERMS]:
        # Each branch of a UNION uses its own index; an OR across joins scans the table.
        condition &= Q(
            id__in=equipment_ids.filter(serial_no__icontains=term).union(
                equipment_ids.filter(product__model__icontains=term),
                equipment_ids.filter(customer__company_name__icontains=term),
                all=True,
            )
        )
    return condition
