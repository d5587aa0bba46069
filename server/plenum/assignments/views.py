from django.db.models import Field, Func
from rest_framework.mixins import ListModelMixin

from plenum.assignments.serializers import AssignmentSerializer, ComplaintSerializer
from plenum.core.json_rows import select_json_row
from plenum.core.roles import Role
from plenum.core.subqueries import OUTER_KEY, CachedArraySubquery, CachedSubquery, JsonObject
from plenum.core.views import RowSecurityViewSet
from plenum.customers.serializers import select_contacts
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.queries.models import Query
from plenum.queries.serializers import MESSAGE_ROWS
from plenum.trends.drift import DRIFT_REPORT_COUNT
from plenum.trends.series import LATEST_REPORTS

EQUIPMENT_REPORTS = LATEST_REPORTS.filter(equipment=OUTER_KEY)
LATEST_REPORT = CachedSubquery(
    EQUIPMENT_REPORTS.values(
        report=JsonObject(
            id="id", submitted_at="submitted_at", parameters="parameters", checklist="checklist"
        )
    )[:1],
    outer_key="equipment",
)
# psycopg decodes json, but leaves jsonb to a JSONField.
JSON_PARAMETERS = Func("parameters", function="to_json", output_field=Field())
# Newest first.
PARAMETER_LISTS = CachedArraySubquery(
    EQUIPMENT_REPORTS.values(json=JSON_PARAMETERS)[:DRIFT_REPORT_COUNT], outer_key="equipment"
)
COMPLAINT = select_json_row(
    Query.objects.annotate(message_rows=MESSAGE_ROWS), ComplaintSerializer, outer_key="source_query"
)


class AssignmentViewSet(ListModelMixin, RowSecurityViewSet[Job]):
    queryset = (
        Job.objects.filter(status__in=OPEN_JOB_STATUSES)
        .select_related("parameter_template", "checklist_template")
        .annotate(
            equipment_summary=EQUIPMENT_SUMMARY,
            contacts=select_contacts(outer_key="customer"),
            latest_report=LATEST_REPORT,
            parameter_lists=PARAMETER_LISTS,
            complaint=COMPLAINT,
        )
    )
    serializer_class = AssignmentSerializer
    filter_backends = []
    ordering = ["scheduled_at", "id"]
    roles_by_action = {"list": [Role.SERVICE_ENGINEER]}
