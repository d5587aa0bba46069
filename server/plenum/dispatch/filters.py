from django_filters import rest_framework as filters

from plenum.jobs.models import JobStatus


class JobFilter(filters.FilterSet):
    equipment_id = filters.UUIDFilter()
    engineer_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=JobStatus.choices)
