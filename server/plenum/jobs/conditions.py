"""Conditions on Job, shared by the lists and the figures that count them."""

from datetime import date, timedelta

from django.db import models
from django.db.models import Count, Q, QuerySet

from plenum.core.dates import get_day_start, get_recent_period_start
from plenum.jobs.models import OPEN_JOB_STATUSES, Job, JobStatus

RECENT_DAYS = 30


class JobGroup(models.TextChoices):
    """OPEN is the union of UNASSIGNED, ASSIGNED and IN_PROGRESS. The others do not overlap."""

    OPEN = "open"
    UNASSIGNED = "unassigned"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress", "In progress"
    SUBMITTED = "submitted"
    CANCELLED = "cancelled"


OPEN_JOB_GROUPS = [JobGroup.OPEN, JobGroup.UNASSIGNED, JobGroup.ASSIGNED, JobGroup.IN_PROGRESS]
CLOSED_JOB_GROUPS = [JobGroup.SUBMITTED, JobGroup.CANCELLED]

CONDITION_BY_JOB_GROUP: dict[str, Q] = {
    JobGroup.OPEN: Q(status__in=OPEN_JOB_STATUSES),
    JobGroup.UNASSIGNED: Q(status=JobStatus.ASSIGNED, engineer__isnull=True),
    JobGroup.ASSIGNED: Q(status=JobStatus.ASSIGNED, engineer__isnull=False),
    JobGroup.IN_PROGRESS: Q(status=JobStatus.IN_PROGRESS),
    JobGroup.SUBMITTED: Q(status=JobStatus.SUBMITTED),
    JobGroup.CANCELLED: Q(status=JobStatus.CANCELLED),
}


def build_recent_condition() -> Q:
    return CONDITION_BY_JOB_GROUP[JobGroup.OPEN] | build_recently_closed_condition()


def build_recently_closed_condition() -> Q:
    return Q(closed_at__gte=get_recent_period_start(RECENT_DAYS))


def build_scheduled_day_condition(day: date) -> Q:
    return Q(
        scheduled_at__gte=get_day_start(day),
        scheduled_at__lt=get_day_start(day + timedelta(days=1)),
    )


def count_jobs_by_group(jobs: QuerySet[Job]) -> list[dict[str, object]]:
    """Return `{job_group, count}` for each JobGroup, of the open and recently closed jobs."""
    # Separate statements, because an OR of the two conditions rules out an index-only scan.
    counts: dict[str, int] = {}
    for condition, groups in [
        (CONDITION_BY_JOB_GROUP[JobGroup.OPEN], OPEN_JOB_GROUPS),
        (build_recently_closed_condition(), CLOSED_JOB_GROUPS),
    ]:
        aggregates = {
            str(group): Count("status", filter=CONDITION_BY_JOB_GROUP[group]) for group in groups
        }
        counts |= jobs.filter(condition).aggregate(**aggregates)
    return [{"job_group": group, "count": count} for group, count in counts.items()]
