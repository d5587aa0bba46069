from django.urls import include, path

urlpatterns = [
    path("", include("plenum.accounts.urls")),
    path("", include("plenum.assignments.urls")),
    path("", include("plenum.attachment_api.urls")),
    path("", include("plenum.customers.urls")),
    path("", include("plenum.dispatch.urls")),
    path("", include("plenum.equipment_api.urls")),
    path("", include("plenum.products.urls")),
    path("", include("plenum.reports.urls")),
]

handler404 = "plenum.core.exception_handler.handle_unknown_path"
handler500 = "plenum.core.exception_handler.handle_server_error"
