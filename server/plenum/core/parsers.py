from collections.abc import Iterable
from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

# The largest valid body, a report, has about 800 values on 3 levels.
MAX_JSON_VALUE_COUNT = 5000
MAX_JSON_DEPTH = 10


class BodyTooComplexError(ParseError):
    default_code = "body_too_complex"
    default_detail = "This is too long to send."


class BoundedJsonParser(JSONParser):
    """Parses camelCase JSON. Its limits bound the time and memory that validation takes."""

    # Admits NaN and Infinity, so that the error can name their field.
    strict = False

    def parse(self, *args: Any, **kwargs: Any) -> Any:
        try:
            data = super().parse(*args, **kwargs)
        except RecursionError as error:
            raise BodyTooComplexError from error
        validate_complexity(data)
        return underscoreize(data)


def validate_complexity(data: Any) -> None:
    values = [data]
    value_count = depth = 0
    while values:
        value_count += len(values)
        if value_count > MAX_JSON_VALUE_COUNT or depth > MAX_JSON_DEPTH:
            raise BodyTooComplexError
        values = [child for value in values for child in get_children(value)]
        depth += 1


def get_children(value: Any) -> Iterable[Any]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else []
