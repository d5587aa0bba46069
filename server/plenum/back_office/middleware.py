from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from plenum.core.identity import assume_system_role

ADMIN_PATH_PREFIX = "/admin/"


class AdminSystemRoleMiddleware:
    """Runs each admin request in one transaction as the system role.

    Connections start as app_anonymous. This middleware precedes SessionMiddleware, so that it
    covers the session, the view and the rendering of templates, which evaluate querysets.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith(ADMIN_PATH_PREFIX):
            return self.get_response(request)
        with assume_system_role():
            return self.get_response(request)
