from rest_framework import serializers

from plenum.attachments.models import Attachment, AttachmentKind, ParentType
from plenum.core.row_serializers import RowSerializer


class AttachmentSerializer(RowSerializer[Attachment]):
    class Meta:
        model = Attachment
        fields = ["id", "kind", "file_key", "mime", "size_bytes", "caption"]
        read_only_fields = fields


class AttachmentUploadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    parent_type = serializers.ChoiceField(ParentType.choices)
    parent_id = serializers.UUIDField()
    kind = serializers.ChoiceField(AttachmentKind.choices)
    file = serializers.FileField()
