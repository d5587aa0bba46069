import pytest

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory


@pytest.fixture
def client(coordinator):
    return authenticate_client(coordinator)


@pytest.fixture
def other_client():
    return authenticate_client(CoordinatorFactory())
