from uuid import uuid4

import pytest

from tests.api import authenticate_client, get_errors
from tests.factories import CoordinatorFactory, EquipmentFactory


def build_requests(equipment):
    """Return the path and body of each create call."""
    return {
        "job": (
            "/jobs",
            {"equipmentId": equipment.id, "type": "audit", "scheduledAt": "2027-01-11T10:00Z"},
        ),
        "equipment": (
            "/equipment",
            {
                "customerId": equipment.customer_id,
                "siteId": equipment.site_id,
                "productId": equipment.product_id,
                "serialNo": "NEW-1",
                "runningHours": 10,
            },
        ),
        "correction": (
            f"/equipment/{equipment.id}/correct-hours",
            {"runningHours": 10, "reason": "Meter replaced"},
        ),
        "customer": (
            "/customers",
            {
                "companyName": "Kaveri",
                "sites": [{"label": "Mill", "address": "Pune"}],
                "contacts": [{"name": "Meera Iyer", "mobile": "9800000001"}],
            },
        ),
        "site": (f"/customers/{equipment.customer_id}/sites", {"label": "Mill", "address": "Pune"}),
    }


@pytest.mark.parametrize(
    ("entity", "changes"),
    [
        ("job", {"type": "breakdown"}),
        ("equipment", {"serialNo": "NEW-2"}),
        ("correction", {"runningHours": 20}),
        ("customer", {"companyName": "Kaveri Textiles"}),
        ("customer", {"sites": [{"label": "Mill", "address": "Nashik"}]}),
        ("customer", {"sites": []}),
        ("customer", {"contacts": [{"name": "Meera Iyer", "mobile": "9800000002"}]}),
        ("site", {"address": "Nashik"}),
    ],
)
def test_repeated_id_with_other_values_is_a_conflict(entity, changes):
    client = authenticate_client(CoordinatorFactory())
    path, fields = build_requests(EquipmentFactory())[entity]
    body = {"id": uuid4(), **fields}
    client.post(path, body)

    response = client.post(path, body | changes)

    assert get_errors(response) == [(None, "already_saved")]
