from django.urls import include, path

from dev import views
from plenum.config.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/accounts", views.AccountListView.as_view()),
    path("dev/mail", views.MailListView.as_view()),
    path("", include("plenum.config.urls")),
]
