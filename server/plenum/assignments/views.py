from django.db.models import OuterRef, Prefetch, Subquery
from django.db.models.functions import JSONObject
from rest_framework.mixins import ListModelMixin

from plenum.assignments.serializers import AssignmentSerializer
from plenum.core.roles import Role
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.serializers import EQUIPMENT_SUMMARY_RELATIONS
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.queries.photos import MESSAGES_WITH_PHOTO_IDS
from plenum.reports.models import ReportStatus, ServiceReport

PREVIOUS_REPORT = Subquery(
    ServiceReport.objects.filter(equipment=OuterRef("equipment"), status=ReportStatus.SUBMITTED)
    .order_by("-submitted_at")
    .values(
        report=JSONObject(
            id="id", submitted_at="submitted_at", parameters="parameters", checklist="checklist"
        )
    )[:1]
)


class AssignmentViewSet(ListModelMixin, RowSecurityViewSet[Job]):
    queryset = (
        Job.objects.filter(status__in=OPEN_JOB_STATUSES)
        .select_related(
            "parameter_template", "checklist_template", "source_query", *EQUIPMENT_SUMMARY_RELATIONS
        )
        .prefetch_related(
            "equipment__customer__contacts",
            Prefetch("source_query__messages", MESSAGES_WITH_PHOTO_IDS),
        )
        .annotate(previous_report=PREVIOUS_REPORT)
    )
    serializer_class = AssignmentSerializer
    filter_backends = []
    ordering = ["scheduled_at", "id"]
    roles_by_action = {"list": [Role.SERVICE_ENGINEER]}
