from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.errors import ConflictError, InvalidInputError
from plenum.core.replays import require_same_values
from plenum.core.roles import Role
from plenum.core.transactions import acquire_shared_transaction_lock
from plenum.equipment.models import Equipment, EquipmentStatus
from plenum.jobs.announcements import announce_created_jobs
from plenum.jobs.models import OPEN_JOB_STATUSES, Job, JobStatus
from plenum.queries.models import Query

# Assignments share this lock and a change to a staff member holds it exclusively, so no job goes
# to an engineer whose deactivation is not yet committed. It precedes every row lock.
STAFF_LOCK_KEY = "staff"


def create_job(
    *,
    coordinator: User,
    id: UUID,
    equipment_id: UUID,
    type: str,
    scheduled_at: datetime,
    engineer_id: UUID | None,
    description: str,
    source_query_id: UUID | None = None,
    follow_up_report_id: UUID | None = None,
) -> tuple[Job, bool]:
    """Return the job and whether this call created it. A replay returns the stored job."""
    acquire_shared_transaction_lock(STAFF_LOCK_KEY)
    # The lock makes a concurrent replay wait until the first request has committed.
    equipment = lock_equipment(equipment_id)
    stored_job = Job.objects.filter(id=id).first()
    if stored_job is not None:
        require_same_values(
            stored_job,
            equipment_id=equipment_id,
            type=type,
            scheduled_at=scheduled_at,
            engineer_id=engineer_id,
            description=description,
        )
        return stored_job, False

    require_serviceable(equipment)
    if source_query_id:
        validate_source_query(equipment, source_query_id)
    if follow_up_report_id:
        validate_follow_up_report(equipment, follow_up_report_id)
    engineer = get_engineer(engineer_id) if engineer_id else None
    job, is_created = Job.objects.get_or_create(
        id=id,
        defaults={
            **build_related_fields(equipment, engineer),
            "type": type,
            "scheduled_at": scheduled_at,
            "description": description,
            "source_query_id": source_query_id,
            "follow_up_report_id": follow_up_report_id,
            "created_by": coordinator,
        },
    )
    if is_created:
        announce_created_jobs(jobs=[job])
    return job, is_created


def build_related_fields(equipment: Equipment, engineer: User | None) -> dict[str, Any]:
    """Return the fields that a new job takes from its equipment and its engineer."""
    return {
        "equipment": equipment,
        "customer_id": equipment.customer_id,
        "parameter_template_id": equipment.product.parameter_template_id,
        "checklist_template_id": equipment.product.checklist_template_id,
        "engineer": engineer,
        "engineer_name": engineer.name if engineer else "",
    }


def validate_source_query(equipment: Equipment, query_id: UUID) -> None:
    # The lock stops the author from deleting the query before the job is committed.
    query = Query.objects.select_for_update(no_key=True).filter(id=query_id).first()
    if query is None or query.equipment_id != equipment.id:
        raise InvalidInputError(
            "unrelated_query",
            "The query was deleted, or isn't about this unit.",
            field="sourceQueryId",
        )
    open_job = equipment.jobs.filter(status__in=OPEN_JOB_STATUSES, source_query=query_id).first()
    if open_job:
        raise ConflictError("job_exists", f"Job {open_job.number} is already open for this query.")


def validate_follow_up_report(equipment: Equipment, report_id: UUID) -> None:
    if not equipment.jobs.filter(status=JobStatus.SUBMITTED, report__id=report_id).exists():
        raise InvalidInputError(
            "unrelated_report",
            "A follow-up job must be for the same unit as its report.",
            field="followUpReportId",
        )
    open_jobs = equipment.jobs.filter(status__in=OPEN_JOB_STATUSES)
    open_job = open_jobs.filter(follow_up_report=report_id).first()
    if open_job:
        raise ConflictError("job_exists", f"Job {open_job.number} already follows up this report.")


def set_job_status(job: Job, status: JobStatus, *, changed_fields: Sequence[str] = ()) -> None:
    """Save status, together with the changed_fields that the caller has set on job."""
    job.status = status
    job.closed_at = None if status in OPEN_JOB_STATUSES else timezone.now()
    save_job(job, ["status", "closed_at", *changed_fields])


def save_job(job: Job, changed_fields: Sequence[str]) -> None:
    """Save changed_fields as the next version. The caller locks job."""
    job.version += 1
    job.save(update_fields=[*changed_fields, "version"])


def get_engineer(engineer_id: UUID) -> User:
    """Return the active engineer with engineer_id. The caller holds STAFF_LOCK_KEY."""
    engineers = User.objects.filter(role=Role.SERVICE_ENGINEER, is_active=True)
    engineer = engineers.filter(id=engineer_id).first()
    if engineer is None:
        raise InvalidInputError(
            "unknown_engineer", "Choose an active service engineer.", field="engineerId"
        )
    return engineer


def lock_equipment(equipment_id: UUID) -> Equipment:
    equipment = Equipment.objects.select_for_update(no_key=True).filter(id=equipment_id).first()
    if equipment is None:
        raise InvalidInputError("unknown_equipment", "Choose a unit.", field="equipmentId")
    return equipment


def require_serviceable(equipment: Equipment) -> None:
    if equipment.status == EquipmentStatus.DECOMMISSIONED:
        raise InvalidInputError(
            "equipment_decommissioned",
            "This unit is decommissioned and takes no new jobs.",
            field="equipmentId",
        )
