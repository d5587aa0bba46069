from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import DraftFactory, EngineerFactory, build_image, create_report_attachment
from tests.reports.helpers import upload_file

MEGABYTE = 1024 * 1024


def create_draft_with_photos(photo_count):
    draft = DraftFactory()
    for _ in range(photo_count):
        create_report_attachment(draft)
    return draft


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [
        (build_image("JPEG"), "image/jpeg"),
        (build_image("PNG"), "image/png"),
        (b"%PDF-1.7", "application/pdf"),
    ],
    ids=["jpeg", "png", "pdf"],
)
def test_type_is_recognised_by_content(content, expected_mime):
    assert upload_file(DraftFactory(), content, kind="document").json()["mime"] == expected_mime


@pytest.mark.parametrize(
    "content",
    [b"<html>", build_image("GIF"), build_image()[:200]],
    ids=["html", "gif", "truncated"],
)
def test_unsupported_content_is_rejected(content):
    assert get_errors(upload_file(DraftFactory(), content)) == [("file", "unsupported_file")]


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(15 * MEGABYTE, 201), (15 * MEGABYTE + 1, 400)]
)
def test_document_limit_is_15_megabytes(size_bytes, expected_status):
    response = upload_file(DraftFactory(), b"%PDF-".ljust(size_bytes), kind="document")

    assert response.status_code == expected_status


def test_replayed_upload_stores_one_attachment():
    draft = DraftFactory()
    attachment_id = uuid4()
    upload_file(draft, id=attachment_id)

    response = upload_file(draft, id=attachment_id)

    assert (response.status_code, draft.get_attachments().count()) == (200, 1)


def test_attachment_31_is_rejected():
    response = upload_file(create_draft_with_photos(30))

    assert get_errors(response) == [("file", "too_many_attachments")]


def test_signature_is_outside_attachment_limit():
    response = upload_file(create_draft_with_photos(30), build_image("PNG"), kind="signature")

    assert response.status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_cannot_exceed_limit():
    draft = create_draft_with_photos(29)

    responses = send_concurrently(*[lambda: upload_file(draft)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]


def test_upload_rejects_draft_of_other_engineer():
    assert upload_file(DraftFactory(), user=EngineerFactory()).status_code == 403


def test_deleting_draft_deletes_its_files(django_capture_on_commit_callbacks):
    draft = DraftFactory()
    photo = create_report_attachment(draft)

    with django_capture_on_commit_callbacks(execute=True):
        authenticate_client(draft.engineer).delete(f"/reports/{draft.id}")

    assert not default_storage.exists(photo.file_key)
