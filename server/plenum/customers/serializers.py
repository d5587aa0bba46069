from rest_framework import serializers

from plenum.customers.models import Customer, CustomerContact, Site


class CustomerNameSerializer(serializers.ModelSerializer[Customer]):
    class Meta:
        model = Customer
        fields = ["id", "company_name"]
        read_only_fields = fields


class SiteSerializer(serializers.ModelSerializer[Site]):
    class Meta:
        model = Site
        fields = ["id", "customer_id", "label", "address", "lat", "lng"]
        read_only_fields = fields


class ContactSerializer(serializers.ModelSerializer[CustomerContact]):
    class Meta:
        model = CustomerContact
        fields = ["id", "customer_id", "name", "mobile", "role", "email"]
        read_only_fields = fields
