from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db.models.functions import Upper


def build_search_index(name: str, *columns: str) -> GinIndex:
    """Return a trigram index that serves `icontains` on each of columns."""
    return GinIndex(*(OpClass(Upper(column), name="gin_trgm_ops") for column in columns), name=name)
