from plenum.data_import.exports.periods import Period
from plenum.data_import.exports.workbooks import (
    DATE_TIME_FORMAT,
    NUMBER_FORMAT,
    ExportColumn,
    ExportSheet,
    Value,
)
from plenum.reports.models import ChecklistResult, ParameterReading, ReportStatus, ServiceReport

CHUNK_SIZE = 500
COLUMNS = [
    ExportColumn("Report", 10, NUMBER_FORMAT),
    ExportColumn("Submitted", 20, DATE_TIME_FORMAT),
    ExportColumn("Job type"),
    ExportColumn("Customer", 36),
    ExportColumn("Site"),
    # Not "Serial number": the import must reject this sheet, whose hours are historical.
    ExportColumn("Machine"),
    ExportColumn("Model"),
    ExportColumn("Engineer"),
    ExportColumn("Running hours", 15, NUMBER_FORMAT),
    ExportColumn("Status set"),
    ExportColumn("Work done", 50),
    ExportColumn("Parts replaced", 36),
    ExportColumn("Readings", 50),
    ExportColumn("Out of range", 36),
    ExportColumn("Failed checks", 36),
    ExportColumn("Checks needing attention", 36),
    ExportColumn("Signed by"),
    ExportColumn("Attachments", 13, NUMBER_FORMAT),
]


def build_report_sheet(period: Period) -> ExportSheet:
    reports = (
        ServiceReport.objects.filter(period.build_condition("submitted_at"))
        .filter(status=ReportStatus.SUBMITTED)
        .select_related("customer", "equipment__site", "equipment__product")
        .order_by("-submitted_at")
    )
    return ExportSheet("Service reports", COLUMNS, map(build_row, reports.iterator(CHUNK_SIZE)))


def build_row(report: ServiceReport) -> list[Value]:
    return [
        report.number,
        report.submitted_at,
        report.get_job_type_display(),
        report.customer.company_name,
        report.equipment.site.label,
        report.equipment.serial_no,
        report.equipment.product.model,
        report.engineer_name,
        report.running_hours,
        report.get_equipment_status_display(),
        report.work_done,
        report.parts_replaced,
        format_readings(report.parameters),
        format_readings([reading for reading in report.parameters if reading["out_of_range"]]),
        format_checklist(report, ChecklistResult.FAILED),
        format_checklist(report, ChecklistResult.ATTENTION),
        report.customer_rep_name,
        report.attachment_count,
    ]


def format_readings(readings: list[ParameterReading]) -> str:
    return "; ".join(
        f"{reading['label']}: {reading['value']:.15g} {reading['unit']}".strip()
        for reading in readings
    )


def format_checklist(report: ServiceReport, result: ChecklistResult) -> str:
    return "; ".join(
        f"{entry['label']}: {entry['comment']}" if entry["comment"] else entry["label"]
        for entry in report.checklist
        if entry["result"] == result
    )
