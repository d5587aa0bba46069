from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.accounts.authentication import get_request_user
from plenum.accounts.serializers import UserSerializer
from plenum.core.json_rows import JsonListMixin
from plenum.core.roles import ALL_ROLES
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.notifications.models import Notification
from plenum.notifications.request_serializers import (
    NotificationSettingsSerializer,
    NotificationsReadSerializer,
)
from plenum.notifications.serializers import (
    MAX_UNREAD_COUNT,
    NotificationSerializer,
    UnreadCountSerializer,
)
from plenum.notifications.services import mark_notifications_read, save_notification_settings


class NotificationViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Notification]):
    queryset = Notification.objects.all()
    serializer_class = NotificationSerializer
    filter_backends = []
    ordering = ["-created_at"]
    roles_by_action = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "count_unread": ALL_ROLES,
        "mark_read": ALL_ROLES,
        "mark_all_read": ALL_ROLES,
    }

    def get_queryset(self) -> QuerySet[Notification]:
        return super().get_queryset().filter(recipient=get_request_user(self.request))

    @extend_schema(responses=UnreadCountSerializer)
    @action(detail=False, url_path="unread-count")
    def count_unread(self, request: Request) -> Response:
        count = self.get_queryset().filter(is_read=False)[:MAX_UNREAD_COUNT].count()
        return Response(UnreadCountSerializer({"count": count}).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: UUID) -> Response:
        notifications = self.get_queryset().filter(id=self.get_object().id)
        mark_notifications_read(user=get_request_user(request), notifications=notifications)
        return Response(status=204)

    @extend_schema(request=NotificationsReadSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: Request) -> Response:
        """Mark the caller's notifications as read: all, or all about one subject."""
        body = parse_body(NotificationsReadSerializer, request)
        notifications = self.get_queryset().filter(**body)
        mark_notifications_read(user=get_request_user(request), notifications=notifications)
        return Response(status=204)


class NotificationSettingsView(APIView):
    @extend_schema(request=NotificationSettingsSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        user = get_request_user(request)
        save_notification_settings(user=user, **parse_body(NotificationSettingsSerializer, request))
        return Response(UserSerializer(user).data)
