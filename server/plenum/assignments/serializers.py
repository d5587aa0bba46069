from rest_framework import serializers

from plenum.customers.serializers import ContactSerializer
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.models import Job
from plenum.products.serializers import ChecklistTemplateSerializer, ParameterTemplateSerializer
from plenum.queries.serializers import QueryMessageSerializer
from plenum.reports.serializers import ChecklistEntrySerializer, ParameterReadingSerializer


class PreviousReportSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField()
    parameters = ParameterReadingSerializer(many=True)
    checklist = ChecklistEntrySerializer(many=True)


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
    previous_report = PreviousReportSerializer(allow_null=True)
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
