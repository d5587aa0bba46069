from plenum.attachments.models import Attachment
from plenum.core.row_serializers import RowSerializer


class AttachmentSerializer(RowSerializer[Attachment]):
    class Meta:
        model = Attachment
        fields = [
            "id",
            "parent_type",
            "parent_id",
            "kind",
            "file_key",
            "mime",
            "size_bytes",
            "caption",
        ]
        read_only_fields = fields
