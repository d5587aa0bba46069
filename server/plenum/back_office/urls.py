from django.contrib import admin
from django.db import transaction
from django.urls import path
from django.views.generic import RedirectView

from plenum.back_office import views

redirect_to_admin = transaction.non_atomic_requests(
    RedirectView.as_view(pattern_name="admin:index")
)

urlpatterns = [
    path("", redirect_to_admin),
    path("admin", redirect_to_admin),
    path(
        "admin/set-password/<uidb64>/<token>/", views.SetPasswordView.as_view(), name="set_password"
    ),
    path("admin/images/<path:file_key>", admin.site.admin_view(views.get_image), name="image"),
    path("admin/", admin.site.urls),
]
