from plenum.accounts.models import User
from plenum.customers.models import Customer
from plenum.data_import.parsing.sheets import SheetRow
from plenum.data_import.planning.names import NameIndex, normalize_name
from plenum.data_import.planning.plan import ImportPlan
from plenum.equipment.models import Equipment


class CustomerPlanner:
    def __init__(self, plan: ImportPlan, created_by: User) -> None:
        self.plan = plan
        self.created_by = created_by
        self.customers = NameIndex[Customer]()
        for customer in Customer.objects.all():
            former_names = plan.history.get_seen_values(customer, "company_name")
            self.customers.add_record(customer, customer.company_name, former_names)

    def plan_row(self, row: SheetRow, stored_equipment: Equipment | None) -> Customer | None:
        """Return the stored or new customer of row, or None after adding an error."""
        owner = stored_equipment.customer if stored_equipment else None
        matches = self.customers.find_records(row.company_name, preferred_record=owner)
        if owner and owner not in matches:
            message = (
                f"This machine is registered to {owner}. An import can’t move it to another"
                " customer; check the serial number and the customer’s name."
            )
            self.plan.add_error(row, "serial_no", message)
            return None
        if len(matches) > 1:
            matches = [match for match in matches if row.tax_id and match.tax_id == row.tax_id]
            if len(matches) != 1:
                message = (
                    f"Several customers are named “{row.company_name}”. Enter the tax ID of the"
                    " right one, or rename one in the app."
                )
                self.plan.add_error(row, "company_name", message)
                return None
        customer = matches[0] if matches else self.add_customer(row)
        if owner is None and self.has_other_tax_id(customer, row.tax_id):
            message = (
                f"{customer} is registered with the tax ID {customer.tax_id}. If this is another"
                " company, give it a different name; otherwise correct the tax ID in the app."
            )
            self.plan.add_error(row, "tax_id", message)
            return None
        self.plan.history.mark_seen(customer, "company_name", row.company_name)
        self.plan.merge_value(row, customer, "tax_id", row.tax_id)
        return customer

    def has_other_tax_id(self, customer: Customer, tax_id: str) -> bool:
        """Return whether tax_id may identify another company with the name of customer."""
        if not tax_id or not customer.tax_id or customer._state.adding:
            return False
        known_ids = [customer.tax_id, *self.plan.history.get_seen_values(customer, "tax_id")]
        return normalize_name(tax_id) not in map(normalize_name, known_ids)

    def add_customer(self, row: SheetRow) -> Customer:
        customer = Customer(company_name=row.company_name, created_by=self.created_by)
        self.customers.add_record(customer, customer.company_name)
        return self.plan.add_record(row, customer)
