"""Eighteen months of submitted reports: quarterly services, breakdowns and recent audits."""

from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.demo.dates import get_local_time
from dev.demo.equipment import HISTORY_DAYS
from dev.demo.files import PHOTO_CAPTIONS, draw_certificate, draw_signature, load_photo
from dev.demo.findings import (
    LATEST_FINDING_BY_SERIAL_NUMBER,
    LATEST_VALUES_BY_SERIAL_NUMBER,
    get_fixed_results,
    get_fixed_values,
)
from dev.demo.jobs import OPEN_JOBS, STATUS_BY_SERIAL_NUMBER, create_demo_job
from plenum.accounts.models import User
from plenum.attachments.models import Attachment, AttachmentKind, ParentType
from plenum.attachments.processing import ProcessedFile
from plenum.attachments.services import store_file
from plenum.core.roles import Role
from plenum.equipment.models import SERVICE_INTERVAL_DAYS, Equipment
from plenum.jobs.models import Job, JobStatus, JobType
from plenum.products.models import ParameterItem
from plenum.reports.drafts import create_draft
from plenum.reports.models import ChecklistResult, ServiceReport
from plenum.reports.submission import Submission, finalize_report, update_equipment
from plenum.reports.validation import ChecklistInput

# Work done and parts replaced.
WORK_BY_JOB_TYPE: dict[str, list[tuple[str, str]]] = {
    JobType.PREVENTIVE: [
        ("Filters changed. Cooling surfaces cleaned.", "Filter kit"),
        ("Inlet filter replaced. Drain cleaned and tested.", "Inlet filter element"),
        ("Routine service. Joints checked for leaks and tightened.", ""),
        ("Service kit fitted. Trial run for 30 minutes on load.", "Quarterly service kit"),
    ],
    JobType.BREAKDOWN: [
        ("Intake valve kit replaced.", "Intake valve kit"),
        ("Burnt contactor replaced and terminals tightened.", "Main contactor"),
        ("Leaking outlet hose replaced. Pressure tested.", "Outlet hose, 2 clamps"),
    ],
    JobType.AUDIT: [
        ("Leak survey completed. Three joints tagged for repair.", ""),
        ("Load and idle times logged. Pressure band narrowed.", ""),
        ("Air quality checked at the point of use.", ""),
    ],
}
AUDIT_PERIOD_DAYS = 56
AUDIT_HOURS_PER_DAY = 14
MIN_VISIT_INTERVAL = timedelta(days=7)
ATTENTION_COMMENTS = ["Worn. Replace at the next service.", "Cleaned; check again next visit."]


def seed_reports(random: Random) -> None:
    engineers = list(User.objects.filter(role=Role.SERVICE_ENGINEER).order_by("name"))
    for equipment in Equipment.objects.order_by("serial_no"):
        hours_per_day = random.randint(8, 20)
        visits = plan_visits(equipment, random)
        for visit_number, (day_offset, job_type) in enumerate(visits, start=1):
            engineer = random.choice(engineers)
            job = create_demo_job(
                equipment=equipment,
                engineer=engineer,
                job_type=job_type,
                scheduled_at=get_local_time(day_offset, random.randint(9, 15)),
                status=JobStatus.SUBMITTED,
            )
            create_report(
                job, engineer, hours_per_day, random, later_report_count=len(visits) - visit_number
            )


def seed_recent_audits(random: Random) -> None:
    """Add up to two audits a day, on equipment that no other demo scenario depends on."""
    engineers = list(User.objects.filter(role=Role.SERVICE_ENGINEER).order_by("name"))
    scenario_serial_numbers = [
        *LATEST_VALUES_BY_SERIAL_NUMBER,
        *LATEST_FINDING_BY_SERIAL_NUMBER,
        *STATUS_BY_SERIAL_NUMBER,
    ]
    audited = (
        Equipment.objects.exclude(serial_no__in=scenario_serial_numbers)
        .exclude(customer__company_name="Kaveri Textiles")
        .order_by("serial_no")
    )
    for day_offset in range(-AUDIT_PERIOD_DAYS, 0):
        scheduled_at = get_local_time(day_offset, random.randint(9, 15))
        candidates = list(audited.filter(hours_recorded_at__lt=scheduled_at - MIN_VISIT_INTERVAL))
        random.shuffle(candidates)
        auditors = random.sample(engineers, random.choice([1, 1, 2]))
        for engineer, equipment in zip(auditors, candidates, strict=False):
            job = create_demo_job(
                equipment=equipment,
                engineer=engineer,
                job_type=JobType.AUDIT,
                scheduled_at=scheduled_at,
                status=JobStatus.SUBMITTED,
            )
            create_report(job, engineer, AUDIT_HOURS_PER_DAY, random)


