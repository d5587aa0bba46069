from rest_framework import serializers

from plenum.core.serializers import (
    CoordinatesSerializer,
    MobileNumberField,
    TimestampField,
    validate_year,
)
from plenum.sales.models import EnquiryStatus


class EnquiryInputSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    product_id = serializers.UUIDField(allow_null=True, default=None)
    quantity = serializers.IntegerField(min_value=1, max_value=999)
    budget = serializers.DecimalField(
        max_digits=12, decimal_places=2, min_value=0, allow_null=True, default=None
    )
    expected_close = serializers.DateField(
        allow_null=True, default=None, validators=[validate_year]
    )
    status = serializers.ChoiceField(EnquiryStatus.choices)


class MeetingCreateSerializer(CoordinatesSerializer):
    id = serializers.UUIDField()
    company_name = serializers.CharField(max_length=200)
    customer_id = serializers.UUIDField(allow_null=True, default=None)
    contact_name = serializers.CharField(max_length=120)
    contact_mobile = MobileNumberField(max_length=16)
    at = TimestampField(validators=[validate_year])
    notes = serializers.CharField(max_length=5000, allow_blank=True, default="")
    enquiry = EnquiryInputSerializer(allow_null=True, default=None)


class EnquiryStatusInputSerializer(serializers.Serializer):
    status = serializers.ChoiceField(EnquiryStatus.choices)
    note = serializers.CharField(max_length=1000, allow_blank=True, default="")
