from typing import Any

from django import forms

from plenum.data_import.parsing.sheets import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES


class UploadForm(forms.Form):
    file = forms.FileField(
        max_length=255,
        error_messages={"required": "Choose a file.", "empty": "This file is empty."},
        widget=forms.FileInput(
            attrs={
                "accept": ".xlsx,.csv,.tsv,.txt",
                "data-max-bytes": MAX_FILE_BYTES,
                "data-too-large-message": FILE_TOO_LARGE_MESSAGE,
            }
        ),
    )


class PeriodForm(forms.Form):
    start_date = forms.DateField(
        label="From", required=False, widget=forms.DateInput(attrs={"type": "date"})
    )
    end_date = forms.DateField(
        label="To", required=False, widget=forms.DateInput(attrs={"type": "date"})
    )

    def clean(self) -> dict[str, Any]:
        start_date = self.cleaned_data.get("start_date")
        end_date = self.cleaned_data.get("end_date")
        if start_date and end_date and end_date < start_date:
            self.add_error("end_date", "The last day can’t be before the first.")
        return self.cleaned_data
