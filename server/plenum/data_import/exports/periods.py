from dataclasses import dataclass
from datetime import date, datetime, time

from django.db.models import Q
from django.utils import timezone


@dataclass(frozen=True)
class Period:
    """An inclusive range of days in TIME_ZONE. None leaves that end open."""

    start_date: date | None = None
    end_date: date | None = None

    def build_condition(self, field_name: str) -> Q:
        zone = timezone.get_current_timezone()
        lookups = {}
        if self.start_date:
            lookups[f"{field_name}__gte"] = datetime.combine(self.start_date, time.min, zone)
        if self.end_date:
            lookups[f"{field_name}__lte"] = datetime.combine(self.end_date, time.max, zone)
        return Q(**lookups)
