import pytest
from django.db import transaction

from tests.access.dataset import create_dataset


@pytest.fixture(scope="module")
def rows(django_db_setup, django_db_blocker):
    """The dataset's rows by name. A module's tests share them, each inside its own savepoint."""
    with django_db_blocker.unblock(), transaction.atomic():
        yield create_dataset()
        transaction.set_rollback(True)
