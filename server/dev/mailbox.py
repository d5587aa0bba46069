"""Reads the Maildir that the `run_mailbox` SMTP server writes."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from itertools import islice
from typing import Any

from django.conf import settings

MAX_MESSAGE_COUNT = 20


def read_messages(*, recipient: str) -> list[dict[str, Any]]:
    """Return the newest messages to recipient, or to anyone if recipient is empty."""
    paths = sorted(
        settings.MAILBOX_DIRECTORY.glob("new/*"),
        key=lambda path: path.stat().st_mtime_ns,
        reverse=True,
    )
    messages = (message_from_bytes(path.read_bytes(), policy=policy.default) for path in paths)
    address = recipient.strip().lower()
    matches = (message for message in messages if address in ("", message["To"]))
    return [serialize_message(message) for message in islice(matches, MAX_MESSAGE_COUNT)]


def serialize_message(message: EmailMessage) -> dict[str, Any]:
    body = message.get_body(["plain"])
    return {
        "to": message["To"],
        "subject": message["Subject"],
        "body": body.get_content() if body else "",
        "attachments": [part.get_filename() for part in message.iter_attachments()],
    }
