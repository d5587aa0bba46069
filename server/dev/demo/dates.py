from datetime import datetime, time, timedelta

from django.utils import timezone

OPENING_HOUR = 9
WORKDAY_LENGTH = timedelta(hours=9)


def get_local_time(day_offset: int, hour: int, minute: int = 0) -> datetime:
    """Return hour:minute in the dealer's time zone, day_offset days from today."""
    day = timezone.localdate() + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, minute), timezone.get_current_timezone())


def get_past_working_time(age_working_hours: float) -> datetime:
    """Return the time age_working_hours before now, counting only 9:00 to 18:00 of each day."""
    time_since_opening = timezone.now() - get_local_time(0, OPENING_HOUR)
    worked_today = min(max(time_since_opening, timedelta()), WORKDAY_LENGTH)
    age = timedelta(hours=age_working_hours)
    day_offset, time_of_workday = divmod(worked_today - age, WORKDAY_LENGTH)
    return get_local_time(day_offset, OPENING_HOUR) + time_of_workday
