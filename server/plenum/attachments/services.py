from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from plenum.accounts.models import User
from plenum.attachments.models import Attachment, AttachmentKind
from plenum.attachments.processing import ProcessedFile, process_file
from plenum.core.errors import InvalidInputError
from plenum.core.transactions import run_after_commit

# Every request has its own thread, and glibc keeps the memory that a thread frees in that thread's
# arena. Decoding on request threads would therefore retain a photo's 8 MB in each arena.
processing_executor = ThreadPoolExecutor(max_workers=2)


def create_attachment(
    *, uploaded_by: User, id: UUID, parent_type: str, parent_id: UUID, kind: str, content: bytes
) -> Attachment:
    file = processing_executor.submit(process_file, content).result()
    if kind == AttachmentKind.PHOTO and not file.mime.startswith("image/"):
        raise InvalidInputError("unsupported_file", "A photo must be a JPEG or PNG.", field="file")
    if kind == AttachmentKind.SIGNATURE and file.mime != "image/png":
        raise InvalidInputError("unsupported_file", "A signature must be a PNG.", field="file")
    return Attachment.objects.create(
        id=id,
        parent_type=parent_type,
        parent_id=parent_id,
        kind=kind,
        uploaded_by=uploaded_by,
        **store_file(file),
    )


def delete_attachments(attachments: Iterable[Attachment]) -> None:
    """Delete the rows now and their files after commit, so that a rollback loses no file."""
    attachments = list(attachments)
    Attachment.objects.filter(id__in=[attachment.id for attachment in attachments]).delete()

    def delete_files() -> None:
        for attachment in attachments:
            default_storage.delete(attachment.file_key)
            if attachment.thumbnail_key:
                default_storage.delete(attachment.thumbnail_key)

    run_after_commit(delete_files)


def store_file(file: ProcessedFile) -> dict[str, str | int]:
    """Store file with its thumbnail and return the Attachment fields that describe them."""
    return {
        "file_key": store_content(file.content, file.extension),
        "thumbnail_key": store_content(file.thumbnail, "jpg") if file.thumbnail else "",
        "mime": file.mime,
        "size_bytes": len(file.content),
    }


def store_content(content: bytes, extension: str) -> str:
    """Store content under a generated key and return the key."""
    name = uuid4().hex
    return default_storage.save(f"attachments/{name[:2]}/{name}.{extension}", ContentFile(content))
