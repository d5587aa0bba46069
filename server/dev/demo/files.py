"""Pictures, signatures and documents for demo reports."""

import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

from dev.demo.catalog import ARTWORK_DIRECTORY
from plenum.attachments.processing import ProcessedFile, encode_image, process_file

PHOTO_CAPTIONS = {
    "pressure-gauge": "Line pressure on load",
    "air-filter": "New filter element",
    "cooler": "Cooler after cleaning",
    "controller": "Controller after the trial run",
}


@cache
def load_photo(name: str) -> ProcessedFile:
    return process_file((ARTWORK_DIRECTORY / f"{name}.jpg").read_bytes())


@cache
def draw_signature(signer_name: str) -> ProcessedFile:
    """Return a looped stroke whose shape is determined by signer_name."""
    random = Random(signer_name)
    points = []
    for loop_index in range(9):
        height = 110 if loop_index in (0, 4) else random.randint(20, 60)
        for step in range(40):
            angle = step / 40 * math.tau
            rise = height * (1 - math.cos(angle)) / 2
            x = 70 + (loop_index + step / 40) * 50 + 20 * math.sin(angle) + rise * 0.3
            points.append((x, 170 - rise - x * 0.04))
    image = Image.new("RGB", (640, 240), "white")
    draw = ImageDraw.Draw(image)
    draw.line(points, fill="navy", width=4, joint="curve")
    draw.line([(110, 200), (540, 176)], fill="navy", width=3)
    return process_file(encode_image(image, "PNG"))


@cache
def draw_certificate() -> ProcessedFile:
    page = Image.new("RGB", (827, 1169), "white")
    draw = ImageDraw.Draw(page)
    draw.text((80, 90), "Safety valve test certificate", fill="navy", font_size=40)
    body = "Western Air, Pune\nLift test: passed\nReseat test: passed\nSeal: intact"
    draw.multiline_text((80, 190), body, fill="black", font_size=26, spacing=22)
    buffer = BytesIO()
    page.save(buffer, "PDF", resolution=100)
    return process_file(buffer.getvalue())
