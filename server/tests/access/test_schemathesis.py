"""Sends generated requests to each operation of openapi.yaml, as each role."""

import os

import pytest
import requests
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from tests.access.bodies import build_bodies
from tests.access.client import BASE_URL, build_request
from tests.access.matrices import ACTORS, list_permitted_actors
from tests.access.schema import SCHEMA_ENDPOINTS, find_operation, send_and_validate

INPUT_ENDPOINTS = [
    endpoint
    for endpoint in SCHEMA_ENDPOINTS
    if find_operation(endpoint).body or find_operation(endpoint).query
]
ROLE_ACTORS = [actor for actor in ACTORS if not actor.startswith("other_")]
ROW_NAME_BY_PARAMETER = {
    "customerId": "company",
    "engineerId": "engineer",
    "equipmentId": "equipment",
    "followUpReportId": "report",
    "siteId": "site",
    "sourceQueryId": "source_query",
}


def draw_mixed_request(data, case, endpoint, rows):
    """Return the request of case with real ids in its path and query, and some valid fields."""
    query = {
        name: rows[ROW_NAME_BY_PARAMETER[name]].pk
        if name in ROW_NAME_BY_PARAMETER and data.draw(strategies.booleans())
        else value
        for name, value in case.as_transport_kwargs(BASE_URL)["params"].items()
    }
    body = build_bodies(rows).get(endpoint)
    if isinstance(case.body, dict):
        body = body | {
            name: value
            for name, value in case.body.items()
            if name != "file" and data.draw(strategies.booleans())
        }
    return build_request(endpoint, rows, body=body, query=query)


def draw_case(data, endpoint):
    mode = data.draw(strategies.sampled_from(GenerationMode))
    return data.draw(find_operation(endpoint).as_strategy(generation_mode=mode))


generation_settings = settings(
    max_examples=int(os.environ.get("SCHEMATHESIS_EXAMPLES", 5)),
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.mark.parametrize("endpoint", SCHEMA_ENDPOINTS)
def test_response_to_valid_request_matches_schema(rows, endpoint):
    operation = find_operation(endpoint)
    case = operation.Case(path_parameters={item.name: "id" for item in operation.path_parameters})

    for actor in ROLE_ACTORS:
        send_and_validate(case, build_request(endpoint, rows), actor, rows)


@pytest.mark.parametrize("endpoint", INPUT_ENDPOINTS)
@generation_settings
@given(data=strategies.data())
def test_response_to_generated_request_matches_schema(rows, endpoint, data):
    case = draw_case(data, endpoint)
    generated_request = requests.Request(**case.as_transport_kwargs(BASE_URL)).prepare()
    mixed_request = draw_mixed_request(data, case, endpoint, rows)
    permitted_actors = [actor for actor in list_permitted_actors(endpoint) if actor in ROLE_ACTORS]
    # Most other roles are refused before their input is read, so one of them is enough.
    extra_actor = data.draw(strategies.sampled_from(ROLE_ACTORS))

    send_and_validate(case, generated_request, permitted_actors[0], rows)
    for actor in [*permitted_actors, extra_actor]:
        send_and_validate(case, mixed_request, actor, rows)
