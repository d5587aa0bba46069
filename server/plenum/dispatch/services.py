"""Job transitions that a coordinator makes.

`version` is the Job.version that the coordinator saw; None skips the check. A request for the
state that the job already has is a replay, and succeeds whatever its version.
"""

from datetime import datetime
from uuid import UUID

from plenum.core.errors import ConflictError
from plenum.core.transactions import acquire_shared_transaction_lock
from plenum.jobs.announcements import announce_job_change, announce_unassignment, format_schedule
from plenum.jobs.models import Job, JobStatus
from plenum.jobs.services import (
    STAFF_LOCK_KEY,
    get_engineer,
    lock_equipment,
    require_serviceable,
    save_job,
    set_job_status,
)
from plenum.notifications.models import NotificationKind
from plenum.reports.drafts import discard_job_draft


def assign_job(*, job: Job, engineer_id: UUID | None, version: int | None = None) -> None:
    """Assign job to an engineer, or to nobody. Assigning a cancelled job reopens it."""
    acquire_shared_transaction_lock(STAFF_LOCK_KEY)
    require_serviceable(lock_equipment(job.equipment_id))
    job = lock_unsubmitted_job(job.id)
    if job.engineer_id == engineer_id and job.status != JobStatus.CANCELLED:
        return
    require_version(job, version)
    former_engineer = job.engineer
    job.engineer = get_engineer(engineer_id) if engineer_id else None
    job.engineer_name = job.engineer.name if job.engineer else ""
    set_job_status(job, JobStatus.ASSIGNED, changed_fields=["engineer", "engineer_name"])
    discard_job_draft(job)
    announce_job_change(job=job, kind=NotificationKind.JOB_ASSIGNED)
    if former_engineer is not None and former_engineer != job.engineer:
        announce_unassignment(job=job, former_engineer=former_engineer)


def reschedule_job(*, job: Job, scheduled_at: datetime, version: int | None = None) -> None:
    """Move job to scheduled_at. Its status and draft are kept."""
    job = lock_unsubmitted_job(job.id)
    if job.status == JobStatus.CANCELLED:
        raise ConflictError("job_cancelled", "This job was cancelled. Reopen it to reschedule it.")
    if job.scheduled_at == scheduled_at:
        return
    require_version(job, version)
    job.scheduled_at = scheduled_at
    save_job(job, ["scheduled_at"])
    announce_job_change(job=job, kind=NotificationKind.JOB_RESCHEDULED)


def cancel_job(*, job: Job, version: int | None = None) -> None:
    job = lock_unsubmitted_job(job.id)
    if job.status == JobStatus.CANCELLED:
        return
    require_version(job, version)
    set_job_status(job, JobStatus.CANCELLED)
    discard_job_draft(job)
    announce_job_change(job=job, kind=NotificationKind.JOB_CANCELLED)


def lock_unsubmitted_job(job_id: UUID) -> Job:
    jobs = Job.objects.select_for_update(no_key=True).exclude(status=JobStatus.SUBMITTED)
    job = jobs.filter(id=job_id).first()
    if job is None:
        raise ConflictError("job_submitted", "This job's report has already been submitted.")
    return job


def require_version(job: Job, version: int | None) -> None:
    if version is not None and version != job.version:
        raise ConflictError(
            "job_changed",
            f"Someone has just changed this job. It is now {describe_job_state(job)}."
            " Your change wasn't saved.",
        )


def describe_job_state(job: Job) -> str:
    if job.status == JobStatus.CANCELLED:
        return "cancelled"
    if job.status == JobStatus.IN_PROGRESS:
        return f"in progress with {job.engineer_name}"
    assignment = f"assigned to {job.engineer_name}" if job.engineer_id else "unassigned"
    return f"{assignment}, for {format_schedule(job.scheduled_at)}"
