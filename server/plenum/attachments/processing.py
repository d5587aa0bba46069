"""Recognises an uploaded file by its content and normalises images."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from plenum.core.errors import InvalidInputError

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
# Large enough to keep a scanned A4 page legible. The app sends photos at 1,600 px.
MAX_IMAGE_SIZE = (2400, 2400)
THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 80

# Scaling an image of MAX_IMAGE_PIXELS takes about 600 MB, so a process scales one at a time.
scaling_executor = ThreadPoolExecutor(max_workers=1)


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
        raise InvalidInputError(
            "image_too_large", "Pictures must be 50 megapixels or less.", field="file"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "unsupported_file", "This file is damaged, or isn't a JPEG, PNG or PDF.", field="file"
        ) from error


def process_image(content: bytes) -> ProcessedFile:
    """Apply the EXIF orientation and re-encode the image without its metadata."""
    source = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    if source.width * source.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError(f"Image size {source.size} exceeds MAX_IMAGE_PIXELS")
    if max(source.size) > max(MAX_IMAGE_SIZE):
        scaling_executor.submit(source.thumbnail, MAX_IMAGE_SIZE).result()
    # Each step works in place, because a decoded copy of a 1,600 px photo takes 8 MB.
    ImageOps.exif_transpose(source, in_place=True)
    image = composite_on_white(source)
    normalized_content = encode_image(image, "PNG" if source.format == "PNG" else "JPEG")
    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = encode_image(image, "JPEG")
    if source.format == "PNG":
        return ProcessedFile(normalized_content, "image/png", "png", thumbnail)
    return ProcessedFile(normalized_content, "image/jpeg", "jpg", thumbnail)


def composite_on_white(image: Image.Image) -> Image.Image:
    """Return image as RGB without metadata. Plain conversion turns transparency black."""
    image.load()
    if image.mode == "RGB" and not image.has_transparency_data:
        image.info.clear()
        return image
    foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()
