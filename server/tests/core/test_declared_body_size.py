from asgiref.sync import async_to_sync

from plenum.config.asgi import application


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