def plan_visits(equipment: Equipment, random: Random) -> list[tuple[int, JobType]]:
    """Return (day offset, job type) pairs, oldest first."""
    is_service_due = any(job[:2] == (equipment.serial_no, JobType.PREVENTIVE) for job in OPEN_JOBS)
    last_service_offset = -88 if is_service_due else -random.randint(1, 97)
    service_offsets = range(last_service_offset, -HISTORY_DAYS, -SERVICE_INTERVAL_DAYS)
    visits = [(offset, JobType.PREVENTIVE) for offset in service_offsets]
    if random.random() < 0.6:
        visits.append(
            (random.choice(service_offsets[1:]) + random.randint(10, 70), JobType.BREAKDOWN)
        )
    return sorted(visits)


def create_report(
    job: Job, engineer: User, hours_per_day: int, random: Random, later_report_count: int = 0
) -> None:
    equipment = job.equipment
    draft = create_draft(
        job, engineer, id=uuid4(), started_at=job.scheduled_at, lat=18.6298, lng=73.8478
    )
    signer_name = equipment.customer.contacts.all()[0].name
    signature = attach_file(draft, AttachmentKind.SIGNATURE, draw_signature(signer_name), "")
    attachments = [
        attach_file(draft, AttachmentKind.PHOTO, load_photo(name), PHOTO_CAPTIONS[name])
        for name in random.sample(sorted(PHOTO_CAPTIONS), random.randint(2, 3))
    ]
    if random.random() < 0.3:
        attachments.append(
            attach_file(
                draft, AttachmentKind.DOCUMENT, draw_certificate(), "Safety valve certificate"
            )
        )
    work_done, parts_replaced = random.choice(WORK_BY_JOB_TYPE[job.type])
    submitted_at = job.scheduled_at + timedelta(minutes=random.randint(60, 150))
    elapsed_days = (submitted_at - equipment.hours_recorded_at).days
    outlier_probability = 0 if equipment.serial_no in LATEST_VALUES_BY_SERIAL_NUMBER else 0.015
    values = {
        item["key"]: choose_value(item, outlier_probability, random)
        for item in job.parameter_template.items
    }
    results = {item["key"]: choose_result(random) for item in job.checklist_template.items}
    submission = Submission(
        parameters={**values, **get_fixed_values(equipment.serial_no, later_report_count)},
        checklist={**results, **get_fixed_results(equipment.serial_no, later_report_count)},
        work_done=work_done,
        parts_replaced=parts_replaced,
        running_hours=equipment.running_hours + elapsed_days * hours_per_day,
        customer_rep_name=signer_name,
        signature_file_id=signature.id,
        attachments={attachment.id: attachment.caption for attachment in attachments},
        submitted_at=submitted_at,
        equipment_status=None,
        is_corrected_after_signing=False,
    )
    update_equipment(equipment, job, submission, submitted_at)
    finalize_report(draft, job, submission, submitted_at)


def choose_value(item: ParameterItem, outlier_probability: float, random: Random) -> float:
    maximum = item["max"] or 0
    minimum = maximum / 2 if item["min"] is None else item["min"]
    range_fraction = 1.1 if random.random() < outlier_probability else random.uniform(0.35, 0.7)
    span = maximum - minimum
    return round(minimum + span * range_fraction, 0 if span > 20 else 1)


def choose_result(random: Random) -> ChecklistInput:
    if random.random() < 0.03:
        return {"result": ChecklistResult.ATTENTION, "comment": random.choice(ATTENTION_COMMENTS)}
    return {"result": ChecklistResult.OK, "comment": ""}


def attach_file(
    draft: ServiceReport, kind: AttachmentKind, file: ProcessedFile, caption: str
) -> Attachment:
    return Attachment.objects.create(
        parent_type=ParentType.REPORT,
        parent_id=draft.id,
        kind=kind,
        caption=caption,
        uploaded_by=draft.engineer,
        **store_file(file),
    )
