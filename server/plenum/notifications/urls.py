from django.urls import path

from plenum.core.views import create_router
from plenum.notifications.views import NotificationSettingsView, NotificationViewSet

router = create_router()
router.register("notifications", NotificationViewSet)

urlpatterns = [path("notification-settings", NotificationSettingsView.as_view()), *router.urls]
