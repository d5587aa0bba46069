from rest_framework import serializers

from plenum.equipment.serializers import EquipmentSummarySerializer
from plenum.jobs.models import Job, JobType


class JobSerializer(serializers.ModelSerializer[Job]):
    equipment = EquipmentSummarySerializer()
    engineer_id = serializers.UUIDField(allow_null=True)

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
            "created_at",
        ]
        read_only_fields = fields


class JobCreateSerializer(serializers.Serializer):
    equipment_id = serializers.UUIDField()
    type = serializers.ChoiceField(JobType.choices)
    scheduled_at = serializers.DateTimeField()
    engineer_id = serializers.UUIDField(allow_null=True, default=None)
    description = serializers.CharField(max_length=2000, allow_blank=True, default="")


class JobAssignSerializer(serializers.Serializer):
    engineer_id = serializers.UUIDField(allow_null=True)
