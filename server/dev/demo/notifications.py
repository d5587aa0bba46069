from collections.abc import Iterator
from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.dates import get_past_working_time
from plenum.accounts.audiences import (
    IS_COORDINATOR,
    build_confirmed_member_condition,
    find_active_users,
)
from plenum.accounts.models import AWAITING_REVIEW, User
from plenum.jobs.announcements import build_job_content
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.notifications.models import Notification, NotificationKind
from plenum.notifications.services import NotificationContent, build_notification
from plenum.onboarding.announcements import build_request_content
from plenum.queries.announcements import build_message_content
from plenum.queries.models import QueryMessage
from plenum.reports.announcements import build_submission_content
from plenum.reports.models import ReportStatus, ServiceReport

REPORT_COUNT = 8
UNREAD_PERIOD = timedelta(days=1)
ASSIGNMENT_INTERVAL_HOURS = 1.7

PastEvent = tuple[list[User], NotificationContent, datetime]


def seed_notifications() -> None:
    """Fill each inbox with the notifications that the demo rows would have caused."""
    # Those created while seeding have the wrong time and would be emailed.
    Notification.objects.all().delete()
    notifications = []
    for recipients, content, created_at in generate_past_events():
        for recipient in recipients:
            notification = build_notification(recipient, content, should_email=False)
            notification.created_at = created_at
            notification.is_read = created_at < timezone.now() - UNREAD_PERIOD
            notifications.append(notification)
    Notification.objects.bulk_create(notifications)


def generate_past_events() -> Iterator[PastEvent]:
    coordinators = find_active_users(IS_COORDINATOR)
    for applicant in User.objects.filter(AWAITING_REVIEW):
        yield coordinators, build_request_content(applicant), applicant.requested_at

    for message in QueryMessage.objects.select_related("query__author"):
        author = message.query.author
        recipients = coordinators if message.author_id == author.id else [author]
        yield recipients, build_message_content(message), message.created_at

    open_jobs = Job.objects.filter(status__in=OPEN_JOB_STATUSES).order_by("-scheduled_at")
    for position, job in enumerate(open_jobs, start=1):
        if job.engineer is not None:
            content = build_job_content(job, NotificationKind.JOB_ASSIGNED)
            assigned_at = get_past_working_time(position * ASSIGNMENT_INTERVAL_HOURS)
            yield [job.engineer], content, assigned_at

    reports = ServiceReport.objects.filter(status=ReportStatus.SUBMITTED).order_by("-submitted_at")
    for report in reports[:REPORT_COUNT]:
        members = find_active_users(build_confirmed_member_condition([report.customer_id]))
        content = build_submission_content(report, report.equipment)
        yield coordinators + members, content, report.submitted_at or report.started_at
