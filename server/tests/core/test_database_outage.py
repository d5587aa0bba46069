import pytest
from django.db import connection, connections
from django.db.utils import ConnectionHandler

from plenum.config.settings.base import build_database_settings
from tests.api import get_errors
from tests.back_office.admin_client import create_administrator

APP_TIMEOUT_SECONDS = 15


@pytest.fixture
def server_database_settings(monkeypatch):
    monkeypatch.delenv("DATABASE_CONNECT_AS_OWNER")
    return build_database_settings("postgres:///plenum")


@pytest.fixture
def _unreachable_database(server_database_settings, tmp_path):
    """Replace the connection by a pooled one whose socket directory is empty."""
    server_database_settings["HOST"] = str(tmp_path)
    server_database_settings["OPTIONS"]["pool"]["timeout"] = 0.1
    test_connection = connections["default"]
    connections["default"] = ConnectionHandler({"default": server_database_settings})["default"]
    yield
    connections["default"].close_pool()
    connections["default"] = test_connection


@pytest.mark.usefixtures("_unreachable_database")
def test_unreachable_database_gives_503(client):
    response = client.get("/me")

    assert (response.status_code, get_errors(response)) == (503, [(None, "database_unavailable")])


@pytest.mark.usefixtures("_unreachable_database")
def test_unreachable_database_gives_back_office_page_with_503(client):
    response = client.get("/admin/")

    assert (response.status_code, response["Content-Type"]) == (503, "text/html; charset=utf-8")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("table", ["django_session", "products_product"])
def test_connection_lost_during_back_office_request_gives_503(client, table):
    client.force_login(create_administrator())

    def close_connection(execute, statement, *args):
        if table in statement:
            connection.connection.close()
        return execute(statement, *args)

    with connection.execute_wrapper(close_connection):
        response = client.get("/admin/products/product/")

    assert response.status_code == 503


def test_pool_times_out_before_app(server_database_settings):
    assert server_database_settings["OPTIONS"]["pool"]["timeout"] < APP_TIMEOUT_SECONDS
