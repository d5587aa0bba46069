import pytest


@pytest.fixture(autouse=True)
def _enable_database(db):
    """Every test runs against PostgreSQL."""
