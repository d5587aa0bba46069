from django.db.models import QuerySet
from django_filters import rest_framework as filters

from plenum.sales.conditions import build_recently_closed_condition
from plenum.sales.models import Enquiry, EnquiryStatus


class EnquiryFilter(filters.FilterSet):
    status = filters.ChoiceFilter(choices=EnquiryStatus.choices)
    is_recently_closed = filters.BooleanFilter(method="filter_recently_closed")

    def filter_recently_closed(
        self, enquiries: QuerySet[Enquiry], name: str, value: bool
    ) -> QuerySet[Enquiry]:
        return enquiries.filter(build_recently_closed_condition()) if value else enquiries
