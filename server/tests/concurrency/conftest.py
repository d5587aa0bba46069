import pytest


@pytest.fixture(autouse=True)
def _commit_transactions(transactional_db):
    """Each concurrent request has its own connection, which sees only committed rows."""
