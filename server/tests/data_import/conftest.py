import pytest

from tests.factories import ProductFactory


@pytest.fixture(autouse=True)
def _create_products(db):
    ProductFactory(model="Vayu S22")
    ProductFactory(model="Vayu P5")
