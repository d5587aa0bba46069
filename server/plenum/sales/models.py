from datetime import timedelta

from django.db import models
from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.indexes import build_search_index
from plenum.core.models import BaseModel, CoordinatesModel
from plenum.core.row_security import RowSecurity
from plenum.customers.models import Customer
from plenum.products.models import Product
from plenum.sales import policies


class EnquiryStatus(models.TextChoices):
    NEW = "new"
    QUOTED = "quoted"
    NEGOTIATING = "negotiating"
    WON = "won"
    LOST = "lost"


FINAL_ENQUIRY_STATUSES = [EnquiryStatus.WON, EnquiryStatus.LOST]
MEETING_DELETION_PERIOD = timedelta(days=policies.MEETING_DELETION_DAYS)


class Meeting(BaseModel, CoordinatesModel):
    sales_engineer = models.ForeignKey(
        User, models.PROTECT, related_name="meetings", db_index=False
    )
    sales_engineer_name = models.CharField(max_length=120)
    company_name = models.CharField(max_length=200)
    customer = models.ForeignKey(
        Customer, models.PROTECT, null=True, blank=True, related_name="meetings"
    )
    contact_name = models.CharField(max_length=120)
    contact_mobile = models.CharField(max_length=16)
    at = models.DateTimeField()
    notes = models.TextField(max_length=5000, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["sales_engineer", "-at", "id"]),
            models.Index(fields=["-at", "id"]),
            build_search_index(
                "meeting_search", "company_name", "contact_name", "sales_engineer_name"
            ),
        ]
        constraints = policies.MEETING_POLICIES

    def __str__(self) -> str:
        return f"Meeting with {self.company_name}"


class MeetingDeletion(BaseModel):
    """Has the id of a deleted meeting, so that a delayed request cannot create it again."""

    class Meta:
        constraints = [RowSecurity(name="meeting_deletion_system_only")]

    def __str__(self) -> str:
        return f"Deletion of meeting {self.id}"


class Enquiry(BaseModel):
    meeting = models.ForeignKey(Meeting, models.CASCADE, related_name="enquiries")
    # Copied from the meeting, so that policies need no join.
    sales_engineer = models.ForeignKey(
        User, models.PROTECT, related_name="enquiries", db_index=False
    )
    product = models.ForeignKey(
        Product, models.PROTECT, null=True, blank=True, related_name="enquiries"
    )
    quantity = models.PositiveSmallIntegerField()
    # In rupees, for the whole quantity.
    budget = models.DecimalField(max_digits=12, decimal_places=2, null=True, blank=True)
    expected_close = models.DateField(null=True, blank=True)
    status = models.CharField(max_length=20, choices=EnquiryStatus, default=EnquiryStatus.NEW)
    # The time at which the status became won or lost.
    closed_at = models.DateTimeField(null=True, blank=True)
    reopened_from = models.OneToOneField(
        "self", models.CASCADE, null=True, blank=True, related_name="reopened_as"
    )

    class Meta:
        verbose_name_plural = "enquiries"
        ordering = ["-created_at", "id"]
        indexes = [
            models.Index(fields=["sales_engineer", "-created_at", "id"]),
            models.Index(fields=["sales_engineer", "status", "-created_at", "id"]),
            models.Index(fields=["status", "-created_at", "id"]),
            models.Index(fields=["-created_at", "id"]),
            # These two serve the totals by status as index-only scans.
            models.Index(fields=["status"], include=["budget"], name="enquiry_totals"),
            models.Index(
                fields=["closed_at"], include=["status", "budget"], name="enquiry_closed_totals"
            ),
        ]
        constraints = (
            models.CheckConstraint(
                name="enquiry_closed_at_matches_status",
                condition=models.Q(status__in=FINAL_ENQUIRY_STATUSES, closed_at__isnull=False)
                | (~models.Q(status__in=FINAL_ENQUIRY_STATUSES) & models.Q(closed_at__isnull=True)),
            ),
            *policies.ENQUIRY_POLICIES,
        )

    def __str__(self) -> str:
        return f"Enquiry from {self.meeting.company_name}"


class EnquiryStatusChange(BaseModel):
    enquiry = models.ForeignKey(Enquiry, models.CASCADE, related_name="status_changes")
    from_status = models.CharField(max_length=20, choices=EnquiryStatus)
    to_status = models.CharField(max_length=20, choices=EnquiryStatus)
    note = models.TextField(max_length=1000, blank=True)
    by = models.ForeignKey(User, models.PROTECT, related_name="+")
    by_name = models.CharField(max_length=120)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["at"]
        constraints = policies.STATUS_CHANGE_POLICIES

    def __str__(self) -> str:
        return f"{self.from_status} to {self.to_status}"
