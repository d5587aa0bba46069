from rest_framework import serializers

from plenum.core.row_serializers import JsonRowsSerializer, RowSerializer
from plenum.customers.models import Site
from plenum.equipment.models import Equipment
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.products.serializers import ProductSummarySerializer
from plenum.reports.serializers import ChecklistEntrySerializer, ParameterReadingSerializer
from plenum.trends.drift import DriftDirection


class DueEquipmentSerializer(RowSerializer[Equipment]):
    product = ProductSummarySerializer()
    next_service_date = serializers.DateField()

    class Meta:
        model = Equipment
        fields = ["id", "serial_no", "status", "next_service_date", "product"]
        read_only_fields = fields


class DueSiteSerializer(RowSerializer[Site]):
    customer_name = serializers.CharField()
    equipment = DueEquipmentSerializer(source="due_equipment", many=True)

    class Meta:
        model = Site
        fields = ["id", "label", "address", "customer_id", "customer_name", "equipment"]
        read_only_fields = fields


class JobBatchResultSerializer(serializers.Serializer):
    created_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField(
        help_text="Equipment that already has an open preventive job, or is no longer due."
    )


class FlaggedReadingSerializer(ParameterReadingSerializer):
    drift = serializers.ChoiceField(DriftDirection.choices, allow_null=True)


class FindingsSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="pk")
    equipment = EquipmentSummarySerializer(source="equipment_summary")
    down_since = serializers.DateTimeField(allow_null=True)
    report_id = serializers.UUIDField(allow_null=True)
    reported_at = serializers.DateTimeField(allow_null=True)
    failed_items = JsonRowsSerializer(child=ChecklistEntrySerializer())
    flagged_readings = JsonRowsSerializer(child=FlaggedReadingSerializer())


class DismissalSerializer(FindingsSerializer):
    note = serializers.CharField()
    author_name = serializers.CharField()
    created_at = serializers.DateTimeField()
