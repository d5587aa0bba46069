"""The columns of the import sheet. The template and the equipment export use the same list."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from django.db import models

from plenum.customers.models import Customer, CustomerContact, Site
from plenum.data_import.parsing import cells
from plenum.data_import.parsing.dates import parse_date, parse_past_date
from plenum.data_import.parsing.hours import parse_hours
from plenum.equipment.models import SERVICE_INTERVAL_DAYS, Equipment
from plenum.products.models import Product


@dataclass(frozen=True)
class Column:
    # The name of the SheetRow attribute.
    key: str
    header: str
    parse: Callable[[cells.Cell], object]
    help_text: str
    aliases: list[str]
    max_length: int | None = None


def get_max_length(model: type[models.Model], field_name: str) -> int | None:
    return next(field.max_length for field in model._meta.fields if field.name == field_name)


COLUMNS = [
    Column(
        key="company_name",
        header="Customer",
        parse=cells.parse_text,
        help_text="The company’s name. Needed on every row.",
        aliases=["Customer name", "Company", "Company name", "Party", "Party name", "Client"],
        max_length=get_max_length(Customer, "company_name"),
    ),
    Column(
        key="tax_id",
        header="Tax ID",
        parse=cells.parse_tax_id,
        help_text="The GSTIN or another tax number.",
        aliases=["GSTIN", "GST", "GST no", "GST number", "GST/tax ID"],
        max_length=get_max_length(Customer, "tax_id"),
    ),
    Column(
        key="site_label",
        header="Site",
        parse=cells.parse_text,
        help_text="A short name, like Plant 2. A new site without one is named after its address.",
        aliases=["Site name", "Site label", "Location", "Plant"],
        max_length=get_max_length(Site, "label"),
    ),
    Column(
        key="site_address",
        header="Site address",
        parse=cells.parse_multiline_text,
        help_text="Needed once for each new site.",
        aliases=["Address"],
        max_length=get_max_length(Site, "address"),
    ),
    Column(
        key="contact_name",
        header="Contact name",
        parse=cells.parse_text,
        help_text="Needed once for each new contact. Give further contacts a row of their own.",
        aliases=["Contact", "Contact person"],
        max_length=get_max_length(CustomerContact, "name"),
    ),
    Column(
        key="contact_mobile",
        header="Contact mobile",
        parse=cells.parse_mobile,
        help_text="One number. Whoever enters it in the app is linked to this customer.",
        aliases=[
            *["Mobile", "Mobile no", "Mobile number", "Phone", "Phone no", "Phone number"],
            *["Contact no", "Contact number", "Contact phone"],
        ],
    ),
    Column(
        key="contact_role",
        header="Contact role",
        parse=cells.parse_text,
        help_text="For example, Maintenance manager.",
        aliases=["Role", "Designation"],
        max_length=get_max_length(CustomerContact, "role"),
    ),
    Column(
        key="contact_email",
        header="Contact email",
        parse=cells.parse_email,
        help_text="A contact who signs in with this address needs no confirmation.",
        aliases=["Email", "Email ID", "Email address"],
        max_length=get_max_length(CustomerContact, "email"),
    ),
    Column(
        key="serial_no",
        header="Serial number",
        parse=cells.parse_identifier,
        help_text="Needed for each machine. Leave it empty on a row with only a site or contact.",
        # "S. No." and "Sr. No." are absent because they usually head a row counter.
        aliases=["Serial", "Serial no", "Machine serial no", "Machine serial number"],
        max_length=get_max_length(Equipment, "serial_no"),
    ),
    Column(
        key="model",
        header="Model",
        parse=cells.parse_text,
        help_text="Needed for each new machine. It must already be listed under Products.",
        aliases=["Model no", "Model number", "Model name", "Machine model", "Product"],
        max_length=get_max_length(Product, "model"),
    ),
    Column(
        key="install_date",
        header="Install date",
        parse=parse_date,
        help_text="Day first, like 25/04/2021 or 25-Apr-21.",
        aliases=["Installed", "Installed on", "Installation date", "Date of installation"],
    ),
    Column(
        key="running_hours",
        header="Running hours",
        parse=parse_hours,
        help_text="The hour meter’s reading. A new machine without one starts at 0.",
        aliases=["Hours", "Running hrs", "Run hours", "Hour meter", "HMR"],
    ),
    Column(
        key="status",
        header="Status",
        parse=cells.parse_status,
        help_text="Running, Under service, Down or Decommissioned. New machines start as Running.",
        aliases=["Machine status", "Equipment status"],
    ),
    Column(
        key="last_service_date",
        header="Last service date",
        parse=parse_past_date,
        help_text="Used only to work out an empty next service date.",
        aliases=["Last service", "Last serviced", "Last serviced on"],
    ),
    Column(
        key="next_service_date",
        header="Next service date",
        parse=parse_date,
        help_text=(
            f"If empty, {SERVICE_INTERVAL_DAYS} days after the last service, or else after the"
            " installation."
        ),
        aliases=["Next service", "Next service due", "Service due", "Due date"],
    ),
    Column(
        key="notes",
        header="Notes",
        parse=cells.parse_multiline_text,
        help_text="About the machine. The customer can read and edit them.",
        aliases=["Note", "Remarks", "Comments"],
        max_length=get_max_length(Equipment, "notes"),
    ),
]


def normalize_header(text: str) -> str:
    """Return the lowercase letters and digits of text, without a remark in parentheses."""
    return re.sub(r"\([^()]*\)|[\W_]", "", text.casefold())


COLUMNS_BY_KEY = {column.key: column for column in COLUMNS}
COLUMNS_BY_HEADER = {
    normalize_header(header): column
    for column in COLUMNS
    for header in [column.header, *column.aliases]
}


def find_column(cell: cells.Cell) -> Column | None:
    return COLUMNS_BY_HEADER.get(normalize_header(str(cell)))
