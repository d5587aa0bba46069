"""Values that random generation rarely reaches. None of them may cause a 5xx."""

import json
from base64 import b64encode
from urllib.parse import urlencode

import pytest

from tests.access.bodies import build_bodies
from tests.access.client import call_endpoint
from tests.access.matrices import list_permitted_actors
from tests.access.schema import SCHEMA_ENDPOINTS, find_operation
from tests.api import get_errors

JSON_ENDPOINTS = [
    endpoint
    for endpoint in SCHEMA_ENDPOINTS
    if find_operation(endpoint).body and "/attachments" not in endpoint and "replay" not in endpoint
]
QUERY_ENDPOINTS = [endpoint for endpoint in SCHEMA_ENDPOINTS if find_operation(endpoint).query]
SEARCH_ENDPOINTS = [
    endpoint for endpoint in QUERY_ENDPOINTS if find_operation(endpoint).query.get("search")
]

UNKNOWN_ID = "ffffffff-ffff-4fff-8fff-ffffffffffff"
TEXTS = ["a\0b", "\ud800", "x" * 6000]
NUMBERS = [-1, 10**400, 1e308, float("nan"), "1e999999999"]
DATES = ["0001-01-01", "9999-12-31"]
TIMES = [
    "0001-01-01T00:00:00",
    "0001-01-01T00:00:00Z",
    "9999-12-31T23:59:59",
    "9999-12-31T23:59:59-12:00",
]
# Valid in Germany, but longer than E.164 permits.
LONG_MOBILE = "+49 30 1234567890123"
# 254 characters, and more in lower case.
LONG_EMAIL = "a" * 230 + "@" + "İ" * 18 + ".test"


def list_boundary_values(name, value):
    """Return the values that replace value, a valid value of the field name."""
    if isinstance(value, int | float):
        return NUMBERS
    if name == "id" or name.endswith(("Id", "Ids")):
        return [UNKNOWN_ID, "\ud800"]
    if name == "at" or name.endswith(("At", "Since")):
        return TIMES
    if name.endswith(("Date", "Close")):
        return DATES
    if name.lower().endswith(("mobile", "email")):
        return [*TEXTS, LONG_MOBILE, LONG_EMAIL]
    return TEXTS


def generate_variants(value, name=""):
    """Yield copies of value that each have one boundary value."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: variant} for variant in generate_variants(child, key))
    elif isinstance(value, list):
        yield value * 2
        yield from ([variant] for variant in generate_variants(value[0], name))
    else:
        yield from list_boundary_values(name, value)


def call_as_permitted_actor(endpoint, rows, **request_options):
    actors = list_permitted_actors(endpoint)
    actor = "coordinator" if "coordinator" in actors else actors[0]
    return call_endpoint(endpoint, actor, rows, **request_options)


def encode_cursor(position):
    return b64encode(urlencode({"p": position}).encode()).decode()


@pytest.mark.parametrize("endpoint", JSON_ENDPOINTS)
def test_boundary_value_in_body_causes_no_server_error(rows, endpoint):
    for body in generate_variants(build_bodies(rows)[endpoint]):
        assert call_as_permitted_actor(endpoint, rows, body=body).status_code < 500


@pytest.mark.filterwarnings("ignore:.*received a naive datetime")
@pytest.mark.parametrize("endpoint", QUERY_ENDPOINTS)
def test_boundary_value_in_query_causes_no_server_error(rows, endpoint):
    values = ["a\0b", "9" * 400, *DATES]
    cursors = ["%", "é", *map(encode_cursor, ["text", *values, *TIMES])]

    for parameter in find_operation(endpoint).query:
        for value in cursors if parameter.name == "cursor" else values:
            response = call_as_permitted_actor(endpoint, rows, query={parameter.name: value})
            assert response.status_code < 500


@pytest.mark.parametrize("endpoint", JSON_ENDPOINTS)
def test_non_object_body_is_rejected(rows, endpoint):
    bodies = [b"null", b"[]", b"7", b'"text"', b"{", b"\xff"]

    responses = [call_as_permitted_actor(endpoint, rows, body=body) for body in bodies]

    assert {response.status_code for response in responses} == {400}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"[" * 12 + b"]" * 12, id="12 levels"),
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="100,000 levels"),
        pytest.param(json.dumps({"parameters": [{}] * 5000}).encode(), id="5,000 items"),
    ],
)
def test_complex_body_is_rejected_with_one_error(rows, body):
    response = call_as_permitted_actor("POST /reports/{draft}/submit", rows, body=body)

    assert (response.status_code, get_errors(response)) == (400, [(None, "body_too_complex")])


@pytest.mark.parametrize("endpoint", SEARCH_ENDPOINTS)
def test_search_text_is_limited_to_200_characters(rows, endpoint):
    response = call_as_permitted_actor(endpoint, rows, query={"search": "a" * 201})

    assert get_errors(response) == [("search", "max_length")]


def test_excess_query_parameters_get_json_error(rows):
    response = call_as_permitted_actor("GET /products", rows, query={"category": ["a"] * 1001})

    assert (response.status_code, get_errors(response)) == (400, [(None, "bad_request")])
