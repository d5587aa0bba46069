from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.dispatch import services
from plenum.dispatch.filters import JobFilter
from plenum.dispatch.serializers import JobAssignSerializer, JobCreateSerializer, JobSerializer
from plenum.equipment.serializers import EQUIPMENT_SUMMARY_RELATIONS
from plenum.jobs.models import Job
from plenum.jobs.services import create_job


class JobViewSet(ListModelMixin, RetrieveModelMixin, RowSecurityViewSet[Job]):
    queryset = Job.objects.select_related(*EQUIPMENT_SUMMARY_RELATIONS)
    serializer_class = JobSerializer
    filterset_class = JobFilter
    ordering = ["-scheduled_at", "id"]
    roles_by_action = {
        "list": SERVICE_ROLES,
        "retrieve": SERVICE_ROLES,
        "create": [Role.COORDINATOR],
        "assign_job": [Role.COORDINATOR],
        "cancel_job": [Role.COORDINATOR],
    }

    @extend_schema(request=JobCreateSerializer, responses={201: JobSerializer})
    def create(self, request: Request) -> Response:
        body = parse_body(JobCreateSerializer, request)
        job = create_job(coordinator=get_request_user(request), **body)
        return Response(JobSerializer(job).data, status=201)

    @extend_schema(request=JobAssignSerializer)
    @action(detail=True, methods=["post"], url_path="assign")
    def assign_job(self, request: Request, pk: UUID) -> Response:
        services.assign_job(job=self.get_object(), **parse_body(JobAssignSerializer, request))
        return Response(JobSerializer(self.get_object()).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_job(self, request: Request, pk: UUID) -> Response:
        services.cancel_job(job=self.get_object())
        return Response(JobSerializer(self.get_object()).data)
