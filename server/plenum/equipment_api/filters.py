from django_filters import rest_framework as filters

from plenum.equipment.models import EquipmentStatus


class EquipmentFilter(filters.FilterSet):
    customer_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=EquipmentStatus.choices)
