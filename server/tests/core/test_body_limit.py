import pytest
from asgiref.sync import async_to_sync

from plenum.config.asgi import application

CHUNK_BYTES = 512 * 1024


@pytest.mark.parametrize(
    ("content_type", "expected_chunk_count"),
    [(b"application/json", 3), (b"multipart/form-data; boundary=x", 33)],
)
def test_endless_body_is_rejected_at_limit(content_type, expected_chunk_count):
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/attachments",
        "headers": [(b"content-type", content_type)],
    }
    chunk_count = 0
    sent_messages = []

    async def receive_chunk():
        nonlocal chunk_count
        chunk_count += 1
        return {"type": "http.request", "body": bytes(CHUNK_BYTES), "more_body": True}

    async def send_message(message):
        sent_messages.append(message)

    async_to_sync(application)(scope, receive_chunk, send_message)

    assert (sent_messages[0]["status"], chunk_count) == (413, expected_chunk_count)
