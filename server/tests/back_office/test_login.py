from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from plenum.accounts.models import User
from tests.back_office.admin_client import AdminClient

EMAIL = "priya@plenum.test"
PASSWORD = "seven bar at the header"


def log_in(email=EMAIL, password=PASSWORD, ip_address="192.0.2.1"):
    credentials = {"username": email, "password": password}
    return AdminClient().post("/admin/login/", credentials, REMOTE_ADDR=ip_address)


@pytest.fixture
def run_createsuperuser(monkeypatch):
    def run_command(email=EMAIL, password=PASSWORD):
        monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", password)
        call_command("createsuperuser", "--no-input", "--email", email, "--name", "Priya Nair")

    return run_command


def test_migrations_create_no_account():
    assert not User.objects.exists()


def test_createsuperuser_creates_coordinator_with_back_office_access(run_createsuperuser):
    run_createsuperuser(email="Priya@Plenum.test")

    user = User.objects.get()
    assert (user.auth_subject, user.role, user.is_staff) == (EMAIL, "coordinator", True)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ({"email": "priya"}, "valid email"),
        ({"password": "short"}, "at least 12 characters"),
        ({"password": ""}, "DJANGO_SUPERUSER_PASSWORD is not set"),
    ],
)
def test_createsuperuser_rejects_invalid_input(run_createsuperuser, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_createsuperuser(**arguments)


def test_login_ignores_case_and_spaces_in_email(run_createsuperuser):
    run_createsuperuser()

    assert log_in(email=" PRIYA@plenum.test ").url == "/admin/"


def test_five_failures_block_the_email_from_any_address(run_createsuperuser):
    run_createsuperuser()
    for _ in range(5):
        log_in(password="incorrect")

    response = log_in(ip_address="192.0.2.2")

    assert "Too many failed attempts. Try again in 15\xa0minutes." in response.text


def test_twenty_failures_block_the_ip_address(run_createsuperuser):
    run_createsuperuser()
    for index in range(20):
        log_in(email=f"user{index}@plenum.test")

    assert "Too many failed attempts." in log_in().text


def test_block_ends_after_fifteen_minutes(run_createsuperuser, time_machine):
    run_createsuperuser()
    for _ in range(5):
        log_in(password="incorrect")

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert log_in().url == "/admin/"
