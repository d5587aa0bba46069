from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from plenum.core.errors import ForbiddenError, NotFoundError
from plenum.core.identity import assume_system_role

ModelT = TypeVar("ModelT", bound=Model)


def get_visible_object(queryset: QuerySet[ModelT], object_id: UUID) -> ModelT:
    """Return the row with object_id. Raise 403 if a policy hides it and 404 if it is missing."""
    instance = find_visible_object(queryset, object_id)
    if instance is None:
        raise NotFoundError
    return instance


def find_visible_object(queryset: QuerySet[ModelT], object_id: UUID) -> ModelT | None:
    """Return the row with object_id, or None if it is missing. Raise 403 if a policy hides it."""
    instance = queryset.filter(pk=object_id).first()
    if instance is not None:
        return instance
    with assume_system_role():
        is_stored = queryset.model._default_manager.filter(pk=object_id).exists()
    if not is_stored:
        return None
    # A concurrent request may have committed the row after the first SELECT.
    instance = queryset.filter(pk=object_id).first()
    if instance is None:
        raise ForbiddenError
    return instance
