from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.accounts.authentication import get_request_user
from plenum.core.errors import ForbiddenError
from plenum.core.roles import Role
from plenum.dashboard.figures import (
    calculate_coordinator_figures,
    calculate_customer_figures,
    calculate_sales_figures,
)
from plenum.dashboard.serializers import (
    CoordinatorFiguresSerializer,
    CustomerFiguresSerializer,
    SalesFiguresSerializer,
)


class DashboardView(APIView):
    @extend_schema(
        responses=PolymorphicProxySerializer(
            component_name="Dashboard",
            resource_type_field_name="role",
            serializers={
                Role.CUSTOMER.value: CustomerFiguresSerializer,
                Role.COORDINATOR.value: CoordinatorFiguresSerializer,
                Role.SALES_ENGINEER.value: SalesFiguresSerializer,
            },
        )
    )
    def get(self, request: Request) -> Response:
        """Return the figures of the caller's role. A status without rows is omitted."""
        role = get_request_user(request).role
        if role == Role.CUSTOMER:
            figures = {"role": role, **calculate_customer_figures()}
            return Response(CustomerFiguresSerializer(figures).data)
        if role == Role.COORDINATOR:
            figures = {"role": role, **calculate_coordinator_figures()}
            return Response(CoordinatorFiguresSerializer(figures).data)
        if role == Role.SALES_ENGINEER:
            figures = {"role": role, **calculate_sales_figures()}
            return Response(SalesFiguresSerializer(figures).data)
        raise ForbiddenError
