from datetime import date

from django.db.models import QuerySet
from django_filters import rest_framework as filters

from plenum.core.serializers import validate_year
from plenum.reports.conditions import build_submitted_week_condition
from plenum.reports.models import ServiceReport


class ReportFilter(filters.FilterSet):
    equipment_id = filters.UUIDFilter()
    week_start = filters.DateFilter(
        method="filter_week",
        validators=[validate_year],
        help_text="Submitted on this day or on the six days after it.",
    )

    def filter_week(
        self, reports: QuerySet[ServiceReport], name: str, week_start: date
    ) -> QuerySet[ServiceReport]:
        return reports.filter(build_submitted_week_condition(week_start))
