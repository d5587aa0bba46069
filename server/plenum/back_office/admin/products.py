from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from plenum.back_office.admin.base import BaseAdmin, render_badge
from plenum.back_office.forms.products import ProductForm
from plenum.products.models import Product


@admin.register(Product)
class ProductAdmin(BaseAdmin[Product]):
    form = ProductForm
    fieldsets = [
        (None, {"fields": ["model", "category", "photo", "spec_rows", "spec_line", "active"]}),
        ("Service report", {"fields": ["parameter_template", "checklist_template"]}),
    ]
    list_display = ["get_thumbnail", "model", "category", "spec_line", "get_status"]
    list_display_links = ["model"]
    list_filter = ["category", "active"]
    ordering = ["model"]
    search_fields = ["model", "category"]
    search_help_text = "Model or category"
    empty_message = "No products yet. Add each model that you sell or service."

    def get_field_queryset(self, db: str | None, db_field: Any, request: Any) -> Any:
        """Offer the current version of each template."""
        return db_field.related_model.objects.filter(is_superseded=False).order_by("name")

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return obj is None or not obj.equipment.exists()

    @admin.display(description="Photo")
    def get_thumbnail(self, product: Product) -> str | None:
        if not product.photo:
            return None
        url = reverse("image", args=[product.photo.name])
        return format_html('<img class="thumbnail" src="{}" alt="" loading="lazy">', url)

    @admin.display(description="Status", ordering="active")
    def get_status(self, product: Product) -> str:
        if product.active:
            return render_badge("Active", "success")
        return render_badge("Inactive", "neutral")
