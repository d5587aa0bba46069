from uuid import UUID, uuid4

from rest_framework import serializers

from plenum.core.serializers import TimestampField, validate_year

MAX_BATCH_SIZE = 500


class DueSiteParametersSerializer(serializers.Serializer):
    is_overdue = serializers.BooleanField(
        default=False, help_text="Only equipment whose service date has passed."
    )


class JobBatchSerializer(serializers.Serializer):
    equipment_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_BATCH_SIZE,
        error_messages={
            "min_length": "Select at least one unit.",
            "max_length": "Schedule at most {max_length} units at a time.",
        },
    )
    scheduled_at = TimestampField(validators=[validate_year])
    engineer_id = serializers.UUIDField(allow_null=True, default=None)
    description = serializers.CharField(max_length=2000, allow_blank=True, default="")

    def validate_equipment_ids(self, equipment_ids: list[UUID]) -> set[UUID]:
        return set(equipment_ids)


class DismissalCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(default=uuid4)
    equipment_id = serializers.UUIDField()
    report_id = serializers.UUIDField(
        allow_null=True, help_text="As listed. A stale value gets 409."
    )
    down_since = TimestampField(allow_null=True, help_text="As listed. A stale value gets 409.")
    note = serializers.CharField(max_length=500)
