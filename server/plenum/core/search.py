"""Search on large tables. Each column in `search_fields` needs a build_search_index."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.admin.utils import get_fields_from_path
from django.db.models import Model, Q, QuerySet, Value
from rest_framework import serializers
from rest_framework.filters import SearchFilter
from rest_framework.request import Request

from plenum.core.filters import ParameterFilterBackend
from plenum.core.roles import Role
from plenum.core.serializers import parse_parameters

MAX_SEARCH_LENGTH = 200
MAX_TERM_COUNT = 8
# A shorter term has no trigram.
MIN_INDEXED_TERM_LENGTH = 3
# A term with more matches is common enough for a scan in list order to fill a page quickly.
MAX_RESOLVED_ID_COUNT = 200

# Keyed by (path, term). The ids are those of the model that has the path's column.
MatchingIds = dict[tuple[str, str], list[UUID]]


class SearchParametersSerializer(serializers.Serializer):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, default="")


class BoundedSearchFilter(SearchFilter):
    def get_search_terms(self, request: Request) -> list[str]:
        parameters = parse_parameters(SearchParametersSerializer, request)
        return str(parameters["search"]).replace(",", " ").split()[:MAX_TERM_COUNT]


class IndexedSearchFilter(BoundedSearchFilter):
    """Matches the rows that have each word of `search` in one of the view's `search_fields`.

    PostgreSQL uses no index for an OR across joins, and scans a whole table in list order when
    it overestimates a rare term. Rare terms are therefore resolved to ids first.
    """

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        (parameter,) = super().get_schema_operation_parameters(view)
        return [{**parameter, "schema": {"type": "string", "maxLength": MAX_SEARCH_LENGTH}}]

    def filter_queryset(self, request: Request, queryset: Any, view: Any) -> Any:
        terms = self.get_search_terms(request)
        if not terms:
            return queryset
        condition = self.build_condition(request, queryset.model, view.search_fields, terms)
        if self.must_call_distinct(queryset, view.search_fields):
            return queryset.filter(pk__in=queryset.model.objects.filter(condition))
        return queryset.filter(condition)

    def build_condition(
        self, request: Request, model: type[Model], paths: Sequence[str], terms: list[str]
    ) -> Q:
        # LIKE is not leakproof, so PostgreSQL uses no trigram index where a policy filters rows.
        # Those roles have few rows to search.
        is_coordinator = getattr(request.user, "role", None) == Role.COORDINATOR
        matching_ids = resolve_rare_terms(model, paths, terms) if is_coordinator else {}
        condition = Q()
        for term in terms:
            term_condition = Q(pk__in=[])
            for path in paths:
                ids = matching_ids.get((path, term))
                if ids is None:
                    term_condition |= Q((f"{path}__icontains", term))
                # An empty list matches nothing, but would still join its table.
                elif ids:
                    relation = path.rpartition("__")[0] or "pk"
                    term_condition |= Q((f"{relation}__in", ids))
            condition &= term_condition
        return condition


INDEXED_FILTER_BACKENDS = [ParameterFilterBackend, IndexedSearchFilter]


def resolve_rare_terms(model: type[Model], paths: Sequence[str], terms: list[str]) -> MatchingIds:
    """Return the ids for each path and term with at most MAX_RESOLVED_ID_COUNT matches."""
    keys = {
        (path, term) for path in paths for term in terms if len(term) >= MIN_INDEXED_TERM_LENGTH
    }
    if not keys:
        return {}
    first_matches, *other_matches = [select_matches(model, path, term) for path, term in keys]
    ids_by_key = defaultdict(list)
    for path, term, row_id in first_matches.union(*other_matches, all=True):
        ids_by_key[path, term].append(row_id)
    return {key: ids_by_key[key] for key in keys if len(ids_by_key[key]) <= MAX_RESOLVED_ID_COUNT}


def select_matches(model: type[Model], path: str, term: str) -> QuerySet[Any, Any]:
    field = get_fields_from_path(model, path)[-1]
    rows = field.model._default_manager.filter(Q((f"{field.name}__icontains", term))).order_by()
    return rows.values_list(Value(path), Value(term), "pk")[: MAX_RESOLVED_ID_COUNT + 1]
