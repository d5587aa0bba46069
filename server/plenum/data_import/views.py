"""Back office pages. SheetImportAdmin routes them and restricts them to administrators."""

from collections.abc import Callable
from typing import Any, cast
from uuid import UUID

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.utils import timezone

from plenum.accounts.models import User
from plenum.data_import import preview
from plenum.data_import.errors import SheetError
from plenum.data_import.exports.enquiries import build_enquiry_sheet
from plenum.data_import.exports.equipment import build_equipment_sheet, build_template_sheets
from plenum.data_import.exports.periods import Period
from plenum.data_import.exports.reports import build_report_sheet
from plenum.data_import.exports.responses import build_workbook_response
from plenum.data_import.exports.workbooks import ExportSheet
from plenum.data_import.forms import PeriodForm, UploadForm
from plenum.data_import.models import SheetImport
from plenum.data_import.parsing.columns import COLUMNS
from plenum.data_import.services import (
    OutdatedPreviewError,
    apply_import,
    create_import,
    plan_import,
)
from plenum.products.models import Product

OVERVIEW_ROUTE = "admin:data_import_sheetimport_changelist"
PREVIEW_ROUTE = "admin:data_import_preview"
RECENT_IMPORT_COUNT = 10
MAX_PREVIEW_TABLE_ROWS = 1000


def show_overview(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_overview(request)
    form = UploadForm(request.POST, request.FILES)
    if form.is_valid():
        file = form.cleaned_data["file"]
        try:
            sheet_import = create_import(
                uploaded_by=cast(User, request.user), file_name=file.name, content=file.read()
            )
        except SheetError as error:
            form.add_error("file", str(error))
        else:
            return redirect(PREVIEW_ROUTE, sheet_import.id)
    return render_overview(request, upload_form=form)


def show_preview(request: HttpRequest, import_id: UUID) -> HttpResponse:
    sheet_import = SheetImport.objects.filter(id=import_id).first()
    if sheet_import is None:
        messages.warning(request, "That preview has expired. Upload the file again.")
        return redirect(OVERVIEW_ROUTE)
    if request.method == "POST":
        return confirm_import(request, import_id)
    if sheet_import.applied_at:
        messages.info(request, f"{sheet_import} has already been imported.")
        return redirect(OVERVIEW_ROUTE)
    return render_preview(request, sheet_import)


def confirm_import(request: HttpRequest, import_id: UUID) -> HttpResponse:
    plan_digest = request.POST.get("plan_digest", "")
    try:
        sheet_import = apply_import(import_id=import_id, plan_digest=plan_digest)
    except OutdatedPreviewError:
        messages.warning(
            request,
            "Nothing was imported, because some of these records changed after the preview."
            " Check the new preview below.",
        )
        return redirect(PREVIEW_ROUTE, import_id)
    messages.success(request, f"Imported {sheet_import}. {sheet_import.summary}")
    return redirect(OVERVIEW_ROUTE)


def download_template(request: HttpRequest) -> HttpResponseBase:
    return build_workbook_response("plenum-import-template.xlsx", build_template_sheets())


def export_equipment(request: HttpRequest) -> HttpResponseBase:
    return build_export_response("equipment", build_equipment_sheet())


def export_reports(request: HttpRequest) -> HttpResponseBase:
    return export_period(request, "reports", build_report_sheet)


def export_enquiries(request: HttpRequest) -> HttpResponseBase:
    return export_period(request, "enquiries", build_enquiry_sheet)


def export_period(
    request: HttpRequest, export_name: str, build_sheet: Callable[[Period], ExportSheet]
) -> HttpResponseBase:
    form = PeriodForm(request.GET, prefix=export_name)
    if not form.is_valid():
        return render_overview(request, **{f"{export_name}_form": form})
    return build_export_response(export_name, build_sheet(Period(**form.cleaned_data)))


def build_export_response(export_name: str, sheet: ExportSheet) -> HttpResponseBase:
    return build_workbook_response(f"plenum-{export_name}-{timezone.localdate()}.xlsx", [sheet])


def render_overview(request: HttpRequest, **bound_forms: Any) -> HttpResponse:
    applied_imports = SheetImport.objects.exclude(applied_at=None).select_related("uploaded_by")
    context = {
        **admin.site.each_context(request),
        "title": "Import and export",
        "columns": COLUMNS,
        "has_products": Product.objects.exists(),
        "recent_imports": applied_imports.order_by("-applied_at")[:RECENT_IMPORT_COUNT],
        "upload_form": UploadForm(),
        "reports_form": PeriodForm(prefix="reports"),
        "enquiries_form": PeriodForm(prefix="enquiries"),
        **bound_forms,
    }
    return render(request, "data_import/overview.html", context)


def render_preview(request: HttpRequest, sheet_import: SheetImport) -> HttpResponse:
    plan = plan_import(sheet_import)
    context = {
        **admin.site.each_context(request),
        "title": f"Preview of {sheet_import}",
        "ignored_headers": plan.sheet.ignored_headers,
        "skipped_rows": preview.format_row_numbers(plan.sheet.skipped_row_numbers),
        "max_table_rows": MAX_PREVIEW_TABLE_ROWS,
    }
    if plan.errors:
        context |= {
            "error_row_count": len({error.row_number for error in plan.errors}),
            "error_table": preview.build_error_table(plan),
            "upload_form": UploadForm(),
        }
        return render(request, "data_import/errors.html", context)
    context |= {
        "has_effects": bool(plan.additions or plan.changes),
        "row_count": len(plan.sheet.rows),
        "record_counts": preview.count_records(plan),
        "plan_digest": preview.calculate_plan_digest(plan),
        "tables": [
            preview.build_change_table(plan),
            preview.build_kept_value_table(plan),
            *preview.build_addition_tables(plan),
        ],
    }
    return render(request, "data_import/preview.html", context)
