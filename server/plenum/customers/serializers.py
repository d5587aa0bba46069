from plenum.core.row_serializers import RowSerializer
from plenum.customers.models import Customer, CustomerContact, Site


class CustomerNameSerializer(RowSerializer[Customer]):
    class Meta:
        model = Customer
        fields = ["id", "company_name"]
        read_only_fields = fields


class SiteSerializer(RowSerializer[Site]):
    class Meta:
        model = Site
        fields = ["id", "customer_id", "label", "address", "lat", "lng"]
        read_only_fields = fields


class ContactSerializer(RowSerializer[CustomerContact]):
    class Meta:
        model = CustomerContact
        fields = ["id", "customer_id", "name", "mobile", "role", "email"]
        read_only_fields = fields
