import re

from django.core.exceptions import ValidationError
from stdnum.in_ import gstin

GSTIN_SHAPE = re.compile(r"\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]")


def normalize_tax_id(text: str) -> str:
    """Return a GSTIN in its compact form after validating it, and any other id as typed."""
    compact_id = gstin.compact(text)
    if not GSTIN_SHAPE.fullmatch(compact_id):
        return text.strip()
    if not gstin.is_valid(compact_id):
        raise ValidationError(
            "This GSTIN fails its checksum. Look for a mistyped character.", code="invalid_checksum"
        )
    return compact_id
