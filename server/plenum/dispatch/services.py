"""Job transitions that a coordinator makes. They also delete the job's draft report."""

from uuid import UUID

from plenum.core.errors import ConflictError
from plenum.jobs.models import Job, JobStatus
from plenum.jobs.services import get_engineer, lock_serviceable_equipment, set_job_status
from plenum.reports.drafts import discard_job_draft


def assign_job(*, job: Job, engineer_id: UUID | None) -> None:
    """Assign job to an engineer, or to nobody. Assigning a cancelled job reopens it."""
    lock_serviceable_equipment(job.equipment_id)
    job = lock_unsubmitted_job(job.id)
    if job.engineer_id == engineer_id and job.status != JobStatus.CANCELLED:
        return
    job.engineer = get_engineer(engineer_id) if engineer_id else None
    job.engineer_name = job.engineer.name if job.engineer else ""
    job.status = JobStatus.ASSIGNED
    job.save(update_fields=["engineer", "engineer_name", "status"])
    discard_job_draft(job)


def cancel_job(*, job: Job) -> None:
    job = lock_unsubmitted_job(job.id)
    if job.status == JobStatus.CANCELLED:
        return
    set_job_status(job, JobStatus.CANCELLED)
    discard_job_draft(job)


def lock_unsubmitted_job(job_id: UUID) -> Job:
    jobs = Job.objects.select_for_update(no_key=True).exclude(status=JobStatus.SUBMITTED)
    job = jobs.filter(id=job_id).first()
    if job is None:
        raise ConflictError("job_submitted", "This job's report has already been submitted.")
    return job
