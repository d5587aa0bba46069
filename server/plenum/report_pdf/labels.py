"""QR labels on A4 stock with 14 labels of 99.1 x 38.1 mm, such as Avery L7163."""

from collections.abc import Iterable
from io import BytesIO

import segno
from PIL import Image, ImageOps

from plenum.dealer.models import Dealer, get_dealer
from plenum.equipment.models import Equipment
from plenum.report_pdf import theme
from plenum.report_pdf.document import Document

COLUMN_COUNT = 2
LABELS_PER_PAGE = 14
# Millimetres.
LABEL_WIDTH = 99.1
LABEL_HEIGHT = 38.1
COLUMN_PITCH = 101.6
LEFT_MARGIN = 4.65
TOP_MARGIN = 15.15
PADDING = 4


def render_label_sheet(equipment_list: Iterable[Equipment]) -> bytes:
    """Return a PDF with one label per item of equipment_list. Select `product` with the rows."""
    dealer = get_dealer()
    pdf = Document(title="Equipment labels", author=dealer.name)
    pdf.set_auto_page_break(False)
    for index, equipment in enumerate(equipment_list):
        if index % LABELS_PER_PAGE == 0:
            pdf.add_page()
        row_index, column_index = divmod(index % LABELS_PER_PAGE, COLUMN_COUNT)
        left = LEFT_MARGIN + column_index * COLUMN_PITCH
        top = TOP_MARGIN + row_index * LABEL_HEIGHT
        draw_label(pdf, equipment, dealer, left=left, top=top)
    return bytes(pdf.output())


def draw_label(
    pdf: Document, equipment: Equipment, dealer: Dealer, *, left: float, top: float
) -> None:
    # The image includes the code's quiet zone, so it needs no padding.
    pdf.image(render_qr_code(equipment), left, top, LABEL_HEIGHT, LABEL_HEIGHT)

    text_left = left + LABEL_HEIGHT
    width = LABEL_WIDTH - LABEL_HEIGHT - PADDING
    pdf.set_xy(text_left, top + PADDING)
    pdf.draw_text(equipment.product.model, theme.HEADING, width=width, max_line_count=1)
    pdf.draw_text(equipment.serial_no, theme.BODY_STRONG, width=width, max_line_count=3)

    dealer_height = theme.CAPTION.line_height + theme.BODY_STRONG.line_height
    pdf.set_xy(text_left, top + LABEL_HEIGHT - PADDING - dealer_height)
    pdf.draw_text(dealer.name, theme.CAPTION, width=width, max_line_count=1)
    if dealer.helpline:
        pdf.draw_text(f"Helpline {dealer.helpline}", theme.BODY_STRONG, width=width)


def render_qr_code(equipment: Equipment) -> Image.Image:
    # Error correction level Q tolerates a quarter of the code being scratched or soiled.
    code = segno.make_qr(f"plenum://equipment/{equipment.id}", error="Q")
    file = BytesIO()
    code.save(file, kind="png")
    # segno's own `scale` option enlarges the image pixel by pixel in Python.
    return ImageOps.scale(Image.open(file), 10, Image.Resampling.NEAREST)
