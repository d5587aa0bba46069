from typing import Any

from django_filters.rest_framework import DjangoFilterBackend
from rest_framework.request import Request


class ParameterFilterBackend(DjangoFilterBackend):
    """Skips the view's FilterSet, whose form is slow to build, if no parameter names a filter."""

    def filter_queryset(self, request: Request, queryset: Any, view: Any) -> Any:
        filterset_class = self.get_filterset_class(view, queryset)
        if filterset_class and request.query_params.keys() & filterset_class.base_filters:
            return super().filter_queryset(request, queryset, view)
        return queryset
