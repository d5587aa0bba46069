from typing import Any

from django.db.models import Exists, F, OuterRef, Prefetch, QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from plenum.accounts.authentication import get_request_user
from plenum.core.lookup import ModelT
from plenum.core.pagination import ForwardCursorPagination
from plenum.core.roles import Role
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.customers.models import Site
from plenum.equipment.conditions import build_search_condition
from plenum.equipment.models import Equipment
from plenum.equipment.serializers import EQUIPMENT_SUMMARY_RELATIONS
from plenum.jobs.models import Job
from plenum.planning.findings import dismiss_findings, get_unattended_findings
from plenum.planning.models import Dismissal, LatestFindings
from plenum.planning.request_serializers import (
    DismissalCreateSerializer,
    DueSiteParametersSerializer,
    JobBatchSerializer,
    SearchParametersSerializer,
)
from plenum.planning.scheduling import get_unscheduled_due_equipment, schedule_preventive_jobs
from plenum.planning.serializers import (
    DismissalSerializer,
    DueSiteSerializer,
    FindingsSerializer,
    JobBatchResultSerializer,
)


class DueSitePagination(ForwardCursorPagination):
    # Smaller than the default, because each site nests all of its due equipment.
    page_size = 15


@extend_schema(parameters=[DueSiteParametersSerializer])
class DueSiteViewSet(ListModelMixin, RowSecurityViewSet[Site]):
    """Sites with their overdue and due equipment that has no open preventive job."""

    queryset = Site.objects.annotate(customer_name=F("customer__company_name"))
    serializer_class = DueSiteSerializer
    pagination_class = DueSitePagination
    filter_backends = []
    ordering = ["customer_name", "customer_id", "label", "id"]
    roles_by_action = {"list": [Role.COORDINATOR]}

    def get_queryset(self) -> QuerySet[Site]:
        parameters = parse_parameters(DueSiteParametersSerializer, self.request)
        equipment = get_unscheduled_due_equipment().filter(
            build_search_condition(parameters["search"])
        )
        if parameters["is_overdue"]:
            equipment = equipment.filter(next_service_date__lt=timezone.localdate())
        nested_equipment = equipment.select_related("product").order_by(
            "next_service_date", "serial_no"
        )
        sites = super().get_queryset().filter(Exists(equipment.filter(site=OuterRef("pk"))))
        return sites.prefetch_related(
            Prefetch("equipment", nested_equipment, to_attr="due_equipment")
        )


class JobBatchViewSet(RowSecurityViewSet[Job]):
    roles_by_action = {"create": [Role.COORDINATOR]}

    @extend_schema(
        request=JobBatchSerializer,
        responses={200: JobBatchResultSerializer, 201: JobBatchResultSerializer},
    )
    def create(self, request: Request) -> Response:
        """Create a preventive job for each due unit. A repeated request creates none."""
        body = parse_body(JobBatchSerializer, request)
        jobs = schedule_preventive_jobs(coordinator=get_request_user(request), **body)
        skipped_count = len(body["equipment_ids"]) - len(jobs)
        result = {"created_count": len(jobs), "skipped_count": skipped_count}
        return Response(JobBatchResultSerializer(result).data, status=201 if jobs else 200)


@extend_schema(parameters=[SearchParametersSerializer])
class FindingsViewSet(ListModelMixin, RowSecurityViewSet[LatestFindings]):
    """Equipment that needs attention, most severe first."""

    queryset = get_unattended_findings().select_related(*EQUIPMENT_SUMMARY_RELATIONS)
    serializer_class = FindingsSerializer
    filter_backends = []
    ordering = ["sort_key"]
    roles_by_action = {"list": [Role.COORDINATOR]}

    def get_queryset(self) -> QuerySet[LatestFindings]:
        return filter_by_equipment_search(super().get_queryset(), self.request)


@extend_schema_view(list=extend_schema(parameters=[SearchParametersSerializer]))
class DismissalViewSet(ListModelMixin, RowSecurityViewSet[Dismissal]):
    queryset = Dismissal.objects.select_related(*EQUIPMENT_SUMMARY_RELATIONS)
    serializer_class = DismissalSerializer
    filter_backends = []
    ordering = ["-created_at", "id"]
    roles_by_action = {"list": [Role.COORDINATOR], "create": [Role.COORDINATOR]}

    def get_queryset(self) -> QuerySet[Dismissal]:
        return filter_by_equipment_search(super().get_queryset(), self.request)

    @extend_schema(
        request=DismissalCreateSerializer,
        responses={200: DismissalSerializer, 201: DismissalSerializer},
    )
    def create(self, request: Request) -> Response:
        body = parse_body(DismissalCreateSerializer, request)
        dismissal, is_created = dismiss_findings(coordinator=get_request_user(request), **body)
        return Response(DismissalSerializer(dismissal).data, status=201 if is_created else 200)


def parse_parameters(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def filter_by_equipment_search(queryset: QuerySet[ModelT], request: Request) -> QuerySet[ModelT]:
    text = parse_parameters(SearchParametersSerializer, request)["search"]
    if not text:
        return queryset
    return queryset.filter(equipment__in=Equipment.objects.filter(build_search_condition(text)))
