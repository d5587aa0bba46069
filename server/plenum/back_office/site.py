from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from plenum.back_office.forms.login import LoginForm
from plenum.back_office.overview import get_setup_steps, list_pages


class BackOfficeSite(admin.AdminSite):
    site_header = "Plenum back office"
    site_title = "Plenum"
    index_title = "Overview"
    site_url = None
    login_form = LoginForm

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        context = super().each_context(request)
        return context | {"pages": list_pages(context["available_apps"])}

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        steps = get_setup_steps()
        completed_count = sum(step.is_complete for step in steps)
        return super().index(request, {"setup_steps": steps, "completed_count": completed_count})
