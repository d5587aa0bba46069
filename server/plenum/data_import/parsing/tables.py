"""Finds the header and the data rows among the rows of a CSV file or worksheet."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from plenum.data_import.errors import SheetError
from plenum.data_import.parsing.cells import Cell, clean_text
from plenum.data_import.parsing.columns import find_column

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
MAX_TITLE_ROW_COUNT = 30
MIN_KNOWN_HEADER_COUNT = 2
TOO_MANY_ROWS_MESSAGE = (
    f"A sheet in this file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
)
MISSING_HEADER_MESSAGE = (
    "No row of column headings was found. The sheet needs headings such as Customer,"
    " Serial number and Model, as in the template."
)


@dataclass(frozen=True)
class Table:
    header: Sequence[Cell]
    # Non-blank rows by the row number that a spreadsheet shows.
    rows: dict[int, Sequence[Cell]]


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and not (cell and clean_text(cell))


def count_known_headers(cells: Sequence[Cell]) -> int:
    return len({column.key for column in map(find_column, cells) if column})


def find_table(rows: Iterable[Sequence[Cell]]) -> Table | None:
    """Return None if rows has no header. Reading stops at the first row above MAX_ROW_COUNT."""
    numbered_rows = (
        (row_number, cells)
        for row_number, cells in enumerate(rows, start=1)
        if not all(map(is_blank, cells))
    )
    for _, cells in islice(numbered_rows, MAX_TITLE_ROW_COUNT + 1):
        if count_known_headers(cells) >= MIN_KNOWN_HEADER_COUNT:
            data_rows = dict(islice(numbered_rows, MAX_ROW_COUNT + 1))
            if len(data_rows) > MAX_ROW_COUNT:
                raise SheetError(TOO_MANY_ROWS_MESSAGE)
            return Table(header=cells, rows=data_rows)
    return None
