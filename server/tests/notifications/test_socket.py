import asyncio
import json
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone
from rest_framework.authtoken.models import Token
from websockets.exceptions import InvalidStatus

from plenum.back_office.staff import add_staff_member, update_staff_member
from plenum.core.live_events import Topic, publish_event
from plenum.notifications import consumers
from tests.api import execute_sql
from tests.factories import (
    CoordinatorFactory,
    CustomerFactory,
    CustomerUserFactory,
    EngineerFactory,
    UserFactory,
)
from tests.notifications.helpers import send_write
from tests.notifications.live_server import LiveServer, receive_message, wait_for_close_code
from tests.onboarding.helpers import ApplicantFactory, post_decision, put_profile
from tests.queries.helpers import QueryFactory, post_reply

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def server():
    with LiveServer() as server:
        yield server


def create_token(user, age):
    token = Token.objects.create(user=user)
    Token.objects.filter(user=user).update(created=timezone.now() - age)
    return token


def test_event_with_topic_and_id_reaches_each_socket_of_user(server):
    query = QueryFactory()
    clients = [server.open_authenticated_socket(query.author) for _ in range(2)]

    server.run_in_server(post_reply, CoordinatorFactory(), query)

    expected_event = {"type": "event", "topic": "queries", "id": str(query.id)}
    assert [receive_message(client) for client in clients] == [expected_event, expected_event]


def test_socket_receives_no_event_of_other_user(server):
    own_query, other_query = QueryFactory.create_batch(2)
    client = server.open_authenticated_socket(own_query.author)

    server.run_in_server(post_reply, CoordinatorFactory(), other_query)
    server.run_in_server(post_reply, CoordinatorFactory(), own_query)

    assert receive_message(client)["id"] == str(own_query.id)


def test_event_reaches_each_coordinator(server):
    query = QueryFactory()
    coordinators = CoordinatorFactory.create_batch(2)
    clients = [server.open_authenticated_socket(coordinator) for coordinator in coordinators]

    server.run_in_server(post_reply, coordinators[0], query)

    assert [receive_message(client)["id"] for client in clients] == [str(query.id)] * 2


def test_coordinator_receives_no_event_of_other_coordinator(server):
    coordinator, *colleagues = CoordinatorFactory.create_batch(3)
    client = server.open_authenticated_socket(coordinator)

    server.run_in_server(publish_event, colleagues, Topic.NOTIFICATIONS)
    server.run_in_server(publish_event, [coordinator, *colleagues], Topic.JOBS)

    assert receive_message(client)["topic"] == "jobs"


@pytest.mark.parametrize(
    "message",
    [
        '{"token": "unknown"}',
        '{"token": "\\u0000"}',
        '{"token": []}',
        "{}",
        "null",
        "text",
        b"1",
        "[" * 300,
    ],
    ids=["unknown", "nul", "array", "missing", "null", "text", "binary", "long"],
)
def test_invalid_first_message_closes_socket(server, message):
    client = server.open_socket()

    client.send(message)

    assert wait_for_close_code(client) == 4401


def test_unauthenticated_socket_times_out(server, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT", timedelta(seconds=0.1))

    assert wait_for_close_code(server.open_socket()) == 4408


def test_slow_token_lookup_does_not_time_out(server, monkeypatch):
    load_token = consumers.load_token

    async def load_token_slowly(key):
        await asyncio.sleep(2.5)
        return await load_token(key)

    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT", timedelta(seconds=2))
    monkeypatch.setattr(consumers, "load_token", load_token_slowly)
    token = Token.objects.create(user=UserFactory())
    client = server.open_socket()

    client.send(json.dumps({"token": token.key}))

    assert receive_message(client) == {"type": "ready"}


def test_socket_closes_at_maximum_lifetime(server, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_SOCKET_LIFETIME", timedelta(seconds=0.1))

    assert wait_for_close_code(server.open_authenticated_socket(UserFactory())) == 1000


def test_unknown_path_is_refused(server):
    with pytest.raises(InvalidStatus, match="403"):
        server.open_socket("/other")


def test_expired_token_is_rejected(server):
    token = create_token(UserFactory(), age=timedelta(days=90))
    client = server.open_socket()

    client.send(json.dumps({"token": token.key}))

    assert wait_for_close_code(client) == 4401


def test_token_expiry_closes_socket(server, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    token = create_token(UserFactory(), age=timedelta(days=90, seconds=-1))

    assert wait_for_close_code(server.open_authenticated_socket(token.user)) == 4401


@pytest.mark.parametrize(("method", "path"), [("post", "/auth/sign-out"), ("delete", "/account")])
def test_ending_session_closes_socket(server, method, path):
    user = UserFactory()
    client = server.open_authenticated_socket(user)

    server.run_in_server(send_write, user, path, method=method)

    assert wait_for_close_code(client) == 4401


@pytest.mark.parametrize(("field_name", "value"), [("is_active", False), ("role", "coordinator")])
def test_back_office_change_closes_socket(server, field_name, value):
    engineer = EngineerFactory()
    client = server.open_authenticated_socket(engineer)
    setattr(engineer, field_name, value)

    server.run_in_server(transaction.atomic(update_staff_member), member=engineer)

    assert wait_for_close_code(client) == 4401


def test_promotion_to_staff_closes_socket(server):
    visitor = UserFactory()
    client = server.open_authenticated_socket(visitor)
    visitor.role = "sales_engineer"

    server.run_in_server(add_staff_member, member=visitor)

    assert wait_for_close_code(client) == 4409


@pytest.mark.parametrize("decision", ["approve", "confirm", "unlink"])
def test_changed_link_closes_socket(server, decision):
    user = CustomerUserFactory(is_link_confirmed=False)
    client = server.open_authenticated_socket(user)

    server.run_in_server(post_decision, user, decision, {"customerId": CustomerFactory().id})

    assert wait_for_close_code(client) == 4409


def test_profile_change_keeps_socket_open(server):
    applicant = ApplicantFactory()
    client = server.open_authenticated_socket(applicant)

    server.run_in_server(put_profile, applicant)

    assert receive_message(client)["topic"] == "me"


def test_idle_sockets_hold_no_database_connection(server):
    user = UserFactory()

    for _ in range(30):
        server.open_authenticated_socket(user)

    other_connections = execute_sql(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database()"
        " AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
    )
    assert other_connections == []
