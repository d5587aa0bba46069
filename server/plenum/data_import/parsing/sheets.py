"""Turns an uploaded file into typed rows. Nothing here reads the database."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any

from django.core.exceptions import ValidationError
from openpyxl.utils import get_column_letter

from plenum.data_import.errors import RowError, SheetError
from plenum.data_import.parsing.cells import Cell, FormulaError, parse_text
from plenum.data_import.parsing.columns import (
    COLUMNS,
    COLUMNS_BY_KEY,
    Column,
    find_column,
    normalize_header,
)
from plenum.data_import.parsing.csv_reader import read_csv_table
from plenum.data_import.parsing.tables import Table, is_blank
from plenum.data_import.parsing.xlsx_reader import read_xlsx_table

MAX_FILE_BYTES = 10 * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = "The file is larger than 10 MB. Split it into smaller files."
ZIP_SIGNATURE = b"PK\x03\x04"

BLANK_PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "n.a.", "na", "nil", "none", "null"}
# In these columns, a value from BLANK_PLACEHOLDERS is ordinary text.
VERBATIM_KEYS = {"company_name", "serial_no", "model", "notes"}
EQUIPMENT_DETAIL_KEYS = {
    *["model", "install_date", "running_hours", "status"],
    *["last_service_date", "next_service_date", "notes"],
}
CONTACT_DETAIL_KEYS = {"contact_name", "contact_role", "contact_email"}
TOTAL_LABELS = {"total", "totals", "subtotal", "sub total", "grand total"}


@dataclass(frozen=True, slots=True)
class SheetRow:
    """A valid row. A blank cell is "" or None."""

    number: int
    company_name: str
    tax_id: str = ""
    site_label: str = ""
    site_address: str = ""
    contact_name: str = ""
    contact_mobile: str = ""
    contact_role: str = ""
    contact_email: str = ""
    serial_no: str = ""
    model: str = ""
    install_date: date | None = None
    running_hours: Decimal | None = None
    status: str = ""
    last_service_date: date | None = None
    next_service_date: date | None = None
    notes: str = ""


@dataclass
class Sheet:
    # Zero-based, by column key.
    column_indexes: dict[str, int]
    ignored_headers: list[str]
    rows: list[SheetRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    # Totals and repeated headers.
    skipped_row_numbers: list[int] = field(default_factory=list)


def validate_file(content: bytes) -> None:
    """Raise SheetError if content is unusable as a whole."""
    map_columns(read_table(content).header)


def parse_sheet(content: bytes) -> Sheet:
    """Raise the errors of validate_file(). Errors in single rows are in Sheet.errors."""
    table = read_table(content)
    column_indexes = map_columns(table.header)
    ignored_headers = [
        parse_text(cell)
        for index, cell in enumerate(table.header)
        if index not in column_indexes.values() and not is_blank(cell)
    ]
    sheet = Sheet(column_indexes, ignored_headers)
    for row_number, cells in table.rows.items():
        if cells == table.header or is_total_row(cells):
            sheet.skipped_row_numbers.append(row_number)
        elif not all(map(is_blank, cells[len(table.header) :])):
            message = (
                "This row has more cells than there are headings. Give the last column a heading"
                " or, in a CSV file, put quotation marks around text that contains the separator."
            )
            sheet.errors.append(RowError(row_number, None, message))
        else:
            append_row(sheet, row_number, cells)

    return sheet


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise SheetError(FILE_TOO_LARGE_MESSAGE)
    is_workbook = content.startswith(ZIP_SIGNATURE)
    table = read_xlsx_table(content) if is_workbook else read_csv_table(content)
    if not table.rows:
        raise SheetError("The sheet has headings but no rows. Add one row for each machine.")
    return table


def map_columns(header: Sequence[Cell]) -> dict[str, int]:
    indexes = {
        column.key: index
        for column in COLUMNS
        if (index := find_column_index(header, column)) is not None
    }
    required_keys = ["company_name", "serial_no"] if "model" in indexes else ["company_name"]
    for key in required_keys:
        if key not in indexes:
            raise SheetError(
                f"The sheet has no “{COLUMNS_BY_KEY[key].header}” column. Add it, or give that"
                " heading to the column that holds it."
            )
    return indexes


def find_column_index(header: Sequence[Cell], column: Column) -> int | None:
    """Return the index of column in header. The template's heading has priority over an alias."""
    indexes = [index for index, cell in enumerate(header) if find_column(cell) is column]
    exact_key = normalize_header(column.header)
    exact_indexes = [
        index for index in indexes if normalize_header(str(header[index])) == exact_key
    ]
    indexes = exact_indexes or indexes
    if len(indexes) > 1:
        names = [f"{get_column_letter(index + 1)} (“{header[index]}”)" for index in indexes]
        raise SheetError(
            f"Columns {names[0]} and {names[1]} both mean {column.header}. Rename or delete one."
        )
    return indexes[0] if indexes else None


def is_total_row(cells: Sequence[Cell]) -> bool:
    """Return whether the only cell with letters is a label from TOTAL_LABELS."""
    labels = (text for text in map(parse_text, cells) if any(map(str.isalpha, text)))
    return next(labels, "").lower().rstrip(":") in TOTAL_LABELS and next(labels, None) is None


def append_row(sheet: Sheet, row_number: int, cells: Sequence[Cell]) -> None:
    """Append to sheet.rows if cells is valid, and otherwise to sheet.errors."""
    filled_cells = {
        key: cells[index]
        for key, index in sheet.column_indexes.items()
        if index < len(cells) and has_value(key, cells[index])
    }
    errors = find_missing_cells(row_number, set(filled_cells))
    values: dict[str, Any] = {}
    for key, cell in filled_cells.items():
        try:
            values[key] = parse_cell(COLUMNS_BY_KEY[key], cell)
        except ValidationError as error:
            errors.append(RowError(row_number, key, error.messages[0]))
    if errors:
        sheet.errors += errors
    else:
        sheet.rows.append(SheetRow(number=row_number, **values))


def has_value(column_key: str, cell: Cell) -> bool:
    text = parse_text(cell).lower()
    return bool(text) and (column_key in VERBATIM_KEYS or text not in BLANK_PLACEHOLDERS)


def parse_cell(column: Column, cell: Cell) -> object:
    if isinstance(cell, FormulaError):
        raise ValidationError(f"The cell’s formula gives {cell}. Correct it or empty the cell.")
    value = column.parse(cell)
    if column.max_length and len(str(value)) > column.max_length:
        raise ValidationError(f"Shorten this to {column.max_length:,} characters or fewer.")
    return value


def find_missing_cells(row_number: int, filled_keys: set[str]) -> list[RowError]:
    messages_by_key = {}
    if "company_name" not in filled_keys:
        messages_by_key["company_name"] = (
            "Enter the customer on every row, also where cells are merged."
        )
    elif filled_keys <= {"company_name", "tax_id"}:
        messages_by_key["company_name"] = (
            "This row has no machine, site or contact. Add one, or delete the row."
        )
    if filled_keys & CONTACT_DETAIL_KEYS and "contact_mobile" not in filled_keys:
        messages_by_key["contact_mobile"] = (
            "Enter the contact’s mobile number, or empty the other contact cells."
        )
    if filled_keys & EQUIPMENT_DETAIL_KEYS and "serial_no" not in filled_keys:
        messages_by_key["serial_no"] = "Enter the machine’s serial number."
    return [RowError(row_number, key, message) for key, message in messages_by_key.items()]
