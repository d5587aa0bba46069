from io import BytesIO

import pytest
import segno
from PIL import Image

from plenum.dealer.models import Dealer
from plenum.report_pdf.labels import render_label_sheet
from tests.factories import EquipmentFactory
from tests.report_pdf.helpers import extract_text, read_pages


def test_label_names_equipment_and_dealer():
    Dealer.objects.create(name="Western Air", helpline="1800 123")
    equipment = EquipmentFactory(product__model="Vayu S22", serial_no="004512")

    text = extract_text(render_label_sheet([equipment]))

    assert text == "Vayu S22 004512 Western Air Helpline 1800 123"


def test_qr_code_holds_only_the_equipment_link():
    equipment = EquipmentFactory()
    expected_png = BytesIO()
    code = segno.make_qr(f"plenum://equipment/{equipment.id}", error="Q")
    code.save(expected_png, kind="png", scale=10)

    [file] = read_pages(render_label_sheet([equipment]))[0].images

    assert file.image.convert("L").tobytes() == Image.open(expected_png).convert("L").tobytes()


@pytest.mark.parametrize(("label_count", "expected_counts"), [(14, [14]), (15, [14, 1])])
def test_page_holds_14_labels(label_count, expected_counts):
    pages = read_pages(render_label_sheet(EquipmentFactory.build_batch(label_count)))

    assert [len(page.images) for page in pages] == expected_counts


def test_long_model_name_is_truncated():
    equipment = EquipmentFactory(product__model="Compressor " * 10, serial_no="004512")

    assert "… 004512" in extract_text(render_label_sheet([equipment]))
