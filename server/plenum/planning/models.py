from django.db import models
from django.db.models.expressions import RawSQL

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.equipment.models import Equipment
from plenum.planning import policies
from plenum.reports.models import ParameterReading, ServiceReport

# The equipment is down, or its report found something, and no dismissal covers that event.
IS_PENDING_SQL = (
    "(down_since IS NOT NULL AND down_since IS DISTINCT FROM dismissed_down_since)"
    " OR ((failed_items <> '[]' OR flagged_readings <> '[]')"
    " AND report_id IS DISTINCT FROM dismissed_report_id)"
)

# Down, failed, out of range, then drifting; oldest first in each. The id makes the key unique.
SORT_KEY_SQL = (
    "CASE WHEN down_since IS NOT NULL THEN '0' WHEN failed_items <> '[]' THEN '1'"
    """ WHEN flagged_readings @> '[{"out_of_range": true}]' THEN '2' ELSE '3' END"""
    " || extract(epoch FROM COALESCE(down_since, reported_at) AT TIME ZONE 'UTC')::bigint::text"
    " || equipment_id::text"
)


class FlaggedReading(ParameterReading):
    """A reading that is out of range, drifting, or both."""

    drift: str | None


class Findings(models.Model):
    # Null unless the equipment is down.
    down_since = models.DateTimeField(null=True)
    # The latest report; null for equipment that went down before its first one.
    report = models.ForeignKey(ServiceReport, models.PROTECT, null=True, related_name="+")
    reported_at = models.DateTimeField(null=True)
    # Lists of ChecklistEntry and FlaggedReading from that report.
    failed_items = models.JSONField(default=list)
    flagged_readings = models.JSONField(default=list)

    class Meta:
        abstract = True


class LatestFindings(Findings):
    """Submission writes the report's fields; a trigger on equipment writes `down_since`."""

    equipment = models.OneToOneField(Equipment, models.CASCADE, primary_key=True, related_name="+")
    # The values of `report_id` and `down_since` at the last dismissal.
    dismissed_report_id = models.UUIDField(null=True)
    dismissed_down_since = models.DateTimeField(null=True)
    is_pending = models.GeneratedField(
        expression=RawSQL(IS_PENDING_SQL, []), output_field=models.BooleanField(), db_persist=True
    )
    sort_key = models.GeneratedField(
        expression=RawSQL(SORT_KEY_SQL, []), output_field=models.TextField(), db_persist=True
    )

    class Meta:
        indexes = [
            models.Index(
                fields=["sort_key"], condition=models.Q(is_pending=True), name="findings_pending"
            )
        ]
        constraints = policies.LATEST_FINDINGS_POLICIES

    def __str__(self) -> str:
        return f"Findings of equipment {self.equipment_id}"


class Dismissal(BaseModel, Findings):
    """A coordinator's decision to create no job, with a copy of the findings. Append-only."""

    equipment = models.ForeignKey(Equipment, models.PROTECT, related_name="+")
    note = models.CharField(max_length=500)
    author = models.ForeignKey(User, models.PROTECT, related_name="+")
    author_name = models.CharField(max_length=120)

    class Meta:
        indexes = [models.Index(fields=["created_at"])]
        constraints = policies.DISMISSAL_POLICIES
