from plenum.data_import.exports.periods import Period
from plenum.data_import.exports.workbooks import (
    DATE_FORMAT,
    DATE_TIME_FORMAT,
    NUMBER_FORMAT,
    ExportColumn,
    ExportSheet,
    Value,
)
from plenum.sales.models import Enquiry

CHUNK_SIZE = 500
COLUMNS = [
    ExportColumn("Created", 20, DATE_TIME_FORMAT),
    ExportColumn("Enquiry from", 36),
    ExportColumn("Contact name"),
    ExportColumn("Contact mobile"),
    ExportColumn("Sales engineer"),
    ExportColumn("Model"),
    ExportColumn("Quantity", 10, NUMBER_FORMAT),
    ExportColumn("Budget (₹)", 18, "#,##0.00"),
    ExportColumn("Expected close", 16, DATE_FORMAT),
    ExportColumn("Status", 14),
    ExportColumn("Status changed", 20, DATE_TIME_FORMAT),
    ExportColumn("Status note", 40),
    ExportColumn("Meeting", 20, DATE_TIME_FORMAT),
    ExportColumn("Meeting notes", 50),
]


def build_enquiry_sheet(period: Period) -> ExportSheet:
    enquiries = (
        Enquiry.objects.filter(period.build_condition("created_at"))
        .select_related("meeting", "product")
        .prefetch_related("status_changes")
    )
    return ExportSheet("Enquiries", COLUMNS, map(build_row, enquiries.iterator(CHUNK_SIZE)))


def build_row(enquiry: Enquiry) -> list[Value]:
    meeting = enquiry.meeting
    last_change = max(enquiry.status_changes.all(), key=lambda change: change.at, default=None)
    return [
        enquiry.created_at,
        meeting.company_name,
        meeting.contact_name,
        meeting.contact_mobile,
        meeting.sales_engineer_name,
        enquiry.product.model if enquiry.product else None,
        enquiry.quantity,
        enquiry.budget,
        enquiry.expected_close,
        enquiry.get_status_display(),
        last_change.at if last_change else None,
        last_change.note if last_change else None,
        meeting.at,
        meeting.notes,
    ]
