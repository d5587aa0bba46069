from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

import pytest
from django.db import ProgrammingError, connection, transaction
from django.test.utils import CaptureQueriesContext
from kombu.exceptions import OperationalError
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from plenum.accounts.authentication import set_user_identity


class ApiClient(APIClient):
    def request(self, **kwargs):
        with assume_anonymous_role():
            return super().request(**kwargs)


def authenticate_client(user):
    token, _ = Token.objects.get_or_create(user=user)
    return ApiClient(headers={"Authorization": f"Token {token.key}"})


def execute_sql(statement, parameters=None):
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else cursor.rowcount


@contextmanager
def assume_anonymous_role():
    """Run the block as app_anonymous, the role in which web and worker connections start."""
    execute_sql("SET ROLE app_anonymous")
    try:
        yield
    finally:
        execute_sql("SET ROLE NONE")


def run_as_worker(task, **arguments):
    with assume_anonymous_role():
        task(**arguments)


@contextmanager
def assume_user_identity(user):
    with transaction.atomic():
        set_user_identity(user)
        yield
        execute_sql("SET LOCAL ROLE NONE")


def assert_statement_denied(user, statement):
    with pytest.raises(ProgrammingError, match="permission denied"), assume_user_identity(user):
        execute_sql(statement)


@contextmanager
def assert_policy_violation(user):
    """Run the block as user, and expect a policy to reject the row that it writes."""
    with pytest.raises(ProgrammingError, match="row-level security"), assume_user_identity(user):
        yield


def simulate_broker_outage():
    return patch("celery.app.task.Task.apply_async", side_effect=OperationalError)


def get_error_message(response):
    return response.json()["errors"][0]["message"]


def get_errors(response):
    """Return the (field, code) pairs of an error response."""
    return [(error["field"], error["code"]) for error in response.json()["errors"]]


def get_result_ids(response):
    return [row["id"] for row in response.json()["results"]]


def count_statements(send_request):
    """Count SQL statements, except the savepoints that replace a transaction inside a test."""
    with CaptureQueriesContext(connection) as context:
        response = send_request()
    assert response.status_code < 300, response.content
    return sum(
        "SAVEPOINT" not in query["sql"] and "SET ROLE" not in query["sql"] for query in context
    )


def send_concurrently(*send_requests):
    """Send each request on its own connection. Requires django_db(transaction=True)."""

    def send_and_close(send_request):
        try:
            return send_request()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(send_requests)) as executor:
        return list(executor.map(send_and_close, send_requests))
