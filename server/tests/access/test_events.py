"""Checks the socket events of every write in endpoints.txt."""

import pytest
from django.apps import apps
from django.db import ProgrammingError

from plenum.accounts.models import User
from plenum.core import live_events
from tests.access.client import build_request, roll_back_changes, send_request
from tests.access.matrices import ENDPOINT_MATRIX, list_permitted_actors
from tests.api import assume_user_identity

MODEL_BY_TOPIC = {
    "customers": "customers.Customer",
    "equipment": "equipment.Equipment",
    "jobs": "jobs.Job",
    "me": "accounts.User",
    "onboarding": "accounts.User",
    "queries": "queries.Query",
    "reports": "reports.ServiceReport",
    "sales": "sales.Meeting",
}
WRITE_CASES = [
    (endpoint, actor)
    for endpoint in ENDPOINT_MATRIX
    if not endpoint.startswith("GET")
    for actor in list_permitted_actors(endpoint)[:1]
]


@pytest.fixture
def events(monkeypatch):
    """The (recipient id, topic, row id) of each published event that names a row."""
    events = []

    def record_message(users, message):
        if message.get("id"):
            events.extend((user.pk, message["topic"], message["id"]) for user in users)

    monkeypatch.setattr(live_events, "send_after_commit", record_message)
    return events


def can_read_subject(user_id, topic, row_id):
    try:
        with assume_user_identity(User.objects.get(id=user_id)):
            return apps.get_model(MODEL_BY_TOPIC[topic]).objects.filter(id=row_id).exists()
    except ProgrammingError:
        return False


def test_events_are_recorded(rows, events):
    send_request(build_request("POST /jobs/{job}/cancel", rows), "coordinator", rows)

    assert (rows["engineer"].id, "jobs", str(rows["job"].id)) in events


@pytest.mark.parametrize(("endpoint", "actor"), WRITE_CASES)
def test_recipient_can_read_subject_before_or_after_write(rows, events, endpoint, actor):
    with roll_back_changes():
        send_request(build_request(endpoint, rows), actor, rows)
        unreadable_after_write = [event for event in events if not can_read_subject(*event)]

    assert [event for event in unreadable_after_write if not can_read_subject(*event)] == []
