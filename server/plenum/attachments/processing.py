"""Recognises an uploaded file by its content and normalises images."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from plenum.core.errors import InvalidInputError

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_DECODED_PIXELS = 6_000_000
MAX_SINGLE_SCAN_JPEG_PIXELS = 50_000_000
# Decoding and scaling also take memory per row and per column.
MAX_SOURCE_EDGE = 20_000
IMAGE_TOO_LARGE_MESSAGE = (
    "This picture is too large. Save it at 6 megapixels or less, with no side over 20,000 pixels."
)
APP_PHOTO_EDGE = 1600
# Large enough to keep a scanned A4 page legible.
MAX_IMAGE_SIZE = (2400, 2400)
THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 80
JPEG_SCAN_MARKER = b"\xff\xda"

# An image of MAX_DECODED_PIXELS takes up to 100 MB, so a process handles one large image at a time.
large_image_executor = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class ProcessedFile:
    content: bytes
    mime: str
    extension: str
    thumbnail: bytes | None


def process_file(content: bytes) -> ProcessedFile:
    if len(content) > MAX_FILE_BYTES:
        raise InvalidInputError("file_too_large", "Files must be 15 MB or less.", field="file")
    if content.startswith(b"%PDF-"):
        return ProcessedFile(content, "application/pdf", "pdf", thumbnail=None)
    try:
        return process_image(content)
    except Image.DecompressionBombError as error:
        raise InvalidInputError("image_too_large", IMAGE_TOO_LARGE_MESSAGE, field="file") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unsupported_file", "This file is damaged, or isn't a JPEG, PNG or PDF.", field="file"
        ) from error


def process_image(content: bytes) -> ProcessedFile:
    source = open_image(content, formats=["JPEG", "PNG"])
    if max(source.size) > APP_PHOTO_EDGE:
        return large_image_executor.submit(normalize_image, source).result()
    return normalize_image(source)


def open_image(content: bytes, *, formats: list[str]) -> Image.Image:
    """Return the undecoded image. Raise DecompressionBombError if it would take too much memory."""
    file = BytesIO(content)
    image = Image.open(file, formats=formats)
    # Image.open reads a JPEG up to the end of its first scan header.
    is_reducible = is_single_scan_jpeg(image, header=content[: file.tell()])
    max_pixel_count = MAX_SINGLE_SCAN_JPEG_PIXELS if is_reducible else MAX_DECODED_PIXELS
    pixel_count = image.width * image.height
    if pixel_count > max_pixel_count or max(image.size) > MAX_SOURCE_EDGE:
        raise Image.DecompressionBombError(
            f"Image size {image.size} exceeds {max_pixel_count} pixels or MAX_SOURCE_EDGE"
        )
    if pixel_count > MAX_DECODED_PIXELS:
        divisor = 2 if pixel_count <= 4 * MAX_DECODED_PIXELS else 4
        image.draft(None, (image.width // divisor, image.height // divisor))
    return image


def is_single_scan_jpeg(image: Image.Image, *, header: bytes) -> bool:
    """libjpeg buffers a JPEG of several scans at full size, even to decode it at a smaller one."""
    if not isinstance(image, JpegImageFile) or image.info.get("progressive"):
        return False
    scan_header = header[header.rindex(JPEG_SCAN_MARKER) :]
    # The number of channels in the scan follows the marker and a 2-byte length.
    return scan_header[4:5] == bytes([len(image.getbands())])


def normalize_image(source: Image.Image) -> ProcessedFile:
    """Scale source, apply its EXIF orientation and re-encode it without its metadata."""
    source.thumbnail(MAX_IMAGE_SIZE)
    # Each step works in place, because a decoded copy of a 1,600 px photo takes 8 MB.
    ImageOps.exif_transpose(source, in_place=True)
    image = composite_on_white(source)
    normalized_content = encode_image(image, "PNG" if source.format == "PNG" else "JPEG")
    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = encode_image(image, "JPEG")
    source.close()
    if source.format == "PNG":
        return ProcessedFile(normalized_content, "image/png", "png", thumbnail)
    return ProcessedFile(normalized_content, "image/jpeg", "jpg", thumbnail)


def composite_on_white(image: Image.Image) -> Image.Image:
    """Return image as RGB without metadata. Plain conversion turns transparency black."""
    image.load()
    if image.mode == "RGB" and not image.has_transparency_data:
        image.info.clear()
        return image
    foreground = convert_to_8_bits(image).convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def convert_to_8_bits(image: Image.Image) -> Image.Image:
    """Image.convert clips 16-bit greys to 255, which turns a scanned page white."""
    if image.mode != "I;16":
        return image
    return image.point(lambda value: value / 256).convert("L")


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
