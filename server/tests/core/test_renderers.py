import json

import pytest

from plenum.core.renderers import CamelCaseRenderer


@pytest.mark.parametrize(
    ("data", "expected_data"),
    [
        ({"results": [{"next_visit": {"job_id": 1}}]}, {"results": [{"nextVisit": {"jobId": 1}}]}),
        ({"job_group": "in_progress"}, {"jobGroup": "in_progress"}),
        ({"specs": {"oil_type": "ISO 46"}}, {"specs": {"oil_type": "ISO 46"}}),
    ],
)
def test_only_field_names_are_camelized(data, expected_data):
    assert json.loads(CamelCaseRenderer().render(data)) == expected_data
