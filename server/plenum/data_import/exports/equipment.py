"""The two workbooks that the import reads: the empty template and the equipment export."""

from collections.abc import Iterator

from plenum.data_import.exports.workbooks import (
    DATE_FORMAT,
    NUMBER_FORMAT,
    TEXT_FORMAT,
    ExportColumn,
    ExportSheet,
    Value,
)
from plenum.data_import.parsing.columns import COLUMNS, Column
from plenum.equipment.models import Equipment
from plenum.products.models import Product

CHUNK_SIZE = 1000
NUMBER_FORMATS = {
    "install_date": DATE_FORMAT,
    "running_hours": NUMBER_FORMAT,
    "last_service_date": DATE_FORMAT,
    "next_service_date": DATE_FORMAT,
}
WIDE_COLUMN_KEYS = {"company_name", "site_address", "contact_email", "notes"}
# The last service date is not stored.
EXPORTED_COLUMNS = [column for column in COLUMNS if column.key != "last_service_date"]


def build_template_sheets() -> list[ExportSheet]:
    return [
        ExportSheet("Equipment", [build_column(column) for column in COLUMNS], []),
        ExportSheet(
            "How to fill it in",
            [ExportColumn("Column", 22), ExportColumn("What to enter", 90)],
            [[column.header, column.help_text] for column in COLUMNS],
        ),
        ExportSheet(
            "Models",
            [ExportColumn("Model", 30), ExportColumn("Category", 30)],
            Product.objects.order_by("model").values_list("model", "category"),
        ),
    ]


def build_equipment_sheet() -> ExportSheet:
    columns = [build_column(column) for column in EXPORTED_COLUMNS]
    return ExportSheet("Equipment", columns, generate_rows())


def build_column(column: Column) -> ExportColumn:
    width = 36 if column.key in WIDE_COLUMN_KEYS else 20
    return ExportColumn(column.header, width, NUMBER_FORMATS.get(column.key, TEXT_FORMAT))


def generate_rows() -> Iterator[list[Value]]:
    queryset = (
        Equipment.objects.select_related("site", "product")
        .prefetch_related("customer__contacts")
        .order_by("customer__company_name", "site__label", "serial_no")
    )
    for equipment in queryset.iterator(CHUNK_SIZE):
        values = get_values_by_column_key(equipment)
        yield [values.get(column.key) for column in EXPORTED_COLUMNS]


def get_values_by_column_key(equipment: Equipment) -> dict[str, Value]:
    values: dict[str, Value] = {
        "company_name": equipment.customer.company_name,
        "tax_id": equipment.customer.tax_id,
        "site_label": equipment.site.label,
        "site_address": equipment.site.address,
        "serial_no": equipment.serial_no,
        "model": equipment.product.model,
        "install_date": equipment.install_date,
        "running_hours": equipment.running_hours,
        "status": equipment.get_status_display(),
        "next_service_date": equipment.next_service_date,
        "notes": equipment.notes,
    }
    if contact := next(iter(equipment.customer.contacts.all()), None):
        values |= {
            "contact_name": contact.name,
            "contact_mobile": contact.mobile,
            "contact_role": contact.role,
            "contact_email": contact.email,
        }
    return values
