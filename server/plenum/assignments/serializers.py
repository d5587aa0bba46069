from typing import Any

from rest_framework import serializers

from plenum.core.row_serializers import JsonRowsSerializer, RowSerializer
from plenum.customers.serializers import ContactSerializer
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.models import Job
from plenum.products.serializers import ChecklistTemplateSerializer, ParameterTemplateSerializer
from plenum.queries.models import Query
from plenum.queries.serializers import QueryMessageSerializer
from plenum.reports.serializers import ChecklistEntrySerializer, ParameterReadingSerializer
from plenum.trends.drift import find_drifts
from plenum.trends.serializers import ParameterDriftSerializer


class PreviousReportSerializer(serializers.Serializer):
    """The equipment's latest report, and the parameters that are drifting as of that report."""

    id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField()
    parameters = JsonRowsSerializer(child=ParameterReadingSerializer())
    checklist = JsonRowsSerializer(child=ChecklistEntrySerializer())
    drifts = ParameterDriftSerializer(many=True)

    def get_attribute(self, job: Any) -> Any:
        if job.latest_report is None:
            return None
        return {**job.latest_report, "drifts": find_drifts(job.parameter_lists[::-1])}


class ComplaintSerializer(RowSerializer[Query]):
    """The query that a job was created from."""

    messages = JsonRowsSerializer(child=QueryMessageSerializer(), source="message_rows")

    class Meta:
        model = Query
        fields = ["id", "subject", "is_urgent", "messages"]
        read_only_fields = fields


class AssignmentSerializer(RowSerializer[Job]):
    """An open job with everything that its engineer needs to file the report offline."""

    equipment = EquipmentSummarySerializer(source="equipment_summary")
    contacts = ContactSerializer(many=True)
    parameter_template = ParameterTemplateSerializer()
    checklist_template = ChecklistTemplateSerializer()
    previous_report = PreviousReportSerializer(allow_null=True, read_only=True)
    complaint = ComplaintSerializer(allow_null=True)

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
