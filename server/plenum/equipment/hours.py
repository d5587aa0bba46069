"""Running hours. Readings can arrive out of order, because reports are filed offline."""

from datetime import datetime
from decimal import Decimal

from plenum.equipment.models import Equipment, HoursReading, ReadingSource


def get_minimum_hours(equipment: Equipment, recorded_at: datetime) -> Decimal:
    """Return the lowest valid value for a reading taken at recorded_at."""
    if recorded_at >= equipment.hours_recorded_at:
        return equipment.running_hours
    previous_reading = (
        equipment.hours_readings.filter(recorded_at__lte=recorded_at)
        .order_by("-recorded_at")
        .first()
    )
    if previous_reading is None:
        return Decimal(0)
    # A later correction can mean that previous_reading was a typo.
    corrected_values = equipment.hours_readings.filter(
        source=ReadingSource.CORRECTION, recorded_at__gt=recorded_at
    ).values_list("running_hours", flat=True)
    return min([previous_reading.running_hours, *corrected_values])


def record_reading(reading: HoursReading) -> None:
    """Save reading and apply it unless a later one exists. The caller locks reading.equipment."""
    reading.save(force_insert=True)
    equipment = reading.equipment
    if reading.recorded_at >= equipment.hours_recorded_at:
        equipment.running_hours = reading.running_hours
        equipment.hours_recorded_at = reading.recorded_at
        equipment.save(update_fields=["running_hours", "hours_recorded_at"])
