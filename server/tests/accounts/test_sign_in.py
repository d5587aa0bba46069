from datetime import timedelta
from zoneinfo import ZoneInfo

import pytest
from django.db import connection
from django.utils import timezone

from plenum.accounts.models import SignInChallenge
from tests.accounts.helpers import request_code, start_sign_in, verify_code
from tests.api import ApiClient, execute_sql, get_errors, send_concurrently, simulate_broker_outage
from tests.factories import EngineerFactory


def get_signed_in_user(verify_response):
    headers = {"Authorization": f"Token {verify_response.json()['token']}"}
    return ApiClient().get("/me", headers=headers).json()


def test_first_sign_in_creates_visitor():
    response = verify_code(*request_code())

    assert get_signed_in_user(response)["role"] == "visitor"


def test_address_is_trimmed_and_lowercased():
    engineer = EngineerFactory(auth_subject="arjun@plenum.test")

    response = verify_code(*request_code("  Arjun@Plenum.TEST "))

    assert get_signed_in_user(response)["id"] == str(engineer.id)


def test_code_may_contain_spaces():
    challenge_id, code = request_code()

    assert verify_code(challenge_id, f" {code[:3]} {code[3:]}").status_code == 200


def test_code_is_not_stored_in_plain_text():
    _, code = request_code()

    assert code not in SignInChallenge.objects.values().get().values()


def test_wrong_code_gives_400():
    challenge_id, _ = request_code()

    response = verify_code(challenge_id, "wrong")

    assert (response.status_code, get_errors(response)) == (400, [("code", "code_incorrect")])


def test_code_expires_after_10_minutes(time_machine):
    challenge_id, code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert get_errors(verify_code(challenge_id, code)) == [("code", "code_expired")]


def test_code_is_single_use():
    challenge_id, code = request_code()
    verify_code(challenge_id, code)

    assert get_errors(verify_code(challenge_id, code)) == [("code", "code_expired")]


def test_correct_code_is_rejected_after_five_failures():
    challenge_id, code = request_code()
    for _ in range(5):
        verify_code(challenge_id, "wrong")

    assert get_errors(verify_code(challenge_id, code)) == [("code", "too_many_attempts")]


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_five():
    challenge_id, _ = request_code()

    send_concurrently(*[lambda: verify_code(challenge_id, "wrong")] * 8)

    assert SignInChallenge.objects.get().failures.count() == 5


def test_sixth_code_in_an_hour_gives_429():
    for _ in range(5):
        start_sign_in()

    response = start_sign_in()

    assert response.status_code == 429
    assert 0 < int(response["Retry-After"]) <= 3600


def test_retry_delay_is_unaffected_by_daylight_saving(time_machine, monkeypatch):
    monkeypatch.setattr(connection, "timezone", ZoneInfo("Europe/London"))
    execute_sql("SET LOCAL TIME ZONE 'Europe/London'")
    time_machine.move_to("2027-10-31T01:30:00+01:00", tick=False)
    for _ in range(5):
        start_sign_in()

    assert start_sign_in()["Retry-After"] == "3600"


def test_ip_limit_ignores_forwarded_header(settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 1
    start_sign_in("first@plenum.test")

    response = start_sign_in("second@plenum.test", headers={"X-Forwarded-For": "127.0.0.2"})

    assert get_errors(response) == [(None, "too_many_codes")]


def test_twenty_failures_in_a_day_block_the_address():
    for _ in range(4):
        challenge_id, _ = request_code()
        for _ in range(5):
            verify_code(challenge_id, "wrong")

    assert get_errors(start_sign_in()) == [(None, "too_many_failures")]


def test_deactivated_user_cannot_sign_in():
    EngineerFactory(auth_subject="arjun@plenum.test", is_active=False)

    response = verify_code(*request_code("arjun@plenum.test"))

    assert get_errors(response) == [(None, "account_deactivated")]


def test_sign_in_replaces_expired_token(time_machine):
    expired_token = verify_code(*request_code()).json()["token"]
    time_machine.move_to(timezone.now() + timedelta(days=91))

    assert verify_code(*request_code()).json()["token"] != expired_token


def test_broker_outage_gives_503():
    with simulate_broker_outage():
        assert start_sign_in().status_code == 503
