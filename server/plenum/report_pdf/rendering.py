"""The sections of a report's PDF. Lengths are in millimetres."""

import textwrap

from django.template.defaultfilters import filesizeformat

from plenum.attachments.models import Attachment, AttachmentKind
from plenum.dealer.models import get_dealer
from plenum.report_pdf import theme
from plenum.report_pdf.document import MISSING_GLYPH, get_alignment
from plenum.report_pdf.formatting import (
    NO_FINDINGS_TEXT,
    format_address,
    format_findings,
    format_location,
    format_number,
    format_range,
    format_timestamp,
)
from plenum.report_pdf.images import load_image
from plenum.report_pdf.layout import GUTTER, MARGIN, Cell, ReportDocument
from plenum.reports.models import ChecklistEntry, ChecklistResult, ParameterReading, ServiceReport

REPORT_PDF_RELATIONS = ["customer", "equipment__product", "equipment__site"]

# fpdf2 rejects a table row taller than the page, so a longer comment continues in the next row.
MAX_CELL_LENGTH = 400
PARAGRAPH_GAP = 2
PHOTOS_PER_ROW = 3
PHOTO_HEIGHT = 42.5
SIGNATURE_SIZE = (64, 24)
RESULT_STYLES = {
    ChecklistResult.OK: theme.SUCCESS_CELL,
    ChecklistResult.ATTENTION: theme.WARNING_CELL,
    ChecklistResult.FAILED: theme.DANGER_CELL,
    ChecklistResult.NOT_APPLICABLE: theme.LABEL_CELL,
}


def render_report_pdf(report: ServiceReport) -> bytes:
    """Return the PDF of a submitted report. Related rows are read under the current identity."""
    attachments = list(report.get_attachments())
    photos = [file for file in attachments if file.kind == AttachmentKind.PHOTO]
    documents = [file for file in attachments if file.kind == AttachmentKind.DOCUMENT]
    signature = next((file for file in attachments if file.id == report.signature_file_id), None)

    pdf = ReportDocument(report, get_dealer())
    draw_summary(pdf, report)
    draw_details(pdf, report)
    if report.parameters:
        draw_readings(pdf, report.parameters)
    if report.checklist:
        draw_checklist(pdf, report.checklist)
    draw_paragraphs(pdf, "Work done", report.work_done or "No work was noted.")
    draw_paragraphs(pdf, "Parts replaced", report.parts_replaced or "No parts replaced.")
    if photos:
        draw_photos(pdf, photos)
    if documents:
        draw_document_list(pdf, documents)
    draw_sign_off(pdf, report, signature)
    if pdf.has_missing_glyphs:
        draw_missing_glyph_notice(pdf)
    return bytes(pdf.output())


def draw_summary(pdf: ReportDocument, report: ServiceReport) -> None:
    findings = format_findings(report)
    style = theme.WARNING_CELL if findings else theme.INFO_CELL
    summary = f"{report.get_job_type_display()} · {findings or NO_FINDINGS_TEXT}"
    pdf.draw_table([[(summary, style)]], column_widths=[1])
    pdf.ln(2)


def draw_details(pdf: ReportDocument, report: ServiceReport) -> None:
    equipment = report.equipment
    customer_details = [
        ("Customer", report.customer.company_name),
        ("Site", equipment.site.label),
        ("Address", format_address(equipment.site.address)),
        ("GST / tax ID", report.customer.tax_id or "Not recorded"),
    ]
    equipment_details = [
        ("Model", f"{equipment.product.model} · {equipment.product.category}"),
        ("Serial number", equipment.serial_no),
        ("Running hours", f"{format_number(report.running_hours or 0)} h"),
        ("Unit left", report.get_equipment_status_display() or "Status unchanged"),
    ]
    rows: list[list[Cell]] = [
        [(left[0], theme.LABEL_CELL), left[1], (right[0], theme.LABEL_CELL), right[1]]
        for left, right in zip(customer_details, equipment_details, strict=True)
    ]
    pdf.draw_table(rows, column_widths=[24, 72, 27, 57])


def draw_readings(pdf: ReportDocument, readings: list[ParameterReading]) -> None:
    rows: list[list[Cell]] = [
        [
            reading["label"],
            (f"{format_number(reading['value'])} {reading['unit']}", theme.STRONG_CELL),
            format_range(reading),
            ("Out of range", theme.WARNING_CELL)
            if reading["out_of_range"]
            else ("OK", theme.SUCCESS_CELL),
        ]
        for reading in readings
    ]
    pdf.draw_heading("Readings")
    pdf.draw_table(
        rows,
        column_widths=[66, 38, 48, 28],
        headings=["Parameter", "Reading", "Allowed range", "Result"],
    )


