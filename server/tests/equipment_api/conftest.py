import pytest

from tests.api import authenticate_client


@pytest.fixture
def client(coordinator):
    return authenticate_client(coordinator)
