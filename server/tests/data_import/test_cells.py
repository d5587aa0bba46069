from datetime import date
from decimal import Decimal

import pytest

from plenum.data_import.parsing.sheets import parse_sheet
from tests.data_import.helpers import (
    build_csv,
    build_row,
    build_workbook,
    get_error_locations,
    write_xlsx,
)


def parse_csv_cell(key, text):
    return parse_sheet(build_csv(build_row(contact_mobile="9800000001") | {key: text}))


def parse_xlsx_cell(key, value):
    return parse_sheet(write_xlsx(build_workbook(build_row(**{key: value}))))


@pytest.mark.parametrize(
    "text",
    [
        "03/04/2021",
        "3-Apr-21",
        "2021-04-03",
        "3.4.21",
        "3rd April 2021",
        "April 3, 2021",
        "03Apr2021",
        "20210403",
        "03-04-2021 00:00",
        "2021-04-03T00:00:00",
        "44289",
    ],
)
def test_date_is_read_day_first(text):
    assert parse_csv_cell("install_date", text).rows[0].install_date == date(2021, 4, 3)


@pytest.mark.parametrize(
    ("text", "expected_hours"),
    [
        ("7,5", "7.5"),
        ("5,200", "5200"),
        ("1,25,000", "125000"),
        (" 7. ", "7"),
        ("0", "0"),
        ("5\N{NO-BREAK SPACE}200", "5200"),
        ("5,200.50", "5200.5"),
        ("5.200,5", "5200.5"),
        ("5200 hrs", "5200"),
        ("1.2345E+03", "1234.5"),
        ("5200.4999999", "5200.5"),
    ],
)
def test_hours_accept_grouping_and_units(text, expected_hours):
    assert parse_csv_cell("running_hours", text).rows[0].running_hours == Decimal(expected_hours)


@pytest.mark.parametrize(
    "text",
    [
        "98000 00001",
        "098000-00001",
        "919800000001",
        "0091 9800000001",
        "9800000001.0",
        "9,800,000,001",
        "'+919800000001",
    ],
)
def test_mobile_is_normalized(text):
    assert parse_csv_cell("contact_mobile", text).rows[0].contact_mobile == "+919800000001"


@pytest.mark.parametrize(
    ("key", "text", "expected_value"),
    [
        ("tax_id", " 27aapfu0939f1zv", "27AAPFU0939F1ZV"),
        ("contact_email", "Meera@Acme.example", "meera@acme.example"),
        ("status", "UNDER SERVICE", "under_service"),
        ("company_name", " Acme\N{NO-BREAK SPACE} Ltd\N{ZERO WIDTH SPACE}", "Acme Ltd"),
        ("serial_no", '="004512"', "004512"),
        ("notes", "Line 1\r\nLine 2", "Line 1\nLine 2"),
        ("install_date", "N/A", None),
        ("running_hours", "-", None),
        ("running_hours", "", None),
    ],
)
def test_text_is_normalized(key, text, expected_value):
    assert getattr(parse_csv_cell(key, text).rows[0], key) == expected_value


@pytest.mark.parametrize(
    ("key", "text", "expected_message"),
    [
        ("install_date", "31/02/2021", "“31/02/2021” isn’t a date"),
        ("install_date", "04/25/2021", "has the month first"),
        ("install_date", "Apr-21", "isn’t a date"),
        ("install_date", "31/12/9999", "isn’t a date"),
        ("last_service_date", "01/01/2099", "is in the future"),
        ("running_hours", "7.5.1", "isn’t a number"),
        ("running_hours", "abc", "isn’t a number"),
        ("running_hours", "NaN", "isn’t a number"),
        ("running_hours", "1E+99999999999999999999", "isn’t a number"),
        ("running_hours", "5.200", "could mean 5200 or 5.2"),
        ("running_hours", "-40", "is negative"),
        ("running_hours", "1000000", "is too large"),
        ("contact_mobile", "98000", "isn’t one valid mobile number"),
        ("contact_mobile", "9800000001/02", "isn’t one valid mobile number"),
        ("contact_mobile", "9800000001, 9800000002", "isn’t one valid mobile number"),
        ("contact_mobile", "9.198E+11", "The spreadsheet rounded this"),
        ("contact_email", "meera at acme", "isn’t one valid email address"),
        ("serial_no", "8.93901E+18", "The spreadsheet rounded this"),
        ("serial_no", "X" * 61, "60 characters or fewer"),
        ("serial_no", "", "Enter the machine’s serial number"),
        ("company_name", "", "Enter the customer on every row"),
        ("company_name", "#REF!", "formula gives #REF!"),
        ("tax_id", "27AAPFU0939F1ZX", "fails its checksum"),
        ("status", "Sold", "Use one of: Running, Under service, Down, Decommissioned"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(key, text, expected_message):
    sheet = parse_csv_cell(key, text)

    assert get_error_locations(sheet) == [(2, key)]
    assert expected_message in sheet.errors[0].message


@pytest.mark.parametrize(
    ("key", "value", "expected_value"),
    [
        ("contact_mobile", 9800000001, "+919800000001"),
        ("contact_mobile", 919800000001.0, "+919800000001"),
        ("serial_no", 4512, "4512"),
        ("install_date", date(2021, 4, 3), date(2021, 4, 3)),
        ("install_date", 44289, date(2021, 4, 3)),
        ("running_hours", 5.126, Decimal("5.13")),
        ("running_hours", 0, Decimal(0)),
    ],
)
def test_typed_xlsx_cell_is_converted(key, value, expected_value):
    assert getattr(parse_xlsx_cell(key, value).rows[0], key) == expected_value


@pytest.mark.parametrize(
    ("value", "expected_message"),
    [
        (8939010102358478435, "The spreadsheet rounded this"),
        (date(2021, 4, 3), "turned this into the date"),
        ("#N/A", "formula gives #N/A"),
    ],
)
def test_serial_number_converted_by_spreadsheet_is_rejected(value, expected_message):
    assert expected_message in parse_xlsx_cell("serial_no", value).errors[0].message


def test_serial_number_keeps_zeros_of_its_number_format():
    workbook = build_workbook(build_row(serial_no=4512))
    workbook.active["D2"].number_format = "000000"

    assert parse_sheet(write_xlsx(workbook)).rows[0].serial_no == "004512"
