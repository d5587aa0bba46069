import pytest
from django.core.files.base import ContentFile

from tests.api import authenticate_client, get_result_ids
from tests.factories import (
    ProductFactory,
    UserFactory,
    build_image,
)


def test_categories_cover_active_products_largest_first():
    ProductFactory(category="Dryer")
    ProductFactory.create_batch(2, category="Piston")
    ProductFactory(category="Vane", active=False)

    response = authenticate_client(UserFactory()).get("/products/categories")

    assert response.json() == [
        {"category": "Piston", "count": 2},
        {"category": "Dryer", "count": 1},
    ]


def test_list_omits_inactive_products():
    product = ProductFactory()
    ProductFactory(active=False)

    assert get_result_ids(authenticate_client(UserFactory()).get("/products")) == [str(product.id)]


@pytest.mark.parametrize("search", ["vayu p5", "piston", "3.7 kW"])
def test_search_matches_model_category_and_specification_line(search):
    product = ProductFactory(model="Vayu P5", category="Piston", spec_line="3.7 kW")
    ProductFactory()

    response = authenticate_client(UserFactory()).get("/products", {"search": search})

    assert get_result_ids(response) == [str(product.id)]


def test_photo_url_returns_the_image():
    photo = build_image()
    product = ProductFactory(photo=ContentFile(photo, "photo.jpeg"))
    client = authenticate_client(UserFactory())

    response = client.get(client.get(f"/products/{product.id}").json()["photoUrl"])

    assert (response["Content-Type"], response.content) == ("image/jpeg", photo)
