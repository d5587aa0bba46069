"""Builds and sends the request that a matrix line describes."""

import json
from contextlib import contextmanager

import requests
from django.db import connection, transaction

from tests.access.bodies import build_bodies
from tests.api import ApiClient, authenticate_client
from tests.factories import build_image

BASE_URL = "http://testserver"


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def parse_endpoint(endpoint, rows):
    """Return the method and the path of endpoint, with each `{name}` replaced by that row's id."""
    method, path_template = endpoint.split()[:2]
    return method, path_template.format_map({name: row.pk for name, row in rows.items()})


def build_request(endpoint, rows, *, body=None, query=None):
    """Return a prepared request. body defaults to the valid body of endpoint."""
    method, path = parse_endpoint(endpoint, rows)
    if body is None:
        body = build_bodies(rows).get(endpoint)
    request = requests.Request(method, BASE_URL + path, params=query)
    if path == "/attachments":
        request.data = body
        request.files = {"file": build_image()}
    elif body is not None:
        request.data = body if isinstance(body, bytes) else json.dumps(body)
        request.headers = {"Content-Type": "application/json"}
    return request.prepare()


def send_request(request, actor, rows):
    """Pass request to Django in this process, with the token of actor."""
    client = ApiClient() if actor == "anonymous" else authenticate_client(rows[actor])
    response = client.generic(
        request.method, request.path_url, request.body or "", request.headers.get("Content-Type")
    )
    # A test never commits, which is when PostgreSQL would check foreign keys.
    connection.check_constraints()
    return response


def call_endpoint(endpoint, actor, rows, **request_options):
    """Send the request of endpoint as actor, and roll back its changes."""
    with roll_back_changes():
        return send_request(build_request(endpoint, rows, **request_options), actor, rows)
