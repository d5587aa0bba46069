"""Messages to users' WebSockets. Each is sent after the commit and never fails the request."""

import asyncio
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from plenum.core.circuit_breaker import dispatch_after_commit

SEND_TIMEOUT_SECONDS = 2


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

    async def send_to_groups() -> None:
        # Concurrently, because each group takes four round trips to Redis.
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for group_name in group_names:
                tasks.create_task(get_channel_layer().group_send(group_name, message))

    if group_names:
        dispatch_after_commit(async_to_sync(send_to_groups))
