from typing import Any

from django.contrib import admin, messages
from django.contrib.admin.views.main import ChangeList
from django.db.models import QuerySet
from django.http import HttpRequest
from django.shortcuts import redirect
from django.utils.text import Truncator

from plenum.back_office.admin.base import BaseAdmin
from plenum.back_office.forms.templates import ChecklistTemplateForm, ParameterTemplateForm
from plenum.back_office.template_versions import save_template
from plenum.products.models import ChecklistTemplate, ParameterTemplate

AnyTemplate = ParameterTemplate | ChecklistTemplate


class CurrentVersionList(ChangeList):
    def get_queryset(self, request: HttpRequest, exclude_parameters: Any = None) -> QuerySet:
        templates = super().get_queryset(request, exclude_parameters)
        return templates.filter(is_superseded=False).prefetch_related("products")


class TemplateAdmin(BaseAdmin[AnyTemplate]):
    fields = ["name", "items"]
    list_display = ["name", "version", "get_row_count", "get_product_names"]
    ordering = ["name"]
    save_as = True
    search_fields = ["name"]
    search_help_text = "Template name"

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> type[CurrentVersionList]:
        return CurrentVersionList

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        self.lock_for_write(request)
        template = self.get_object(request, object_id)
        if template is not None and template.is_superseded:
            messages.warning(request, f"“{template.name}” has a newer version. Edit that one.")
            return redirect(f"admin:products_{self.opts.model_name}_changelist")
        return super().change_view(request, object_id, *args, **kwargs)

    def has_delete_permission(self, request: HttpRequest, obj: AnyTemplate | None = None) -> bool:
        return obj is not None and not obj.products.exists() and not obj.jobs.exists()

    def save_model(self, request: HttpRequest, obj: AnyTemplate, form: Any, change: bool) -> None:
        if save_template(template=obj):
            messages.info(
                request, f"New jobs use version {obj.version}. Existing jobs keep their version."
            )

    @admin.display(description="Rows")
    def get_row_count(self, template: AnyTemplate) -> int:
        return len(template.items)

    @admin.display(description="Products")
    def get_product_names(self, template: AnyTemplate) -> str | None:
        models = sorted(product.model for product in template.products.all())
        return Truncator(", ".join(models)).chars(80) or None


@admin.register(ParameterTemplate)
class ParameterTemplateAdmin(TemplateAdmin):
    form = ParameterTemplateForm
    empty_message = "No templates yet. Add the readings that engineers take on one kind of machine."


@admin.register(ChecklistTemplate)
class ChecklistTemplateAdmin(TemplateAdmin):
    form = ChecklistTemplateForm
    empty_message = "No checklists yet. Add the items that engineers check on one kind of machine."
