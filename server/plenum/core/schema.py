from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema

from plenum.core.serializers import ErrorResponseSerializer


class ApiSchema(AutoSchema):
    """Documents the shared error body as the default response of every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ErrorResponseSerializer, "response")
            operation["responses"]["default"] = {
                "description": "The request was refused or failed.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation


class EmailFieldSchema(OpenApiSerializerFieldExtension):
    """A response has "" for a missing address, which the `email` format would not permit."""

    target_class = "rest_framework.fields.EmailField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: str) -> dict[str, Any]:
        address = {"type": "string", "format": "email"}
        if direction == "response":
            return {"oneOf": [address, {"type": "string", "maxLength": 0}]}
        return address
