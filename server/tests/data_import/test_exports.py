from datetime import date, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from plenum.data_import.errors import SheetError
from plenum.data_import.exports.workbooks import ExportColumn, ExportSheet, write_workbook
from plenum.equipment.models import Equipment
from tests.back_office.admin_client import authenticate_admin_client
from tests.data_import.helpers import (
    OVERVIEW_PATH,
    SAMPLE_CSV,
    download_cells,
    download_file,
    download_values,
    import_file,
    write_xlsx,
)
from tests.factories import DraftFactory, EquipmentFactory, ReportFactory
from tests.sales.factories import EnquiryFactory, StatusChangeFactory

SPECIAL_TEXTS = ["=1+1", "+91 98", "@SUM(A1)", "#N/A", "004512", "8939010102358478435", "रमेश"]
CONTROL_TEXTS = ["a\x0bb\x1bc", "a\nb", "_x000B_", "_x0041_"]


def test_filled_template_imports():
    workbook = load_workbook(BytesIO(download_file("template")))
    workbook["Equipment"].append({"A": "Acme", "D": "Pune", "I": "004512", "J": "Vayu S22"})

    assert import_file(write_xlsx(workbook)) == "Added 1 customer, 1 site and 1 machine."


def test_template_formats_serial_number_column_as_text():
    worksheet = load_workbook(BytesIO(download_file("template")))["Equipment"]

    assert worksheet["I1"].value == "Serial number"
    assert worksheet.column_dimensions["I"].number_format == "@"


def test_exported_sample_imports_unchanged():
    import_file(SAMPLE_CSV)

    assert import_file(download_file("equipment")) == "Nothing changed."


@pytest.mark.parametrize(
    "fields",
    [
        {"serial_no": "004512"},
        {"serial_no": "8939010102358478435"},
        {"serial_no": "AB  12"},
        {"install_date": date(2021, 4, 3), "next_service_date": None},
        {"running_hours": "5200.25", "status": "decommissioned"},
        {"notes": " Line 1\r\nLine 2\x0b\x1b "},
        {"product__active": False},
        {"next_service_date": date(2100, 12, 31)},
        {"site__label": "-", "site__address": "N/A"},
    ],
)
def test_exported_equipment_imports_unchanged(fields):
    EquipmentFactory(**fields)

    assert import_file(download_file("equipment")) == "Nothing changed."


def test_export_with_duplicate_names_imports_unchanged():
    equipment = EquipmentFactory(customer__company_name="Acme", site__label="Plant")
    EquipmentFactory(customer=equipment.customer, site__label="Plant", site__address="Nashik")
    EquipmentFactory(customer__company_name="Acme")

    assert import_file(download_file("equipment")) == "Nothing changed."


@pytest.mark.parametrize("text", SPECIAL_TEXTS + CONTROL_TEXTS)
def test_exported_note_is_restored_exactly(text):
    equipment = EquipmentFactory(notes=text)
    content = download_file("equipment")
    equipment.delete()

    import_file(content)

    assert Equipment.objects.get().notes == text


@pytest.mark.parametrize("text", SPECIAL_TEXTS)
@pytest.mark.parametrize(
    ("export_name", "factory", "field_name", "header"),
    [
        ("equipment", EquipmentFactory, "notes", "Notes"),
        ("reports", ReportFactory, "work_done", "Work done"),
        ("enquiries", EnquiryFactory, "meeting__notes", "Meeting notes"),
    ],
)
def test_user_text_stays_text(export_name, factory, field_name, header, text):
    factory(**{field_name: text})

    cell = download_cells(export_name)[0][header]

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


def test_report_export_lists_readings_and_findings():
    ReportFactory(
        parameters=[
            {"label": "Pressure", "unit": "bar", "value": 12.0, "out_of_range": True},
            {"label": "Ambient", "unit": "°C", "value": 31.5, "out_of_range": False},
        ],
        checklist=[
            {"label": "Air filter", "result": "failed", "comment": "Torn"},
            {"label": "Belt", "result": "attention", "comment": ""},
            {"label": "Oil", "result": "ok", "comment": ""},
        ],
    )

    [row] = download_values("reports")

    assert row["Readings"] == "Pressure: 12 bar; Ambient: 31.5 °C"
    assert row["Out of range"] == "Pressure: 12 bar"
    assert row["Failed checks"] == "Air filter: Torn"
    assert row["Checks needing attention"] == "Belt"


def test_report_export_omits_drafts():
    DraftFactory()

    assert download_values("reports") == []


@pytest.mark.parametrize(
    ("export_name", "factory", "field_name", "header"),
    [
        ("reports", ReportFactory, "submitted_at", "Submitted"),
        ("enquiries", EnquiryFactory, "created_at", "Created"),
    ],
)
def test_period_selects_days_in_local_time(export_name, factory, field_name, header):
    for local_time in ["2025-01-10T23:30", "2025-01-11T02:00", "2025-01-12T00:00"]:
        factory(**{field_name: datetime.fromisoformat(f"{local_time}+05:30")})
    period = {f"{export_name}-start_date": "2025-01-11", f"{export_name}-end_date": "2025-01-11"}

    rows = download_values(export_name, period)

    assert [row[header].isoformat() for row in rows] == ["2025-01-11T02:00:00"]


def test_reversed_period_is_rejected():
    period = {"reports-start_date": "2025-01-11", "reports-end_date": "2025-01-10"}

    response = authenticate_admin_client().get(f"{OVERVIEW_PATH}reports/", period)

    assert "The last day can’t be before the first." in response.text


def test_enquiry_export_has_budget_and_latest_status_note():
    enquiry = EnquiryFactory(status="negotiating", budget=1250000, product=None)
    StatusChangeFactory(enquiry=enquiry, note="Quote sent")
    StatusChangeFactory(enquiry=enquiry, note="Discount")

    [row] = download_values("enquiries")

    assert row["Budget (₹)"] == 1250000
    assert (row["Status"], row["Status note"]) == ("Negotiating", "Discount")


@pytest.mark.parametrize(
    ("export_name", "factory"), [("reports", ReportFactory), ("enquiries", EnquiryFactory)]
)
def test_other_export_is_not_importable_as_equipment(export_name, factory):
    factory()

    with pytest.raises(SheetError, match="The sheet has no"):
        import_file(download_file(export_name))


def test_rows_beyond_worksheet_limit_continue_on_next_worksheet():
    output = BytesIO()
    sheet = ExportSheet("Rows", [ExportColumn("Name")], [["a"], ["b"], ["c"]])

    write_workbook(output, [sheet], rows_per_worksheet=2)

    assert [list(worksheet.values) for worksheet in load_workbook(output)] == [
        [("Name",), ("a",), ("b",)],
        [("Name",), ("c",)],
    ]
