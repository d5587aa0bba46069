"""Errors that services raise. The app shows `message` to the user."""

from dataclasses import dataclass

from rest_framework import status


@dataclass(frozen=True)
class ErrorDetail:
    code: str
    message: str
    # Dotted camelCase path of the request field, or None for the request as a whole.
    field: str | None = None


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(code)
        self.details = [ErrorDetail(code, message, field)]
        self.headers: dict[str, str] = {}


class InvalidInputError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST


class InvalidFieldsError(InvalidInputError):
    def __init__(self, details: list[ErrorDetail]) -> None:
        super().__init__(details[0].code, details[0].message)
        self.details = details


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN

    def __init__(
        self, code: str = "permission_denied", message: str = "You don't have access to this."
    ) -> None:
        super().__init__(code, message)


class NotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND

    def __init__(self, code: str = "not_found", message: str = "We couldn't find this.") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class RateLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS

    def __init__(self, code: str, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(code, message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
