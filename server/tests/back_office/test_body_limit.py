from asgiref.sync import async_to_sync

from plenum.config.asgi import application


def test_browser_gets_readable_rejection():
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/admin/dealer/dealer/",
        "headers": [(b"content-type", b"multipart/form-data"), (b"accept", b"text/html")],
    }
    sent_messages = []

    async def receive_body():
        return {"type": "http.request", "body": bytes(17 * 1024 * 1024)}

    async def send_message(message):
        sent_messages.append(message)

    async_to_sync(application)(scope, receive_body, send_message)

    assert sent_messages[1]["body"] == b"Files must be 15 MB or less. Go back and try again."
