from io import BytesIO
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import DraftFactory, EngineerFactory, build_image, create_report_attachment
from tests.reports.helpers import upload_file

MEGABYTE = 1024 * 1024


def open_stored_image(response):
    return Image.open(BytesIO(default_storage.open(response.json()["fileKey"]).read()))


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


@pytest.mark.parametrize(
    ("image_format", "size", "options"),
    [
        ("JPEG", (8000, 6251), {}),
        ("JPEG", (3000, 2001), {"progressive": True}),
        ("PNG", (3000, 2001), {}),
        ("PNG", (1, 20_001), {}),
    ],
)
def test_image_above_pixel_limit_is_rejected(image_format, size, options):
    content = build_image(image_format, size=size, mode="L", color=0, **options)

    assert get_errors(upload_file(DraftFactory(), content)) == [("file", "image_too_large")]


def test_jpeg_with_one_scan_per_channel_is_limited_to_6_megapixels():
    three_channel_scan = b"\xff\xda\x00\x0c\x03\x01\x00\x02\x11\x03\x11"
    one_channel_scan = b"\xff\xda\x00\x08\x01\x01\x00"
    content = build_image(size=(3000, 2001)).replace(three_channel_scan, one_channel_scan)

    assert get_errors(upload_file(DraftFactory(), content)) == [("file", "image_too_large")]


@pytest.mark.parametrize("size", [(4000, 3000), (8000, 6000)])
def test_jpeg_above_6_megapixels_is_decoded_at_reduced_size(size):
    response = upload_file(DraftFactory(), build_image(size=size))

    assert open_stored_image(response).size == (2000, 1500)


def test_16_bit_grey_is_kept():
    response = upload_file(DraftFactory(), build_image("PNG", mode="I;16", color=100 * 256))

    assert open_stored_image(response).getpixel((0, 0)) == (100, 100, 100)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_file(DraftFactory(), build_image(size=(40, 30), exif=exif))

    assert open_stored_image(response).size == (30, 40)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone"

    response = upload_file(DraftFactory(), build_image(exif=exif))

    assert dict(open_stored_image(response).getexif()) == {}


def test_transparent_signature_gets_white_background():
    content = build_image("PNG", mode="RGBA", color=(0, 0, 0, 0))

    response = upload_file(DraftFactory(), content, kind="signature")

    assert open_stored_image(response).getpixel((0, 0)) == (255, 255, 255)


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
