import re

import phonenumbers
from django.conf import settings
from django.core.exceptions import ValidationError

# phonenumbers would read these letters as the digits of a telephone keypad.
LETTER_AFTER_DIGIT = re.compile(r"\d[\W_]*[A-Za-z]")

# "+" and 15 digits. phonenumbers accepts longer numbers for a few countries.
MAX_E164_LENGTH = 16


def normalize_mobile_number(text: str) -> str:
    """Return text in E.164 format. A number without a country code is in DEFAULT_PHONE_REGION."""
    error = ValidationError("Enter one valid mobile number.", code="invalid_mobile")
    try:
        number = phonenumbers.parse(text, settings.DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as parse_error:
        raise error from parse_error
    has_suffix = number.extension or LETTER_AFTER_DIGIT.search(text)
    e164_number = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if has_suffix or len(e164_number) > MAX_E164_LENGTH or not phonenumbers.is_valid_number(number):
        raise error
    return e164_number
