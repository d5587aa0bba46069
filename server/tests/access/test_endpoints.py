"""Checks the API against endpoints.txt and counts.txt."""

import pytest
from django.urls import resolve

from plenum.accounts.models import User
from tests.access.client import call_endpoint, parse_endpoint
from tests.access.dataset import create_private_rows
from tests.access.matrices import (
    ACTORS,
    COUNT_MATRIX,
    ENDPOINT_MATRIX,
    TABLE_MATRIX,
    list_permitted_actors,
)
from tests.access.routes import is_back_office_route, list_methods, list_routes

READ_ENDPOINTS = [endpoint for endpoint in ENDPOINT_MATRIX if endpoint.startswith("GET")]


def format_status(response):
    return "-" if response.status_code == 403 else str(response.status_code)


def count_rows(body):
    """Return the number of rows that a response body lists, or the sum of its counts."""
    if isinstance(body, list):
        return sum(item.get("count", 1) for item in body)
    return len(body["results"]) if "results" in body else sum(body.values())


def find_hidden_rows(actor, rows):
    """Return the rows that tables.txt hides from actor. Records name users by id, so skip those."""
    readable_ids = {rows[name].pk for name, cells in TABLE_MATRIX.items() if "r" in cells[actor]}
    return {
        name: rows[name]
        for name in TABLE_MATRIX
        if rows[name].pk not in readable_ids and not isinstance(rows[name], User)
    }


def test_matrix_has_every_endpoint(rows):
    requests = [parse_endpoint(endpoint, rows) for endpoint in ENDPOINT_MATRIX]

    assert {(method, resolve(path).route) for method, path in requests} == {
        (method, route)
        for route, view in list_routes()
        if not is_back_office_route(route)
        for method in list_methods(view)
    }


@pytest.mark.parametrize("endpoint", ENDPOINT_MATRIX)
def test_status_matches_matrix(rows, endpoint):
    statuses = {actor: format_status(call_endpoint(endpoint, actor, rows)) for actor in ACTORS}

    assert statuses == ENDPOINT_MATRIX[endpoint]


@pytest.mark.parametrize("endpoint", COUNT_MATRIX)
def test_row_count_matches_matrix(rows, endpoint):
    counts = {
        actor: str(count_rows(call_endpoint(endpoint, actor, rows).json()))
        for actor in list_permitted_actors(endpoint)
    }

    assert dict.fromkeys(ACTORS, "-") | counts == COUNT_MATRIX[endpoint]


@pytest.mark.parametrize("actor", [actor for actor in ACTORS if actor != "anonymous"])
def test_no_response_has_id_of_hidden_row(rows, actor):
    contents = {name: call_endpoint(name, actor, rows).content for name in READ_ENDPOINTS}

    leaks = [
        (endpoint, row_name)
        for row_name, row in find_hidden_rows(actor, rows).items()
        for endpoint, content in contents.items()
        if str(row.pk).encode() in content
    ]
    assert leaks == []


@pytest.mark.parametrize(
    ("actor", "expected_endpoints"),
    [
        ("visitor", []),
        ("unconfirmed", []),
        ("customer", []),
        ("engineer", []),
        ("sales", ["GET /customer-names"]),
    ],
)
def test_records_of_others_change_no_list_or_figure(rows, actor, expected_endpoints):
    # A PDF has the time at which it was rendered.
    endpoints = [endpoint for endpoint in READ_ENDPOINTS if not endpoint.endswith("/pdf")]
    contents = {endpoint: call_endpoint(endpoint, actor, rows).content for endpoint in endpoints}

    create_private_rows(rows)

    changed_endpoints = [
        endpoint
        for endpoint, content in contents.items()
        if call_endpoint(endpoint, actor, rows).content != content
    ]
    assert changed_endpoints == expected_endpoints
