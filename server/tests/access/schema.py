"""Checks responses against openapi.yaml."""

import re
from pathlib import Path

import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.client import BASE_URL, roll_back_changes, send_request
from tests.access.matrices import ENDPOINT_MATRIX

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.yaml")
SCHEMA.config.update(base_url=BASE_URL)
# send_request sets the Authorization header.
SCHEMA.config.generation.update(with_security_parameters=False)
SCHEMA_ENDPOINTS = [endpoint for endpoint in ENDPOINT_MATRIX if endpoint != "GET /health"]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def find_operation(endpoint):
    method, path = endpoint.split()[:2]
    [schema_path] = [name for name in SCHEMA if remove_parameters(name) == remove_parameters(path)]
    return SCHEMA[schema_path][method]


def remove_parameters(path):
    return re.sub(r"\{\w+\}", "{}", path)


def send_and_validate(case, request, actor, rows):
    """Raise if the response to request is a 5xx or does not match the operation of case."""
    with roll_back_changes():
        response = send_request(request, actor, rows)
    headers = {name: [value] for name, value in response.items()}
    case.validate_response(
        schemathesis.Response(
            response.status_code, headers, response.content, request, elapsed=0, verify=True
        ),
        checks=CHECKS,
    )
