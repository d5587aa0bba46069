from django.db import models

from plenum.accounts.models import User
from plenum.attachments import policies
from plenum.core.models import BaseModel


class ParentType(models.TextChoices):
    REPORT = "report"
    QUERY = "query"


class AttachmentKind(models.TextChoices):
    PHOTO = "photo"
    DOCUMENT = "document"
    SIGNATURE = "signature"


class Attachment(BaseModel):
    parent_type = models.CharField(max_length=10, choices=ParentType)
    # For a query, the id of one of its messages. The opening message has the query's id.
    parent_id = models.UUIDField(db_index=True)
    kind = models.CharField(max_length=10, choices=AttachmentKind)
    file_key = models.CharField(max_length=100)
    # Empty for a PDF.
    thumbnail_key = models.CharField(max_length=100, blank=True)
    mime = models.CharField(max_length=40)
    size_bytes = models.PositiveIntegerField()
    caption = models.CharField(max_length=200, blank=True)
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        ordering = ["created_at"]
        indexes = [models.Index(fields=["uploaded_by", "created_at"])]
        constraints = policies.ATTACHMENT_POLICIES
