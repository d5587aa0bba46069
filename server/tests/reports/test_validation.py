import json
from pathlib import Path

import pytest

from plenum.reports.validation import is_out_of_range
from tests.api import get_error_message, get_errors
from tests.factories import DraftFactory, ProductFactory
from tests.reports.helpers import submit_draft

# The app's test suite runs the same file.
FIXTURE = json.loads((Path(__file__).parent / "validation_cases.json").read_bytes())


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
def test_submit_returns_expected_errors(case):
    product = ProductFactory(
        parameter_template__items=FIXTURE["parameterItems"],
        checklist_template__items=FIXTURE["checklistItems"],
    )
    draft = DraftFactory(
        job__equipment__product=product, job__equipment__running_hours=FIXTURE["currentHours"]
    )
    report = FIXTURE["validReport"] | case["changes"]

    response = submit_draft(
        draft,
        parameters=[{"key": key, "value": report[key]} for key in ["pressure", "inlet"]],
        checklist=[{"key": "air_filter", "result": report["result"], "comment": report["comment"]}],
        runningHours=report["runningHours"],
        **({} if report["hasSignature"] else {"signatureFileId": None}),
    )

    errors = [] if response.status_code == 200 else get_errors(response)
    assert errors == [tuple(error) for error in case["errors"]]


@pytest.mark.parametrize("case", FIXTURE["rangeCases"], ids=str)
def test_range_is_inclusive(case):
    assert is_out_of_range(case, case["value"]) is case["outOfRange"]


@pytest.mark.parametrize("value", ["NaN", "Infinity", "-inf", "1e999", "abc", True])
def test_submit_rejects_reading_that_is_not_a_finite_number(value):
    response = submit_draft(
        DraftFactory(), parameters=[{"key": "discharge_pressure", "value": value}]
    )

    assert get_errors(response) == [("parameters.0.value", "invalid")]


@pytest.mark.parametrize("value", ["NaN", "Infinity"])
def test_submit_rejects_hours_that_are_not_finite(value):
    response = submit_draft(DraftFactory(), runningHours=value)

    assert get_errors(response) == [("runningHours", "invalid")]


def test_submit_rejects_key_outside_template():
    parameters = [{"key": "discharge_pressure", "value": 7}, {"key": "speed", "value": 1}]

    response = submit_draft(DraftFactory(), parameters=parameters)

    assert get_errors(response) == [("parameters.speed", "unknown_key")]


def test_submit_rejects_duplicate_key():
    parameters = [
        {"key": "discharge_pressure", "value": 7},
        {"key": "discharge_pressure", "value": 8},
    ]

    response = submit_draft(DraftFactory(), parameters=parameters)

    assert get_errors(response) == [("parameters", "duplicate")]


def test_hours_error_names_current_value():
    response = submit_draft(DraftFactory(job__equipment__running_hours=5000), runningHours=4900)

    assert get_error_message(response) == "Running hours can't be less than 5,000."
