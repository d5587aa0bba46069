"""Of the concurrent requests for the last unit of a limit, exactly one succeeds."""

from functools import partial

import pytest

from plenum.accounts.models import SignInChallenge, SignInFailure
from plenum.back_office.models import LoginFailure
from tests.accounts.helpers import start_sign_in, verify_code
from tests.back_office.admin_client import AdminClient
from tests.concurrency.helpers import collect_statuses
from tests.factories import DraftFactory, EngineerFactory, UserFactory
from tests.onboarding.helpers import put_profile
from tests.queries.helpers import QueryFactory, delete_query, post_photo, post_query, post_reply
from tests.reports.helpers import upload_file

SAME_EMAIL = [("a@plenum.test", "192.0.2.1"), ("a@plenum.test", "192.0.2.2")]
SAME_IP_ADDRESS = [("a@plenum.test", "192.0.2.1"), ("b@plenum.test", "192.0.2.1")]


@pytest.mark.parametrize(
    ("setting_name", "senders"),
    [
        ("SIGN_IN_CODES_PER_ADDRESS_PER_HOUR", SAME_EMAIL),
        ("SIGN_IN_CODES_PER_IP_PER_HOUR", SAME_IP_ADDRESS),
    ],
)
def test_sign_in_code_limit(settings, setting_name, senders):
    setattr(settings, setting_name, 1)

    statuses = collect_statuses(
        *[partial(start_sign_in, email, REMOTE_ADDR=ip_address) for email, ip_address in senders]
    )

    assert sorted(statuses) == [200, 429]


def test_daily_wrong_code_limit():
    old_challenge, *challenges = [
        SignInChallenge.objects.create(email="a@plenum.test") for _ in range(3)
    ]
    SignInFailure.objects.bulk_create(SignInFailure(challenge=old_challenge) for _ in range(19))

    statuses = collect_statuses(
        *[partial(verify_code, challenge.id, "0") for challenge in challenges]
    )

    assert sorted(statuses) == [400, 429]


@pytest.mark.parametrize(
    ("failure_fields", "limit", "senders"),
    [
        ({"email": "a@plenum.test"}, 5, SAME_EMAIL),
        ({"ip_address": "192.0.2.1"}, 20, SAME_IP_ADDRESS),
    ],
)
def test_back_office_login_limit(failure_fields, limit, senders):
    LoginFailure.objects.bulk_create(LoginFailure(**failure_fields) for _ in range(limit - 1))

    def log_in(email, ip_address):
        credentials = {"username": email, "password": "incorrect"}
        return AdminClient().post("/admin/login/", credentials, REMOTE_ADDR=ip_address)

    collect_statuses(*[partial(log_in, *sender) for sender in senders])

    assert LoginFailure.objects.count() == limit


def test_auto_link_number_limit():
    visitor = UserFactory(attempted_mobiles=["+919800000001", "+919800000002"])

    collect_statuses(
        partial(put_profile, visitor, mobile="+919800000003"),
        partial(put_profile, visitor, mobile="+919800000004"),
    )

    visitor.refresh_from_db()
    assert visitor.is_auto_link_blocked


def test_hourly_query_limit(monkeypatch):
    monkeypatch.setattr("plenum.queries.services.QUERIES_PER_HOUR", 1)
    raise_query = partial(post_query, UserFactory())

    assert sorted(collect_statuses(raise_query, raise_query)) == [201, 429]


def test_hourly_query_deletion_limit(monkeypatch):
    monkeypatch.setattr("plenum.queries.services.DELETIONS_PER_HOUR", 1)
    queries = QueryFactory.create_batch(2, author=UserFactory())

    statuses = collect_statuses(*[partial(delete_query, query.author, query) for query in queries])

    assert sorted(statuses) == [204, 429]


def test_hourly_message_limit(monkeypatch):
    monkeypatch.setattr("plenum.queries.services.MESSAGES_PER_HOUR", 3)
    queries = QueryFactory.create_batch(2, author=UserFactory())

    statuses = collect_statuses(*[partial(post_reply, query.author, query) for query in queries])

    assert sorted(statuses) == [201, 429]


def test_message_photo_limit():
    query = QueryFactory()

    statuses = collect_statuses(*[partial(post_photo, query.author, query.id)] * 4)

    assert sorted(statuses) == [201, 201, 201, 400]


def test_hourly_query_upload_limit(monkeypatch):
    monkeypatch.setattr("plenum.attachment_api.services.QUERY_UPLOADS_PER_HOUR", 1)
    queries = QueryFactory.create_batch(2, author=UserFactory())

    statuses = collect_statuses(*[partial(post_photo, query.author, query.id) for query in queries])

    assert sorted(statuses) == [201, 429]


def test_hourly_report_upload_limit(monkeypatch):
    monkeypatch.setattr("plenum.attachment_api.services.REPORT_UPLOADS_PER_HOUR", 1)
    drafts = DraftFactory.create_batch(2, job__engineer=EngineerFactory())

    statuses = collect_statuses(*[partial(upload_file, draft) for draft in drafts])

    assert sorted(statuses) == [201, 429]
