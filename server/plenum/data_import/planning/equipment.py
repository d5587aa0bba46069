from decimal import Decimal

from django.utils import timezone

from plenum.customers.models import Customer, Site
from plenum.data_import.parsing.sheets import SheetRow
from plenum.data_import.planning.names import NameIndex
from plenum.data_import.planning.plan import ImportPlan
from plenum.data_import.planning.stored_equipment import StoredEquipment, normalize_serial_number
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.equipment.service_dates import calculate_first_service_date
from plenum.products.models import Product


class EquipmentPlanner:
    def __init__(self, plan: ImportPlan, stored: StoredEquipment) -> None:
        self.plan = plan
        self.stored = stored
        self.row_numbers_by_serial: dict[str, int] = {}
        self.products = NameIndex[Product]()
        for product in Product.objects.all():
            self.products.add_record(product, product.model)

    def plan_row(self, row: SheetRow, customer: Customer, site: Site | None) -> None:
        """Plan the equipment of row. site is None if the row's site has an error."""
        if not self.validate_serial_number(row):
            return
        equipment = self.stored.find_equipment(row.serial_no)
        product = self.find_product(row, equipment)
        if equipment:
            self.merge_service_state(row, equipment)
        else:
            equipment = self.add_equipment(row, customer)
        self.plan.merge_value(row, equipment, "site", site, column_key="site_label")
        self.plan.merge_value(row, equipment, "product", product, column_key="model")
        self.plan.merge_value(row, equipment, "install_date", row.install_date)
        self.plan.merge_value(row, equipment, "notes", row.notes)

    def validate_serial_number(self, row: SheetRow) -> bool:
        key = normalize_serial_number(row.serial_no)
        first_row_number = self.row_numbers_by_serial.setdefault(key, row.number)
        padded_serial = self.stored.zero_padded_serials.get(key)
        if first_row_number != row.number:
            message = f"“{row.serial_no}” is also in row {first_row_number}. List a machine once."
        elif padded_serial and not self.stored.find_equipment(row.serial_no):
            message = (
                f"“{row.serial_no}” looks like the registered machine {padded_serial} without its"
                " leading zeros. Format the column as Text and type it again."
            )
        else:
            return True
        self.plan.add_error(row, "serial_no", message)
        return False

    def find_product(self, row: SheetRow, equipment: Equipment | None) -> Product | None:
        if not row.model:
            if equipment is None:
                self.plan.add_error(row, "model", "Enter the machine’s model.")
            return None
        matches = self.products.find_records(row.model)
        matches = [product for product in matches if product.model == row.model] or matches
        if len(matches) == 1:
            return matches[0]
        if matches:
            message = f"“{row.model}” matches several products. Spell it exactly as one of them."
        else:
            message = f"“{row.model}” isn’t under Products. Add it there, or correct the spelling."
        self.plan.add_error(row, "model", message)
        return None

    def add_equipment(self, row: SheetRow, customer: Customer) -> Equipment:
        equipment = Equipment(
            customer=customer, serial_no=row.serial_no, hours_recorded_at=timezone.now()
        )
        next_service_date = row.next_service_date or calculate_first_service_date(
            last_service_date=row.last_service_date, install_date=row.install_date
        )
        self.plan.merge_value(row, equipment, "running_hours", row.running_hours or Decimal(0))
        self.plan.merge_value(row, equipment, "status", row.status or EquipmentStatus.RUNNING)
        self.plan.merge_value(row, equipment, "next_service_date", next_service_date)
        return self.plan.add_record(row, equipment)

    def merge_service_state(self, row: SheetRow, equipment: Equipment) -> None:
        """Merge the fields that reports and corrections also write."""
        reason = self.stored.get_hours_keep_reason(equipment, row.running_hours)
        self.plan.merge_value(
            row, equipment, "running_hours", row.running_hours, keep_reason=reason
        )

        reason = self.stored.get_status_keep_reason(equipment, row.status)
        self.plan.merge_value(row, equipment, "status", row.status, keep_reason=reason)

        # The install date sets a due date only at registration.
        due_date = row.next_service_date or calculate_first_service_date(
            last_service_date=row.last_service_date, install_date=None
        )
        reason = self.stored.get_service_date_keep_reason(equipment)
        self.plan.merge_value(row, equipment, "next_service_date", due_date, keep_reason=reason)
