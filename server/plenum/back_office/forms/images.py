from typing import Any
from uuid import uuid4

from django import forms
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps

from plenum.attachments.processing import (
    IMAGE_TOO_LARGE_MESSAGE,
    MAX_FILE_BYTES,
    convert_to_8_bits,
    encode_image,
    large_image_executor,
    open_image,
)


class ImageInput(forms.ClearableFileInput):
    template_name = "back_office/image_widget.html"

    class Media:
        js = ["back_office/image_input.js"]


class ResizedImageField(forms.FileField):
    """Cleans an upload to an upright image without metadata, under a generated name."""

    widget = ImageInput(
        attrs={"accept": "image/jpeg,image/png,image/webp", "data-max-bytes": MAX_FILE_BYTES}
    )

    def __init__(self, *, max_edge_pixels: int, help_text: str) -> None:
        super().__init__(required=False, help_text=help_text)
        self.max_edge_pixels = max_edge_pixels

    def to_python(self, data: Any) -> File | None:
        upload = super().to_python(data)
        if upload is None:
            return None
        try:
            return large_image_executor.submit(resize_image, upload, self.max_edge_pixels).result()
        except Image.DecompressionBombError as error:
            raise ValidationError(IMAGE_TOO_LARGE_MESSAGE) from error
        except (OSError, SyntaxError, ValueError) as error:
            raise ValidationError("This file is damaged, or isn't a JPEG, PNG or WebP.") from error


def resize_image(upload: File, max_edge_pixels: int) -> ContentFile:
    source = open_image(upload.read(), formats=["JPEG", "PNG", "WEBP"])
    mode, image_format = ("RGBA", "PNG") if source.has_transparency_data else ("RGB", "JPEG")
    image = convert_to_8_bits(source).convert(mode)
    source.close()
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    return ContentFile(encode_image(image, image_format), f"{uuid4().hex}.{image_format.lower()}")
