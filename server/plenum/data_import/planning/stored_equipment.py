"""The registered equipment that a sheet refers to, and the values that no sheet may replace."""

from decimal import Decimal

from plenum.data_import.parsing.cells import collapse_whitespace
from plenum.equipment.models import Equipment, EquipmentStatus, HoursReading, ReadingSource
from plenum.jobs.models import JobType
from plenum.reports.models import ReportStatus, ServiceReport


def normalize_serial_number(serial_no: str) -> str:
    return collapse_whitespace(serial_no).casefold()


class StoredEquipment:
    def __init__(self, serial_numbers: list[str], *, should_lock: bool) -> None:
        sheet_keys = set(map(normalize_serial_number, serial_numbers))
        self.ids = []
        # Serial numbers that the sheet does not hold, by their form without leading zeros.
        self.zero_padded_serials: dict[str, str] = {}
        for equipment_id, serial_no in Equipment.objects.values_list("id", "serial_no").iterator():
            if normalize_serial_number(serial_no) in sheet_keys:
                self.ids.append(equipment_id)
            elif serial_no.startswith("0") and serial_no.isdigit():
                self.zero_padded_serials[serial_no.lstrip("0")] = serial_no

        queryset = Equipment.objects.filter(id__in=self.ids).order_by("id")
        if should_lock:
            queryset = queryset.select_for_update(no_key=True)
        self.equipment_by_key = {
            normalize_serial_number(equipment.serial_no): equipment
            for equipment in queryset.prefetch_related("customer", "site", "product")
        }

        readings = HoursReading.objects.filter(equipment_id__in=self.ids)
        self.reading_sources = set(readings.values_list("equipment_id", "source").distinct())
        reported_ids = (
            ServiceReport.objects.filter(equipment_id__in=self.ids, status=ReportStatus.SUBMITTED)
            .values_list("equipment_id", flat=True)
            .distinct()
        )
        self.ids_with_reported_status = set(reported_ids.filter(equipment_status__isnull=False))
        self.ids_with_preventive_report = set(reported_ids.filter(job_type=JobType.PREVENTIVE))

    def find_equipment(self, serial_no: str) -> Equipment | None:
        return self.equipment_by_key.get(normalize_serial_number(serial_no))

    def get_hours_keep_reason(self, equipment: Equipment, sheet_hours: Decimal | None) -> str:
        # After a correction, a higher value may be the typo or the meter that was replaced.
        if (equipment.id, ReadingSource.CORRECTION) in self.reading_sources:
            return "A coordinator corrected these hours."
        is_reported = (equipment.id, ReadingSource.REPORT) in self.reading_sources
        if is_reported and sheet_hours is not None and sheet_hours < equipment.running_hours:
            return "An import never lowers hours after a service report."
        return ""

    def get_status_keep_reason(self, equipment: Equipment, sheet_status: str) -> str:
        if equipment.status == EquipmentStatus.DECOMMISSIONED:
            return "Only a coordinator can put a decommissioned machine back in service."
        if sheet_status == EquipmentStatus.DECOMMISSIONED:
            return "Only a coordinator can decommission a registered machine."
        if equipment.id in self.ids_with_reported_status:
            return "A service report has set this machine’s status."
        return ""

    def get_service_date_keep_reason(self, equipment: Equipment) -> str:
        if equipment.id in self.ids_with_preventive_report:
            return "A service report has set this machine’s next service date."
        return ""
