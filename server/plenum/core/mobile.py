import phonenumbers
from django.conf import settings
from django.core.exceptions import ValidationError


def normalize_mobile_number(text: str) -> str:
    """Return text in E.164 format. A number without a country code is in DEFAULT_PHONE_REGION."""
    error = ValidationError("Enter one valid mobile number.", code="invalid_mobile")
    try:
        number = phonenumbers.parse(text, settings.DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as parse_error:
        raise error from parse_error
    if number.extension or not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
