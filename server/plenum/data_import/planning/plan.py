"""A sheet's effects on the database. The preview shows them and the confirmation saves them."""

from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

from plenum.core.models import BaseModel
from plenum.data_import.errors import RowError
from plenum.data_import.parsing.sheets import Sheet, SheetRow
from plenum.data_import.planning.history import ImportHistory, serialize_value

Record = TypeVar("Record", bound=BaseModel)

OUTDATED_REASON = "Changed in the app since this value was imported."


@dataclass(frozen=True, slots=True)
class Addition:
    row_number: int
    record: BaseModel


@dataclass(frozen=True, slots=True)
class Difference:
    """A cell that differs from the stored record."""

    row_number: int
    record: BaseModel
    column_key: str
    field_name: str
    stored_value: object
    sheet_value: object
    # Why the stored value stays; empty if the sheet's value replaces it.
    keep_reason: str


@dataclass
class ImportPlan:
    sheet: Sheet
    history: ImportHistory
    errors: list[RowError]
    additions: list[Addition] = field(default_factory=list)
    changes: list[Difference] = field(default_factory=list)
    kept_values: list[Difference] = field(default_factory=list)
    # (row number, value) of the first cell for each (record id, field name).
    first_cells: dict[tuple[UUID, str], tuple[int, str]] = field(default_factory=dict)

    def get_new_records(self, model: type[Record]) -> list[Record]:
        return [item.record for item in self.additions if isinstance(item.record, model)]

    def get_changed_records(
        self, model: type[Record], field_name: str | None = None
    ) -> set[Record]:
        return {
            change.record
            for change in self.changes
            if isinstance(change.record, model) and field_name in (None, change.field_name)
        }

    def add_record(self, row: SheetRow, record: Record) -> Record:
        self.additions.append(Addition(row.number, record))
        return record

    def add_error(self, row: SheetRow, column_key: str, message: str) -> None:
        self.errors.append(RowError(row.number, column_key, message))

    def merge_value(
        self,
        row: SheetRow,
        record: BaseModel,
        field_name: str,
        value: object,
        *,
        column_key: str = "",
        keep_reason: str = "",
    ) -> None:
        """Assign value to record in memory, unless it is blank, outdated or keep_reason is set.

        column_key defaults to field_name.
        """
        column_key = column_key or field_name
        text = serialize_value(value)
        if not text:
            return
        first_row_number, first_text = self.first_cells.setdefault(
            (record.id, field_name), (row.number, text)
        )
        if first_row_number != row.number:
            if first_text.casefold() != text.casefold():
                message = (
                    f"Row {first_row_number} has “{first_text}” for {record}. Make them agree."
                )
                self.add_error(row, column_key, message)
            return

        if record._state.adding:
            self.write_value(record, field_name, value)
        elif serialize_value(stored_value := getattr(record, field_name)) != text:
            if not keep_reason and self.history.is_outdated(record, field_name, value):
                keep_reason = OUTDATED_REASON
            difference = Difference(
                row.number, record, column_key, field_name, stored_value, value, keep_reason
            )
            if keep_reason:
                self.kept_values.append(difference)
            else:
                self.changes.append(difference)
                self.write_value(record, field_name, value)
        self.history.mark_seen(record, field_name, value)

    def write_value(self, record: BaseModel, field_name: str, value: object) -> None:
        setattr(record, field_name, value)
        self.history.mark_written(record, field_name, value)
