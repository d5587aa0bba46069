from datetime import timedelta

import pytest
from django.utils import timezone

from tests.api import (
    authenticate_client,
)
from tests.factories import UserFactory


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_90_days(time_machine, age_days, expected_status):
    client = authenticate_client(UserFactory())
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    assert client.get("/me").status_code == expected_status


def test_sign_out_revokes_token():
    client = authenticate_client(UserFactory())

    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_token_of_deactivated_user_is_rejected():
    assert authenticate_client(UserFactory(is_active=False)).get("/me").status_code == 401
