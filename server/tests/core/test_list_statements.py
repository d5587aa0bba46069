import pytest

from tests.api import authenticate_client, count_statements
from tests.factories import (
    ContactFactory,
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    EquipmentFactory,
    JobFactory,
    ReportFactory,
)

SHARED_PATHS = ["/equipment", "/jobs", "/products", "/reports", "/sites"]
CASES = [
    *[(role, path) for role in ["customer", "coordinator", "engineer"] for path in SHARED_PATHS],
    ("engineer", "/assignments"),
]


@pytest.fixture
def users():
    return {
        "customer": CustomerUserFactory(),
        "coordinator": CoordinatorFactory(),
        "engineer": EngineerFactory(),
    }


def create_visible_rows(users, row_count):
    customer = users["customer"].customer
    for equipment in EquipmentFactory.create_batch(row_count, customer=customer):
        ContactFactory(customer=customer)
        JobFactory(equipment=equipment, engineer=users["engineer"])
        ReportFactory(job__equipment=equipment)


@pytest.mark.parametrize(("role", "path"), CASES)
def test_statement_count_does_not_grow_with_rows(users, role, path):
    client = authenticate_client(users[role])
    create_visible_rows(users, 1)
    small_list_count = count_statements(lambda: client.get(path))

    create_visible_rows(users, 5)

    assert len(client.get(path).json()["results"]) >= 6
    assert count_statements(lambda: client.get(path)) == small_list_count <= 6
