from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.core.roles import SERVICE_ROLES
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.models import Equipment
from plenum.trends.forecast import calculate_forecast
from plenum.trends.serializers import HoursForecastSerializer, TrendSerializer
from plenum.trends.series import LATEST_REPORTS, TREND_REPORT_COUNT, build_trends


class EquipmentTrendViewSet(RowSecurityViewSet[Equipment]):
    queryset = Equipment.objects.all()
    filter_backends = []
    pagination_class = None
    roles_by_action = {"list_trends": SERVICE_ROLES, "get_hours_forecast": SERVICE_ROLES}

    @extend_schema(responses=TrendSerializer(many=True))
    @action(detail=True, url_path="trends")
    def list_trends(self, request: Request, pk: UUID) -> Response:
        reports = LATEST_REPORTS.filter(equipment=self.get_object())
        rows = reports.values("id", "submitted_at", "parameters")[:TREND_REPORT_COUNT]
        return Response(TrendSerializer(build_trends(list(rows)), many=True).data)

    @extend_schema(responses=HoursForecastSerializer)
    @action(detail=True, url_path="hours-forecast")
    def get_hours_forecast(self, request: Request, pk: UUID) -> Response:
        return Response(HoursForecastSerializer(calculate_forecast(self.get_object())).data)
