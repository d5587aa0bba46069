from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from plenum.back_office.forms.images import ResizedImageField
from plenum.back_office.forms.rows import RowForm, RowsField
from plenum.products.models import Product

SPEC_LINE_VALUE_COUNT = 3


class SpecRowForm(RowForm):
    label = forms.CharField(label="Name", max_length=80)
    value = forms.CharField(max_length=120)


class ProductForm(forms.ModelForm[Product]):
    photo = ResizedImageField(max_edge_pixels=1200, help_text="JPEG, PNG or WebP, up to 15 MB.")
    spec_rows = RowsField(SpecRowForm, label="Specifications", required=False)

    class Meta:
        help_texts = {
            "category": "For example, Rotary screw.",
            "spec_line": "Shown in the product list. Leave it blank to use the first three values.",
            "active": "An inactive product leaves the catalogue. Its units keep their history.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["spec_rows"] = [
            {"label": label, "value": value} for label, value in self.instance.spec_rows
        ]

    def clean_model(self) -> str:
        model = " ".join(self.cleaned_data["model"].split())
        if Product.objects.filter(model__iexact=model).exclude(id=self.instance.id).exists():
            raise ValidationError("Another product has this model name.")
        return model

    def clean_category(self) -> str:
        """Use the spelling of an existing category, because the app filters by exact value."""
        category = " ".join(self.cleaned_data["category"].split())
        products = Product.objects.filter(category__iexact=category).exclude(id=self.instance.id)
        return products.values_list("category", flat=True).first() or category

    def clean_spec_rows(self) -> list[list[str]]:
        return [[row["label"], row["value"]] for row in self.cleaned_data["spec_rows"]]

    def clean(self) -> None:
        super().clean()
        if self.cleaned_data.get("spec_line") == "":
            rows = self.cleaned_data.get("spec_rows", [])[:SPEC_LINE_VALUE_COUNT]
            self.cleaned_data["spec_line"] = " · ".join(value for _, value in rows)[:120]
