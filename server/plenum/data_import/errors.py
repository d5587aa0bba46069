from dataclasses import dataclass


class SheetError(Exception):
    """The file cannot be imported as a whole. The message is shown to the user."""


@dataclass(frozen=True)
class RowError:
    row_number: int
    # The key of a column, or None for an error in the row's layout.
    column_key: str | None
    message: str
