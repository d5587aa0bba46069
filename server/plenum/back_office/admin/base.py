from typing import Any, Literal

from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html
from django.utils.text import capfirst

from plenum.core.lookup import ModelT
from plenum.core.transactions import acquire_transaction_lock

Tone = Literal["success", "warning", "danger", "neutral"]


class BaseAdmin(admin.ModelAdmin[ModelT]):
    change_form_template = "back_office/change_form.html"
    change_list_template = "back_office/change_list.html"
    empty_value_display = "—"
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False
    # Shown instead of a list that has no rows.
    empty_message = ""

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        title = capfirst(self.opts.verbose_name_plural)
        return super().changelist_view(request, {"title": title})

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        self.lock_for_write(request)
        return super().changeform_view(request, *args, **kwargs)

    def get_action_choices(self, request: HttpRequest, default_choices: Any = None) -> Any:
        return super().get_action_choices(request, [("", "Choose an action")])

    def lock_for_write(self, request: HttpRequest) -> None:
        """Serialize the model's forms, so that a repeated submission is validated last."""
        if request.method == "POST":
            acquire_transaction_lock(f"admin-form:{self.opts.label}")


class ReadOnlyAdmin(BaseAdmin[ModelT]):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False


def render_badge(label: object, tone: Tone) -> str:
    return format_html('<span class="badge {}">{}</span>', tone, label)
