import pytest

from tests.factories import CoordinatorFactory


@pytest.fixture(autouse=True)
def _enable_database(db):
    """Every test runs against PostgreSQL."""


@pytest.fixture
def coordinator():
    return CoordinatorFactory(name="Priya Nair")
