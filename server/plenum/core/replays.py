from django.db.models import Model

from plenum.core.errors import ConflictError


def require_same_values(stored: Model, **values: object) -> None:
    """Raise 409 if a request repeats the id of `stored` with other values.

    A form that is edited after a lost response sends such a request. Success would drop the edit.
    """
    if any(getattr(stored, name) != value for name, value in values.items()):
        raise ConflictError(
            "already_saved",
            "Your earlier attempt was saved, without these changes. Go back to edit it.",
        )
