from collections import defaultdict
from uuid import UUID

from django.utils.text import Truncator

from plenum.customers.models import Customer, Site
from plenum.data_import.parsing.cells import collapse_whitespace
from plenum.data_import.parsing.sheets import SheetRow
from plenum.data_import.planning.names import NameIndex, normalize_name
from plenum.data_import.planning.plan import ImportPlan
from plenum.equipment.models import Equipment

GENERATED_LABEL_LENGTH = 60


class SitePlanner:
    def __init__(self, plan: ImportPlan) -> None:
        self.plan = plan
        # Each is keyed by customer id.
        self.sites: dict[UUID, list[Site]] = defaultdict(list)
        self.label_indexes: dict[UUID, NameIndex[Site]] = defaultdict(NameIndex)
        self.address_indexes: dict[UUID, NameIndex[Site]] = defaultdict(NameIndex)
        for site in Site.objects.select_related("customer"):
            self.index_label(site)
            self.index_address(site)

    def plan_row(
        self, row: SheetRow, customer: Customer, stored_equipment: Equipment | None
    ) -> Site | None:
        """Return the stored or new site of row, or None after adding an error."""
        matches = self.find_sites(
            row, customer, stored_equipment.site if stored_equipment else None
        )
        if len(matches) > 1:
            message = f"{customer} has several sites. Enter the name and address of the right one."
            self.plan.add_error(row, "site_label", message)
            return None
        if not (matches or row.site_label or row.site_address):
            self.plan.add_error(row, "site_address", "Enter the address where the machine is.")
            return None
        site = matches[0] if matches else self.add_site(row, customer)
        if row.site_label:
            self.plan.history.mark_seen(site, "label", row.site_label)
        had_address = bool(site.address)
        # Without a label, the address identifies the site and is not an edit.
        if row.site_label or not had_address:
            self.plan.merge_value(row, site, "address", row.site_address, column_key="site_address")
        if site.address and not had_address:
            self.index_address(site)
        return site

    def find_sites(
        self, row: SheetRow, customer: Customer, current_site: Site | None
    ) -> list[Site]:
        if row.site_label:
            matches = self.label_indexes[customer.id].find_records(row.site_label, current_site)
            address = normalize_name(row.site_address)
            return [site for site in matches if normalize_name(site.address) == address] or matches
        if row.site_address:
            return self.address_indexes[customer.id].find_records(row.site_address, current_site)
        return [current_site] if current_site else self.sites[customer.id]

    def add_site(self, row: SheetRow, customer: Customer) -> Site:
        short_address = Truncator(collapse_whitespace(row.site_address))
        label = row.site_label or short_address.chars(GENERATED_LABEL_LENGTH)
        site = Site(customer=customer, label=label)
        self.index_label(site)
        return self.plan.add_record(row, site)

    def index_label(self, site: Site) -> None:
        self.sites[site.customer_id].append(site)
        former_labels = self.plan.history.get_seen_values(site, "label")
        self.label_indexes[site.customer_id].add_record(site, site.label, former_labels)

    def index_address(self, site: Site) -> None:
        former_addresses = self.plan.history.get_seen_values(site, "address")
        self.address_indexes[site.customer_id].add_record(site, site.address, former_addresses)
