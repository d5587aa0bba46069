import pytest

from tests.back_office.admin_client import authenticate_admin_client, create_administrator


@pytest.fixture
def administrator():
    return create_administrator(name="Priya Nair")


@pytest.fixture
def client(administrator):
    return authenticate_admin_client(administrator)
