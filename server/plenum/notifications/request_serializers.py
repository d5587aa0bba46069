from rest_framework import serializers


class NotificationsReadSerializer(serializers.Serializer):
    subject_id = serializers.UUIDField(required=False)


class NotificationSettingsSerializer(serializers.Serializer):
    is_email_enabled = serializers.BooleanField()
