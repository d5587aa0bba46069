from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Prefetch, Subquery
from django.db.models.functions import JSONObject
from rest_framework.mixins import ListModelMixin

from plenum.assignments.serializers import AssignmentSerializer
from plenum.core.roles import Role
from plenum.core.row_serializers import select_json_rows
from plenum.core.views import RowSecurityViewSet
from plenum.customers.serializers import ContactSerializer
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.queries.photos import MESSAGES_WITH_PHOTO_IDS
from plenum.trends.drift import DRIFT_REPORT_COUNT
from plenum.trends.series import LATEST_REPORTS

EQUIPMENT_REPORTS = LATEST_REPORTS.filter(equipment=OuterRef("equipment"))
LATEST_REPORT = Subquery(
    EQUIPMENT_REPORTS.values(
        report=JSONObject(
            id="id", submitted_at="submitted_at", parameters="parameters", checklist="checklist"
        )
    )[:1]
)
# Newest first.
PARAMETER_LISTS = ArraySubquery(EQUIPMENT_REPORTS.values("parameters")[:DRIFT_REPORT_COUNT])


class AssignmentViewSet(ListModelMixin, RowSecurityViewSet[Job]):
    queryset = (
        Job.objects.filter(status__in=OPEN_JOB_STATUSES)
        .select_related("parameter_template", "checklist_template", "source_query")
        .prefetch_related(Prefetch("source_query__messages", MESSAGES_WITH_PHOTO_IDS))
        .annotate(
            equipment_summary=EQUIPMENT_SUMMARY,
            contacts=select_json_rows(ContactSerializer, customer=OuterRef("customer")),
            latest_report=LATEST_REPORT,
            parameter_lists=PARAMETER_LISTS,
        )
    )
    serializer_class = AssignmentSerializer
    filter_backends = []
    ordering = ["scheduled_at", "id"]
    roles_by_action = {"list": [Role.SERVICE_ENGINEER]}
