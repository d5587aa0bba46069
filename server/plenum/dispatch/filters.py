import re

from django.db.models import Q, QuerySet, Subquery
from django_filters import rest_framework as filters

from plenum.equipment.conditions import build_search_condition
from plenum.equipment.models import Equipment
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
    search = filters.CharFilter(
        method="filter_search",
        max_length=200,
        help_text="A job number, or parts of a serial number, model or customer name.",
    )

    def filter_group(self, jobs: QuerySet[Job], name: str, group: str) -> QuerySet[Job]:
        return jobs.filter(CONDITION_BY_JOB_GROUP[group])

    def filter_recent(self, jobs: QuerySet[Job], name: str, is_recent: bool) -> QuerySet[Job]:
        condition = build_recent_condition()
        return jobs.filter(condition if is_recent else ~condition)

    def filter_search(self, jobs: QuerySet[Job], name: str, text: str) -> QuerySet[Job]:
        condition = build_search_condition(text)
        equipment = Equipment.objects.filter(condition)
        number_match = JOB_NUMBER_PATTERN.fullmatch(text)
        if number_match is None:
            return jobs.filter(equipment__in=equipment)
        has_number = Q(number=int(number_match[1]))
        # The final OR alone would scan every job, so candidates are selected by equipment first.
        numbered_job_equipment_id = Subquery(Job.objects.filter(has_number).values("equipment"))
        candidates = Equipment.objects.filter(condition | Q(id=numbered_job_equipment_id))
        return jobs.filter(equipment__in=candidates).filter(has_number | Q(equipment__in=equipment))
