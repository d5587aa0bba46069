from django_filters import rest_framework as filters

from plenum.queries.models import QueryStatus


class QueryFilter(filters.FilterSet):
    equipment_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=QueryStatus.choices)
