from django.core.exceptions import PermissionDenied
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, HttpResponse

from plenum.back_office.views import render_error_page, render_outage_page
from plenum.core.identity import assume_system_role
from plenum.core.middleware import RequestHandler

ADMIN_PATH_PREFIX = "/admin/"


class BackOfficeMiddleware:
    """Runs each admin request in one transaction as the system role.

    Connections start as app_anonymous. This middleware precedes SessionMiddleware, so that it
    covers the session, the view and the rendering of templates, which evaluate querysets.
    """

    def __init__(self, get_response: RequestHandler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith(ADMIN_PATH_PREFIX):
            return self.get_response(request)
        try:
            with assume_system_role():
                return self.get_response(request)
        except (InterfaceError, OperationalError) as error:
            return render_outage_page(error)

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        """Show an admin page instead of the API's JSON error."""
        if not request.path_info.startswith(ADMIN_PATH_PREFIX):
            return None
        if isinstance(exception, Http404):
            return render_error_page(request, title="We couldn't find this page", status=404)
        if isinstance(exception, PermissionDenied):
            return render_error_page(request, title="This can't be done here", status=403)
        if isinstance(exception, InterfaceError | OperationalError):
            return render_outage_page(exception)
        return None
