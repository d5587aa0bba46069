from datetime import date, datetime, time, timedelta

from django.utils import timezone


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, timezone.get_current_timezone())


def get_recent_period_start(day_count: int) -> datetime:
    """Return the start of the dealer's last day_count calendar days, today included."""
    return get_day_start(timezone.localdate() - timedelta(days=day_count - 1))
