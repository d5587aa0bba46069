import logging
from collections.abc import Callable

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse

from plenum.core.errors import UnavailableError
from plenum.core.exception_handler import render_error

logger = logging.getLogger(__name__)

RequestHandler = Callable[[HttpRequest], HttpResponse]


def disable_caching_by_default(get_response: RequestHandler) -> RequestHandler:
    """iOS writes a cacheable response to a disk cache that outlives sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return handle_request


class DatabaseOutageMiddleware:
    """Responds with 503 if PostgreSQL is unreachable or the connection pool stays exhausted.

    DRF's exception handler runs inside the transaction, so it misses a failed connect or commit.
    """

    def __init__(self, get_response: RequestHandler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        return self.get_response(request)

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, InterfaceError | OperationalError):
            return None
        logger.error("PostgreSQL is unavailable: %s", exception)
        message = "Plenum isn't available right now. Try again in a minute."
        return render_error(UnavailableError("database_unavailable", message))
