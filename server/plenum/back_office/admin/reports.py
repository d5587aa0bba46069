from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.html import format_html

from plenum.back_office.admin.base import ReadOnlyAdmin
from plenum.core.file_responses import build_pdf_response
from plenum.report_pdf.formatting import format_file_name, format_number
from plenum.report_pdf.rendering import render_report_pdf
from plenum.reports.models import ReportStatus, ServiceReport

PERIODS_BY_DAY_COUNT = {str(days): timedelta(days=days) for days in [7, 30, 90, 365]}
SUMMARY_FIELDS = (
    "submitted_at",
    "customer",
    "equipment",
    "job_type",
    "engineer_name",
    "get_pdf_link",
)


class PeriodFilter(admin.SimpleListFilter):
    title = "period"
    parameter_name = "days"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(day_count, f"Last {day_count} days") for day_count in PERIODS_BY_DAY_COUNT]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        period = PERIODS_BY_DAY_COUNT.get(self.value() or "")
        return queryset.filter(submitted_at__gte=timezone.now() - period) if period else queryset


@admin.register(ServiceReport)
class ReportAdmin(ReadOnlyAdmin[ServiceReport]):
    fieldsets = [
        (None, {"fields": SUMMARY_FIELDS}),
        ("Results", {"fields": ["get_running_hours", "get_readings", "get_checklist"]}),
        ("Summary", {"fields": ["work_done", "parts_replaced", "get_signer"]}),
    ]
    list_display = ["number", *SUMMARY_FIELDS]
    list_filter = ["job_type", PeriodFilter]
    list_select_related = ["customer", "equipment"]
    ordering = ["-submitted_at"]
    search_fields = ["number", "equipment__serial_no", "customer__company_name", "engineer_name"]
    search_help_text = "Report number, serial number, customer or engineer"
    sortable_by = ["submitted_at"]
    empty_message = "No reports yet. They appear here when engineers submit them."

    def get_queryset(self, request: HttpRequest) -> QuerySet[ServiceReport]:
        return super().get_queryset(request).filter(status=ReportStatus.SUBMITTED)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_pdf)
        return [path("<uuid:report_id>/pdf/", view, name="report_pdf"), *super().get_urls()]

    def download_pdf(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        report = get_object_or_404(self.get_queryset(request), id=report_id)
        return build_pdf_response(render_report_pdf(report), format_file_name(report))

    @admin.display(description="PDF")
    def get_pdf_link(self, report: ServiceReport) -> str:
        return format_html(
            '<a href="{}">Download</a>', reverse("admin:report_pdf", args=[report.id])
        )

    @admin.display(description="Running hours")
    def get_running_hours(self, report: ServiceReport) -> str:
        return format_number(report.running_hours or 0)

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
