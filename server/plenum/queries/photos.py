from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, AttachmentKind, ParentType
from plenum.core.errors import ForbiddenError, InvalidInputError
from plenum.core.lookup import get_visible_object
from plenum.queries.models import MAX_PHOTOS_PER_MESSAGE, QueryMessage
from plenum.queries.services import get_query_for_update, require_unclosed_status

QUERY_PHOTOS = Attachment.objects.filter(parent_type=ParentType.QUERY)

# The rows that QueryMessageSerializer expects.
MESSAGES_WITH_PHOTO_IDS = QueryMessage.objects.order_by("created_at").annotate(
    photo_ids=ArraySubquery(
        QUERY_PHOTOS.filter(parent_id=OuterRef("id")).order_by("created_at").values("id")
    )
)


def validate_message_upload(*, user: User, message_id: UUID, kind: str) -> None:
    """Lock the message's query and raise unless the message accepts another photo from user."""
    message = get_visible_object(QueryMessage.objects.all(), message_id)
    if message.author_id != user.id:
        raise ForbiddenError("not_author", "You can add photos only to your own messages.")
    require_unclosed_status(get_query_for_update(message.query_id))
    if kind != AttachmentKind.PHOTO:
        raise InvalidInputError("unsupported_kind", "A query takes photos only.", field="kind")
    if QUERY_PHOTOS.filter(parent_id=message_id).count() >= MAX_PHOTOS_PER_MESSAGE:
        raise InvalidInputError(
            "too_many_attachments",
            f"A message can hold up to {MAX_PHOTOS_PER_MESSAGE} photos.",
            field="file",
        )
