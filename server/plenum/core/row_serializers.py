"""Response serializers that build their fields once, and pass on rows that are already JSON."""

from collections.abc import Callable
from functools import cache
from operator import attrgetter
from typing import Any

from django.db.models import Model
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


@cache
def build_field_accessors(serializer_class: type[RowSerializer]) -> list[FieldAccessors]:
    model: type[Model] = serializer_class.Meta.model
    columns = {field.attname for field in model._meta.concrete_fields}
    accessors: list[FieldAccessors] = []
    for name, field in serializer_class().fields.items():
        if isinstance(field, DateTimeField):
            # Without it, DRF looks up the thread's time zone for each value.
            field.timezone = timezone.get_default_timezone()
        source = str(field.source)
        read_value = attrgetter(source) if source in columns else field.get_attribute
        accessors.append((name, read_value, field.to_representation))
    return accessors
