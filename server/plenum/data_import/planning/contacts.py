from plenum.customers.models import Customer, CustomerContact
from plenum.data_import.parsing.sheets import SheetRow
from plenum.data_import.planning.plan import Difference, ImportPlan

REMOVED_REASON = "This number was removed in the app since it was imported."


class ContactPlanner:
    def __init__(self, plan: ImportPlan) -> None:
        self.plan = plan
        self.contacts_by_mobile = {
            contact.mobile: contact
            for contact in CustomerContact.objects.select_related("customer")
        }
        self.seen_contacts = plan.history.get_seen_contacts()

    def plan_row(self, row: SheetRow, customer: Customer) -> None:
        mobile = row.contact_mobile
        contact = self.contacts_by_mobile.get(mobile)
        is_current = contact is not None and contact.customer_id == customer.id
        # Restoring a removed contact would let its owner link to the customer again.
        if not is_current and (str(customer.id), mobile) in self.seen_contacts:
            self.plan.kept_values.append(
                Difference(
                    row.number, customer, "contact_mobile", "mobile", None, mobile, REMOVED_REASON
                )
            )
            return
        if contact is None:
            contact = self.plan.add_record(row, CustomerContact(customer=customer, mobile=mobile))
            self.contacts_by_mobile[mobile] = contact
        elif not is_current:
            message = (
                f"{mobile} is already a contact of {contact.customer}. A number can belong to one"
                " customer only."
            )
            self.plan.add_error(row, "contact_mobile", message)
            return
        self.plan.history.mark_seen(contact, "customer", customer)
        self.plan.history.mark_seen(contact, "mobile", mobile)
        self.plan.merge_value(row, contact, "name", row.contact_name, column_key="contact_name")
        self.plan.merge_value(row, contact, "role", row.contact_role, column_key="contact_role")
        self.plan.merge_value(row, contact, "email", row.contact_email, column_key="contact_email")
