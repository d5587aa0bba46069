from django.db import models

from plenum.accounts.models import User
from plenum.attachments import policies
from plenum.core.models import BaseModel


class ParentType(models.TextChoices):
    REPORT = "report"


class AttachmentKind(models.TextChoices):
    PHOTO = "photo"
    DOCUMENT = "document"
    SIGNATURE = "signature"


class Attachment(BaseModel):
    parent_type = models.CharField(max_length=10, choices=ParentType)
    parent_id = models.UUIDField(db_index=True)
    kind = models.CharField(max_length=10, choices=AttachmentKind)
    file_key = models.CharField(max_length=100)
    # Empty for a PDF.
    thumbnail_key = models.CharField(max_length=100, blank=True)
    mime = models.CharField(max_length=40)
    size_bytes = models.PositiveIntegerField()
    caption = models.CharField(max_length=200, blank=True)
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+")

    class Meta:
        ordering = ["created_at"]
        constraints = policies.ATTACHMENT_POLICIES
