from plenum.accounts.models import User
from plenum.customers.models import CustomerContact, Site
from plenum.data_import.errors import RowError
from plenum.data_import.parsing.sheets import Sheet
from plenum.data_import.planning.contacts import ContactPlanner
from plenum.data_import.planning.customers import CustomerPlanner
from plenum.data_import.planning.equipment import EquipmentPlanner
from plenum.data_import.planning.history import ImportHistory
from plenum.data_import.planning.plan import ImportPlan
from plenum.data_import.planning.sites import SitePlanner
from plenum.data_import.planning.stored_equipment import StoredEquipment


def build_plan(*, sheet: Sheet, created_by: User, should_lock: bool = False) -> ImportPlan:
    """Compare sheet with the database in a fixed number of statements. Nothing is saved."""
    stored = StoredEquipment([row.serial_no for row in sheet.rows], should_lock=should_lock)
    plan = ImportPlan(sheet=sheet, history=ImportHistory(stored.ids), errors=list(sheet.errors))
    customer_planner = CustomerPlanner(plan, created_by)
    site_planner = SitePlanner(plan)
    contact_planner = ContactPlanner(plan)
    equipment_planner = EquipmentPlanner(plan, stored)

    for row in sheet.rows:
        stored_equipment = stored.find_equipment(row.serial_no)
        customer = customer_planner.plan_row(row, stored_equipment)
        if customer is None:
            continue
        if row.contact_mobile:
            contact_planner.plan_row(row, customer)
        if row.serial_no or row.site_label or row.site_address:
            site = site_planner.plan_row(row, customer, stored_equipment)
            if row.serial_no:
                equipment_planner.plan_row(row, customer, site)

    # A row that failed to parse may hold the missing value.
    if not sheet.errors:
        plan.errors += find_incomplete_records(plan)
    plan.errors.sort(key=lambda error: error.row_number)
    return plan


def find_incomplete_records(plan: ImportPlan) -> list[RowError]:
    """Return an error for each required value that none of a new record's rows holds."""
    errors = []
    for addition in plan.additions:
        record, row_number = addition.record, addition.row_number
        if isinstance(record, Site) and not record.address:
            errors.append(RowError(row_number, "site_address", "Enter the new site’s address."))
        if isinstance(record, CustomerContact) and not record.name:
            errors.append(RowError(row_number, "contact_name", "Enter the new contact’s name."))
    return errors
