from rest_framework import serializers

from plenum.accounts.models import User
from plenum.accounts.serializers import UserSerializer
from plenum.core.row_serializers import JsonRowsSerializer, RowSerializer
from plenum.customers.models import Customer
from plenum.customers.serializers import ContactSerializer, CustomerNameSerializer, SiteSerializer


class ContactMatchSerializer(serializers.Serializer):
    customer_id = serializers.UUIDField()
    company_name = serializers.CharField()
    name = serializers.CharField()
    mobile = serializers.CharField()
    email = serializers.CharField()
    is_claimed = serializers.BooleanField(help_text="Another account is linked as this contact.")


class ApplicantSerializer(UserSerializer):
    contact = ContactSerializer(read_only=True, allow_null=True)
    contact_matches = JsonRowsSerializer(child=ContactMatchSerializer(), read_only=True)
    similar_customers = CustomerNameSerializer(many=True, read_only=True)

    class Meta(UserSerializer.Meta):
        fields = [
            *UserSerializer.Meta.fields,
            "requested_at",
            "contact",
            "contact_matches",
            "similar_customers",
        ]


class ApplicantCountsSerializer(serializers.Serializer):
    approval_count = serializers.IntegerField()
    confirmation_count = serializers.IntegerField()


class LinkedUserSerializer(RowSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "name", "auth_subject", "mobile", "is_link_confirmed"]
        read_only_fields = fields


class CustomerListItemSerializer(RowSerializer[Customer]):
    sites = SiteSerializer(source="site_rows", many=True, read_only=True)
    contacts = ContactSerializer(source="contact_rows", many=True, read_only=True)

    class Meta:
        model = Customer
        fields = [
            "id",
            "company_name",
            "tax_id",
            "verified",
            "created_by",
            "created_at",
            "sites",
            "contacts",
        ]
        read_only_fields = fields


class CustomerSerializer(CustomerListItemSerializer):
    users = LinkedUserSerializer(many=True, read_only=True)

    class Meta(CustomerListItemSerializer.Meta):
        fields = [*CustomerListItemSerializer.Meta.fields, "users"]
