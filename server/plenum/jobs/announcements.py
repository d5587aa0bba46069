"""Events and notifications about jobs and equipment. Audiences mirror the SELECT policies."""

from collections.abc import Sequence
from datetime import datetime

from django.db.models import Q
from django.utils import dateformat, timezone

from plenum.accounts.audiences import (
    IS_COORDINATOR,
    build_confirmed_member_condition,
    build_engineer_condition,
    build_member_condition,
    filter_by_role,
    find_active_users,
)
from plenum.accounts.models import User
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event
from plenum.core.roles import Role
from plenum.equipment.models import Equipment
from plenum.jobs.models import Job
from plenum.notifications.models import NotificationKind, SubjectType
from plenum.notifications.services import (
    NotificationContent,
    build_notification,
    notify_users,
    save_notifications,
)

TITLE_BY_KIND = {
    NotificationKind.JOB_ASSIGNED: "Job {number} is assigned to you",
    NotificationKind.JOB_RESCHEDULED: "Job {number} was rescheduled",
    NotificationKind.JOB_CANCELLED: "Job {number} was cancelled",
    NotificationKind.JOB_UNASSIGNED: "Job {number} is no longer assigned to you",
}


@assume_system_role()
def announce_created_jobs(*, jobs: Sequence[Job]) -> None:
    """Publish one event for all of jobs, and send each of their engineers one notification."""
    if not jobs:
        return
    readers = find_job_readers(jobs)
    publish_event(readers, Topic.JOBS, jobs[0].id if len(jobs) == 1 else None)
    notifications = []
    for engineer in filter_by_role(readers, Role.SERVICE_ENGINEER):
        assigned_jobs = [job for job in jobs if job.engineer_id == engineer.id]
        notifications.append(build_notification(engineer, build_assignment_content(assigned_jobs)))
    save_notifications(notifications)


@assume_system_role()
def announce_job_change(*, job: Job, kind: NotificationKind | None = None) -> None:
    """Publish an event for job. With a kind, also notify its engineer."""
    readers = find_job_readers([job])
    publish_event(readers, Topic.JOBS, job.id)
    if kind is not None:
        notify_users(filter_by_role(readers, Role.SERVICE_ENGINEER), build_job_content(job, kind))


@assume_system_role()
def announce_unassignment(*, job: Job, former_engineer: User) -> None:
    if not former_engineer.is_active or former_engineer.role != Role.SERVICE_ENGINEER:
        return
    publish_event([former_engineer], Topic.JOBS)
    notify_users([former_engineer], build_job_content(job, NotificationKind.JOB_UNASSIGNED))


@assume_system_role()
def announce_engineer_removal(*, engineer: User, job_count: int) -> None:
    """Tell coordinators that the back office has unassigned job_count jobs from engineer."""
    content = NotificationContent(
        kind=NotificationKind.JOB_UNASSIGNED,
        subject_type=SubjectType.JOB,
        title=f"{job_count} {'job needs' if job_count == 1 else 'jobs need'} a new engineer",
        body=f"{engineer} is no longer an active service engineer.",
    )
    notify_users(find_active_users(IS_COORDINATOR), content)


@assume_system_role()
def announce_equipment_change(*, equipment: Equipment) -> None:
    publish_event(find_equipment_readers(equipment), Topic.EQUIPMENT, equipment.id)


def find_job_readers(jobs: Sequence[Job]) -> list[User]:
    return find_active_users(
        IS_COORDINATOR
        | build_confirmed_member_condition({job.customer_id for job in jobs})
        | Q(role=Role.SERVICE_ENGINEER, id__in={job.engineer_id for job in jobs})
    )


def find_equipment_readers(equipment: Equipment) -> list[User]:
    return find_active_users(
        IS_COORDINATOR
        | build_member_condition([equipment.customer_id])
        | build_engineer_condition(equipment.jobs.all())
    )


def build_assignment_content(jobs: Sequence[Job]) -> NotificationContent:
    if len(jobs) == 1:
        return build_job_content(jobs[0], NotificationKind.JOB_ASSIGNED)
    return NotificationContent(
        kind=NotificationKind.JOB_ASSIGNED,
        subject_type=SubjectType.JOB,
        title=f"{len(jobs)} jobs are assigned to you",
        body=f"The first is on {format_schedule(min(job.scheduled_at for job in jobs))}.",
    )


def build_job_content(job: Job, kind: NotificationKind) -> NotificationContent:
    title = TITLE_BY_KIND[kind].format(number=job.number)
    if kind in (NotificationKind.JOB_CANCELLED, NotificationKind.JOB_UNASSIGNED):
        # The engineer can no longer open job or its equipment, so they get no link or details.
        return NotificationContent(
            kind=kind,
            subject_type=SubjectType.JOB,
            title=title,
            body="You don't need to make this visit.",
        )
    return NotificationContent(
        kind=kind,
        subject_type=SubjectType.JOB,
        subject_id=job.id,
        title=title,
        body=(
            f"{format_schedule(job.scheduled_at)}\n"
            f"{job.get_type_display()}: {describe_equipment(job.equipment)}"
        ),
    )


def describe_equipment(equipment: Equipment) -> str:
    return f"{equipment.product.model} ({equipment.serial_no}) at {equipment.customer}"


def format_schedule(scheduled_at: datetime) -> str:
    local_time = timezone.localtime(scheduled_at)
    day = dateformat.format(local_time, "j M Y")
    time = dateformat.format(local_time, "g:i\N{NO-BREAK SPACE}A").lower()
    return f"{day} at {time}"
