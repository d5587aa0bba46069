from typing import Any

from rest_framework.filters import BaseFilterBackend

from plenum.core.roles import Role


class EngineerCustomerFilter(BaseFilterBackend):
    """Narrows a service engineer's list to the customers of their jobs, which an index can do.

    This is for speed only. The policy still decides, but alone it is tested on every row.
    """

    def filter_queryset(self, request: Any, queryset: Any, view: Any) -> Any:
        if request.user.role != Role.SERVICE_ENGINEER:
            return queryset
        customer_ids = request.user.jobs.values_list("customer", flat=True).distinct()
        # As a subquery, PostgreSQL would apply it after the policy.
        return queryset.filter(customer__in=list(customer_ids))
