from typing import Any

from rest_framework import serializers

from plenum.queries.models import MAX_MESSAGE_LENGTH, MIN_OPENING_MESSAGE_LENGTH

MESSAGE_ERRORS: dict[str, Any] = {
    "blank": "Write a message.",
    "min_length": "Write at least {min_length} characters.",
    "max_length": "Write at most {max_length:,} characters.",
}


class QueryCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    subject = serializers.CharField(max_length=120, error_messages={"blank": "Enter a subject."})
    message = serializers.CharField(
        min_length=MIN_OPENING_MESSAGE_LENGTH,
        max_length=MAX_MESSAGE_LENGTH,
        error_messages=MESSAGE_ERRORS,
    )
    product_id = serializers.UUIDField(allow_null=True, required=False)
    equipment_id = serializers.UUIDField(allow_null=True, required=False)
    is_equipment_down = serializers.BooleanField(required=False)

    def validate_subject(self, subject: str) -> str:
        return " ".join(subject.split())

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("is_equipment_down") and not attrs.get("equipment_id"):
            raise serializers.ValidationError(
                {"equipment_id": "Choose the unit that is down."}, code="required"
            )
        return attrs


class QueryReplySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    body = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, error_messages=MESSAGE_ERRORS)
