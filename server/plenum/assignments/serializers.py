from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from plenum.customers.serializers import ContactSerializer
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.models import Job
from plenum.products.serializers import ChecklistTemplateSerializer, ParameterTemplateSerializer
from plenum.queries.serializers import QueryMessageSerializer
from plenum.reports.serializers import ChecklistEntrySerializer, ParameterReadingSerializer
from plenum.trends.drift import find_drifts
from plenum.trends.serializers import ParameterDriftSerializer


class PreviousReportSerializer(serializers.Serializer):
    """The equipment's latest report, and the parameters that are drifting as of that report."""

    id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField()
    parameters = ParameterReadingSerializer(many=True)
    checklist = ChecklistEntrySerializer(many=True)
    drifts = ParameterDriftSerializer(many=True)


class ComplaintSerializer(serializers.Serializer):
    """The query that a job was created from."""

    id = serializers.UUIDField()
    subject = serializers.CharField()
    is_urgent = serializers.BooleanField()
    messages = QueryMessageSerializer(many=True)


class AssignmentSerializer(serializers.ModelSerializer[Job]):
    """An open job with everything that its engineer needs to file the report offline."""

    equipment = EquipmentSummarySerializer()
    contacts = ContactSerializer(source="equipment.customer.contacts", many=True)
    parameter_template = ParameterTemplateSerializer()
    checklist_template = ChecklistTemplateSerializer()
    previous_report = serializers.SerializerMethodField()
    complaint = ComplaintSerializer(source="source_query", allow_null=True)

    class Meta:
        model = Job
        fields = [
            "id",
            "number",
            "type",
            "status",
            "scheduled_at",
            "description",
            "equipment",
            "contacts",
            "parameter_template",
            "checklist_template",
            "previous_report",
            "complaint",
        ]
        read_only_fields = fields

    @extend_schema_field(PreviousReportSerializer(allow_null=True))
    def get_previous_report(self, job: Any) -> Any:
        if not job.previous_reports:
            return None
        drifts = find_drifts([report["parameters"] for report in reversed(job.previous_reports)])
        return PreviousReportSerializer({**job.previous_reports[0], "drifts": drifts}).data
