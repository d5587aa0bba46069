"""Messages to users' WebSockets. Each is sent after the commit and never fails the request."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from contextvars import ContextVar
from typing import Any, Protocol
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import models
from django.http import HttpRequest, HttpResponse

from plenum.core.circuit_breaker import dispatch_after_commit
from plenum.core.middleware import RequestHandler
from plenum.core.roles import Role
from plenum.core.transactions import run_after_commit

SEND_TIMEOUT_SECONDS = 2

# Some writes concern every user of these roles. Each role has a group, which one send reaches.
GROUPED_ROLES = [Role.COORDINATOR, Role.SALES_ENGINEER]

Message = dict[str, Any]
# Messages by group name, then by user id. A socket takes only those of its own user.
Batch = dict[str, dict[str, list[Message]]]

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


class Recipient(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def role(self) -> str: ...


def get_user_group_name(user: Recipient) -> str:
    return f"user.{user.id}"


def get_role_group_name(user: Recipient) -> str:
    return f"role.{user.role}"


def get_socket_group_names(user: Recipient) -> list[str]:
    if user.role in GROUPED_ROLES:
        return [get_user_group_name(user), get_role_group_name(user)]
    return [get_user_group_name(user)]


def select_group_names(users: Sequence[Recipient]) -> dict[UUID, str]:
    """Return the name of the group through which to reach each of users, by user id."""
    # A single recipient's own group also reaches a socket that was opened under another role.
    user_count_by_role = Counter(user.role for user in users)
    shared_roles = [role for role in GROUPED_ROLES if user_count_by_role[role] > 1]
    return {
        user.id: (
            get_role_group_name(user) if user.role in shared_roles else get_user_group_name(user)
        )
        for user in users
    }


def publish_event(users: Sequence[Recipient], topic: Topic, subject_id: UUID | None = None) -> None:
    """Tell users that a row has changed. subject_id is None if several rows have."""
    event = {"type": "send.event", "topic": topic.value, "id": subject_id and str(subject_id)}
    send_after_commit(users, event)


def request_session_check(user: Recipient) -> None:
    """Make each socket of user close itself if its token or identity is no longer current."""
    send_after_commit([user], {"type": "check.session"})


def send_after_commit(users: Sequence[Recipient], message: Message) -> None:
    group_name_by_user_id = select_group_names(users)

    def add_to_batch() -> None:
        pending_batch = request_batch.get()
        batch = {} if pending_batch is None else pending_batch
        for user_id, group_name in group_name_by_user_id.items():
            batch.setdefault(group_name, {}).setdefault(str(user_id), []).append(message)
        if pending_batch is None:
            send_batch(batch)

    run_after_commit(add_to_batch)


def batch_messages_by_request(get_response: RequestHandler) -> RequestHandler:
    """Middleware that sends each group the committed messages of a request together.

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
            for group_name, messages_by_user_id in batch.items():
                envelope = {"type": "handle.batch", "messages_by_user_id": messages_by_user_id}
                tasks.create_task(get_channel_layer().group_send(group_name, envelope))

    if batch:
        dispatch_after_commit(async_to_sync(send_to_groups))
