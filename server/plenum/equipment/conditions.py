"""Conditions on Equipment, shared by the lists and the figures that count them."""

from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from plenum.equipment.models import EquipmentStatus

DUE_SOON_DAYS = 30

EQUIPMENT_SEARCH_FIELDS = ["serial_no", "product__model", "customer__company_name"]
# For a model that has an `equipment` relation.
RELATED_EQUIPMENT_SEARCH_FIELDS = [f"equipment__{path}" for path in EQUIPMENT_SEARCH_FIELDS]
# For jobs and reports, whose own `customer` saves a join.
SERVICE_SEARCH_FIELDS = [
    "equipment__serial_no",
    "equipment__product__model",
    "customer__company_name",
]


def build_serviceable_condition() -> Q:
    return ~Q(status=EquipmentStatus.DECOMMISSIONED)


def build_due_soon_condition() -> Q:
    """Match serviceable equipment that is overdue or due within DUE_SOON_DAYS."""
    last_day = timezone.localdate() + timedelta(days=DUE_SOON_DAYS)
    return Q(next_service_date__lte=last_day) & build_serviceable_condition()
