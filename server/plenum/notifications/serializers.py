from rest_framework import serializers

from plenum.core.row_serializers import RowSerializer
from plenum.notifications.models import Notification

MAX_UNREAD_COUNT = 100


class NotificationSerializer(RowSerializer[Notification]):
    class Meta:
        model = Notification
        fields = [
            "id",
            "kind",
            "subject_type",
            "subject_id",
            "title",
            "body",
            "is_read",
            "created_at",
        ]
        read_only_fields = fields


class UnreadCountSerializer(serializers.Serializer):
    count = serializers.IntegerField(help_text=f"Counting stops at {MAX_UNREAD_COUNT}.")
