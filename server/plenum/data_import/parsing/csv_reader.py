import csv
from collections.abc import Iterator
from io import StringIO

from openpyxl.cell.cell import ERROR_CODES

from plenum.data_import.errors import SheetError
from plenum.data_import.parsing.cells import FormulaError
from plenum.data_import.parsing.tables import (
    MAX_COLUMN_COUNT,
    MISSING_HEADER_MESSAGE,
    Table,
    find_table,
)

DELIMITERS = ",;\t|"


def read_csv_table(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise SheetError(
            "This file is neither an XLSX workbook nor UTF-8 text. Save it as"
            " “Excel Workbook (.xlsx)” without a password, or as “CSV UTF-8”."
        ) from error
    for delimiter in DELIMITERS:
        if table := find_table(read_rows(text, delimiter)):
            validate_quotes(text, delimiter)
            return table
    raise SheetError(MISSING_HEADER_MESSAGE)


def read_rows(text: str, delimiter: str, *, strict: bool = False) -> Iterator[list[str]]:
    lines = StringIO(text, newline="")
    row_number = 1
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield [
                FormulaError(cell) if cell in ERROR_CODES else cell
                for cell in cells[:MAX_COLUMN_COUNT]
            ]
            row_number += 1
    except csv.Error as error:
        raise SheetError(
            f"Row {row_number} has a quotation mark that isn’t closed at the end of its cell."
            " Correct it, or save the sheet as “Excel Workbook (.xlsx)”."
        ) from error


def validate_quotes(text: str, delimiter: str) -> None:
    """Reject an unclosed quote, which would merge the following rows into one cell.

    This is a separate pass because strict mode also fails on valid text with another delimiter.
    """
    for _ in read_rows(text, delimiter, strict=True):
        pass
