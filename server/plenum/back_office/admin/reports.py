from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import floatformat
from django.template.loader import render_to_string

from plenum.back_office.admin.base import ReadOnlyAdmin
from plenum.reports.models import ReportStatus, ServiceReport


@admin.register(ServiceReport)
class ReportAdmin(ReadOnlyAdmin[ServiceReport]):
    fieldsets = [
        (None, {"fields": ["customer", "equipment", "job_type", "engineer_name", "submitted_at"]}),
        ("Results", {"fields": ["get_running_hours", "get_readings", "get_checklist"]}),
        ("Summary", {"fields": ["work_done", "parts_replaced", "get_signer"]}),
    ]
    list_display = ["number", "submitted_at", "customer", "equipment", "job_type", "engineer_name"]
    list_filter = ["job_type", "submitted_at"]
    list_select_related = ["customer", "equipment"]
    ordering = ["-submitted_at"]
    search_fields = ["number", "equipment__serial_no", "customer__company_name", "engineer_name"]
    search_help_text = "Report number, serial number, customer or engineer"
    sortable_by = ["submitted_at"]
    empty_message = "No reports yet. They appear here when engineers submit them."

    def get_queryset(self, request: HttpRequest) -> QuerySet[ServiceReport]:
        return super().get_queryset(request).filter(status=ReportStatus.SUBMITTED)

    @admin.display(description="Running hours")
    def get_running_hours(self, report: ServiceReport) -> str:
        return floatformat(report.running_hours, "-2g")

    @admin.display(description="Readings")
    def get_readings(self, report: ServiceReport) -> str:
        return render_to_string("back_office/report_readings.html", {"report": report})

    @admin.display(description="Checklist")
    def get_checklist(self, report: ServiceReport) -> str:
        return render_to_string("back_office/report_checklist.html", {"report": report})

    @admin.display(description="Signed by")
    def get_signer(self, report: ServiceReport) -> str:
        suffix = " (corrected after signing)" if report.is_corrected_after_signing else ""
        return report.customer_rep_name + suffix
