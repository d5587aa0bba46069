from django_filters import rest_framework as filters


class ReportFilter(filters.FilterSet):
    equipment_id = filters.UUIDFilter()
