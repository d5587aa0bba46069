from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import ModelSerializer

from plenum.accounts.authentication import get_request_user
from plenum.core.json_rows import JsonListMixin
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.search import INDEXED_FILTER_BACKENDS
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.conditions import SERVICE_SEARCH_FIELDS
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.reports.annotations import FINDING_COUNTS
from plenum.reports.drafts import delete_draft, start_draft
from plenum.reports.filters import ReportFilter
from plenum.reports.models import ReportStatus, ServiceReport
from plenum.reports.request_serializers import ReportStartSerializer
from plenum.reports.serializers import (
    ReportStateSerializer,
    ReportSummarySerializer,
    ServiceReportSerializer,
)


class ReportViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[ServiceReport]):
    queryset = ServiceReport.objects.annotate(equipment_summary=EQUIPMENT_SUMMARY)
    filter_backends = INDEXED_FILTER_BACKENDS
    search_fields = SERVICE_SEARCH_FIELDS
    filterset_class = ReportFilter
    ordering = ["-submitted_at", "id"]
    roles_by_action = {
        "list": SERVICE_ROLES,
        "retrieve": SERVICE_ROLES,
        "create": [Role.SERVICE_ENGINEER],
        "destroy": [Role.SERVICE_ENGINEER],
    }

    def get_queryset(self) -> QuerySet[ServiceReport]:
        reports = super().get_queryset()
        if self.action == "list":
            return reports.filter(status=ReportStatus.SUBMITTED).annotate(**FINDING_COUNTS)
        return reports

    def get_serializer_class(self) -> type[ModelSerializer[ServiceReport]]:
        return ReportSummarySerializer if self.action == "list" else ServiceReportSerializer

    @extend_schema(
        request=ReportStartSerializer,
        responses={200: ReportStateSerializer, 201: ReportStateSerializer},
    )
    def create(self, request: Request) -> Response:
        body = parse_body(ReportStartSerializer, request)
        report, is_created = start_draft(engineer=get_request_user(request), **body)
        return Response(ReportStateSerializer(report).data, status=201 if is_created else 200)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_draft(report_id=pk)
        return Response(status=204)
