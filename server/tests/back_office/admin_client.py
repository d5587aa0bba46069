from django.test import Client

from plenum.core.roles import Role
from tests.api import assume_anonymous_role
from tests.factories import UserFactory


class AdminClient(Client):
    def request(self, **kwargs):
        with assume_anonymous_role():
            return super().request(**kwargs)


def create_administrator(**fields):
    return UserFactory(**{"role": Role.COORDINATOR, "is_staff": True, **fields})


def authenticate_admin_client(administrator=None):
    client = AdminClient()
    client.force_login(administrator or create_administrator())
    return client
