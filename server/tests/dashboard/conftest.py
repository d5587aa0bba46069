import pytest
import time_machine

from tests.factories import CustomerUserFactory, SalesEngineerFactory


@pytest.fixture(autouse=True)
def clock():
    """Monday 11 January in the dealer's time zone, while it is still Sunday in UTC."""
    with time_machine.travel("2027-01-11T00:30:00+05:30", tick=False) as traveller:
        yield traveller


@pytest.fixture
def customer_user():
    return CustomerUserFactory()


@pytest.fixture
def sales_engineer():
    return SalesEngineerFactory()
