"""Running hours. Readings can arrive out of order, because reports are filed offline."""

from datetime import datetime
from decimal import Decimal

from django.db.models import Min
from django.utils import timezone

from plenum.equipment.models import Equipment, HoursReading, ReadingSource

BATCH_SIZE = 500


def get_minimum_hours(equipment: Equipment, recorded_at: datetime) -> Decimal:
    """Return the lowest valid value for a reading taken at recorded_at."""
    if recorded_at >= equipment.hours_recorded_at:
        return equipment.running_hours
    earlier_readings = equipment.hours_readings.filter(recorded_at__lte=recorded_at)
    corrected_hours = (
        equipment.hours_readings.filter(recorded_at__gt=recorded_at)
        .exclude(source=ReadingSource.REPORT)
        .aggregate(hours=Min("running_hours"))["hours"]
    )
    # A reading above a later correction or import is a typo, or is from a replaced meter.
    if corrected_hours is not None:
        earlier_readings = earlier_readings.filter(running_hours__lte=corrected_hours)
    previous_reading = earlier_readings.order_by("-recorded_at").first()
    return previous_reading.running_hours if previous_reading else Decimal(0)


def record_registered_hours(equipment_list: list[Equipment]) -> None:
    """Record the saved running_hours of each item as its latest reading. The caller locks them."""
    recorded_at = timezone.now()
    readings = [
        HoursReading(
            equipment=equipment,
            running_hours=equipment.running_hours,
            recorded_at=recorded_at,
            source=ReadingSource.REGISTRATION,
        )
        for equipment in equipment_list
    ]
    HoursReading.objects.bulk_create(readings, BATCH_SIZE)
    equipment_ids = [equipment.id for equipment in equipment_list]
    Equipment.objects.filter(id__in=equipment_ids).update(hours_recorded_at=recorded_at)


def record_reading(reading: HoursReading) -> None:
    """Save reading and apply it unless a later one exists. The caller locks reading.equipment."""
    reading.save(force_insert=True)
    equipment = reading.equipment
    if reading.recorded_at >= equipment.hours_recorded_at:
        equipment.running_hours = reading.running_hours
        equipment.hours_recorded_at = reading.recorded_at
        equipment.save(update_fields=["running_hours", "hours_recorded_at"])
