from datetime import datetime, time, timedelta

from django.utils import timezone


def get_local_time(day_offset: int, hour: int, minute: int = 0) -> datetime:
    """Return hour:minute in the dealer's time zone, day_offset days from today."""
    day = timezone.localdate() + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, minute), timezone.get_current_timezone())
