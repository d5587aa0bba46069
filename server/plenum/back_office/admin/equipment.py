from datetime import timedelta
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import floatformat
from django.utils import timezone

from plenum.back_office.admin.base import ReadOnlyAdmin, Tone, render_badge
from plenum.equipment.models import Equipment, EquipmentStatus

LIST_FIELDS = ("serial_no", "product", "customer", "site", "get_status", "next_service_date")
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
        today = timezone.localdate()
        operating = queryset.exclude(status=EquipmentStatus.DECOMMISSIONED)
        if self.value() == "overdue":
            return operating.filter(next_service_date__lt=today)
        if self.value() == "due":
            return operating.filter(next_service_date__lte=today + timedelta(days=30))
        return queryset


@admin.register(Equipment)
class EquipmentAdmin(ReadOnlyAdmin[Equipment]):
    list_display = LIST_FIELDS
    fields = [*LIST_FIELDS, "install_date", "get_running_hours", "notes"]
    list_filter = ["status", NextServiceFilter, "product"]
    list_select_related = ["product", "customer", "site"]
    ordering = ["serial_no"]
    search_fields = ["serial_no", "product__model", "customer__company_name", "site__label"]
    search_help_text = "Serial number, model, customer or site"
    sortable_by = ["serial_no", "get_status", "next_service_date"]
    empty_message = "No equipment yet. Import your spreadsheet, or register units in the app."

    @admin.display(description="Status", ordering="status")
    def get_status(self, equipment: Equipment) -> str:
        return render_badge(equipment.get_status_display(), STATUS_TONES[equipment.status])

    @admin.display(description="Running hours")
    def get_running_hours(self, equipment: Equipment) -> str:
        return floatformat(equipment.running_hours, "-2g")
