from plenum.core.json_rows import select_json_rows
from plenum.core.row_serializers import RowSerializer
from plenum.core.subqueries import OUTER_KEY, CachedArraySubquery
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


def select_contacts(*, outer_key: str) -> CachedArraySubquery:
    """Select the contacts of the customer whose id is outer_key, oldest first."""
    contacts = CustomerContact.objects.filter(customer=OUTER_KEY).order_by("created_at")
    return select_json_rows(contacts, ContactSerializer, outer_key=outer_key)
