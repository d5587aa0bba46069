"""Presents an ImportPlan to the user."""

import hashlib
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.utils.text import get_text_list
from openpyxl.utils import get_column_letter

from plenum.core.models import BaseModel
from plenum.customers.models import Customer, CustomerContact, Site
from plenum.data_import.parsing.columns import COLUMNS_BY_KEY
from plenum.data_import.planning.plan import Difference, ImportPlan
from plenum.equipment.models import Equipment, EquipmentStatus

# Singular and plural.
RECORD_NOUNS: dict[type[BaseModel], tuple[str, str]] = {
    Customer: ("customer", "customers"),
    Site: ("site", "sites"),
    CustomerContact: ("contact", "contacts"),
    Equipment: ("machine", "machines"),
}
# Field names by table header.
NEW_RECORD_FIELDS: dict[type[BaseModel], dict[str, str]] = {
    Equipment: {
        "Serial number": "serial_no",
        "Model": "product",
        "Customer": "customer",
        "Site": "site",
        "Installed": "install_date",
        "Hours": "running_hours",
        "Status": "status",
        "Next service": "next_service_date",
    },
    Customer: {"Customer": "company_name", "Tax ID": "tax_id"},
    Site: {"Site": "label", "Customer": "customer", "Address": "address"},
    CustomerContact: {
        "Contact": "name",
        "Customer": "customer",
        "Mobile": "mobile",
        "Role": "role",
        "Email": "email",
    },
}
MAX_LISTED_ROW_NUMBERS = 12


@dataclass(frozen=True)
class RecordCount:
    plural_noun: str
    new_count: int
    changed_count: int


@dataclass(frozen=True)
class PreviewTable:
    title: str
    headers: list[str]
    rows: list[list[str]]


def count_records(plan: ImportPlan) -> list[RecordCount]:
    return [
        RecordCount(plural, len(plan.get_new_records(model)), len(plan.get_changed_records(model)))
        for model, (_, plural) in RECORD_NOUNS.items()
    ]


def format_summary(plan: ImportPlan) -> str:
    counts_by_verb = {
        "Added": {model: len(plan.get_new_records(model)) for model in RECORD_NOUNS},
        "Changed": {model: len(plan.get_changed_records(model)) for model in RECORD_NOUNS},
    }
    sentences = []
    for verb, counts in counts_by_verb.items():
        if phrases := [format_count(model, count) for model, count in counts.items() if count]:
            sentences.append(f"{verb} {get_text_list([*phrases], 'and')}.")
    return " ".join(sentences) or "Nothing changed."


def format_count(model: type[BaseModel], count: int) -> str:
    singular, plural = RECORD_NOUNS[model]
    return f"{count:,} {singular if count == 1 else plural}"


def calculate_plan_digest(plan: ImportPlan) -> str:
    """Return a hash of the additions and changes as the preview presents them."""
    tables = [build_change_table(plan), *build_addition_tables(plan)]
    return hashlib.sha256(repr(tables).encode()).hexdigest()


def build_error_table(plan: ImportPlan) -> PreviewTable:
    """Return one table row for each distinct error, so that a repeated mistake is listed once."""
    row_numbers_by_error = defaultdict(list)
    for error in plan.errors:
        row_numbers_by_error[error.column_key, error.message].append(error.row_number)
    rows = [
        [format_row_numbers(row_numbers), format_column(plan, column_key), message]
        for (column_key, message), row_numbers in row_numbers_by_error.items()
    ]
    return PreviewTable("Problems", ["Rows", "Column", "What to correct"], rows)


def build_addition_tables(plan: ImportPlan) -> list[PreviewTable]:
    tables = {
        model: PreviewTable(f"New {RECORD_NOUNS[model][1]}", ["Row", *fields], [])
        for model, fields in NEW_RECORD_FIELDS.items()
    }
    for addition in plan.additions:
        record = addition.record
        field_names = NEW_RECORD_FIELDS[type(record)].values()
        values = [format_value(name, getattr(record, name)) for name in field_names]
        tables[type(record)].rows.append([str(addition.row_number), *values])
    return list(tables.values())


def build_change_table(plan: ImportPlan) -> PreviewTable:
    headers = ["Row", "Record", "Column", "Now", "After the import"]
    return PreviewTable("Changes", headers, [format_difference(item) for item in plan.changes])


def build_kept_value_table(plan: ImportPlan) -> PreviewTable:
    headers = ["Row", "Record", "Column", "Stays", "In the sheet", "Why"]
    rows = [[*format_difference(item), item.keep_reason] for item in plan.kept_values]
    return PreviewTable("Cells that won’t be imported", headers, rows)


def format_difference(difference: Difference) -> list[str]:
    record = difference.record
    owner_suffix = f", {record.customer}" if isinstance(record, Site | CustomerContact) else ""
    return [
        str(difference.row_number),
        f"{record}{owner_suffix}",
        COLUMNS_BY_KEY[difference.column_key].header,
        format_value(difference.field_name, difference.stored_value),
        format_value(difference.field_name, difference.sheet_value),
    ]


def format_value(field_name: str, value: object) -> str:
    if field_name == "status":
        return str(EquipmentStatus(str(value)).label)
    if isinstance(value, date):
        return f"{value.day}\N{NO-BREAK SPACE}{value:%b}\N{NO-BREAK SPACE}{value.year}"
    if isinstance(value, Decimal):
        return f"{value.normalize():,f}"
    return "" if value is None else str(value)


def format_column(plan: ImportPlan, column_key: str | None) -> str:
    if column_key is None:
        return "Whole row"
    header = COLUMNS_BY_KEY[column_key].header
    index = plan.sheet.column_indexes.get(column_key)
    return f"{header} ({'missing' if index is None else get_column_letter(index + 1)})"


def format_row_numbers(row_numbers: list[int]) -> str:
    text = ", ".join(map(str, row_numbers[:MAX_LISTED_ROW_NUMBERS]))
    remaining_count = len(row_numbers) - MAX_LISTED_ROW_NUMBERS
    return f"{text} and {remaining_count:,} more" if remaining_count > 0 else text
