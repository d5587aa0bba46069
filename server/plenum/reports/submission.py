from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, AttachmentKind
from plenum.attachments.services import delete_attachments
from plenum.core.errors import ErrorDetail, ForbiddenError, InvalidFieldsError
from plenum.equipment.hours import get_minimum_hours, record_reading
from plenum.equipment.models import Equipment, EquipmentStatus, HoursReading, ReadingSource
from plenum.equipment.service_dates import calculate_next_service_date
from plenum.jobs.models import Job, JobStatus, JobType
from plenum.jobs.services import set_job_status
from plenum.reports.announcements import announce_submission
from plenum.reports.drafts import (
    build_closed_job_error,
    clamp_device_time,
    get_report,
    lock_draft,
    lock_open_job,
)
from plenum.reports.models import ChecklistEntry, ParameterReading, ReportStatus, ServiceReport
from plenum.reports.validation import ChecklistInput, is_out_of_range, validate_report


@dataclass(frozen=True)
class Submission:
    """The content of a report. `parameters` and `checklist` are keyed by template item key."""

    parameters: dict[str, float | None]
    checklist: dict[str, ChecklistInput]
    work_done: str
    parts_replaced: str
    running_hours: Decimal
    customer_rep_name: str
    signature_file_id: UUID | None
    # Caption by attachment id.
    attachments: dict[UUID, str]
    submitted_at: datetime
    equipment_status: str | None
    is_corrected_after_signing: bool


def submit_report(*, engineer: User, report_id: UUID, submission: Submission) -> bool:
    """Validate and lock the report, then update its equipment and job.

    Return False for a replay, which changes nothing.
    """
    report = get_report(report_id)
    if report.engineer_id != engineer.id:
        raise ForbiddenError
    equipment = (
        Equipment.objects.select_related("customer", "product")
        .select_for_update(of=["self"], no_key=True)
        .filter(id=report.equipment_id)
        .first()
    )
    job = lock_open_job(report.job_id)
    draft = lock_draft(report_id)
    if equipment is None or job is None or draft is None:
        # Read again: a concurrent request may have submitted the report while this one waited.
        if get_report(report_id).status == ReportStatus.SUBMITTED:
            return False
        raise build_closed_job_error(report.job_id)

    submitted_at = clamp_device_time(submission.submitted_at, job)
    uploads = list(draft.get_attachments())
    errors = validate_references(job, submission, uploads) + validate_report(
        parameter_items=job.parameter_template.items,
        checklist_items=job.checklist_template.items,
        minimum_hours=get_minimum_hours(equipment, submitted_at),
        parameters=submission.parameters,
        checklist=submission.checklist,
        running_hours=submission.running_hours,
        has_signature=any(
            upload.id == submission.signature_file_id and upload.kind == AttachmentKind.SIGNATURE
            for upload in uploads
        ),
    )
    if errors:
        raise InvalidFieldsError(errors)

    finalize_attachments(uploads, submission)
    update_equipment(equipment, job, submission, submitted_at)
    finalize_report(draft, job, submission, submitted_at)
    # Last, because the policies of the writes above require an open job.
    set_job_status(job, JobStatus.SUBMITTED)
    announce_submission(report=draft, equipment=equipment)
    return True


def validate_references(
    job: Job, submission: Submission, uploads: list[Attachment]
) -> list[ErrorDetail]:
    """Return an error for each key or attachment id that would otherwise be dropped silently."""
    errors = [
        ErrorDetail("unknown_key", "This item isn't part of the job's form.", f"{field}.{key}")
        for field, keys, items in [
            ("parameters", set(submission.parameters), job.parameter_template.items),
            ("checklist", set(submission.checklist), job.checklist_template.items),
        ]
        for key in sorted(keys - {item["key"] for item in items})
    ]
    uploaded_ids = {upload.id for upload in uploads if upload.kind != AttachmentKind.SIGNATURE}
    if not uploaded_ids.issuperset(submission.attachments):
        message = "A photo or document hasn't been uploaded. Retry to send it again."
        errors.append(ErrorDetail("attachment_missing", message, "attachments"))
    return errors


def finalize_attachments(uploads: list[Attachment], submission: Submission) -> None:
    listed_uploads = [upload for upload in uploads if upload.id in submission.attachments]
    for upload in listed_uploads:
        upload.caption = submission.attachments[upload.id]
    Attachment.objects.bulk_update(listed_uploads, ["caption"])
    retained_ids = {*submission.attachments, submission.signature_file_id}
    delete_attachments(upload for upload in uploads if upload.id not in retained_ids)


def update_equipment(
    equipment: Equipment, job: Job, submission: Submission, submitted_at: datetime
) -> None:
    """Apply the report to equipment without overwriting the values of a later report or edit."""
    record_reading(
        HoursReading(
            equipment=equipment,
            running_hours=submission.running_hours,
            recorded_at=submitted_at,
            source=ReadingSource.REPORT,
        )
    )
    later_reports = equipment.reports.filter(submitted_at__gt=submitted_at)
    later_job_types = set(later_reports.values_list("job_type", flat=True))
    has_later_date = JobType.PREVENTIVE in later_job_types or is_after(
        equipment.service_date_edited_at, submitted_at
    )
    if job.type == JobType.PREVENTIVE and not has_later_date:
        equipment.next_service_date = calculate_next_service_date(timezone.localdate(submitted_at))
    has_later_status = bool(later_job_types) or is_after(equipment.status_edited_at, submitted_at)
    is_status_editable = not has_later_status and equipment.status != EquipmentStatus.DECOMMISSIONED
    if submission.equipment_status and is_status_editable:
        equipment.status = submission.equipment_status
    equipment.save(update_fields=["next_service_date", "status"])


def is_after(edited_at: datetime | None, submitted_at: datetime) -> bool:
    return edited_at is not None and edited_at > submitted_at


def finalize_report(
    draft: ServiceReport, job: Job, submission: Submission, submitted_at: datetime
) -> None:
    ServiceReport.objects.filter(id=draft.id).update(
        status=ReportStatus.SUBMITTED,
        parameters=build_readings(job, submission),
        checklist=build_checklist_entries(job, submission),
        work_done=submission.work_done,
        parts_replaced=submission.parts_replaced,
        running_hours=submission.running_hours,
        equipment_status=submission.equipment_status,
        attachment_count=len(submission.attachments),
        customer_rep_name=submission.customer_rep_name,
        signature_file_id=submission.signature_file_id,
        is_corrected_after_signing=submission.is_corrected_after_signing,
        started_at=min(draft.started_at, submitted_at),
        submitted_at=submitted_at,
        received_at=timezone.now(),
    )


def build_readings(job: Job, submission: Submission) -> list[ParameterReading]:
    return [
        ParameterReading(
            key=item["key"],
            label=item["label"],
            unit=item["unit"],
            min=item["min"],
            max=item["max"],
            value=value,
            out_of_range=is_out_of_range(item, value),
        )
        for item in job.parameter_template.items
        if (value := submission.parameters.get(item["key"])) is not None
    ]


def build_checklist_entries(job: Job, submission: Submission) -> list[ChecklistEntry]:
    return [
        ChecklistEntry(
            key=item["key"],
            label=item["label"],
            result=str(submission.checklist[item["key"]]["result"]),
            comment=submission.checklist[item["key"]]["comment"],
        )
        for item in job.checklist_template.items
    ]
