"""A form field that edits a list of dictionaries as the rows of a table.

The inputs of a column share one name, so the browser submits the rows in their displayed order.
"""

from itertools import zip_longest
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

Row = dict[str, Any]

# Keeps a form below Django's DATA_UPLOAD_MAX_NUMBER_FIELDS.
MAX_ROW_COUNT = 100


class RowForm(forms.Form):
    use_required_attribute = False

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field in self.visible_fields():
            field.field.widget.attrs["aria-label"] = field.label


class RowsWidget(forms.Widget):
    template_name = "back_office/rows_widget.html"

    class Media:
        js = ["back_office/rows.js"]

    def __init__(self, row_form_class: type[RowForm]) -> None:
        super().__init__()
        self.row_form_class = row_form_class

    def get_context(self, name: str, value: Any, attrs: dict[str, Any] | None) -> dict[str, Any]:
        blank_form = self.row_form_class(prefix=name, auto_id=False)
        # Bound forms render their own errors.
        row_forms = [
            self.row_form_class(
                {f"{name}-{column}": cell for column, cell in row.items()},
                prefix=name,
                auto_id=False,
            )
            for row in value or []
        ]
        return {
            "blank_form": blank_form,
            "row_forms": row_forms or [blank_form],
            "max_row_count": MAX_ROW_COUNT,
        }

    def value_from_datadict(self, data: Any, files: Any, name: str) -> list[Row]:
        """Return the submitted rows, except those in which nothing was typed."""
        fields = self.row_form_class.base_fields
        columns = [data.getlist(f"{name}-{column}") for column in fields]
        rows = [dict(zip(fields, row, strict=True)) for row in zip_longest(*columns, fillvalue="")]
        text_columns = [
            column for column, field in fields.items() if isinstance(field.widget, forms.TextInput)
        ]
        return [row for row in rows if any(row[column].strip() for column in text_columns)]

    def value_omitted_from_data(self, data: Any, files: Any, name: str) -> bool:
        return False

    def id_for_label(self, id_: str) -> str:
        return ""


class RowsField(forms.Field):
    default_error_messages = {"required": "Add at least one row."}

    def __init__(self, row_form_class: type[RowForm], **kwargs: Any) -> None:
        super().__init__(widget=RowsWidget(row_form_class), **kwargs)
        self.row_form_class = row_form_class

    def to_python(self, value: Any) -> list[Row]:
        row_forms = [self.row_form_class(row) for row in value]
        if not all(form.is_valid() for form in row_forms):
            raise ValidationError("Correct the marked rows.")
        return [form.cleaned_data for form in row_forms]

    def validate(self, value: list[Row]) -> None:
        super().validate(value)
        if len(value) > MAX_ROW_COUNT:
            raise ValidationError(f"Use {MAX_ROW_COUNT} rows or fewer.")
        for column in ["label", "key"]:
            require_distinct_values([row[column] for row in value if row.get(column)])


def require_distinct_values(values: list[str]) -> None:
    normalized_values = [" ".join(value.casefold().split()) for value in values]
    for value, normalized_value in zip(values, normalized_values, strict=True):
        if normalized_values.count(normalized_value) > 1:
            raise ValidationError(f"“{value}” is listed twice.")
