import pytest

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory


@pytest.fixture
def coordinator():
    return CoordinatorFactory(name="Priya Nair")


@pytest.fixture
def client(coordinator):
    return authenticate_client(coordinator)
