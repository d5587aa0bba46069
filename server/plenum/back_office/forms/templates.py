import re
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator

from plenum.back_office.forms.rows import Row, RowForm, RowsField
from plenum.back_office.template_versions import assign_item_keys
from plenum.products.models import MAX_PARAMETER_MAGNITUDE

GROUPED_NUMBER = re.compile(r"-?[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}(\.\d*)?")


class LimitField(forms.FloatField):
    # A number input submits text that the browser cannot parse as blank, which loses the limit.
    widget = forms.TextInput
    default_validators = [
        MinValueValidator(-MAX_PARAMETER_MAGNITUDE, "This number has too many digits."),
        MaxValueValidator(MAX_PARAMETER_MAGNITUDE, "This number has too many digits."),
    ]

    def prepare_value(self, value: Any) -> Any:
        return int(value) if isinstance(value, float) and value.is_integer() else value

    def to_python(self, value: Any) -> Any:
        """Accept a typographic minus, a decimal comma and digit groups, as the app does."""
        text = re.sub(r"^[-−–]\s*", "-", "" if value is None else str(value).strip())
        if GROUPED_NUMBER.fullmatch(text):
            return super().to_python(re.sub("[, ]", "", text))
        return super().to_python(text.replace(",", "."))


class ChecklistRowForm(RowForm):
    key = forms.SlugField(max_length=100, required=False, widget=forms.HiddenInput)
    label = forms.CharField(label="Item to check", max_length=120)


class ParameterRowForm(ChecklistRowForm):
    label = forms.CharField(label="Name", max_length=120)
    unit = forms.CharField(max_length=20, required=False)
    min = LimitField(label="Minimum", required=False)
    max = LimitField(label="Maximum", required=False)
    required = forms.BooleanField(
        label="Entry",
        required=False,
        widget=forms.Select(choices=[(True, "Required"), (False, "Optional")]),
    )

    def clean(self) -> None:
        minimum, maximum = self.cleaned_data.get("min"), self.cleaned_data.get("max")
        if minimum is not None and maximum is not None and minimum > maximum:
            self.add_error("max", "Can't be below the minimum.")


class TemplateForm(forms.ModelForm):
    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        templates = type(self.instance).objects.filter(is_superseded=False)
        if templates.filter(name__iexact=name).exclude(id=self.instance.id).exists():
            raise ValidationError("Another template has this name.")
        return name

    def clean_items(self) -> list[Row]:
        return assign_item_keys(self.cleaned_data["items"])


class ParameterTemplateForm(TemplateForm):
    items = RowsField(
        ParameterRowForm,
        label="Readings",
        help_text=(
            "A value outside its range is flagged on the report. A renamed row keeps its history,"
            " so add a new row for a different measurement or unit."
        ),
    )


class ChecklistTemplateForm(TemplateForm):
    items = RowsField(ChecklistRowForm, help_text="Engineers see the items in this order.")
