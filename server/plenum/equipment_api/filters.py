from django.db.models import QuerySet
from django_filters import rest_framework as filters

from plenum.equipment.conditions import (
    build_due_soon_condition,
    build_serviceable_condition,
)
from plenum.equipment.models import Equipment, EquipmentStatus


class EquipmentFilter(filters.FilterSet):
    customer_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=EquipmentStatus.choices)
    is_due_soon = filters.BooleanFilter(
        method="filter_due_soon", help_text="Overdue or due within 30 days; not decommissioned."
    )
    is_serviceable = filters.BooleanFilter(
        method="filter_serviceable", help_text="Not decommissioned."
    )

    def filter_due_soon(
        self, equipment: QuerySet[Equipment], name: str, is_due_soon: bool
    ) -> QuerySet[Equipment]:
        condition = build_due_soon_condition()
        return equipment.filter(condition if is_due_soon else ~condition)

    def filter_serviceable(
        self, equipment: QuerySet[Equipment], name: str, is_serviceable: bool
    ) -> QuerySet[Equipment]:
        condition = build_serviceable_condition()
        return equipment.filter(condition if is_serviceable else ~condition)
