from collections import Counter
from collections.abc import Mapping, Sequence

from django.db.models import Model, QuerySet

from plenum.core.errors import ConflictError

ALREADY_SAVED_MESSAGE = "Your earlier attempt was saved, without these changes. Go back to edit it."


def require_same_values(stored: Model, **values: object) -> None:
    """Raise 409 if a request repeats the id of `stored` with other values.

    A form that is edited after a lost response sends such a request. Success would drop the edit.
    """
    if any(getattr(stored, name) != value for name, value in values.items()):
        raise ConflictError("already_saved", ALREADY_SAVED_MESSAGE)


def require_same_rows(
    stored_rows: QuerySet, requested_rows: Sequence[Mapping[str, object]], *field_names: str
) -> None:
    """Raise 409 unless requested_rows have the field_names values of stored_rows, in any order."""
    requested_values = Counter(tuple(row[name] for name in field_names) for row in requested_rows)
    if requested_values != Counter(stored_rows.values_list(*field_names)):
        raise ConflictError("already_saved", ALREADY_SAVED_MESSAGE)
