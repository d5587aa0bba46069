from django.db import models

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.customers.models import Customer
from plenum.equipment.models import Equipment
from plenum.jobs import policies
from plenum.products.models import ChecklistTemplate, ParameterTemplate
from plenum.queries.models import Query


class JobType(models.TextChoices):
    BREAKDOWN = "breakdown"
    PREVENTIVE = "preventive", "Preventive service"
    INSTALLATION = "installation"
    AUDIT = "audit"


class JobStatus(models.TextChoices):
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress", "In progress"
    SUBMITTED = "submitted"
    CANCELLED = "cancelled"


OPEN_JOB_STATUSES = [JobStatus.ASSIGNED, JobStatus.IN_PROGRESS]
# An index that includes these serves the counts by group as an index-only scan.
COUNT_FILTER_FIELDS = ["status", "engineer", "customer", "equipment"]


class Job(BaseModel):
    number = models.IntegerField(
        unique=True,
        editable=False,
        db_default=models.Func(
            models.Value("jobs_job_number"), function="nextval", output_field=models.IntegerField()
        ),
    )
    equipment = models.ForeignKey(Equipment, models.PROTECT, related_name="jobs", db_index=False)
    # Copied from the equipment, so that policies need no join.
    customer = models.ForeignKey(Customer, models.PROTECT, related_name="jobs")
    type = models.CharField(max_length=20, choices=JobType)
    status = models.CharField(max_length=20, choices=JobStatus, default=JobStatus.ASSIGNED)
    scheduled_at = models.DateTimeField()
    description = models.TextField(max_length=2000, blank=True)
    engineer = models.ForeignKey(
        User, models.PROTECT, null=True, blank=True, related_name="jobs", db_index=False
    )
    # Copied from the engineer, whose row customers cannot read.
    engineer_name = models.CharField(max_length=120, blank=True)
    parameter_template = models.ForeignKey(ParameterTemplate, models.PROTECT, related_name="jobs")
    checklist_template = models.ForeignKey(ChecklistTemplate, models.PROTECT, related_name="jobs")
    source_query = models.ForeignKey(
        Query, models.PROTECT, null=True, blank=True, related_name="jobs"
    )
    follow_up_report = models.ForeignKey(
        "reports.ServiceReport",
        models.PROTECT,
        null=True,
        blank=True,
        related_name="follow_up_jobs",
    )
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # When the job was submitted or cancelled; null while it is open.
    closed_at = models.DateTimeField(null=True, blank=True, editable=False)
    # Incremented by every change, for optimistic locking.
    version = models.PositiveIntegerField(default=1, db_default=1, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["equipment", "status"]),
            models.Index(fields=["scheduled_at"]),
            models.Index(
                fields=["scheduled_at", "number"],
                condition=models.Q(status__in=OPEN_JOB_STATUSES),
                include=COUNT_FILTER_FIELDS,
                name="job_open_schedule",
            ),
            models.Index(fields=["closed_at"], include=COUNT_FILTER_FIELDS, name="job_closed_at"),
            models.Index(fields=["status", "scheduled_at"]),
            models.Index(fields=["engineer", "status", "scheduled_at"]),
            models.Index(fields=["engineer", "equipment", "status"]),
            models.Index(fields=["engineer", "customer", "status"]),
        ]
        constraints = policies.JOB_POLICIES

    def __str__(self) -> str:
        return f"Job {self.number}"
