from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plenum.attachments.models import AttachmentKind
from plenum.attachments.serializers import AttachmentSerializer
from plenum.core.row_serializers import RowSerializer
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.products.serializers import MeasurementSerializer, TemplateItemSerializer
from plenum.reports.models import ChecklistResult, ServiceReport


class ParameterReadingSerializer(MeasurementSerializer):
    value = serializers.FloatField()
    out_of_range = serializers.BooleanField()


class ChecklistEntrySerializer(TemplateItemSerializer):
    result = serializers.ChoiceField(ChecklistResult.choices)
    comment = serializers.CharField()


class ReportStateSerializer(RowSerializer[ServiceReport]):
    class Meta:
        model = ServiceReport
        fields = [
            "id",
            "job_id",
            "equipment_id",
            "engineer_id",
            "status",
            "started_at",
            "lat",
            "lng",
        ]
        read_only_fields = fields


class ReportSummarySerializer(RowSerializer[ServiceReport]):
    equipment = EquipmentSummarySerializer(source="equipment_summary")
    submitted_at = serializers.DateTimeField()
    running_hours = serializers.FloatField()
    failed_count = serializers.IntegerField(read_only=True)
    attention_count = serializers.IntegerField(read_only=True)
    out_of_range_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = ServiceReport
        fields = [
            "id",
            "number",
            "job_id",
            "job_type",
            "equipment_id",
            "equipment",
            "engineer_name",
            "status",
            "submitted_at",
            "running_hours",
            "work_done",
            "attachment_count",
            "failed_count",
            "attention_count",
            "out_of_range_count",
        ]
        read_only_fields = fields


class ServiceReportSerializer(ReportStateSerializer):
    equipment = EquipmentSummarySerializer(source="equipment_summary")
    parameters = ParameterReadingSerializer(many=True)
    checklist = ChecklistEntrySerializer(many=True)
    attachments = serializers.SerializerMethodField()

    class Meta(ReportStateSerializer.Meta):
        fields = [
            *ReportStateSerializer.Meta.fields,
            "number",
            "job_type",
            "equipment",
            "engineer_name",
            "parameters",
            "checklist",
            "work_done",
            "parts_replaced",
            "running_hours",
            "equipment_status",
            "attachments",
            "customer_rep_name",
            "signature_file_id",
            "is_corrected_after_signing",
            "submitted_at",
            "received_at",
        ]
        read_only_fields = fields

    @extend_schema_field(AttachmentSerializer(many=True))
    def get_attachments(self, report: ServiceReport) -> Any:
        attachments = report.get_attachments().exclude(kind=AttachmentKind.SIGNATURE)
        return AttachmentSerializer(attachments, many=True).data
