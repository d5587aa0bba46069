from uuid import uuid4

from rest_framework import serializers

from plenum.core.serializers import validate_year
from plenum.equipment.models import OPERATING_STATUS_CHOICES
from plenum.equipment.serializers import RunningHoursField


class OptionalDateField(serializers.DateField):
    def __init__(self) -> None:
        super().__init__(allow_null=True, default=None, validators=[validate_year])


class EquipmentFieldsSerializer(serializers.Serializer):
    site_id = serializers.UUIDField()
    product_id = serializers.UUIDField()
    serial_no = serializers.CharField(max_length=60)
    install_date = OptionalDateField()
    next_service_date = OptionalDateField()
    notes = serializers.CharField(max_length=2000, allow_blank=True, default="")


class EquipmentCreateSerializer(EquipmentFieldsSerializer):
    id = serializers.UUIDField(default=uuid4)
    customer_id = serializers.UUIDField()
    running_hours = RunningHoursField()
    last_service_date = OptionalDateField()


class EquipmentUpdateSerializer(EquipmentFieldsSerializer):
    """A customer may send only `siteLabel` and `notes`."""

    status = serializers.ChoiceField(OPERATING_STATUS_CHOICES)
    site_label = serializers.CharField(max_length=120)


class HoursCorrectionCreateSerializer(serializers.Serializer):
    id = serializers.UUIDField(default=uuid4)
    running_hours = RunningHoursField()
    reason = serializers.CharField(max_length=500)
