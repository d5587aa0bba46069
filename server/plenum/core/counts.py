from typing import Any

from django.db.models import Aggregate, Count, QuerySet


def count_rows_by_status(rows: QuerySet[Any], **aggregates: Aggregate) -> list[Any]:
    """Return `{status, count}` and the values of aggregates for each status that occurs in rows."""
    return list(rows.values("status").annotate(count=Count("*"), **aggregates).order_by("status"))
