import pytest

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory


@pytest.fixture
def client():
    return authenticate_client(CoordinatorFactory(name="Priya Nair"))
