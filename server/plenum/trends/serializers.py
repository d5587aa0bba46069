from rest_framework import serializers

from plenum.products.serializers import MeasurementSerializer, TemplateItemSerializer
from plenum.trends.drift import DriftDirection


class ParameterDriftSerializer(TemplateItemSerializer):
    drift = serializers.ChoiceField(DriftDirection.choices, source="direction")


class TrendReadingSerializer(serializers.Serializer):
    report_id = serializers.UUIDField()
    submitted_at = serializers.DateTimeField()
    value = serializers.FloatField()
    out_of_range = serializers.BooleanField()


class TrendSerializer(MeasurementSerializer):
    """One parameter's readings since its unit last changed, oldest first, with its latest range."""

    readings = TrendReadingSerializer(many=True)
    drift = serializers.ChoiceField(DriftDirection.choices, allow_null=True)
    has_unit_changed = serializers.BooleanField()


class HoursForecastSerializer(serializers.Serializer):
    """Estimates as of `estimatedOn`. A figure that cannot be estimated is null."""

    estimated_on = serializers.DateField()
    hours_per_day = serializers.FloatField(allow_null=True)
    hours_today = serializers.IntegerField(allow_null=True)
    hours_at_next_service = serializers.IntegerField(allow_null=True)
    is_latest_reading_ignored = serializers.BooleanField()
