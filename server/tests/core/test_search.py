import pytest

from plenum.core.search import MAX_RESOLVED_ID_COUNT
from tests.api import authenticate_client, count_statements, get_result_ids
from tests.factories import (
    ContactFactory,
    CoordinatorFactory,
    CustomerFactory,
    CustomerUserFactory,
    EquipmentFactory,
    JobFactory,
    ProductFactory,
    SiteFactory,
)


@pytest.fixture
def client():
    return authenticate_client(CoordinatorFactory())


def test_common_term_matches_every_row(client):
    site, row_count = SiteFactory(), MAX_RESOLVED_ID_COUNT + 5
    EquipmentFactory.create_batch(
        row_count, customer=site.customer, site=site, product=ProductFactory()
    )

    response = client.get("/equipment/status-counts", {"search": "SN-"})

    assert response.json() == [{"status": "running", "count": row_count}]


@pytest.mark.parametrize("role", ["coordinator", "customer", "engineer"])
@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("10482", 1), ("48", 1), ("kaveri, vayu 48", 1), ("kaveri 99999", 0), ("1%2", 0)],
)
def test_each_term_must_match_a_field(role, search, expected_count):
    job = JobFactory(
        equipment__serial_no="10482",
        equipment__product__model="Vayu S22",
        equipment__customer__company_name="Kaveri Textiles",
    )
    users = {
        "coordinator": job.created_by,
        "customer": CustomerUserFactory(customer=job.customer),
        "engineer": job.engineer,
    }

    response = authenticate_client(users[role]).get("/equipment", {"search": search})

    assert len(get_result_ids(response)) == expected_count


def test_row_with_several_matching_children_is_listed_once(client):
    customer = CustomerFactory()
    ContactFactory.create_batch(2, customer=customer, name="Meera Iyer")

    assert get_result_ids(client.get("/customers?search=meera")) == [str(customer.id)]


@pytest.mark.parametrize(
    "path", ["/customers", "/enquiries", "/planning/due-sites", "/queries", "/reports", "/sites"]
)
def test_search_takes_at_most_six_statements(client, path):
    EquipmentFactory(customer__company_name="Kaveri Textiles", next_service_date="2020-01-01")

    assert count_statements(lambda: client.get(path, {"search": "kaveri textiles"})) <= 6
