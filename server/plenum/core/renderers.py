from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

VERBATIM_FIELDS = api_settings.JSON_UNDERSCOREIZE["ignore_fields"]
CONTAINER_TYPES = (dict, list)


class CamelCaseRenderer(JSONRenderer):
    """Replaces CamelCaseJSONRenderer, which runs a regular expression on each key of each row."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(camelize_keys(data), default=self.encoder_class().default)


def camelize_keys(data: Any) -> Any:
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    if not isinstance(data, dict):
        return data
    result = {}
    for key, value in data.items():
        is_nested = isinstance(value, CONTAINER_TYPES) and key not in VERBATIM_FIELDS
        result[camelize_name(key)] = camelize_keys(value) if is_nested else value
    return result


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))
