from django import forms
from django.core.exceptions import ValidationError

from plenum.back_office.models import STAFF_ROLES, StaffMember
from plenum.core.mobile import normalize_mobile_number
from plenum.core.roles import Role


class StaffForm(forms.ModelForm[StaffMember]):
    name = forms.CharField(label="Full name", max_length=120)
    mobile = forms.CharField(required=False, max_length=30, widget=forms.TelInput)
    role = forms.ChoiceField(choices=[(role.value, role.label) for role in STAFF_ROLES])

    class Meta:
        model = StaffMember
        fields = ["name", "mobile", "role", "is_staff", "is_active"]
        labels = {"is_active": "Active"}
        help_texts = {
            "is_staff": "Can use every page here. They get an email with a link to set a password.",
            "is_active": (
                "Deactivating someone, or changing their role, signs them out of the app and"
                " unassigns their open jobs. Ask them to finish their uploads first."
            ),
        }

    def clean_mobile(self) -> str:
        mobile = self.cleaned_data["mobile"]
        return normalize_mobile_number(mobile) if mobile else ""


class InvitationForm(StaffForm):
    auth_subject = forms.EmailField(
        label="Sign-in email",
        max_length=254,
        help_text="The invitation and their sign-in codes go to this address.",
    )

    class Meta(StaffForm.Meta):
        fields = ["auth_subject", "name", "mobile", "role", "is_staff"]

    def clean_auth_subject(self) -> str:
        """Lowercase the address. If a visitor has it, the form edits that visitor's account."""
        email = str(self.cleaned_data["auth_subject"]).lower()
        user = StaffMember.objects.filter(auth_subject=email).first()
        if user is None:
            return email
        if user.role == Role.CUSTOMER:
            raise ValidationError(
                f"This address is linked to {user.customer}. Unlink it in the app first."
            )
        if user.role != Role.VISITOR:
            raise ValidationError(f"{user} is already on the staff list with this address.")
        self.instance = user
        return email

    def clean_mobile(self) -> str:
        return super().clean_mobile() or self.instance.mobile
