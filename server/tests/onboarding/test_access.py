import pytest

from tests.api import (
    assert_statement_denied,
    assume_user_identity,
    execute_sql,
)
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    SalesEngineerFactory,
)
from tests.onboarding.helpers import ApplicantFactory

OTHER_ROLE_FACTORIES = [
    ApplicantFactory,
    CustomerUserFactory,
    EngineerFactory,
    SalesEngineerFactory,
]


@pytest.mark.parametrize("factory", [ApplicantFactory, CustomerUserFactory, CoordinatorFactory])
@pytest.mark.parametrize(
    "assignment",
    [
        "role = 'coordinator'",
        "customer_id = NULL",
        "is_link_confirmed = true",
        "is_auto_link_blocked = false",
        "attempted_mobiles = '{}'",
    ],
)
def test_database_refuses_write_to_link_column(factory, assignment):
    assert_statement_denied(factory(), f"UPDATE accounts_user SET {assignment}")


@pytest.mark.parametrize("factory", OTHER_ROLE_FACTORIES)
@pytest.mark.parametrize(
    "statement",
    [
        "INSERT INTO customers_customer DEFAULT VALUES",
        "INSERT INTO customers_customercontact DEFAULT VALUES",
        "INSERT INTO customers_site DEFAULT VALUES",
        "UPDATE customers_customer SET company_name = 'Renamed'",
        "UPDATE customers_customercontact SET email = 'me@mail.test'",
        "UPDATE customers_site SET address = 'Elsewhere'",
        "DELETE FROM customers_customercontact",
    ],
)
def test_database_refuses_customer_writes_by_other_roles(factory, statement):
    assert_statement_denied(factory(), statement)


@pytest.mark.parametrize("factory", OTHER_ROLE_FACTORIES)
def test_database_hides_other_users(factory):
    user = factory()
    ApplicantFactory()

    with assume_user_identity(user):
        assert execute_sql("SELECT id FROM accounts_user") == [(user.id,)]
