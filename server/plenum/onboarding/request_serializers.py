from typing import Any
from uuid import uuid4

from rest_framework import serializers

from plenum.core.serializers import LowercaseEmailField, MobileNumberField
from plenum.customers.models import Site
from plenum.customers.tax_id import normalize_tax_id

MAX_NESTED_ROW_COUNT = 50


class OptionalTextField(serializers.CharField):
    """Reads an omitted or null value as blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, allow_null=True, default="", **kwargs)

    def validate_empty_values(self, data: Any) -> tuple[bool, Any]:
        return (True, "") if data is None else super().validate_empty_values(data)


class OptionalEmailField(OptionalTextField, LowercaseEmailField):
    pass


class ProfileSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    mobile = MobileNumberField()
    company_name = serializers.CharField(max_length=200)
    email = OptionalEmailField(max_length=254)


class ApprovalSerializer(serializers.Serializer):
    customer_id = serializers.UUIDField()


class RejectionSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500)


class CustomerSiteUpdateSerializer(serializers.ModelSerializer[Site]):
    class Meta:
        model = Site
        fields = ["label", "address"]


class CustomerSiteCreateSerializer(serializers.ModelSerializer[Site]):
    id = serializers.UUIDField(default=uuid4)

    class Meta:
        model = Site
        fields = ["id", "label", "address"]


class ContactWriteSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    mobile = MobileNumberField()
    role = OptionalTextField(max_length=80)
    email = OptionalEmailField(max_length=254)


class CustomerUpdateSerializer(serializers.Serializer):
    company_name = serializers.CharField(max_length=200)
    tax_id = OptionalTextField(max_length=40)

    def validate_tax_id(self, tax_id: str) -> str:
        return normalize_tax_id(tax_id)


class CustomerCreateSerializer(CustomerUpdateSerializer):
    id = serializers.UUIDField(default=uuid4)
    sites = serializers.ListField(
        child=CustomerSiteCreateSerializer(), max_length=MAX_NESTED_ROW_COUNT
    )
    contacts = serializers.ListField(
        child=ContactWriteSerializer(), max_length=MAX_NESTED_ROW_COUNT
    )

    def validate_contacts(self, contacts: list[dict[str, str]]) -> list[dict[str, str]]:
        mobiles = [contact["mobile"] for contact in contacts]
        for index, mobile in enumerate(mobiles):
            if mobile in mobiles[:index]:
                raise serializers.ValidationError(
                    {str(index): {"mobile": "Another contact above has this number."}},
                    code="duplicate_mobile",
                )
        return contacts
