from django import forms

from plenum.back_office.forms.images import ResizedImageField
from plenum.dealer.models import Dealer


class DealerForm(forms.ModelForm[Dealer]):
    logo = ResizedImageField(
        max_edge_pixels=600, help_text="JPEG, PNG or WebP. It is shown on a white background."
    )
    address = forms.CharField(max_length=300, required=False, widget=forms.Textarea({"rows": 3}))
    # Stored as typed: toll-free and short numbers cannot be dialled in E.164 format.
    helpline = forms.RegexField(
        r"^\+?(?:[ ().-]*[0-9]){3,15}$",
        max_length=30,
        required=False,
        strip=True,
        widget=forms.TelInput,
        help_text="Customers tap this number in the app to call you.",
        error_messages={"invalid": "Enter one phone number, such as 020 2712 0100."},
    )

    def clean_address(self) -> str:
        return "\n".join(self.cleaned_data["address"].splitlines())
