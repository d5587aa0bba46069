import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from plenum.products.models import Product
from tests.api import authenticate_client
from tests.back_office.admin_client import AdminClient
from tests.factories import (
    ChecklistTemplateFactory,
    DraftFactory,
    EquipmentFactory,
    ParameterTemplateFactory,
    ProductFactory,
    UserFactory,
    build_image,
    create_report_attachment,
)


def save_product(client, path="add", photo=None, **fields):
    defaults = {
        "model": "Vayu S22",
        "category": "Rotary screw",
        "spec_rows-label": ["Working pressure", "Power (kW)"],
        "spec_rows-value": ["7.5 bar", "22"],
        "parameter_template": ParameterTemplateFactory().id,
        "checklist_template": ChecklistTemplateFactory().id,
        "photo": SimpleUploadedFile("photo.jpg", photo) if photo else "",
        "active": True,
    }
    return client.post(f"/admin/products/product/{path}/", defaults | fields)


def test_specs_reach_the_app_in_entered_order(client):
    save_product(client)

    [product] = authenticate_client(UserFactory()).get("/products").json()["results"]
    assert list(product["specs"].items()) == [("Working pressure", "7.5 bar"), ("Power (kW)", "22")]


def test_blank_spec_line_is_built_from_specs(client):
    save_product(client)

    assert Product.objects.get().spec_line == "7.5 bar · 22"


def test_all_specs_can_be_removed(client):
    product = ProductFactory(spec_rows=[["Weight", "600 kg"]])

    save_product(client, f"{product.id}/change", **{"spec_rows-label": [], "spec_rows-value": []})

    assert Product.objects.get().spec_rows == []


def test_model_name_is_unique_in_any_case(client):
    ProductFactory(model="Vayu S22")

    assert "Another product has this model" in save_product(client, model="vayu  s22").text


def test_category_takes_existing_spelling(client):
    ProductFactory(category="Rotary screw")

    save_product(client, category="ROTARY SCREW")

    assert Product.objects.get(model="Vayu S22").category == "Rotary screw"


def test_photo_is_resized_and_upright_without_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    save_product(client, photo=build_image(size=(2400, 1200), exif=exif))

    photo = Image.open(Product.objects.get().photo)
    assert (photo.size, dict(photo.getexif())) == ((600, 1200), {})


def test_photo_keeps_transparency(client):
    save_product(client, photo=build_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert Image.open(Product.objects.get().photo).getpixel((0, 0)) == (0, 0, 0, 0)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"%PDF-1.7", "This file is damaged"),
        (build_image(size=(400, 400))[:700], "This file is damaged"),
        (build_image("PNG", size=(3000, 2001), mode="1", color=0), "6 megapixels"),
    ],
    ids=["pdf", "truncated", "oversized"],
)
def test_invalid_photo_is_rejected(client, content, expected_message):
    assert expected_message in save_product(client, photo=content).text


@pytest.mark.parametrize(("fields", "has_photo"), [({}, True), ({"photo-clear": "on"}, False)])
def test_photo_is_kept_unless_cleared(client, fields, has_photo):
    save_product(client, photo=build_image())

    save_product(client, f"{Product.objects.get().id}/change", model="Vayu S30", **fields)

    assert bool(Product.objects.get(model="Vayu S30").photo) == has_photo


def test_photo_preview_requires_login(client):
    save_product(client, photo=build_image())
    path = f"/admin/images/{Product.objects.get().photo.name}"

    assert (client.get(path).status_code, AdminClient().get(path).status_code) == (200, 302)


def test_photo_preview_does_not_serve_attachments(client):
    attachment = create_report_attachment(DraftFactory())

    assert client.get(f"/admin/images/{attachment.file_key}").status_code == 404


def test_product_with_equipment_cannot_be_deleted(client):
    product = EquipmentFactory().product

    response = client.post(f"/admin/products/product/{product.id}/delete/", {"post": "yes"})

    assert response.status_code == 403
