import pytest

from tests.api import authenticate_client
from tests.factories import SalesEngineerFactory


@pytest.fixture
def engineer():
    return SalesEngineerFactory(name="Vikram Rao")


@pytest.fixture
def client(engineer):
    return authenticate_client(engineer)
