from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils import timezone

from plenum.back_office.admin.base import ReadOnlyAdmin, Tone, render_badge
from plenum.core.file_responses import build_pdf_response
from plenum.equipment.conditions import build_due_soon_condition
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.report_pdf.formatting import format_number
from plenum.report_pdf.labels import render_label_sheet

LIST_FIELDS = ("serial_no", "product", "customer", "site", "get_status", "next_service_date")
MAX_LABEL_COUNT = 1000
STATUS_TONES: dict[str, Tone] = {
    EquipmentStatus.RUNNING: "success",
    EquipmentStatus.UNDER_SERVICE: "warning",
    EquipmentStatus.DOWN: "danger",
    EquipmentStatus.DECOMMISSIONED: "neutral",
}


class NextServiceFilter(admin.SimpleListFilter):
    title = "next service"
    parameter_name = "service"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("overdue", "Overdue"), ("due", "Due within 30 days")]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        due_equipment = queryset.filter(build_due_soon_condition())
        if self.value() == "overdue":
            return due_equipment.filter(next_service_date__lt=timezone.localdate())
        return due_equipment if self.value() == "due" else queryset


@admin.register(Equipment)
class EquipmentAdmin(ReadOnlyAdmin[Equipment]):
    actions = ["print_labels"]
    list_display = LIST_FIELDS
    fields = [*LIST_FIELDS, "install_date", "get_running_hours", "notes"]
    list_filter = ["status", NextServiceFilter, "product"]
    list_select_related = ["product", "customer", "site"]
    ordering = ["serial_no"]
    search_fields = ["serial_no", "product__model", "customer__company_name", "site__label"]
    search_help_text = "Serial number, model, customer or site"
    sortable_by = ["serial_no", "get_status", "next_service_date"]
    empty_message = "No equipment yet. Import your spreadsheet, or register units in the app."

    @admin.action(description="Print QR labels")
    def print_labels(
        self, request: HttpRequest, equipment: QuerySet[Equipment]
    ) -> HttpResponse | None:
        if equipment.count() > MAX_LABEL_COUNT:
            messages.error(request, f"Select up to {MAX_LABEL_COUNT:,} units at a time.")
            return None
        sheet = render_label_sheet(equipment.select_related("product"))
        return build_pdf_response(sheet, "equipment-labels.pdf")

    @admin.display(description="Status", ordering="status")
    def get_status(self, equipment: Equipment) -> str:
        return render_badge(equipment.get_status_display(), STATUS_TONES[equipment.status])

    @admin.display(description="Running hours")
    def get_running_hours(self, equipment: Equipment) -> str:
        return format_number(equipment.running_hours)
