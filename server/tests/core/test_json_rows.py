"""PostgreSQL renders the rows of a list, and DRF renders a single record."""

from datetime import UTC, datetime

import pytest
import time_machine

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory, EquipmentFactory, JobFactory, SiteFactory
from tests.queries.helpers import QueryFactory
from tests.sales.factories import EnquiryFactory, MeetingFactory

FACTORY_BY_PATH = {
    "/enquiries": EnquiryFactory,
    "/equipment": EquipmentFactory,
    "/jobs": JobFactory,
    "/meetings": MeetingFactory,
    "/queries": QueryFactory,
    "/sites": SiteFactory,
}


def select_fields(record, row):
    """Return record without the fields that row lacks, at every depth."""
    if not isinstance(row, dict):
        return record
    return {name: select_fields(record[name], value) for name, value in row.items()}


@pytest.mark.parametrize("path", FACTORY_BY_PATH)
@time_machine.travel(datetime(2027, 1, 11, 20, 0, tzinfo=UTC), tick=False)
def test_list_row_has_the_values_of_its_record(path):
    row_id = FACTORY_BY_PATH[path]().id
    client = authenticate_client(CoordinatorFactory())

    (row,) = client.get(path).json()["results"]

    assert row == select_fields(client.get(f"{path}/{row_id}").json(), row)


def test_list_row_keeps_text_unchanged():
    label = 'Unit "2" \\ 50% {A} कक्ष 🔧'
    SiteFactory(label=label)

    response = authenticate_client(CoordinatorFactory()).get("/sites")

    assert response.json()["results"][0]["label"] == label
