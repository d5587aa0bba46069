from django.test import Client

from plenum.core.roles import Role
from tests.api import execute_sql
from tests.factories import UserFactory


class AdminClient(Client):
    """Starts each request as app_anonymous, as a production connection does."""

    def request(self, **kwargs):
        execute_sql("SET ROLE app_anonymous")
        try:
            return super().request(**kwargs)
        finally:
            execute_sql("SET ROLE NONE")


def create_administrator(**fields):
    return UserFactory(**{"role": Role.COORDINATOR, "is_staff": True, **fields})


def authenticate_admin_client(administrator=None):
    client = AdminClient()
    client.force_login(administrator or create_administrator())
    return client
