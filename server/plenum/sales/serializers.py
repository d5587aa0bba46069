from rest_framework import serializers

from plenum.core.row_serializers import RowSerializer
from plenum.products.serializers import ProductSummarySerializer
from plenum.sales.models import Enquiry, EnquiryStatus, EnquiryStatusChange, Meeting


class MeetingSummarySerializer(RowSerializer[Meeting]):
    customer_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Meeting
        fields = [
            "id",
            "sales_engineer_id",
            "sales_engineer_name",
            "company_name",
            "customer_id",
            "contact_name",
            "contact_mobile",
            "at",
            "lat",
            "lng",
            "notes",
        ]
        read_only_fields = fields


class EnquirySummarySerializer(RowSerializer[Enquiry]):
    product_id = serializers.UUIDField(allow_null=True)
    product = ProductSummarySerializer(allow_null=True)

    class Meta:
        model = Enquiry
        fields = [
            "id",
            "meeting_id",
            "product_id",
            "product",
            "quantity",
            "budget",
            "expected_close",
            "status",
            "closed_at",
            "created_at",
        ]
        read_only_fields = fields


class MeetingSerializer(MeetingSummarySerializer):
    outcome = serializers.ChoiceField(EnquiryStatus.choices, allow_null=True)
    enquiries = EnquirySummarySerializer(source="enquiry_rows", many=True)
    deletable_until = serializers.DateTimeField()

    class Meta(MeetingSummarySerializer.Meta):
        fields = [
            *MeetingSummarySerializer.Meta.fields,
            "outcome",
            "enquiries",
            "deletable_until",
            "created_at",
        ]


class EnquiryListItemSerializer(EnquirySummarySerializer):
    meeting = MeetingSummarySerializer()

    class Meta(EnquirySummarySerializer.Meta):
        fields = [*EnquirySummarySerializer.Meta.fields, "meeting"]


class EnquiryStatusChangeSerializer(RowSerializer[EnquiryStatusChange]):
    class Meta:
        model = EnquiryStatusChange
        fields = ["id", "enquiry_id", "from_status", "to_status", "note", "by", "by_name", "at"]
        read_only_fields = fields


class EnquirySerializer(EnquiryListItemSerializer):
    status_changes = EnquiryStatusChangeSerializer(many=True, help_text="Oldest first.")
    reopened_from_id = serializers.UUIDField(allow_null=True)
    reopened_as_id = serializers.UUIDField(source="reopened_as.id", allow_null=True)

    class Meta(EnquiryListItemSerializer.Meta):
        fields = [
            *EnquiryListItemSerializer.Meta.fields,
            "status_changes",
            "reopened_from_id",
            "reopened_as_id",
        ]


class EnquiryStatusCountSerializer(serializers.Serializer):
    status = serializers.ChoiceField(EnquiryStatus.choices)
    count = serializers.IntegerField()
    value = serializers.FloatField(help_text="The sum of the budgets, in rupees.")
