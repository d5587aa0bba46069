import pytest

from tests.api import authenticate_client
from tests.factories import SalesEngineerFactory


@pytest.fixture
def sales_engineer():
    return SalesEngineerFactory(name="Vikram Rao")


@pytest.fixture
def client(sales_engineer):
    return authenticate_client(sales_engineer)
