"""Correlated subqueries for lists, where compiling SQL would take longer than running it."""

from functools import cache
from typing import Any

from django.db.models import Field, Func, QuerySet
from django.db.models.expressions import RawSQL

# Replaces OuterRef in the rows of a CachedSubquery.
OUTER_KEY = RawSQL("outer_row.key", [])


class CachedSubquery(Func):
    """Selects the one column of `rows`, like Subquery, but compiles its SQL once per process.

    In `rows`, OUTER_KEY is the value of the outer query's field `outer_key`. Only the SQL is
    cached, so policies apply as usual. Values arrive as psycopg decodes them.
    """

    subquery_template = "({})"
    output_field = Field()

    def __init__(self, rows: QuerySet[Any, Any], *, outer_key: str) -> None:
        super().__init__(outer_key)
        # Compiling mutates a query, so each thread that misses the cache compiles its own copy.
        self.compile_rows = cache(lambda: rows.all().query.sql_with_params())

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> tuple[str, list[Any]]:
        rows_sql, rows_params = self.compile_rows()
        key_sql, key_params = compiler.compile(self.source_expressions[0])
        subquery = self.subquery_template.format(rows_sql)
        sql = f"(SELECT {subquery} FROM (SELECT {key_sql} AS key) outer_row)"
        return sql, [*rows_params, *key_params]


class CachedArraySubquery(CachedSubquery):
    subquery_template = "ARRAY({})"


class JsonObject(Func):
    """Like JSONObject, which spends most of its compile time on casting each key to text.

    The keys are written into the SQL, so they must never come from input.
    """

    output_field = Field()

    def __init__(self, **values: Any) -> None:
        super().__init__(*values.values())
        self.keys = list(values)

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> tuple[str, list[Any]]:
        pairs, params = [], []
        for key, value in zip(self.keys, self.source_expressions, strict=True):
            value_sql, value_params = compiler.compile(value)
            pairs.append(f"'{key}', {value_sql}")
            params += value_params
        return f"json_build_object({', '.join(pairs)})", params
