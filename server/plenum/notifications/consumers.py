"""The /live WebSocket. docs/live-updates.md describes its protocol."""

import asyncio
import json
from datetime import timedelta
from enum import IntEnum
from typing import Any

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework.authtoken.models import Token

from plenum.accounts.authentication import TOKEN_LIFETIME, find_valid_token
from plenum.accounts.models import User
from plenum.accounts.serializers import TokenSerializer
from plenum.core.identity import assume_system_role
from plenum.core.live_events import get_socket_group_names

AUTHENTICATION_TIMEOUT = timedelta(seconds=5)
# Limits how long a socket outlives a session check or a group that Redis has lost.
MAX_SOCKET_LIFETIME = timedelta(hours=1)
MAX_MESSAGE_LENGTH = 256


class CloseCode(IntEnum):
    NORMAL = 1000
    TOKEN_REJECTED = 4401
    AUTHENTICATION_TIMEOUT = 4408
    IDENTITY_CHANGED = 4409


class LiveConsumer(AsyncWebsocketConsumer):
    token: Token | None = None
    close_timer: asyncio.Task[None] | None = None
    is_closed = False

    async def __call__(self, *args: Any) -> None:
        # Channels skips disconnect() if the channel layer raises.
        try:
            await super().__call__(*args)
        finally:
            self.cancel_close_timer()

    async def connect(self) -> None:
        await self.accept()
        self.start_close_timer(AUTHENTICATION_TIMEOUT, CloseCode.AUTHENTICATION_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None or self.is_closed:
            return
        # After a restart, the lookup can wait behind those of many other sockets.
        self.cancel_close_timer()
        key = parse_token_key(text_data or "")
        token = await load_token(key) if key else None
        if token is None:
            await self.close_once(CloseCode.TOKEN_REJECTED)
        else:
            await self.subscribe_user(token)

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
        if self.token is not None:
            for group_name in get_socket_group_names(self.token.user):
                await self.channel_layer.group_discard(group_name, self.channel_name)

    async def handle_batch(self, envelope: dict[str, Any]) -> None:
        assert self.token is not None
        for message in envelope["messages_by_user_id"].get(str(self.token.user.id), []):
            await getattr(self, get_handler_name(message))(message)

    async def send_event(self, message: dict[str, Any]) -> None:
        await self.send_message({"type": "event", "topic": message["topic"], "id": message["id"]})

    async def check_session(self, message: dict[str, Any]) -> None:
        assert self.token is not None
        current_token = await load_token(self.token.key)
        if current_token is None:
            await self.close_once(CloseCode.TOKEN_REJECTED)
        elif get_identity(current_token.user) != get_identity(self.token.user):
            await self.close_once(CloseCode.IDENTITY_CHANGED)

    async def subscribe_user(self, token: Token) -> None:
        self.token = token
        remaining_lifetime = TOKEN_LIFETIME - (timezone.now() - token.created)
        if remaining_lifetime < MAX_SOCKET_LIFETIME:
            self.start_close_timer(remaining_lifetime, CloseCode.TOKEN_REJECTED)
        else:
            self.start_close_timer(MAX_SOCKET_LIFETIME, CloseCode.NORMAL)
        for group_name in get_socket_group_names(token.user):
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_message({"type": "ready"})

    async def send_message(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send(json.dumps(message))

    async def close_once(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value)

    def start_close_timer(self, delay: timedelta, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay.total_seconds())
            await self.close_once(code)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake with 403. URLRouter would raise for a path without a route."""

    async def connect(self) -> None:
        await self.close()


def parse_token_key(text: str) -> str | None:
    if len(text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        serializer = TokenSerializer(data=json.loads(text))
    except json.JSONDecodeError:
        return None
    return serializer.validated_data["key"] if serializer.is_valid() else None


async def load_token(key: str) -> Token | None:
    """Borrow a pooled connection for the lookup only, so that an idle socket holds none."""
    find_token = assume_system_role()(find_valid_token)
    token: Token | None = await database_sync_to_async(find_token)(key)
    return token


def get_identity(user: User) -> tuple[object, ...]:
    return user.role, user.customer_id, user.is_link_confirmed
