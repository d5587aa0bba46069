"""Rows that PostgreSQL renders as JSON, with the fields of a response serializer.

For a page of 50 rows, building model instances and running DRF's fields cost several times as
much as the SQL. The source of each field must be a column, a path to one, an annotation, or a
foreign key with a nested serializer.
"""

from functools import cache
from typing import Any

import orjson
from django.db.models import Model, QuerySet
from psycopg.types.json import set_json_loads
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from plenum.core.subqueries import OUTER_KEY, CachedArraySubquery, CachedSubquery, JsonObject

set_json_loads(orjson.loads)


class JsonListMixin:
    def list(self: Any, request: Request) -> Response:
        rows = self.filter_queryset(self.get_queryset())
        cursor_fields = [name.removeprefix("-") for name in self.ordering]
        json_object = build_json_object(rows.model, self.get_serializer_class())
        page = self.paginate_queryset(rows.values(*cursor_fields, json=json_object))
        response: Response = self.get_paginated_response([row["json"] for row in page])
        return response


def select_json_row(
    rows: QuerySet[Model], serializer_class: type[Serializer], *, outer_key: str
) -> CachedSubquery:
    """Select the row whose primary key is outer_key, or null if a policy hides it.

    Unlike a join, it runs only for the rows that are left after the list's sort and limit.
    """
    json_object = build_json_object(rows.model, serializer_class)
    return CachedSubquery(rows.filter(pk=OUTER_KEY).values(json=json_object), outer_key=outer_key)


def select_json_rows(
    rows: QuerySet[Model], serializer_class: type[Serializer], *, outer_key: str
) -> CachedArraySubquery:
    """Select rows, which refer to OUTER_KEY. Unlike a prefetch, it adds no statement."""
    json_object = build_json_object(rows.model, serializer_class)
    return CachedArraySubquery(rows.values(json=json_object), outer_key=outer_key)


@cache
def build_json_object(model: type[Model], serializer_class: type[Serializer]) -> JsonObject:
    related_models = {field.name: field.related_model for field in model._meta.fields}
    values: dict[str, Any] = {}
    for name, field in serializer_class().fields.items():
        path = "__".join(field.source_attrs)
        related_model: Any = related_models.get(path)
        if related_model and isinstance(field, Serializer):
            values[name] = select_json_row(related_model.objects.all(), type(field), outer_key=path)
        else:
            values[name] = path
    return JsonObject(**values)
