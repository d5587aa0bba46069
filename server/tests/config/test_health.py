from django.db import OperationalError, connection
from kombu import Connection

from plenum.config import celery_app
from tests.api import ApiClient


def test_health_needs_no_token():
    response = ApiClient().get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "broker": True})


def test_unreachable_database_fails_health_check(client):
    def fail_statement(*args):
        raise OperationalError("connection refused")

    with connection.execute_wrapper(fail_statement):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": False, "broker": True})


def test_unreachable_broker_is_reported_without_failing(client, monkeypatch, tmp_path):
    broker = Connection(f"redis+socket://{tmp_path}/missing.sock")
    monkeypatch.setattr(celery_app, "connection_for_write", lambda: broker)

    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "broker": False})
