"""Caps request bodies. Django's ASGI handler buffers a body of any size before any view runs."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]

MAX_BODY_BYTES = 1024 * 1024
MAX_MULTIPART_BODY_BYTES = 16 * 1024 * 1024


class BodyTooLargeError(Exception):
    pass


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope.get("headers", []))
        is_multipart = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
        remaining_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_BODY_BYTES
        declared_bytes = int(headers.get(b"content-length", 0))

        async def receive_within_limit() -> Message:
            nonlocal remaining_bytes
            message = await receive()
            remaining_bytes -= len(message.get("body", b""))
            if remaining_bytes < 0:
                raise BodyTooLargeError
            return message

        try:
            if declared_bytes > remaining_bytes:
                raise BodyTooLargeError
            await self.application(scope, receive_within_limit, send)
        except BodyTooLargeError:
            message = (
                "Files must be 15 MB or less." if is_multipart else "This is too long to send."
            )
            if b"text/html" in headers.get(b"accept", b""):
                await send_rejection(send, "text/plain", f"{message} Go back and try again.")
            else:
                errors = [{"code": "body_too_large", "message": message, "field": None}]
                await send_rejection(send, "application/json", json.dumps({"errors": errors}))


async def send_rejection(send: Send, content_type: str, body: str) -> None:
    headers = [(b"content-type", content_type.encode())]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body.encode()})
