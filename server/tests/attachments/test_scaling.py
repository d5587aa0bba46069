import time
from concurrent.futures import ThreadPoolExecutor

from PIL import Image

from plenum.attachments.processing import MAX_IMAGE_SIZE, process_file
from tests.factories import build_image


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
