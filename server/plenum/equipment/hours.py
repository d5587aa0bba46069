"""Running hours. Readings can arrive out of order, because reports are filed offline."""

from datetime import datetime
from decimal import Decimal

from plenum.equipment.models import Equipment, HoursReading


def get_minimum_hours(equipment: Equipment, recorded_at: datetime) -> Decimal:
    """Return the lowest valid value for a reading taken at recorded_at."""
    if recorded_at >= equipment.hours_recorded_at:
        return equipment.running_hours
    previous_reading = (
        equipment.hours_readings.filter(recorded_at__lte=recorded_at)
        .order_by("-recorded_at")
        .first()
    )
    return previous_reading.running_hours if previous_reading else Decimal(0)


def record_reading(reading: HoursReading) -> None:
    """Save reading and apply it unless a later one exists. The caller locks reading.equipment."""
    reading.save(force_insert=True)
    equipment = reading.equipment
    if reading.recorded_at >= equipment.hours_recorded_at:
        equipment.running_hours = reading.running_hours
        equipment.hours_recorded_at = reading.recorded_at
        equipment.save(update_fields=["running_hours", "hours_recorded_at"])
