"""Equipment that needs attention: its findings and their dismissal."""

from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from plenum.accounts.audiences import IS_COORDINATOR, find_active_users
from plenum.accounts.models import User
from plenum.core.errors import ConflictError
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event
from plenum.core.replays import require_same_values
from plenum.equipment.models import EquipmentStatus
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.planning.models import Dismissal, FlaggedReading, LatestFindings
from plenum.planning.policies import DISMISSAL_COLUMNS, REPORT_COLUMNS
from plenum.reports.models import ChecklistResult, ParameterReading
from plenum.trends.drift import DRIFT_REPORT_COUNT, find_drifts
from plenum.trends.series import LATEST_REPORTS


def get_unattended_findings() -> QuerySet[LatestFindings]:
    """Return the pending findings of serviceable equipment that has no open job."""
    open_jobs = Job.objects.filter(equipment=OuterRef("equipment"), status__in=OPEN_JOB_STATUSES)
    return LatestFindings.objects.filter(~Exists(open_jobs), is_pending=True).exclude(
        equipment__status=EquipmentStatus.DECOMMISSIONED
    )


def update_latest_findings(*, equipment_id: UUID) -> None:
    """Derive the findings from the latest reports, whichever of them arrived last.

    The caller locks the equipment, which must have a submitted report.
    """
    history = LATEST_REPORTS.filter(equipment=equipment_id)
    reports = list(history.only("submitted_at", "parameters", "checklist")[:DRIFT_REPORT_COUNT])
    latest_report = reports[0]
    findings = LatestFindings(
        equipment_id=equipment_id,
        report=latest_report,
        reported_at=latest_report.submitted_at,
        failed_items=[
            entry for entry in latest_report.checklist if entry["result"] == ChecklistResult.FAILED
        ],
        flagged_readings=find_flagged_readings([report.parameters for report in reversed(reports)]),
    )
    LatestFindings.objects.bulk_create(
        [findings], update_conflicts=True, unique_fields=["equipment"], update_fields=REPORT_COLUMNS
    )


def find_flagged_readings(parameter_lists: list[list[ParameterReading]]) -> list[FlaggedReading]:
    """Return the out-of-range and drifting readings in the last of parameter_lists."""
    direction_by_key = {drift["key"]: drift["direction"] for drift in find_drifts(parameter_lists)}
    return [
        FlaggedReading(**reading, drift=direction_by_key.get(reading["key"]))
        for reading in parameter_lists[-1]
        if reading["out_of_range"] or reading["key"] in direction_by_key
    ]


def dismiss_findings(
    *,
    coordinator: User,
    id: UUID,
    equipment_id: UUID,
    report_id: UUID | None,
    down_since: datetime | None,
    note: str,
) -> tuple[Dismissal, bool]:
    """Return the dismissal and whether this call created it. A replay returns the stored one.

    report_id and down_since identify the findings that the coordinator saw.
    """
    # The lock makes a concurrent replay wait until the first request has committed.
    findings = LatestFindings.objects.select_for_update().filter(equipment=equipment_id).first()
    stored_dismissal = Dismissal.objects.filter(id=id).first()
    if stored_dismissal is not None:
        require_same_values(stored_dismissal, equipment_id=equipment_id, note=note)
        return stored_dismissal, False

    if findings is None or not findings.is_pending:
        raise ConflictError(
            "nothing_to_dismiss", "This unit was already dismissed, or no longer needs attention."
        )
    if (findings.report_id, findings.down_since) != (report_id, down_since):
        raise ConflictError(
            "findings_changed", "This unit has new findings. Close this and read them first."
        )

    findings.dismissed_report_id = report_id
    findings.dismissed_down_since = down_since
    findings.save(update_fields=DISMISSAL_COLUMNS)
    with assume_system_role():
        publish_event(find_active_users(IS_COORDINATOR), Topic.EQUIPMENT, equipment_id)
    return Dismissal.objects.get_or_create(
        id=id,
        defaults={
            "equipment_id": equipment_id,
            "down_since": down_since,
            "report_id": report_id,
            "reported_at": findings.reported_at,
            "failed_items": findings.failed_items,
            "flagged_readings": findings.flagged_readings,
            "note": note,
            "author": coordinator,
            "author_name": coordinator.name,
        },
    )
