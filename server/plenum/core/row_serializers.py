"""Response serializers that keep a page of 50 rows cheap.

Building model instances and running DRF's fields cost more than the SQL of a list. So a list
selects each nested row as JSON, which the nested serializer describes and then passes on.
"""

from collections.abc import Callable
from functools import cache
from operator import attrgetter
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Model, OuterRef, Subquery
from django.db.models.functions import JSONObject
from django.utils import timezone
from rest_framework.serializers import DateTimeField, ListSerializer, ModelSerializer

from plenum.core.lookup import ModelT

# A field's name, the function that reads its value from a row, and the one that converts it.
FieldAccessors = tuple[str, Callable[[Any], Any], Callable[[Any], Any]]


# The fields are built once per class and shared by all requests, so they cannot read `context`.
class RowSerializer(ModelSerializer[ModelT]):
    def to_representation(self, instance: ModelT | dict[str, Any]) -> dict[str, Any]:
        if isinstance(instance, dict):
            return instance
        representation = {}
        for name, read_value, convert_value in build_field_accessors(type(self)):
            value = read_value(instance)
            representation[name] = None if value is None else convert_value(value)
        return representation


# Passes on JSON from PostgreSQL that already has the fields of `child`, and no others.
class JsonRowsSerializer(ListSerializer):
    def to_representation(self, data: Any) -> list[Any]:
        return list(data)


def get_model(serializer_class: type[RowSerializer]) -> type[Model]:
    return serializer_class.Meta.model


@cache
def build_field_accessors(serializer_class: type[RowSerializer]) -> list[FieldAccessors]:
    columns = {field.attname for field in get_model(serializer_class)._meta.concrete_fields}
    accessors: list[FieldAccessors] = []
    for name, field in serializer_class().fields.items():
        if isinstance(field, DateTimeField):
            # Without it, DRF looks up the thread's time zone for each value.
            field.timezone = timezone.get_default_timezone()
        source = str(field.source)
        read_value = attrgetter(source) if source in columns else field.get_attribute
        accessors.append((name, read_value, field.to_representation))
    return accessors


def select_json_row(serializer_class: type[RowSerializer], foreign_key: str) -> Subquery:
    """Select the row that foreign_key refers to, or null if a policy hides it.

    Unlike a join, it runs only for the rows that are left after the list's sort and limit.
    """
    rows = get_model(serializer_class)._default_manager.filter(pk=OuterRef(foreign_key))
    return Subquery(rows.values(row=build_json_object(serializer_class())))


def select_json_rows(serializer_class: type[RowSerializer], **lookups: OuterRef) -> ArraySubquery:
    """Select the rows that match lookups, oldest first. Unlike a prefetch, it adds no statement."""
    rows = get_model(serializer_class)._default_manager.filter(**lookups).order_by("created_at")
    return ArraySubquery(rows.values(row=build_json_object(serializer_class())))


def build_json_object(serializer: RowSerializer, prefix: str = "") -> JSONObject:
    """Each field of serializer must be a column, a path to one, or another RowSerializer."""
    values: dict[str, Any] = {}
    for name, field in serializer.fields.items():
        path = prefix + "__".join(field.source_attrs)
        if isinstance(field, RowSerializer):
            values[name] = build_json_object(field, f"{path}__")
        else:
            values[name] = path
    return JSONObject(**values)
