import pytest

from tests.api import ApiClient, authenticate_client, count_statements
from tests.factories import EngineerFactory, ReportFactory, UserFactory
from tests.sales.factories import EnquiryFactory


def test_dashboard_requires_authentication():
    assert ApiClient().get("/dashboard").status_code == 401


@pytest.mark.parametrize("user_factory", [UserFactory, EngineerFactory])
def test_role_without_dashboard_is_refused(user_factory):
    assert authenticate_client(user_factory()).get("/dashboard").status_code == 403


@pytest.mark.parametrize("user_fixture", ["customer_user", "coordinator", "sales_engineer"])
def test_dashboard_runs_at_most_12_statements(request, user_fixture, customer_user, sales_engineer):
    ReportFactory.create_batch(
        12,
        job__equipment__customer=customer_user.customer,
        job__equipment__next_service_date="2027-01-20",
    )
    EnquiryFactory.create_batch(12, sales_engineer=sales_engineer, status="won")
    client = authenticate_client(request.getfixturevalue(user_fixture))

    assert count_statements(lambda: client.get("/dashboard")) <= 12
