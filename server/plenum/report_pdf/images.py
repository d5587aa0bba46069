from io import BytesIO

from django.core.files.storage import default_storage
from PIL import Image

from plenum.attachments.processing import composite_on_white, encode_image

# Over 300 dpi as printed, and small enough to email 30 photos.
MAX_IMAGE_SIZE = (800, 800)


def load_image(file_key: str, image_format: str) -> BytesIO:
    """Return the stored image, reduced to MAX_IMAGE_SIZE and encoded as image_format."""
    with default_storage.open(file_key) as file:
        image = Image.open(file)
        # A reducing_gap of 1 lets the JPEG decoder halve a 1,600 px photo, with no resampling.
        image.thumbnail(MAX_IMAGE_SIZE, reducing_gap=1)
        return BytesIO(encode_image(composite_on_white(image), image_format))
