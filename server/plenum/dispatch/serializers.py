from rest_framework import serializers

from plenum.accounts.models import User
from plenum.core.row_serializers import RowSerializer
from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.conditions import JobGroup
from plenum.jobs.models import Job


class JobListItemSerializer(RowSerializer[Job]):
    equipment = EquipmentSummarySerializer(source="equipment_summary")
    engineer_id = serializers.UUIDField(allow_null=True)
    source_query_id = serializers.UUIDField(allow_null=True)
    follow_up_report_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Job
        fields = [
            "id",
            "number",
            "type",
            "status",
            "scheduled_at",
            "description",
            "equipment_id",
            "equipment",
            "engineer_id",
            "engineer_name",
            "parameter_template_id",
            "checklist_template_id",
            "source_query_id",
            "follow_up_report_id",
            "version",
            "created_by",
            "created_at",
            "closed_at",
        ]
        read_only_fields = fields


class JobSerializer(JobListItemSerializer):
    report_id = serializers.UUIDField(source="submitted_report_id", allow_null=True)
    engineer_mobile = serializers.CharField(allow_null=True)

    class Meta(JobListItemSerializer.Meta):
        fields = [*JobListItemSerializer.Meta.fields, "report_id", "engineer_mobile"]
        read_only_fields = fields


class JobGroupCountSerializer(serializers.Serializer):
    job_group = serializers.ChoiceField(JobGroup.choices)
    count = serializers.IntegerField()


class EngineerSerializer(RowSerializer[User]):
    job_count = serializers.IntegerField()

    class Meta:
        model = User
        fields = ["id", "name", "job_count"]
        read_only_fields = fields
