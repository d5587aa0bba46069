from typing import TypedDict

from django.db import models

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, ParentType
from plenum.core.models import BaseModel, CoordinatesModel
from plenum.customers.models import Customer
from plenum.equipment.models import OPERATING_STATUS_CHOICES, Equipment
from plenum.jobs.models import Job, JobType
from plenum.reports import policies

# Photos and documents; the signature is not counted.
MAX_ATTACHMENTS_PER_REPORT = 30


class ReportStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class ChecklistResult(models.TextChoices):
    OK = "ok", "OK"
    ATTENTION = "attention"
    FAILED = "failed"
    NOT_APPLICABLE = "na", "Not applicable"


class ParameterReading(TypedDict):
    key: str
    label: str
    unit: str
    min: float | None
    max: float | None
    value: float
    out_of_range: bool


class ChecklistEntry(TypedDict):
    key: str
    label: str
    result: str
    comment: str


class ServiceReport(BaseModel, CoordinatesModel):
    """A trigger rejects every change to a submitted report and to its attachments."""

    job = models.OneToOneField(Job, models.PROTECT, related_name="report")
    status = models.CharField(max_length=10, choices=ReportStatus, default=ReportStatus.DRAFT)

    # Copied from the job, which policies hide from other engineers who read this report.
    number = models.IntegerField()
    job_type = models.CharField(max_length=20, choices=JobType)
    equipment = models.ForeignKey(Equipment, models.PROTECT, related_name="reports", db_index=False)
    customer = models.ForeignKey(Customer, models.PROTECT, related_name="reports", db_index=False)
    engineer = models.ForeignKey(User, models.PROTECT, related_name="reports")
    engineer_name = models.CharField(max_length=120)

    # Lists of ParameterReading and ChecklistEntry, in template order.
    parameters = models.JSONField(default=list)
    checklist = models.JSONField(default=list)
    work_done = models.TextField(blank=True)
    parts_replaced = models.TextField(blank=True)
    running_hours = models.DecimalField(max_digits=8, decimal_places=2, null=True)
    # Null when the engineer left the equipment's status unchanged.
    equipment_status = models.CharField(max_length=20, choices=OPERATING_STATUS_CHOICES, null=True)
    attachment_count = models.PositiveSmallIntegerField(default=0)
    customer_rep_name = models.CharField(max_length=120, blank=True)
    signature_file_id = models.UUIDField(null=True)
    is_corrected_after_signing = models.BooleanField(default=False)

    started_at = models.DateTimeField()
    # When Submit was pressed on the phone; `received_at` is when the server accepted it.
    submitted_at = models.DateTimeField(null=True)
    received_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["equipment", "submitted_at"]),
            models.Index(fields=["customer", "submitted_at"]),
            # Policies read status, so including it permits index-only counts by period.
            models.Index(fields=["submitted_at"], include=["status"], name="report_submitted_at"),
        ]
        constraints = policies.REPORT_POLICIES

    def __str__(self) -> str:
        return f"Report {self.number}"

    def get_attachments(self) -> models.QuerySet[Attachment]:
        """Return the photos, documents and signature, in upload order."""
        return Attachment.objects.filter(parent_type=ParentType.REPORT, parent_id=self.id)
