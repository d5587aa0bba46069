from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from plenum.accounts.models import User
from plenum.attachments.models import Attachment
from plenum.attachments.services import create_attachment
from plenum.core.errors import ConflictError
from plenum.core.lookup import find_visible_object
from plenum.core.rate_limit import acquire_transaction_lock
from plenum.reports.drafts import validate_draft_upload


def upload_attachment(
    *, user: User, id: UUID, parent_type: str, parent_id: UUID, kind: str, file: UploadedFile
) -> tuple[Attachment, bool]:
    """Return the attachment and whether this call created it. A replay returns the stored row."""
    acquire_transaction_lock(f"attachment:{id}")
    stored_attachment = find_visible_object(Attachment.objects.all(), id)
    if stored_attachment is not None:
        if stored_attachment.parent_id != parent_id:
            raise ConflictError("id_in_use", "This file is already attached elsewhere.", field="id")
        return stored_attachment, False

    validate_draft_upload(report_id=parent_id, kind=kind)
    attachment = create_attachment(
        uploaded_by=user,
        id=id,
        parent_type=parent_type,
        parent_id=parent_id,
        kind=kind,
        content=file.read(),
    )
    return attachment, True
