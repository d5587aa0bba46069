"""Equipment that is due for service, and the creation of its preventive jobs."""

from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from plenum.accounts.models import User
from plenum.core.errors import InvalidInputError
from plenum.core.transactions import acquire_shared_transaction_lock
from plenum.equipment.conditions import build_due_soon_condition
from plenum.equipment.models import Equipment
from plenum.jobs.announcements import announce_created_jobs
from plenum.jobs.models import OPEN_JOB_STATUSES, Job, JobType
from plenum.jobs.services import STAFF_LOCK_KEY, build_related_fields, get_engineer


def get_unscheduled_due_equipment() -> QuerySet[Equipment]:
    """Return overdue and due equipment that has no open preventive job."""
    open_preventive_jobs = Job.objects.filter(
        equipment=OuterRef("pk"), type=JobType.PREVENTIVE, status__in=OPEN_JOB_STATUSES
    )
    return Equipment.objects.filter(build_due_soon_condition(), ~Exists(open_preventive_jobs))


def schedule_preventive_jobs(
    *,
    coordinator: User,
    equipment_ids: set[UUID],
    scheduled_at: datetime,
    engineer_id: UUID | None,
    description: str,
) -> list[Job]:
    """Create a job for each of equipment_ids that is still due and unscheduled; skip the rest."""
    acquire_shared_transaction_lock(STAFF_LOCK_KEY)
    engineer = get_engineer(engineer_id) if engineer_id else None
    lock_equipment_batch(equipment_ids)
    # A statement after the lock sees the jobs that a concurrent request has just committed.
    due_equipment = get_unscheduled_due_equipment().filter(id__in=equipment_ids)
    jobs = Job.objects.bulk_create(
        Job(
            **build_related_fields(equipment, engineer),
            type=JobType.PREVENTIVE,
            scheduled_at=scheduled_at,
            description=description,
            created_by=coordinator,
        )
        for equipment in due_equipment.select_related("product").order_by("site", "serial_no")
    )
    announce_created_jobs(jobs=jobs)
    return jobs


def lock_equipment_batch(equipment_ids: set[UUID]) -> None:
    # Locking in id order prevents a deadlock between overlapping batches.
    equipment = Equipment.objects.select_for_update(no_key=True).filter(id__in=equipment_ids)
    if set(equipment.order_by("id").values_list("id", flat=True)) != equipment_ids:
        raise InvalidInputError(
            "unknown_equipment",
            "One of these units no longer exists. Select them again.",
            field="equipmentIds",
        )
