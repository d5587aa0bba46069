"""Messages to users' WebSockets. Each is sent after the commit and never fails the request."""

import asyncio
from collections.abc import Iterable
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.http import HttpRequest, HttpResponse

from plenum.core.circuit_breaker import dispatch_after_commit
from plenum.core.middleware import RequestHandler
from plenum.core.transactions import run_after_commit

SEND_TIMEOUT_SECONDS = 2

# Messages by group name.
Batch = dict[str, list[dict[str, Any]]]

# None outside a request, as in a task or a management command.
request_batch: ContextVar[Batch | None] = ContextVar("request_batch", default=None)


class Topic(models.TextChoices):
    CUSTOMERS = "customers"
    EQUIPMENT = "equipment"
    JOBS = "jobs"
    ME = "me"
    NOTIFICATIONS = "notifications"
    ONBOARDING = "onboarding"
    QUERIES = "queries"
    REPORTS = "reports"
    SALES = "sales"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(
    users: Iterable[AbstractBaseUser], topic: Topic, subject_id: UUID | None = None
) -> None:
    """Tell users that a row has changed. subject_id is None if several rows have."""
    event = {"type": "send.event", "topic": topic.value, "id": subject_id and str(subject_id)}
    send_after_commit(users, event)


def request_session_check(user: AbstractBaseUser) -> None:
    """Make each socket of user close itself if its token or identity is no longer current."""
    send_after_commit([user], {"type": "check.session"})


def send_after_commit(users: Iterable[AbstractBaseUser], message: dict[str, Any]) -> None:
    group_names = {get_group_name(user.pk) for user in users}

    def add_to_batch() -> None:
        batch = request_batch.get()
        if batch is None:
            send_batch({group_name: [message] for group_name in group_names})
            return
        for group_name in group_names:
            batch.setdefault(group_name, []).append(message)

    run_after_commit(add_to_batch)


def batch_messages_by_request(get_response: RequestHandler) -> RequestHandler:
    """Middleware that sends each user the committed messages of a request together.

    Each send takes four round trips to Redis, and one write can have three messages per user.
    """

    def handle_request(request: HttpRequest) -> HttpResponse:
        batch: Batch = {}
        reset_token = request_batch.set(batch)
        response = get_response(request)
        request_batch.reset(reset_token)
        send_batch(batch)
        return response

    return handle_request


def send_batch(batch: Batch) -> None:
    async def send_to_groups() -> None:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for group_name, messages in batch.items():
                envelope = {"type": "handle.batch", "messages": messages}
                tasks.create_task(get_channel_layer().group_send(group_name, envelope))

    if batch:
        dispatch_after_commit(async_to_sync(send_to_groups))
