from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.counts import count_rows_by_status
from plenum.core.json_rows import JsonListMixin
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.search import INDEXED_FILTER_BACKENDS
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.customers.filters import EngineerCustomerFilter
from plenum.equipment.conditions import EQUIPMENT_SEARCH_FIELDS
from plenum.equipment.models import Equipment, ReadingSource
from plenum.equipment_api import services
from plenum.equipment_api.annotations import LIST_ITEM_ANNOTATIONS
from plenum.equipment_api.filters import EquipmentFilter
from plenum.equipment_api.request_serializers import (
    EquipmentCreateSerializer,
    EquipmentUpdateSerializer,
    HoursCorrectionCreateSerializer,
)
from plenum.equipment_api.serializers import (
    EquipmentListItemSerializer,
    EquipmentSerializer,
    EquipmentStatusCountSerializer,
    HoursCorrectionSerializer,
)


class EquipmentViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Equipment]):
    queryset = Equipment.objects.annotate(**LIST_ITEM_ANNOTATIONS)
    filter_backends = [EngineerCustomerFilter, *INDEXED_FILTER_BACKENDS]
    search_fields = EQUIPMENT_SEARCH_FIELDS
    filterset_class = EquipmentFilter
    ordering = ["sort_key"]
    roles_by_action = {
        "list": SERVICE_ROLES,
        "retrieve": SERVICE_ROLES,
        "count_by_status": SERVICE_ROLES,
        "list_hours_corrections": SERVICE_ROLES,
        "create": [Role.COORDINATOR],
        "partial_update": [Role.COORDINATOR, Role.CUSTOMER],
        "correct_hours": [Role.COORDINATOR],
        "decommission_equipment": [Role.COORDINATOR],
        "recommission_equipment": [Role.COORDINATOR],
    }

    def get_serializer_class(self) -> type[EquipmentListItemSerializer]:
        return EquipmentListItemSerializer if self.action == "list" else EquipmentSerializer

    @extend_schema(responses=EquipmentStatusCountSerializer(many=True))
    @action(detail=False, url_path="status-counts", pagination_class=None)
    def count_by_status(self, request: Request) -> Response:
        equipment = self.filter_queryset(Equipment.objects.all())
        counts = count_rows_by_status(equipment)
        return Response(EquipmentStatusCountSerializer(counts, many=True).data)

    @extend_schema(
        request=EquipmentCreateSerializer,
        responses={200: EquipmentSerializer, 201: EquipmentSerializer},
    )
    def create(self, request: Request) -> Response:
        body = parse_body(EquipmentCreateSerializer, request)
        equipment, is_created = services.register_equipment(**body)
        serializer = EquipmentSerializer(self.get_queryset().get(id=equipment.id))
        return Response(serializer.data, status=201 if is_created else 200)

    @extend_schema(request=EquipmentUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        body = parse_body(EquipmentUpdateSerializer, request)
        services.edit_equipment(equipment=self.get_object(), **body)
        return self.retrieve(request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="decommission")
    def decommission_equipment(self, request: Request, pk: UUID) -> Response:
        services.decommission_equipment(equipment=self.get_object())
        return self.retrieve(request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="recommission")
    def recommission_equipment(self, request: Request, pk: UUID) -> Response:
        services.recommission_equipment(equipment=self.get_object())
        return self.retrieve(request)

    @extend_schema(request=HoursCorrectionCreateSerializer)
    @action(detail=True, methods=["post"], url_path="correct-hours")
    def correct_hours(self, request: Request, pk: UUID) -> Response:
        services.correct_running_hours(
            coordinator=get_request_user(request),
            equipment=self.get_object(),
            **parse_body(HoursCorrectionCreateSerializer, request),
        )
        return self.retrieve(request)

    @extend_schema(responses=HoursCorrectionSerializer(many=True))
    @action(detail=True, url_path="hours-corrections", pagination_class=None, filter_backends=[])
    def list_hours_corrections(self, request: Request, pk: UUID) -> Response:
        readings = self.get_object().hours_readings.order_by("-recorded_at")
        corrections = readings.filter(source=ReadingSource.CORRECTION)
        return Response(HoursCorrectionSerializer(corrections, many=True).data)
