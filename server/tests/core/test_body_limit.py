import pytest
from asgiref.sync import async_to_sync

from plenum.config.asgi import application

CHUNK_BYTES = 512 * 1024


def send_endless_body(headers):
    """Return the response's status and body, and the number of chunks that the server read."""
    scope = {"type": "http", "method": "POST", "path": "/attachments", "headers": headers}
    chunk_count = 0
    sent_messages = []

    async def receive_chunk():
        nonlocal chunk_count
        chunk_count += 1
        return {"type": "http.request", "body": bytes(CHUNK_BYTES), "more_body": True}

    async def send_message(message):
        sent_messages.append(message)

    async_to_sync(application)(scope, receive_chunk, send_message)
    return sent_messages[0]["status"], sent_messages[1]["body"], chunk_count


@pytest.mark.parametrize(
    ("content_type", "expected_chunk_count"),
    [(b"application/json", 3), (b"multipart/form-data; boundary=x", 33)],
)
def test_endless_body_is_rejected_at_limit(content_type, expected_chunk_count):
    status, _, chunk_count = send_endless_body([(b"content-type", content_type)])

    assert (status, chunk_count) == (413, expected_chunk_count)


def test_browser_gets_readable_rejection():
    headers = [(b"content-type", b"multipart/form-data"), (b"accept", b"text/html")]

    _, body, _ = send_endless_body(headers)

    assert body == b"Files must be 15 MB or less. Go back and try again."


def test_oversized_content_length_is_rejected_before_body_is_read():
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/auth/start",
        "headers": [(b"content-length", b"1048577")],
    }
    sent_messages = []

    async def receive_chunk():
        raise AssertionError("The application read the request body")

    async def send_message(message):
        sent_messages.append(message)

    async_to_sync(application)(scope, receive_chunk, send_message)

    assert sent_messages[0]["status"] == 413
