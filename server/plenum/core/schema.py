from typing import Any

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
