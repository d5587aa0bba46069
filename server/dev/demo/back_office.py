import math

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from plenum.accounts.models import User
from plenum.attachments.processing import encode_image
from plenum.dealer.models import Dealer

ADMINISTRATOR_EMAIL = "priya@westernair.example"
ADMINISTRATOR_PASSWORD = "western-air-demo"


def seed_back_office() -> None:
    Dealer.objects.create(
        name="Western Air",
        logo=ContentFile(draw_logo(), "western-air.png"),
        address="Plot 18, D-II Block, MIDC Chinchwad\nPune 411019, Maharashtra",
        helpline="020 5550 0142",
    )
    administrator = User.objects.get(auth_subject=ADMINISTRATOR_EMAIL)
    administrator.is_staff = True
    administrator.set_password(ADMINISTRATOR_PASSWORD)
    administrator.save(update_fields=["is_staff", "password"])


def draw_logo() -> bytes:
    """Return a PNG of three air streams on a teal square."""
    image = Image.new("RGBA", (1200, 1200))
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 0, 1199, 1199), radius=270, fill="#0F766E")
    radius = 45
    for left, right, y, color in [
        (230, 760, 390, "#99F6E4"),
        (230, 970, 600, "white"),
        (440, 970, 810, "#99F6E4"),
    ]:
        for x in range(left, right, 4):
            offset = 55 * math.sin((x - 230) / 740 * math.tau)
            draw.circle((x, y - offset), radius, fill=color)
    # Downscaling smooths the edges, which ImageDraw does not antialias.
    return encode_image(image.reduce(3), "PNG")
