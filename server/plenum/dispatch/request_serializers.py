from uuid import uuid4

from rest_framework import serializers

from plenum.core.serializers import TimestampField, validate_year
from plenum.jobs.models import JobType


class JobCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(default=uuid4)
    equipment_id = serializers.UUIDField()
    type = serializers.ChoiceField(JobType.choices)
    scheduled_at = TimestampField(validators=[validate_year])
    engineer_id = serializers.UUIDField(allow_null=True, default=None)
    description = serializers.CharField(max_length=2000, allow_blank=True, default="")
    source_query_id = serializers.UUIDField(allow_null=True, default=None)
    follow_up_report_id = serializers.UUIDField(allow_null=True, default=None)


class JobChangeSerializer(serializers.Serializer):
    version = serializers.IntegerField(
        required=False, help_text="The version that the caller saw. A stale one gets 409."
    )


class JobAssignSerializer(JobChangeSerializer):
    engineer_id = serializers.UUIDField(allow_null=True)


class JobRescheduleSerializer(JobChangeSerializer):
    scheduled_at = TimestampField(validators=[validate_year])


class EngineerParametersSerializer(serializers.Serializer):
    day = serializers.DateField(
        required=False,
        validators=[validate_year],
        help_text="jobCount covers this day's jobs that are not cancelled; by default, open jobs.",
    )
