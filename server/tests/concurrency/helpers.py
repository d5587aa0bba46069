import time
from functools import partial
from threading import Barrier

from django.db import connection

from tests.api import send_concurrently

WRITE_DELAY_SECONDS = 0.05


def collect_statuses(*send_requests):
    """Send the requests at once and return their statuses in the same order.

    Each write is delayed, so that without a lock every request would pass its checks first.
    """
    barrier = Barrier(len(send_requests))

    def send_with_delayed_writes(send_request):
        connection.ensure_connection()
        barrier.wait()
        with connection.execute_wrapper(delay_write):
            return send_request().status_code

    return send_concurrently(*[partial(send_with_delayed_writes, send) for send in send_requests])


def delay_write(execute, statement, *args):
    if statement.startswith(("INSERT", "UPDATE", "DELETE")):
        time.sleep(WRITE_DELAY_SECONDS)
    return execute(statement, *args)
