from datetime import timedelta
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, ParentType
from plenum.attachments.services import create_attachment
from plenum.core.errors import ConflictError, ForbiddenError
from plenum.core.identity import assume_system_role
from plenum.core.lookup import find_visible_object
from plenum.core.rate_limit import enforce_rate_limit
from plenum.core.roles import Role
from plenum.core.transactions import acquire_transaction_lock
from plenum.queries.announcements import announce_query_change
from plenum.queries.models import Query
from plenum.queries.photos import validate_message_upload
from plenum.reports.drafts import validate_draft_upload

QUERY_UPLOADS_PER_HOUR = 90
# Admits 32 reports of 30 attachments and a signature each, queued while offline.
REPORT_UPLOADS_PER_HOUR = 1000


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

    if parent_type == ParentType.QUERY:
        enforce_upload_limit(user, QUERY_UPLOADS_PER_HOUR)
        validate_message_upload(user=user, message_id=parent_id, kind=kind)
    elif user.role == Role.SERVICE_ENGINEER:
        enforce_upload_limit(user, REPORT_UPLOADS_PER_HOUR)
        validate_draft_upload(report_id=parent_id, kind=kind)
    else:
        raise ForbiddenError
    attachment = create_attachment(
        uploaded_by=user,
        id=id,
        parent_type=parent_type,
        parent_id=parent_id,
        kind=kind,
        content=file.read(),
    )
    if parent_type == ParentType.QUERY:
        announce_query_change(query=Query.objects.get(messages=parent_id))
    return attachment, True


def enforce_upload_limit(user: User, limit: int) -> None:
    acquire_transaction_lock(f"uploader:{user.id}")
    # The count includes uploads that the user can no longer read.
    with assume_system_role():
        enforce_rate_limit(
            Attachment.objects.filter(uploaded_by=user),
            limit=limit,
            window=timedelta(hours=1),
            code="too_many_uploads",
            reason="You've sent too many files.",
        )
