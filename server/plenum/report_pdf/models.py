from django.contrib.postgres.fields import ArrayField
from django.db import models

from plenum.core.models import BaseModel
from plenum.report_pdf import policies
from plenum.reports.models import ServiceReport


class ReportDelivery(BaseModel):
    """The progress of a report's emails. It commits with the submit, so no outage loses it."""

    # Only drafts are deleted, and they have no delivery. Any other on_delete would read this table.
    report = models.OneToOneField(ServiceReport, models.DO_NOTHING, related_name="+")
    emailed_user_ids = ArrayField(models.UUIDField(), default=list)
    is_complete = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="report_delivery_incomplete",
                fields=["created_at"],
                condition=models.Q(is_complete=False),
            )
        ]
        constraints = policies.DELIVERY_POLICIES
