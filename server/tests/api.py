from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext
from rest_framework.authtoken.models import Token
from rest_framework.test import APIClient

from plenum.accounts.authentication import set_user_identity


class ApiClient(APIClient):
    """Starts each request as app_anonymous, as a production connection does."""

    def request(self, **kwargs):
        execute_sql("SET ROLE app_anonymous")
        try:
            return super().request(**kwargs)
        finally:
            execute_sql("SET ROLE NONE")


def authenticate_client(user):
    token, _ = Token.objects.get_or_create(user=user)
    return ApiClient(headers={"Authorization": f"Token {token.key}"})


def execute_sql(statement, parameters=None):
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else cursor.rowcount


@contextmanager
def assume_user_identity(user):
    with transaction.atomic():
        set_user_identity(user)
        yield
        execute_sql("SET LOCAL ROLE NONE")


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
