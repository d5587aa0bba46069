from datetime import timedelta

import pytest
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from tests.back_office.admin_client import AdminClient, create_administrator

EMAIL = "priya@plenum.test"
PASSWORD = "seven bar at the header"


@pytest.fixture(autouse=True)
def _create_account(db):
    create_administrator(auth_subject=EMAIL, password=make_password(PASSWORD))


def log_in(email=EMAIL, password=PASSWORD, ip_address="192.0.2.1"):
    credentials = {"username": email, "password": password}
    return AdminClient().post("/admin/login/", credentials, REMOTE_ADDR=ip_address)


def test_login_ignores_case_and_spaces_in_email():
    assert log_in(email=" PRIYA@plenum.test ").url == "/admin/"


def test_five_failures_block_the_email_from_any_address():
    for _ in range(5):
        log_in(password="incorrect")

    response = log_in(ip_address="192.0.2.2")

    assert "Too many failed attempts. Try again in 15\xa0minutes." in response.text


def test_twenty_failures_block_the_ip_address():
    for index in range(20):
        log_in(email=f"user{index}@plenum.test")

    assert "Too many failed attempts." in log_in().text


def test_block_ends_after_fifteen_minutes(time_machine):
    for _ in range(5):
        log_in(password="incorrect")

    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert log_in().url == "/admin/"
