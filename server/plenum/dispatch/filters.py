import re
from collections.abc import Sequence

from django.db.models import Model, Q, QuerySet
from django_filters import rest_framework as filters
from rest_framework.request import Request

from plenum.core.search import IndexedSearchFilter
from plenum.jobs.conditions import CONDITION_BY_JOB_GROUP, JobGroup, build_recent_condition
from plenum.jobs.models import Job, JobStatus

# "1042", "#1042" or "Job 1042".
JOB_NUMBER_PATTERN = re.compile(r"(?:job)?\s*#?(\d{1,9})", re.IGNORECASE)


class JobFilter(filters.FilterSet):
    equipment_id = filters.UUIDFilter()
    engineer_id = filters.UUIDFilter()
    source_query_id = filters.UUIDFilter()
    follow_up_report_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=JobStatus.choices)
    group = filters.ChoiceFilter(
        choices=JobGroup.choices,
        method="filter_group",
        help_text="Open groups are listed earliest first; all other lists latest first.",
    )
    is_recent = filters.BooleanFilter(
        method="filter_recent", help_text="Open, or closed in the last 30 days."
    )

    def filter_group(self, jobs: QuerySet[Job], name: str, group: str) -> QuerySet[Job]:
        return jobs.filter(CONDITION_BY_JOB_GROUP[group])

    def filter_recent(self, jobs: QuerySet[Job], name: str, is_recent: bool) -> QuerySet[Job]:
        condition = build_recent_condition()
        return jobs.filter(condition if is_recent else ~condition)


class JobSearchFilter(IndexedSearchFilter):
    search_description = "A job number, or parts of a serial number, model or customer name."

    def build_condition(
        self, request: Request, model: type[Model], paths: Sequence[str], terms: list[str]
    ) -> Q:
        condition = super().build_condition(request, model, paths, terms)
        number_match = JOB_NUMBER_PATTERN.fullmatch(" ".join(terms))
        return condition | Q(number=int(number_match[1])) if number_match else condition
