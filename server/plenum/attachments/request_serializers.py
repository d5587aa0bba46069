from rest_framework import serializers

from plenum.attachments.models import AttachmentKind, ParentType


class AttachmentUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    parent_type = serializers.ChoiceField(ParentType.choices)
    parent_id = serializers.UUIDField()
    kind = serializers.ChoiceField(AttachmentKind.choices)
    file = serializers.FileField()
