import math
from datetime import date, datetime
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from plenum.core.mobile import normalize_mobile_number

MIN_YEAR = 1950
MAX_YEAR = 2100


def validate_year(value: date) -> None:
    """Reject mistyped years, including those that would overflow date arithmetic."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.", code="year_out_of_range"
        )


class MobileNumberField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_mobile_number(super().to_internal_value(data))


class LowercaseEmailField(serializers.EmailField):
    """Lowercases before max_length is checked, because that can lengthen a non-ASCII address."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes FloatField's min_value and max_value checks, and infinity."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class TimestampField(serializers.DateTimeField):
    """DateTimeField raises OverflowError for a time without an offset in year 1 or 9999."""

    def to_internal_value(self, value: Any) -> datetime:
        try:
            return super().to_internal_value(value)
        except OverflowError:
            self.fail("overflow")


class CoordinatesSerializer(serializers.Serializer):
    lat = FiniteFloatField(min_value=-90, max_value=90, allow_null=True, default=None)
    lng = FiniteFloatField(min_value=-180, max_value=180, allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["lat"] is None) != (attrs["lng"] is None):
            raise serializers.ValidationError(
                {"lat": "A location needs a latitude and a longitude."}, code="incomplete_location"
            )
        return attrs


class ErrorDetailSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()
    field = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(serializers.Serializer):
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


def parse_body(serializer_class: type[serializers.Serializer], request: Request) -> dict[str, Any]:
    """Return the validated body of request, or raise a 400 error."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_parameters(
    serializer_class: type[serializers.Serializer], request: Request
) -> dict[str, Any]:
    """Return the validated query parameters of request, or raise a 400 error."""
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
