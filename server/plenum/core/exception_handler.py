"""Converts every exception to the API's error body: `{errors: [{code, message, field}]}`."""

from collections.abc import Iterable, Iterator
from dataclasses import asdict
from typing import Any

from django.http import HttpRequest, JsonResponse
from django.utils.text import Truncator
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from psycopg.errors import InsufficientPrivilege
from rest_framework.exceptions import APIException
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler, set_rollback

from plenum.core.errors import (
    ApiError,
    ErrorDetail,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)

MAX_MESSAGE_LENGTH = 300


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception.__cause__, InsufficientPrivilege):
        exception = ForbiddenError()
    if isinstance(exception, ApiError):
        set_rollback()
        return build_error_response(exception)
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(flatten_details(exception.detail, path=()))
    return response


def handle_unknown_path(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(NotFoundError())


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(InvalidInputError("bad_request", "We couldn't read this request."))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    detail = ErrorDetail("server_error", "Something went wrong on our side. Try again.")
    return JsonResponse(build_error_body([detail]), status=500)


def render_error(error: ApiError) -> JsonResponse:
    """Return the response for an error outside a DRF view."""
    return JsonResponse(build_error_body(error.details), status=error.status_code)


def build_error_response(error: ApiError) -> Response:
    return Response(build_error_body(error.details), error.status_code, headers=error.headers)


def build_error_body(details: Iterable[ErrorDetail]) -> dict[str, Any]:
    return {"errors": [asdict(detail) for detail in details]}


def flatten_details(detail: Any, path: tuple[str, ...]) -> Iterator[ErrorDetail]:
    """Yield one ErrorDetail per message in DRF's nested error structure."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_details(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from flatten_details(
                child, path if isinstance(child, str) else (*path, str(index))
            )
    else:
        field = camelize_re.sub(underscore_to_camel, ".".join(path))
        yield ErrorDetail(detail.code, sanitize_message(str(detail)), field or None)


def sanitize_message(message: str) -> str:
    """DRF quotes an invalid choice, which can be long or hold an unpaired surrogate."""
    return Truncator(message).chars(MAX_MESSAGE_LENGTH).encode(errors="replace").decode()
