"""The real Redis channel layer, against a local port that refuses or never responds."""

import math
import socket

import pytest

from plenum.config.settings import base
from plenum.core.circuit_breaker import circuit_breaker
from tests.factories import CustomerUserFactory, DraftFactory
from tests.notifications.helpers import get_inbox_kinds
from tests.reports.helpers import submit_draft

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(params=["refusing", "unresponsive"], autouse=True)
def _simulate_outage(request, settings, monkeypatch):
    monkeypatch.setattr(circuit_breaker, "failed_at", -math.inf)
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            listener.listen()
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"
        settings.CHANNEL_LAYERS = {
            "default": base.build_channel_layer_settings(redis_url, prefix="test")
        }
        settings.REDIS_COOLDOWN_SECONDS = 3600
        yield


def test_submit_succeeds():
    assert submit_draft(DraftFactory()).status_code == 200


def test_requests_during_cooldown_cause_one_failed_call(caplog):
    for draft in DraftFactory.create_batch(2):
        submit_draft(draft)

    assert [record.levelname for record in caplog.records].count("ERROR") == 1


def test_notification_is_stored():
    member = CustomerUserFactory()

    submit_draft(DraftFactory(job__equipment__customer=member.customer))

    assert get_inbox_kinds(member) == ["report_submitted"]
