from decimal import Decimal
from typing import Any

from rest_framework import serializers

from plenum.core.json_rows import select_json_row
from plenum.core.row_serializers import RowSerializer
from plenum.customers.serializers import SiteSerializer
from plenum.equipment.models import Equipment
from plenum.products.serializers import ProductSummarySerializer


class RunningHoursField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=8, decimal_places=2, min_value=Decimal(0), **kwargs)


class EquipmentSummarySerializer(RowSerializer[Equipment]):
    customer_name = serializers.CharField(source="customer.company_name")
    product = ProductSummarySerializer()
    site = SiteSerializer()

    class Meta:
        model = Equipment
        fields = [
            "id",
            "serial_no",
            "status",
            "running_hours",
            "hours_recorded_at",
            "customer_id",
            "customer_name",
            "product",
            "site",
        ]
        read_only_fields = fields


# The source of an EquipmentSummarySerializer in a model that has an `equipment` foreign key.
EQUIPMENT_SUMMARY = select_json_row(
    Equipment.objects.all(), EquipmentSummarySerializer, outer_key="equipment"
)
