from django.contrib import admin
from django.http import HttpRequest
from django.urls import URLPattern, path

from plenum.data_import import views
from plenum.data_import.models import SheetImport


@admin.register(SheetImport)
class SheetImportAdmin(admin.ModelAdmin[SheetImport]):
    """Lists "Import and export" in the menu and replaces the standard pages with its own."""

    def get_urls(self) -> list[URLPattern]:
        protect = self.admin_site.admin_view
        return [
            # The menu links to the route with this name.
            path("", protect(views.show_overview), name="data_import_sheetimport_changelist"),
            path("<uuid:import_id>/", protect(views.show_preview), name="data_import_preview"),
            path("template/", protect(views.download_template), name="data_import_template"),
            path("equipment/", protect(views.export_equipment), name="data_import_equipment"),
            path("reports/", protect(views.export_reports), name="data_import_reports"),
            path("enquiries/", protect(views.export_enquiries), name="data_import_enquiries"),
        ]

    def get_model_perms(self, request: HttpRequest) -> dict[str, bool]:
        return {"view": self.has_view_permission(request)}
