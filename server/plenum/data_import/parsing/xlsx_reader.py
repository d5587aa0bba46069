import re
from collections.abc import Iterator
from contextlib import closing
from datetime import date
from io import BytesIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.cell import TYPE_ERROR, TYPE_NUMERIC
from openpyxl.xml.constants import MAX_ROW

from plenum.data_import.errors import SheetError
from plenum.data_import.parsing.cells import Cell, FormulaError
from plenum.data_import.parsing.tables import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_TITLE_ROW_COUNT,
    MISSING_HEADER_MESSAGE,
    TOO_MANY_ROWS_MESSAGE,
    Table,
    find_table,
)
from plenum.data_import.xlsx_text import unescape_text

# 20,000 rows with every column filled take about 20 MB.
MAX_UNCOMPRESSED_BYTES = 80 * 1024 * 1024

WORKSHEET_PATH = re.compile(r"xl/worksheets/[^/]+\.xml")
XML_CELL_VALUE = re.compile(b"<v>[^<]|<is>")
ZERO_PADDED_FORMAT = re.compile("00+")


def read_xlsx_table(content: bytes) -> Table:
    try:
        validate_archive_size(content)
        tables_by_title = read_visible_tables(content)
    except SheetError:
        raise
    # openpyxl has no common exception type: a damaged file raises zip, XML, key or value errors.
    except Exception as error:
        raise SheetError(
            "This file is damaged or isn’t an XLSX workbook. Save it again as"
            " “Excel Workbook (.xlsx)”."
        ) from error
    if not tables_by_title:
        raise SheetError(MISSING_HEADER_MESSAGE)
    filled_titles = [title for title, table in tables_by_title.items() if table.rows]
    if len(filled_titles) > 1:
        raise SheetError(
            f"The workbook has several sheets that could be imported: {', '.join(filled_titles)}."
            " Hide or delete all but one."
        )
    return max(tables_by_title.values(), key=lambda table: len(table.rows))


def validate_archive_size(content: bytes) -> None:
    """Reject an oversized workbook from its raw XML, which openpyxl would take seconds to parse."""
    with ZipFile(BytesIO(content)) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise SheetError("The workbook holds too much data. Copy the rows into a new one.")
        for name in filter(WORKSHEET_PATH.fullmatch, archive.namelist()):
            xml_rows = archive.read(name).split(b"</row>")
            filled_row_count = sum(1 for xml_row in xml_rows if XML_CELL_VALUE.search(xml_row))
            if filled_row_count > MAX_TITLE_ROW_COUNT + 1 + MAX_ROW_COUNT:
                raise SheetError(TOO_MANY_ROWS_MESSAGE)


def read_visible_tables(content: bytes) -> dict[str, Table]:
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        return {
            worksheet.title: table
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible" and (table := find_table(read_rows(worksheet)))
        }


def read_rows(worksheet: Any) -> Iterator[list[Cell]]:
    # Some programs store wrong dimensions, which would cut off rows and columns.
    worksheet.reset_dimensions()
    for row in islice(worksheet.iter_rows(), MAX_ROW):
        yield [read_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]


def read_cell(cell: Any) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value
    if cell.data_type == TYPE_ERROR:
        return FormulaError(value)
    if cell.data_type != TYPE_NUMERIC:
        return unescape_text(str(value))
    if value != int(value):
        return float(value)
    # The format 000000 shows the number 4512 as 004512.
    if ZERO_PADDED_FORMAT.fullmatch(cell.number_format):
        return str(int(value)).zfill(len(cell.number_format))
    return int(value)
