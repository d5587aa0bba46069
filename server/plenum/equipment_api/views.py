from django.db.models import Count, OuterRef, Subquery
from django.db.models.functions import JSONObject
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.core.roles import SERVICE_ROLES
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.models import Equipment
from plenum.equipment_api.filters import EquipmentFilter
from plenum.equipment_api.serializers import (
    EquipmentListItemSerializer,
    EquipmentSerializer,
    EquipmentStatusCountSerializer,
)
from plenum.jobs.models import OPEN_JOB_STATUSES, Job

NEXT_VISIT = Subquery(
    Job.objects.filter(equipment=OuterRef("pk"), status__in=OPEN_JOB_STATUSES)
    .order_by("scheduled_at")
    .values(
        visit=JSONObject(
            job_id="id", type="type", scheduled_at="scheduled_at", engineer_name="engineer_name"
        )
    )[:1]
)


class EquipmentViewSet(ListModelMixin, RetrieveModelMixin, RowSecurityViewSet[Equipment]):
    queryset = Equipment.objects.select_related("customer", "product", "site").annotate(
        next_visit=NEXT_VISIT
    )
    filterset_class = EquipmentFilter
    search_fields = ["serial_no", "product__model", "customer__company_name"]
    ordering = ["sort_key"]
    roles_by_action = {
        "list": SERVICE_ROLES,
        "retrieve": SERVICE_ROLES,
        "count_by_status": SERVICE_ROLES,
    }

    def get_serializer_class(self) -> type[EquipmentListItemSerializer]:
        return EquipmentListItemSerializer if self.action == "list" else EquipmentSerializer

    @extend_schema(responses=EquipmentStatusCountSerializer(many=True))
    @action(detail=False, url_path="status-counts", pagination_class=None)
    def count_by_status(self, request: Request) -> Response:
        equipment = self.filter_queryset(Equipment.objects.all())
        counts = equipment.values("status").annotate(count=Count("*")).order_by("status")
        return Response(EquipmentStatusCountSerializer(counts, many=True).data)
