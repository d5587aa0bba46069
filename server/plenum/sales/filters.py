from datetime import datetime, time, timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from plenum.sales.models import Enquiry, EnquiryStatus

RECENTLY_CLOSED_DAYS = 90


def build_recently_closed_filter() -> Q:
    """Match enquiries won or lost in the dealer's last 90 calendar days, today included."""
    first_day = timezone.localdate() - timedelta(days=RECENTLY_CLOSED_DAYS - 1)
    return Q(closed_at__gte=datetime.combine(first_day, time.min, timezone.get_current_timezone()))


class EnquiryFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=EnquiryStatus.choices)
    is_recently_closed = filters.BooleanFilter(method="filter_recently_closed")

    def filter_recently_closed(
        self, enquiries: QuerySet[Enquiry], name: str, value: bool
    ) -> QuerySet[Enquiry]:
        return enquiries.filter(build_recently_closed_filter()) if value else enquiries
