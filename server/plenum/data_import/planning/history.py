"""What earlier imports held, which distinguishes an outdated cell from a newly edited one."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from django.db.models import Q

from plenum.core.models import BaseModel
from plenum.customers.models import Customer, CustomerContact, Site
from plenum.data_import.models import ImportedRecord
from plenum.data_import.parsing.cells import collapse_whitespace

STRAIGHT_QUOTES = str.maketrans("‘’“”", "''\"\"")


def serialize_value(value: object) -> str:
    """Return the form in which values are compared. It ignores spacing and the style of quotes."""
    if isinstance(value, BaseModel):
        return str(value.id)
    if isinstance(value, Decimal):
        return f"{value:.2f}"
    return "" if value is None else collapse_whitespace(str(value)).translate(STRAIGHT_QUOTES)


class ImportHistory:
    def __init__(self, equipment_ids: Iterable[UUID]) -> None:
        model_names = [model.__name__ for model in [Customer, Site, CustomerContact]]
        self.entries = ImportedRecord.objects.filter(
            Q(model_name__in=model_names) | Q(record_id__in=equipment_ids)
        ).in_bulk()
        self.modified_entries: dict[UUID, ImportedRecord] = {}

    def get_seen_values(self, record: BaseModel, field_name: str) -> list[str]:
        entry = self.entries.get(record.id)
        return entry.seen_values.get(field_name, []) if entry else []

    def get_seen_contacts(self) -> set[tuple[str, str]]:
        """Return (customer id, mobile) of every imported contact, including deleted ones."""
        return {
            (customer_id, mobile)
            for entry in self.entries.values()
            if entry.model_name == CustomerContact.__name__
            for customer_id in entry.seen_values["customer"]
            for mobile in entry.seen_values["mobile"]
        }

    def is_outdated(self, record: BaseModel, field_name: str, value: object) -> bool:
        """Return whether an earlier sheet held value and no import wrote the current value."""
        if serialize_value(value) not in self.get_seen_values(record, field_name):
            return False
        written_value: str | None = self.entries[record.id].written_values.get(field_name)
        return serialize_value(getattr(record, field_name)) != written_value

    def mark_seen(self, record: BaseModel, field_name: str, value: object) -> None:
        text = serialize_value(value)
        if text not in self.get_seen_values(record, field_name):
            self.modify_entry(record).seen_values.setdefault(field_name, []).append(text)

    def mark_written(self, record: BaseModel, field_name: str, value: object) -> None:
        self.modify_entry(record).written_values[field_name] = serialize_value(value)

    def modify_entry(self, record: BaseModel) -> ImportedRecord:
        if record.id not in self.entries:
            self.entries[record.id] = ImportedRecord(
                record_id=record.id, model_name=type(record).__name__
            )
        return self.modified_entries.setdefault(record.id, self.entries[record.id])
