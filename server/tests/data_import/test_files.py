import csv
from codecs import BOM_UTF8
from dataclasses import replace
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from plenum.data_import.errors import SheetError
from plenum.data_import.parsing.sheets import parse_sheet, read_table
from tests.data_import.helpers import (
    SAMPLE_CSV,
    build_row,
    build_workbook,
    get_error_locations,
    write_csv,
    write_xlsx,
)

HEADER, *ROWS = TABLE = list(csv.reader(SAMPLE_CSV.decode().splitlines()))
EQUIVALENT_FILES = {
    "semicolons": write_csv(TABLE, delimiter=";"),
    "quoted_semicolons": write_csv(TABLE, delimiter=";", quoting=csv.QUOTE_ALL),
    "separator_hint": b"sep=;\r\n" + write_csv(TABLE, delimiter=";"),
    "tabs": write_csv(TABLE, delimiter="\t"),
    "byte_order_mark": BOM_UTF8 + SAMPLE_CSV,
    "carriage_returns": write_csv(TABLE, lineterminator="\r"),
    "header_case_and_spacing": write_csv(
        [[f" {text.upper().replace(' ', '_')} *" for text in HEADER], *ROWS]
    ),
    "header_aliases": SAMPLE_CSV.replace(b"Customer,Tax ID", b"Party Name,GSTIN"),
    "alias_beside_template_header": write_csv([["Remarks", *cells] for cells in TABLE]),
    "no_break_spaces": SAMPLE_CSV.replace(b" ", "\N{NO-BREAK SPACE}".encode()),
    "title_rows": write_csv([["Installed base"], ["Customer", "All"], [], *TABLE]),
    "empty_rows": write_csv([HEADER, [], ROWS[0], ["", " "], *ROWS[1:], [""] * 16]),
    "empty_columns": write_csv([["", *cells, ""] for cells in TABLE]),
    "column_order": write_csv([cells[::-1] for cells in TABLE]),
    "row_counter": write_csv([[index or "S. No.", *cells] for index, cells in enumerate(TABLE)]),
    "repeated_header": write_csv([HEADER, ROWS[0], HEADER, *ROWS[1:]]),
    "total_row": write_csv([*TABLE, ["Total", *[""] * 10, "131434.5"]]),
}
UNUSABLE_FILES = {
    "windows_1252": ("Customer,Site\nCafé,A".encode("cp1252"), "CSV UTF-8"),
    "utf_16": ("Customer,Site\nAcme,A".encode("utf-16"), "CSV UTF-8"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "Excel Workbook"),
    "truncated_xlsx": (write_xlsx(build_workbook(build_row()))[:500], "damaged"),
    "no_header": (write_csv(ROWS), "No row of column headings"),
    "no_rows": (write_csv([HEADER]), "headings but no rows"),
    "no_customer_column": (b"Serial,Model\n1,A", "no “Customer” column"),
    "no_serial_column": (b"S. No.,Customer,Model\n1,Acme,A", "no “Serial number” column"),
    "duplicate_column": (b"Customer,Mobile,Phone\nAcme,1,2", "both mean Contact mobile"),
    "unclosed_quote": (b'Customer,Site\nAcme,"A\nBeta,B\n', "Row 2 has a quotation mark"),
    "too_many_rows": (b"Customer,Site\n" + b"Acme,A\n" * 20_001, "more than 20,000 rows"),
    "too_large": (b"x" * (10 * 1024 * 1024 + 1), "larger than 10 MB"),
}


def parse_values(content):
    sheet = parse_sheet(content)
    assert sheet.errors == []
    return [replace(row, number=0) for row in sheet.rows]


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_gives_same_rows_as_clean_sample(name):
    assert parse_values(EQUIVALENT_FILES[name]) == parse_values(SAMPLE_CSV)


@pytest.mark.parametrize("name", UNUSABLE_FILES)
def test_unusable_file_is_rejected_with_its_cause(name):
    content, expected_message = UNUSABLE_FILES[name]

    with pytest.raises(SheetError, match=expected_message):
        parse_sheet(content)


def test_row_limit_excludes_header_and_empty_rows():
    table = read_table(b"Customer,Site\n" + b"Acme,A\n,\n" * 20_000)

    assert len(table.rows) == 20_000


def test_workbook_that_expands_beyond_limit_is_rejected():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * 81 * 1024 * 1024)

    with pytest.raises(SheetError, match="too much data"):
        parse_sheet(output.getvalue())


def test_workbook_with_too_many_rows_is_rejected_before_it_is_loaded():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", b"<row><c><v>1</v></c></row>" * 21_000)

    with pytest.raises(SheetError, match="more than 20,000 rows"):
        parse_sheet(output.getvalue())


def test_error_row_number_counts_title_and_empty_rows():
    sheet = parse_sheet(b"Installed base\n\nCustomer,Serial,Hours\n\nAcme,SN-1,abc\n")

    assert get_error_locations(sheet) == [(5, "running_hours")]


def test_row_with_unquoted_separator_is_an_error():
    sheet = parse_sheet(b"Customer,Serial,Hours\nAcme,SN-1,5,200\n")

    assert get_error_locations(sheet) == [(2, None)]


def test_footer_does_not_become_a_customer():
    sheet = parse_sheet(SAMPLE_CSV + b"Printed on 3 April\n")

    assert get_error_locations(sheet) == [(5, "company_name")]


def test_worksheet_with_header_is_found_after_cover_sheet():
    workbook = build_workbook(build_row())
    workbook.create_sheet("Cover", 0).append(["Installed base"])

    assert parse_values(write_xlsx(workbook))[0].serial_no == "SN-1"


def test_workbook_with_two_importable_worksheets_is_rejected():
    workbook = build_workbook(build_row())
    workbook.copy_worksheet(workbook.active).title = "Old list"

    with pytest.raises(SheetError, match="Sheet, Old list"):
        parse_sheet(write_xlsx(workbook))


def test_hidden_worksheet_is_ignored():
    workbook = build_workbook(build_row())
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert len(parse_values(write_xlsx(workbook))) == 1
