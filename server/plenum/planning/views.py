from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, OuterRef
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.json_rows import JsonListMixin, build_json_object
from plenum.core.pagination import ForwardCursorPagination
from plenum.core.roles import Role
from plenum.core.search import IndexedSearchFilter
from plenum.core.serializers import parse_body, parse_parameters
from plenum.core.views import RowSecurityViewSet
from plenum.customers.models import Site
from plenum.equipment.conditions import (
    EQUIPMENT_SEARCH_FIELDS,
    RELATED_EQUIPMENT_SEARCH_FIELDS,
)
from plenum.equipment.models import Equipment
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.jobs.models import Job
from plenum.planning.findings import dismiss_findings, get_unattended_findings
from plenum.planning.models import Dismissal, LatestFindings
from plenum.planning.request_serializers import (
    DismissalCreateSerializer,
    DueSiteParametersSerializer,
    JobBatchSerializer,
)
from plenum.planning.scheduling import get_unscheduled_due_equipment, schedule_preventive_jobs
from plenum.planning.serializers import (
    DismissalSerializer,
    DueEquipmentSerializer,
    DueSiteSerializer,
    FindingsSerializer,
    JobBatchResultSerializer,
)


class DueSitePagination(ForwardCursorPagination):
    # Smaller than the default, because each site nests all of its due equipment.
    page_size = 15


@extend_schema(parameters=[DueSiteParametersSerializer])
class DueSiteViewSet(JsonListMixin, RowSecurityViewSet[Site]):
    """Sites with their overdue and due equipment that has no open preventive job."""

    queryset = Site.objects.annotate(customer_name=F("customer__company_name"))
    serializer_class = DueSiteSerializer
    pagination_class = DueSitePagination
    filter_backends = [IndexedSearchFilter]
    search_fields = EQUIPMENT_SEARCH_FIELDS
    ordering = ["customer_name", "customer_id", "label", "id"]
    roles_by_action = {"list": [Role.COORDINATOR]}

    def filter_queryset(self, queryset: Any) -> Any:
        """Apply the filters to equipment, and keep the sites that have any of it."""
        parameters = parse_parameters(DueSiteParametersSerializer, self.request)
        equipment = IndexedSearchFilter().filter_queryset(
            self.request, get_unscheduled_due_equipment(), self
        )
        if parameters["is_overdue"]:
            equipment = equipment.filter(next_service_date__lt=timezone.localdate())
        site_equipment = equipment.filter(site=OuterRef("pk"))
        json_rows = site_equipment.order_by("next_service_date", "serial_no").values(
            json=build_json_object(Equipment, DueEquipmentSerializer)
        )
        return queryset.filter(Exists(site_equipment)).annotate(
            due_equipment=ArraySubquery(json_rows)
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


class FindingsViewSet(JsonListMixin, RowSecurityViewSet[LatestFindings]):
    """Equipment that needs attention, most severe first."""

    queryset = get_unattended_findings().annotate(equipment_summary=EQUIPMENT_SUMMARY)
    serializer_class = FindingsSerializer
    filter_backends = [IndexedSearchFilter]
    search_fields = RELATED_EQUIPMENT_SEARCH_FIELDS
    ordering = ["sort_key"]
    roles_by_action = {"list": [Role.COORDINATOR]}


class DismissalViewSet(JsonListMixin, RowSecurityViewSet[Dismissal]):
    queryset = Dismissal.objects.annotate(equipment_summary=EQUIPMENT_SUMMARY)
    serializer_class = DismissalSerializer
    filter_backends = [IndexedSearchFilter]
    search_fields = RELATED_EQUIPMENT_SEARCH_FIELDS
    ordering = ["-created_at", "id"]
    roles_by_action = {"list": [Role.COORDINATOR], "create": [Role.COORDINATOR]}

    @extend_schema(
        request=DismissalCreateSerializer,
        responses={200: DismissalSerializer, 201: DismissalSerializer},
    )
    def create(self, request: Request) -> Response:
        body = parse_body(DismissalCreateSerializer, request)
        dismissal, is_created = dismiss_findings(coordinator=get_request_user(request), **body)
        serializer = DismissalSerializer(self.get_queryset().get(id=dismissal.id))
        return Response(serializer.data, status=201 if is_created else 200)
