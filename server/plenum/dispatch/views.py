from uuid import UUID

from django.db.models import Func, IntegerField, OuterRef, QuerySet, Subquery
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.accounts.models import User
from plenum.core.filters import ParameterFilterBackend
from plenum.core.json_rows import JsonListMixin
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.serializers import parse_body, parse_parameters
from plenum.core.views import RowSecurityViewSet
from plenum.dispatch import services
from plenum.dispatch.filters import JobFilter, JobSearchFilter
from plenum.dispatch.request_serializers import (
    EngineerParametersSerializer,
    JobAssignSerializer,
    JobChangeSerializer,
    JobCreateSerializer,
    JobRescheduleSerializer,
)
from plenum.dispatch.serializers import (
    EngineerSerializer,
    JobGroupCountSerializer,
    JobListItemSerializer,
    JobSerializer,
)
from plenum.equipment.conditions import SERVICE_SEARCH_FIELDS
from plenum.equipment.models import Equipment
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.jobs.conditions import (
    OPEN_JOB_GROUPS,
    build_scheduled_day_condition,
    count_jobs_by_group,
)
from plenum.jobs.models import OPEN_JOB_STATUSES, Job, JobStatus
from plenum.jobs.services import create_job
from plenum.reports.models import ReportStatus, ServiceReport

# Each is null if a policy hides its row from the caller.
DETAIL_ANNOTATIONS = {
    "submitted_report_id": Subquery(
        ServiceReport.objects.filter(job=OuterRef("pk"), status=ReportStatus.SUBMITTED).values("id")
    ),
    "engineer_mobile": Subquery(User.objects.filter(id=OuterRef("engineer")).values("mobile")),
}


class JobViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Job]):
    queryset = Job.objects.annotate(equipment_summary=EQUIPMENT_SUMMARY)
    filter_backends = [ParameterFilterBackend, JobSearchFilter]
    search_fields = SERVICE_SEARCH_FIELDS
    filterset_class = JobFilter
    roles_by_action = {
        "list": SERVICE_ROLES,
        "retrieve": SERVICE_ROLES,
        "count_by_group": [Role.COORDINATOR],
        "create": [Role.COORDINATOR],
        "assign_job": [Role.COORDINATOR],
        "reschedule_job": [Role.COORDINATOR],
        "cancel_job": [Role.COORDINATOR],
    }

    @property
    def ordering(self) -> list[str]:
        is_open_group = self.request.query_params.get("group") in OPEN_JOB_GROUPS
        return ["scheduled_at" if is_open_group else "-scheduled_at", "number"]

    def get_queryset(self) -> QuerySet[Job]:
        jobs = super().get_queryset()
        if getattr(self.request.user, "role", None) == Role.SERVICE_ENGINEER:
            # A cancelled job gives no access to its equipment, which the response requires.
            jobs = jobs.filter(equipment__in=Equipment.objects.all())
        return jobs if self.action == "list" else jobs.annotate(**DETAIL_ANNOTATIONS)

    def get_serializer_class(self) -> type[JobListItemSerializer]:
        return JobListItemSerializer if self.action == "list" else JobSerializer

    @extend_schema(responses=JobGroupCountSerializer(many=True))
    @action(detail=False, url_path="group-counts", pagination_class=None)
    def count_by_group(self, request: Request) -> Response:
        """Count open jobs and jobs closed in the last 30 days."""
        counts = count_jobs_by_group(self.filter_queryset(Job.objects.all()))
        return Response(JobGroupCountSerializer(counts, many=True).data)

    @extend_schema(request=JobCreateSerializer, responses={200: JobSerializer, 201: JobSerializer})
    def create(self, request: Request) -> Response:
        body = parse_body(JobCreateSerializer, request)
        job, is_created = create_job(coordinator=get_request_user(request), **body)
        serializer = JobSerializer(self.get_queryset().get(id=job.id))
        return Response(serializer.data, status=201 if is_created else 200)

    @extend_schema(request=JobAssignSerializer)
    @action(detail=True, methods=["post"], url_path="assign")
    def assign_job(self, request: Request, pk: UUID) -> Response:
        services.assign_job(job=self.get_object(), **parse_body(JobAssignSerializer, request))
        return self.retrieve(request)

    @extend_schema(request=JobRescheduleSerializer)
    @action(detail=True, methods=["post"], url_path="reschedule")
    def reschedule_job(self, request: Request, pk: UUID) -> Response:
        body = parse_body(JobRescheduleSerializer, request)
        services.reschedule_job(job=self.get_object(), **body)
        return self.retrieve(request)

    @extend_schema(request=JobChangeSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_job(self, request: Request, pk: UUID) -> Response:
        services.cancel_job(job=self.get_object(), **parse_body(JobChangeSerializer, request))
        return self.retrieve(request)


@extend_schema(parameters=[EngineerParametersSerializer])
class EngineerViewSet(ListModelMixin, RowSecurityViewSet[User]):
    queryset = User.objects.filter(role=Role.SERVICE_ENGINEER, is_active=True)
    serializer_class = EngineerSerializer
    search_fields = ["name"]
    ordering = ["name", "id"]
    roles_by_action = {"list": [Role.COORDINATOR]}

    def get_queryset(self) -> QuerySet[User]:
        parameters = parse_parameters(EngineerParametersSerializer, self.request)
        jobs = Job.objects.filter(engineer=OuterRef("pk"))
        if day := parameters.get("day"):
            jobs = jobs.filter(
                build_scheduled_day_condition(day),
                status__in=[*OPEN_JOB_STATUSES, JobStatus.SUBMITTED],
            )
        else:
            jobs = jobs.filter(status__in=OPEN_JOB_STATUSES)
        job_count = jobs.values(count=Func("id", function="COUNT", output_field=IntegerField()))
        return super().get_queryset().annotate(job_count=Subquery(job_count))
