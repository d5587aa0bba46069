from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Prefetch
from django.db.models.functions import JSONObject
from rest_framework.mixins import ListModelMixin

from plenum.assignments.serializers import AssignmentSerializer
from plenum.core.roles import Role
from plenum.core.views import RowSecurityViewSet
from plenum.equipment.serializers import EQUIPMENT_SUMMARY_RELATIONS
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.queries.photos import MESSAGES_WITH_PHOTO_IDS
from plenum.trends.drift import DRIFT_REPORT_COUNT
from plenum.trends.series import LATEST_REPORTS

# Newest first.
PREVIOUS_REPORTS = ArraySubquery(
    LATEST_REPORTS.filter(equipment=OuterRef("equipment")).values(
        report=JSONObject(
            id="id", submitted_at="submitted_at", parameters="parameters", checklist="checklist"
        )
    )[:DRIFT_REPORT_COUNT]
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
        .annotate(previous_reports=PREVIOUS_REPORTS)
    )
    serializer_class = AssignmentSerializer
    filter_backends = []
    ordering = ["scheduled_at", "id"]
    roles_by_action = {"list": [Role.SERVICE_ENGINEER]}