def draw_checklist(pdf: ReportDocument, entries: list[ChecklistEntry]) -> None:
    rows: list[list[Cell]] = []
    for entry in entries:
        result = ChecklistResult(entry["result"])
        comment, *continuations = textwrap.wrap(entry["comment"], MAX_CELL_LENGTH) or [""]
        rows.append([entry["label"], comment, (result.label, RESULT_STYLES[result])])
        rows.extend(["", continuation, ""] for continuation in continuations)
    pdf.draw_heading("Checklist")
    pdf.draw_table(rows, column_widths=[66, 86, 28], headings=["Check", "Comment", "Result"])


def draw_paragraphs(pdf: ReportDocument, title: str, text: str) -> None:
    pdf.draw_heading(title, content_height=theme.BODY.line_height)
    for paragraph in text.splitlines():
        if paragraph.strip():
            pdf.draw_text(paragraph, align=get_alignment(paragraph))
        else:
            pdf.ln(PARAGRAPH_GAP)


def draw_photos(pdf: ReportDocument, photos: list[Attachment]) -> None:
    width = (pdf.epw - GUTTER * (PHOTOS_PER_ROW - 1)) / PHOTOS_PER_ROW
    captioned_photos = [
        (photo, f"{number}. {photo.caption}" if photo.caption else f"Photo {number}")
        for number, photo in enumerate(photos, start=1)
    ]
    for start_index in range(0, len(photos), PHOTOS_PER_ROW):
        row = captioned_photos[start_index : start_index + PHOTOS_PER_ROW]
        line_count = max(len(pdf.wrap_text(text, theme.CAPTION, width=width)) for _, text in row)
        row_height = PHOTO_HEIGHT + (line_count + 1) * theme.CAPTION.line_height
        if start_index == 0:
            pdf.draw_heading("Photos", content_height=row_height)
        pdf.reserve_height(row_height)
        top = pdf.y
        for column_index, (photo, caption) in enumerate(row):
            left = MARGIN + column_index * (width + GUTTER)
            with pdf.local_context(fill_color=theme.BACKGROUND):
                pdf.rect(left, top, width, PHOTO_HEIGHT, style="F")
            image = load_image(photo.file_key, "JPEG")
            pdf.image(image, left, top, width, PHOTO_HEIGHT, keep_aspect_ratio=True)
            pdf.set_xy(left, top + PHOTO_HEIGHT + 1)
            pdf.draw_text(caption, theme.CAPTION, width=width)
        pdf.set_y(top + row_height)


def draw_document_list(pdf: ReportDocument, documents: list[Attachment]) -> None:
    rows = [
        [
            document.caption or f"Document {number}",
            "PDF" if document.mime == "application/pdf" else "Scan",
            filesizeformat(document.size_bytes),
        ]
        for number, document in enumerate(documents, start=1)
    ]
    pdf.draw_heading("Attached documents")
    pdf.draw_table(
        rows,
        column_widths=[124, 28, 28],
        headings=["Document (open it in the Plenum app)", "Type", "Size"],
    )


def draw_sign_off(pdf: ReportDocument, report: ServiceReport, signature: Attachment | None) -> None:
    width = (pdf.epw - GUTTER) / 2
    signature_width, signature_height = SIGNATURE_SIZE
    # The correction notice and a name of the maximum length take 8 lines.
    pdf.draw_heading("Sign-off", content_height=signature_height + 8 * theme.BODY.line_height)
    if report.is_corrected_after_signing:
        notice = ("This report was corrected after signing.", theme.WARNING_CELL)
        pdf.draw_table([[notice]], column_widths=[1])
        pdf.ln(2)
    top = pdf.y

    pdf.draw_text("Customer representative", theme.CAPTION, width=width)
    signer_name = report.customer_rep_name or "the customer"
    pdf.draw_text(f"Signed by {signer_name}", theme.BODY_STRONG, width=width)
    signature_bottom = pdf.y + signature_height
    if signature:
        image = load_image(signature.file_key, "PNG")
        pdf.image(image, MARGIN, pdf.y, signature_width, signature_height, keep_aspect_ratio=True)

    pdf.set_xy(MARGIN + width + GUTTER, top)
    pdf.draw_text("Service engineer", theme.CAPTION)
    pdf.draw_text(report.engineer_name, theme.BODY_STRONG)
    pdf.draw_text(f"Started {format_timestamp(report.started_at)}")
    pdf.draw_text(f"Submitted {format_timestamp(report.submitted_at)}")
    pdf.draw_text(format_location(report))
    pdf.set_y(max(pdf.y, signature_bottom))


def draw_missing_glyph_notice(pdf: ReportDocument) -> None:
    notice = (
        f"{MISSING_GLYPH} marks a character that this PDF can't print."
        " Open the report in the Plenum app to read it."
    )
    pdf.ln(2)
    pdf.draw_table([[(notice, theme.INFO_CELL)]], column_widths=[1])
