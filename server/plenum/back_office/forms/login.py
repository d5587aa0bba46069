from datetime import timedelta
from typing import Any, cast

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from plenum.back_office.models import LoginFailure
from plenum.core.errors import RateLimitError
from plenum.core.rate_limit import enforce_rate_limit
from plenum.core.transactions import acquire_transaction_lock

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_BY_FIELD = {"email": 5, "ip_address": 20}


class LoginForm(AdminAuthenticationForm):
    error_messages = {
        **AdminAuthenticationForm.error_messages,
        "invalid_login": "That email and password don't match a back office account.",
    }

    def clean_username(self) -> str:
        return str(self.cleaned_data["username"]).lower()

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        attempt = LoginFailure(
            # Lowercasing can lengthen a non-ASCII address.
            email=self.cleaned_data["username"][:254],
            ip_address=BaseThrottle().get_ident(cast(Request, self.request)),
        )
        enforce_failure_limits(attempt)
        try:
            return super().clean()
        except ValidationError:
            attempt.save()
            raise


def enforce_failure_limits(attempt: LoginFailure) -> None:
    for field_name, limit in MAX_FAILURES_BY_FIELD.items():
        value = getattr(attempt, field_name)
        acquire_transaction_lock(f"login-{field_name}:{value}")
        try:
            enforce_rate_limit(
                LoginFailure.objects.filter(**{field_name: value}),
                limit=limit,
                window=FAILURE_WINDOW,
                code="too_many_failures",
                reason="Too many failed attempts.",
            )
        except RateLimitError as error:
            raise ValidationError(error.details[0].message, error.details[0].code) from error
