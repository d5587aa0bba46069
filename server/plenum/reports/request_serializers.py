from typing import Any
from uuid import UUID

from rest_framework import serializers

from plenum.core.serializers import CoordinatesSerializer, FiniteFloatField, TimestampField
from plenum.equipment.models import OPERATING_STATUS_CHOICES
from plenum.equipment.serializers import RunningHoursField
from plenum.products.models import MAX_PARAMETER_MAGNITUDE
from plenum.reports.models import ChecklistResult


class ReportStartSerializer(CoordinatesSerializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    started_at = TimestampField()
    retained_attachment_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        help_text="If present, the draft's other uploads are deleted to free its attachment limit.",
    )


class ParameterInputSerializer(serializers.Serializer):
    key = serializers.CharField(max_length=100)
    value = FiniteFloatField(
        min_value=-MAX_PARAMETER_MAGNITUDE, max_value=MAX_PARAMETER_MAGNITUDE, allow_null=True
    )


class ChecklistInputSerializer(serializers.Serializer):
    key = serializers.CharField(max_length=100)
    result = serializers.ChoiceField(ChecklistResult.choices, allow_null=True)
    comment = serializers.CharField(max_length=1000, allow_blank=True, default="")


class CaptionInputSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    caption = serializers.CharField(max_length=200, allow_blank=True, default="")


class ReportSubmitSerializer(serializers.Serializer):
    parameters = ParameterInputSerializer(many=True)
    checklist = ChecklistInputSerializer(many=True)
    work_done = serializers.CharField(max_length=5000, allow_blank=True, default="")
    parts_replaced = serializers.CharField(max_length=2000, allow_blank=True, default="")
    running_hours = RunningHoursField()
    customer_rep_name = serializers.CharField(max_length=120, allow_blank=True, default="")
    signature_file_id = serializers.UUIDField(allow_null=True, default=None)
    attachments = CaptionInputSerializer(many=True, default=list)
    submitted_at = TimestampField()
    equipment_status = serializers.ChoiceField(
        OPERATING_STATUS_CHOICES, allow_null=True, default=None
    )
    is_corrected_after_signing = serializers.BooleanField(default=False)

    def validate_parameters(self, rows: list[dict[str, Any]]) -> dict[str, float | None]:
        return {key: row["value"] for key, row in index_rows(rows, "key").items()}

    def validate_checklist(self, rows: list[dict[str, Any]]) -> dict[str, dict[str, Any]]:
        return index_rows(rows, "key")

    def validate_attachments(self, rows: list[dict[str, Any]]) -> dict[UUID, str]:
        return {key: row["caption"] for key, row in index_rows(rows, "id").items()}


def index_rows(rows: list[dict[str, Any]], key_field: str) -> dict[Any, dict[str, Any]]:
    rows_by_key = {row[key_field]: row for row in rows}
    if len(rows_by_key) != len(rows):
        raise serializers.ValidationError("An item is listed twice.", code="duplicate")
    return rows_by_key
