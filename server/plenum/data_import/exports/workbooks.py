"""Writes XLSX files row by row, so that memory use does not depend on the number of rows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import IO, Any

from django.utils import timezone
from openpyxl import Workbook
from openpyxl.cell.cell import TYPE_STRING, Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.xml.constants import MAX_ROW

from plenum.data_import.xlsx_text import escape_text

Value = str | int | float | Decimal | date | None

TEXT_FORMAT = "@"
NUMBER_FORMAT = "General"
DATE_FORMAT = "dd-mmm-yyyy"
DATE_TIME_FORMAT = "dd-mmm-yyyy hh:mm"
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="005A8D")


@dataclass(frozen=True)
class ExportColumn:
    header: str
    width: int = 18
    number_format: str = TEXT_FORMAT


@dataclass(frozen=True)
class ExportSheet:
    title: str
    columns: Sequence[ExportColumn]
    rows: Iterable[Sequence[Value]]


def write_workbook(
    output_file: IO[bytes], sheets: Iterable[ExportSheet], rows_per_worksheet: int = MAX_ROW - 1
) -> None:
    """Write sheets to output_file. Rows beyond rows_per_worksheet continue on a new worksheet."""
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = create_worksheet(workbook, sheet)
        for index, values in enumerate(sheet.rows):
            if index > 0 and index % rows_per_worksheet == 0:
                worksheet = create_worksheet(workbook, sheet)
            worksheet.append(
                build_cell(worksheet, column, value)
                for column, value in zip(sheet.columns, values, strict=True)
            )
    workbook.save(output_file)


def create_worksheet(workbook: Workbook, sheet: ExportSheet) -> Any:
    worksheet = workbook.create_sheet(sheet.title)
    worksheet.freeze_panes = "A2"
    header_cells = []
    for column_number, column in enumerate(sheet.columns, start=1):
        dimension = worksheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = column.width
        # Applies to cells typed later, which then keep their leading zeros.
        dimension.number_format = column.number_format
        cell = WriteOnlyCell(worksheet, column.header)
        cell.font = HEADER_FONT
        cell.fill = HEADER_FILL
        header_cells.append(cell)
    worksheet.append(header_cells)
    return worksheet


def build_cell(worksheet: Any, column: ExportColumn, value: Value) -> Cell | None:
    if value is None or value == "":
        return None
    cell = WriteOnlyCell(worksheet)
    cell.number_format = column.number_format
    if isinstance(value, str):
        cell.value = escape_text(value)
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = TYPE_STRING
    elif isinstance(value, datetime):
        cell.value = timezone.make_naive(value)
    else:
        cell.value = value
    return cell
