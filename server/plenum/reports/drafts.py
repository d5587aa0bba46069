"""The server's draft marks a job as started and holds its uploads until submission.

Every operation locks rows in the order equipment, job, report, which prevents deadlocks.
"""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from plenum.accounts.models import User
from plenum.attachments.models import AttachmentKind
from plenum.attachments.services import delete_attachments
from plenum.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from plenum.core.identity import assume_system_role
from plenum.core.lookup import find_visible_object, get_visible_object
from plenum.jobs.announcements import announce_job_change
from plenum.jobs.models import Job, JobStatus
from plenum.jobs.services import set_job_status
from plenum.reports.models import MAX_ATTACHMENTS_PER_REPORT, ReportStatus, ServiceReport

REASSIGNMENT_HINT = "Ask your coordinator to assign it back to you, then retry."


def start_draft(
    *,
    engineer: User,
    id: UUID,
    job_id: UUID,
    started_at: datetime,
    lat: float | None,
    lng: float | None,
    retained_attachment_ids: list[UUID] | None = None,
) -> tuple[ServiceReport, bool]:
    """Return the report and whether this call created it. A replay returns the stored report."""
    job = lock_open_job(job_id)
    stored_report = find_visible_object(ServiceReport.objects.filter(engineer=engineer), id)
    if stored_report is not None:
        if stored_report.job_id != job_id:
            raise ConflictError("id_in_use", "This report belongs to another job.", field="id")
        if stored_report.status == ReportStatus.DRAFT:
            refresh_draft(stored_report, lat, lng, retained_attachment_ids)
        return stored_report, False
    if job is None:
        raise build_closed_job_error(job_id)

    # A job has one report. An earlier draft comes from a reinstalled app or a second phone.
    discard_job_draft(job)
    report = create_draft(job, engineer, id=id, started_at=started_at, lat=lat, lng=lng)
    set_job_status(job, JobStatus.IN_PROGRESS)
    announce_job_change(job=job)
    return report, True


def create_draft(
    job: Job,
    engineer: User,
    *,
    id: UUID,
    started_at: datetime,
    lat: float | None,
    lng: float | None,
) -> ServiceReport:
    return ServiceReport.objects.create(
        id=id,
        job=job,
        number=job.number,
        job_type=job.type,
        equipment_id=job.equipment_id,
        customer_id=job.customer_id,
        engineer=engineer,
        engineer_name=engineer.name,
        started_at=clamp_device_time(started_at, job),
        lat=lat,
        lng=lng,
    )


def clamp_device_time(device_time: datetime, job: Job) -> datetime:
    """The phone's clock is not trusted beyond the period in which job has existed."""
    return min(max(device_time, job.created_at), timezone.now())


def refresh_draft(
    draft: ServiceReport,
    lat: float | None,
    lng: float | None,
    retained_attachment_ids: list[UUID] | None,
) -> None:
    """Store a location fix that arrived late, and delete uploads that the phone has removed."""
    if draft.lat is None and lat is not None:
        draft.lat, draft.lng = lat, lng
        draft.save(update_fields=["lat", "lng"])
    if retained_attachment_ids is not None:
        delete_attachments(draft.get_attachments().exclude(id__in=retained_attachment_ids))


def delete_draft(*, report_id: UUID) -> None:
    """Delete the caller's draft and reset its job. A missing report is a replay and succeeds."""
    report = find_visible_object(ServiceReport.objects.all(), report_id)
    if report is None:
        return
    job = lock_open_job(report.job_id)
    # Read again: a concurrent request may have submitted the report while this one waited.
    require_draft_status(ServiceReport.objects.filter(id=report_id).first() or report)
    if job is not None and lock_draft(report_id) is not None:
        discard_job_draft(job)
        set_job_status(job, JobStatus.ASSIGNED)
        announce_job_change(job=job)


def discard_job_draft(job: Job) -> None:
    """Delete the draft of job, whoever owns it, with its uploads. The caller locks job."""
    with assume_system_role():
        drafts = ServiceReport.objects.filter(job=job, status=ReportStatus.DRAFT)
        for draft in drafts.select_for_update():
            delete_attachments(draft.get_attachments())
            draft.delete()


def validate_draft_upload(*, report_id: UUID, kind: str) -> None:
    """Lock the draft and raise unless it accepts another attachment of this kind."""
    report = lock_draft(report_id) or get_report(report_id)
    require_draft_status(report)
    attachments = report.get_attachments()
    if kind == AttachmentKind.SIGNATURE:
        delete_attachments(attachments.filter(kind=AttachmentKind.SIGNATURE))
    elif attachments.exclude(kind=AttachmentKind.SIGNATURE).count() >= MAX_ATTACHMENTS_PER_REPORT:
        raise InvalidInputError(
            "too_many_attachments",
            f"A report can hold up to {MAX_ATTACHMENTS_PER_REPORT} photos and documents.",
            field="file",
        )


def get_report(report_id: UUID) -> ServiceReport:
    report = find_visible_object(ServiceReport.objects.all(), report_id)
    if report is None:
        raise NotFoundError(
            "draft_deleted", f"This job was cancelled or reassigned. {REASSIGNMENT_HINT}"
        )
    return report


def require_draft_status(report: ServiceReport) -> None:
    if report.status != ReportStatus.DRAFT:
        raise ConflictError("report_locked", "This report is submitted and can't be changed.")


def lock_open_job(job_id: UUID) -> Job | None:
    """Lock the job. The UPDATE policy matches only the calling engineer's open jobs."""
    return (
        Job.objects.select_related("parameter_template", "checklist_template")
        .select_for_update(of=["self"], no_key=True)
        .filter(id=job_id)
        .first()
    )


def lock_draft(report_id: UUID) -> ServiceReport | None:
    """Lock the report. The UPDATE policy matches only the calling engineer's drafts."""
    return ServiceReport.objects.select_for_update().filter(id=report_id).first()


def build_closed_job_error(job_id: UUID) -> ConflictError | ForbiddenError:
    try:
        job = get_visible_object(Job.objects.all(), job_id)
    except ForbiddenError:
        return ForbiddenError(
            "job_reassigned", f"This job is no longer assigned to you. {REASSIGNMENT_HINT}"
        )
    if job.status == JobStatus.CANCELLED:
        return ConflictError("job_cancelled", f"This job was cancelled. {REASSIGNMENT_HINT}")
    return ConflictError("job_submitted", "Another report was already submitted for this job.")
