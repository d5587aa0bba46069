from django.db import models
from django.db.models.expressions import RawSQL
from django.db.models.functions import Trim, Upper

from plenum.core.indexes import build_search_index
from plenum.core.models import BaseModel
from plenum.customers.models import Customer, Site
from plenum.equipment import policies
from plenum.products.models import Product

SERVICE_INTERVAL_DAYS = 90

# Serial numbers that differ only by case or surrounding spaces are duplicates.
NORMALIZED_SERIAL_NO = Upper(Trim("serial_no"))
EDIT_TIME_FIELDS = {"status": "status_edited_at", "next_service_date": "service_date_edited_at"}

# Stopped equipment first, then by next service date. The serial number makes the key unique.
SORT_KEY_SQL = (
    "CASE status WHEN 'down' THEN '0' WHEN 'under_service' THEN '1'"
    " WHEN 'running' THEN '2' ELSE '3' END"
    " || lpad(COALESCE(next_service_date - DATE '0001-01-01', 9999999)::text, 7, '0')"
    " || serial_no"
)


class EquipmentStatus(models.TextChoices):
    RUNNING = "running"
    UNDER_SERVICE = "under_service", "Under service"
    DOWN = "down"
    DECOMMISSIONED = "decommissioned"


OPERATING_STATUS_CHOICES = [
    choice for choice in EquipmentStatus.choices if choice[0] != EquipmentStatus.DECOMMISSIONED
]


class Equipment(BaseModel):
    customer = models.ForeignKey(Customer, models.PROTECT, related_name="equipment", db_index=False)
    site = models.ForeignKey(Site, models.PROTECT, related_name="equipment", db_index=False)
    product = models.ForeignKey(Product, models.PROTECT, related_name="equipment")
    serial_no = models.CharField("serial number", max_length=60, unique=True)
    install_date = models.DateField(null=True, blank=True)
    # The value and time of the latest HoursReading.
    running_hours = models.DecimalField(max_digits=8, decimal_places=2)
    hours_recorded_at = models.DateTimeField()
    status = models.CharField(
        max_length=20, choices=EquipmentStatus, default=EquipmentStatus.RUNNING
    )
    next_service_date = models.DateField(null=True, blank=True, db_index=True)
    # The time of the last edit or import of each value. An earlier report does not overwrite it.
    status_edited_at = models.DateTimeField(null=True, editable=False)
    service_date_edited_at = models.DateTimeField(null=True, editable=False)
    notes = models.TextField(max_length=2000, blank=True)
    sort_key = models.GeneratedField(
        expression=RawSQL(SORT_KEY_SQL, []), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        verbose_name_plural = "equipment"
        indexes = [
            models.Index(fields=["sort_key"]),
            models.Index(fields=["status", "sort_key"]),
            models.Index(fields=["customer", "next_service_date"]),
            # Finds the sites that have due equipment as an index-only scan.
            models.Index(
                fields=["site", "next_service_date"],
                include=["id", "status", "customer"],
                name="equipment_site_due",
            ),
            build_search_index("equipment_serial_no_trigram", "serial_no"),
            # Serves the counts by status, as a small index-only scan.
            models.Index(fields=["status"]),
        ]
        constraints = [
            *policies.EQUIPMENT_POLICIES,
            models.UniqueConstraint(
                NORMALIZED_SERIAL_NO,
                name="equipment_unique_normalized_serial_no",
                violation_error_message="This serial number is already registered.",
            ),
        ]

    def __str__(self) -> str:
        return self.serial_no


class ReadingSource(models.TextChoices):
    REGISTRATION = "registration"
    REPORT = "report"
    CORRECTION = "correction"


class HoursReading(BaseModel):
    """One value of an hour meter. The log is append-only."""

    equipment = models.ForeignKey(
        Equipment, models.CASCADE, related_name="hours_readings", db_index=False
    )
    running_hours = models.DecimalField(max_digits=8, decimal_places=2)
    recorded_at = models.DateTimeField()
    source = models.CharField(max_length=20, choices=ReadingSource)
    # Set on corrections only.
    previous_hours = models.DecimalField(max_digits=8, decimal_places=2, null=True, blank=True)
    reason = models.CharField(max_length=500, blank=True, default="", db_default="")
    author_name = models.CharField(max_length=120, blank=True, default="", db_default="")

    class Meta:
        indexes = [models.Index(fields=["equipment", "recorded_at"])]
        constraints = policies.HOURS_READING_POLICIES
