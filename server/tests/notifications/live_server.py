import asyncio
import json
import socket
from contextlib import ExitStack
from threading import Thread

import pytest
import uvicorn
from channels.db import database_sync_to_async
from rest_framework.authtoken.models import Token
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from plenum.config.asgi import application

TIMEOUT_SECONDS = 20


class LiveServer:
    """Runs the ASGI application under uvicorn, on a loopback port."""

    def __enter__(self):
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.clients = ExitStack()
        self.loop = asyncio.new_event_loop()
        self.server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
        self.thread = Thread(
            target=self.loop.run_until_complete, args=[self.server.serve([self.listener])]
        )
        self.thread.start()
        return self

    def __exit__(self, *exception_info):
        self.clients.close()
        self.server.should_exit = True
        self.thread.join()
        self.loop.close()

    def open_socket(self, path="/live"):
        url = f"ws://127.0.0.1:{self.listener.getsockname()[1]}{path}"
        return self.clients.enter_context(connect(url, proxy=None))

    def open_authenticated_socket(self, user):
        client = self.open_socket()
        client.send(json.dumps({"token": Token.objects.get_or_create(user=user)[0].key}))
        assert receive_message(client) == {"type": "ready"}
        return client

    def run_in_server(self, function, *args, **kwargs):
        """Call function as a view is called. The in-memory layer works on one event loop only."""
        call = database_sync_to_async(function)(*args, **kwargs)
        return asyncio.run_coroutine_threadsafe(call, self.loop).result(TIMEOUT_SECONDS)


def receive_message(client):
    return json.loads(client.recv(TIMEOUT_SECONDS))


def receive_until_closed(client):
    while True:
        receive_message(client)


def wait_for_close_code(client):
    with pytest.raises(ConnectionClosed) as error:
        receive_until_closed(client)
    return error.value.rcvd.code
