from rest_framework import serializers

from plenum.core.row_serializers import RowSerializer
from plenum.customers.serializers import SiteSerializer
from plenum.equipment.models import EquipmentStatus, HoursReading
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.models import JobType
from plenum.products.serializers import ProductSerializer, ProductSummarySerializer


class VisitSerializer(serializers.Serializer):
    job_id = serializers.UUIDField()
    type = serializers.ChoiceField(JobType.choices)
    scheduled_at = serializers.DateTimeField()
    engineer_name = serializers.CharField()


class EquipmentListItemSerializer(EquipmentSummarySerializer):
    customer_name = serializers.CharField()
    product = ProductSummarySerializer(source="product_summary")
    site = SiteSerializer(source="site_row")
    next_visit = VisitSerializer(allow_null=True)

    class Meta(EquipmentSummarySerializer.Meta):
        fields = [
            *EquipmentSummarySerializer.Meta.fields,
            "site_id",
            "product_id",
            "install_date",
            "next_service_date",
            "next_visit",
            "notes",
        ]
        read_only_fields = fields


class EquipmentSerializer(EquipmentListItemSerializer):
    product = ProductSerializer()


class EquipmentStatusCountSerializer(serializers.Serializer):
    status = serializers.ChoiceField(EquipmentStatus.choices)
    count = serializers.IntegerField()


class HoursCorrectionSerializer(RowSerializer[HoursReading]):
    previous_hours = serializers.FloatField()

    class Meta:
        model = HoursReading
        fields = ["id", "previous_hours", "running_hours", "reason", "author_name", "recorded_at"]
        read_only_fields = fields
