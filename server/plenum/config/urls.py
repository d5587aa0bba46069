from django.urls import include, path

from plenum.config.health import get_health

urlpatterns = [
    path("health", get_health),
    path("", include("plenum.account_deletion.urls")),
    path("", include("plenum.accounts.urls")),
    path("", include("plenum.assignments.urls")),
    path("", include("plenum.attachment_api.urls")),
    path("", include("plenum.back_office.urls")),
    path("", include("plenum.customers.urls")),
    path("", include("plenum.dashboard.urls")),
    path("", include("plenum.dealer.urls")),
    path("", include("plenum.dispatch.urls")),
    path("", include("plenum.equipment_api.urls")),
    path("", include("plenum.notifications.urls")),
    path("", include("plenum.onboarding.urls")),
    path("", include("plenum.planning.urls")),
    path("", include("plenum.products.urls")),
    path("", include("plenum.queries.urls")),
    path("", include("plenum.report_pdf.urls")),
    path("", include("plenum.reports.urls")),
    path("", include("plenum.sales.urls")),
    path("", include("plenum.submission_api.urls")),
    path("", include("plenum.trends.urls")),
]

handler400 = "plenum.core.exception_handler.handle_bad_request"
handler404 = "plenum.core.exception_handler.handle_unknown_path"
handler500 = "plenum.core.exception_handler.handle_server_error"
