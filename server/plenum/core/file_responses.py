import mimetypes

from django.core.files.storage import default_storage
from django.http import HttpResponse

from plenum.core.errors import NotFoundError


def build_file_response(file_key: str | None, *, is_cacheable: bool = False) -> HttpResponse:
    """Return a stored file, or raise 404 if file_key is empty."""
    if not file_key:
        raise NotFoundError
    # Keys are generated: the extension matches the content, and the content never changes.
    content_type, _ = mimetypes.guess_type(file_key)
    with default_storage.open(file_key) as file:
        return HttpResponse(
            file.read(),
            content_type=content_type or "application/octet-stream",
            headers={"Cache-Control": "private, max-age=86400" if is_cacheable else "no-store"},
        )


def build_pdf_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "private, no-store",
    }
    return HttpResponse(content, content_type="application/pdf", headers=headers)
