from django.db import models

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.notifications import policies


class NotificationKind(models.TextChoices):
    JOB_ASSIGNED = "job_assigned"
    JOB_RESCHEDULED = "job_rescheduled"
    JOB_UNASSIGNED = "job_unassigned"
    JOB_CANCELLED = "job_cancelled"
    QUERY_RAISED = "query_raised"
    URGENT_QUERY_RAISED = "urgent_query_raised"
    QUERY_REPLIED = "query_replied"
    QUERY_CLOSED = "query_closed"
    ONBOARDING_REQUESTED = "onboarding_requested"
    ONBOARDING_APPROVED = "onboarding_approved"
    ONBOARDING_REJECTED = "onboarding_rejected"
    REPORT_SUBMITTED = "report_submitted"


class SubjectType(models.TextChoices):
    ACCOUNT = "account"
    JOB = "job"
    ONBOARDING = "onboarding"
    QUERY = "query"
    REPORT = "report"


class Notification(BaseModel):
    recipient = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=30, choices=NotificationKind)
    subject_type = models.CharField(max_length=10, choices=SubjectType)
    # Null if the text has no details that the recipient could lose access to.
    subject_id = models.UUIDField(null=True, db_index=True)
    title = models.TextField()
    body = models.TextField()
    is_read = models.BooleanField(default=False)
    is_email_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["recipient", "created_at"]),
            models.Index(
                name="notification_unread", fields=["recipient"], condition=models.Q(is_read=False)
            ),
            models.Index(
                name="notification_email_pending",
                fields=["created_at"],
                condition=models.Q(is_email_pending=True),
            ),
        ]
        constraints = policies.NOTIFICATION_POLICIES
