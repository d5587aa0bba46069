import pytest
from django.core.management import CommandError, call_command

from plenum.accounts.models import User
from tests.back_office.admin_client import AdminClient


@pytest.fixture
def run_createsuperuser(monkeypatch):
    def run_command(email="priya@plenum.test", password="seven bar at the header"):
        monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", password)
        call_command("createsuperuser", "--no-input", "--email", email, "--name", "Priya Nair")

    return run_command


def test_migrations_create_no_account():
    assert not User.objects.exists()


def test_command_creates_coordinator_with_back_office_access(run_createsuperuser):
    run_createsuperuser(email="Priya@Plenum.test")

    user = User.objects.get()
    assert (user.auth_subject, user.role, user.is_staff) == (
        "priya@plenum.test",
        "coordinator",
        True,
    )


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"email": "priya"}, "valid email"),
        ({"password": "short"}, "at least 12 characters"),
        ({"password": ""}, "DJANGO_SUPERUSER_PASSWORD is not set"),
    ],
)
def test_command_rejects_invalid_input(run_createsuperuser, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_createsuperuser(**arguments)


def test_created_administrator_can_log_in(run_createsuperuser):
    run_createsuperuser(email="priya@plenum.test", password="seven bar at the header")

    credentials = {"username": "priya@plenum.test", "password": "seven bar at the header"}
    assert AdminClient().post("/admin/login/", credentials).url == "/admin/"
