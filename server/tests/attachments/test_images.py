import time
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from plenum.attachments.processing import MAX_IMAGE_SIZE, process_file
from tests.api import get_errors
from tests.factories import DraftFactory, build_image
from tests.reports.helpers import upload_file


def open_stored_image(response):
    return Image.open(BytesIO(default_storage.open(response.json()["fileKey"]).read()))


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


def test_large_images_are_scaled_one_at_a_time(monkeypatch):
    events = []
    scale_image = Image.Image.thumbnail

    def record_scaling(image, size):
        if size == MAX_IMAGE_SIZE:
            events.append("start")
            time.sleep(0.05)
            events.append("end")
        scale_image(image, size)

    monkeypatch.setattr(Image.Image, "thumbnail", record_scaling)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(process_file, [build_image(size=(2401, 10))] * 3))

    assert events == ["start", "end"] * 3
