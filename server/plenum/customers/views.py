from django_filters import rest_framework as filters
from rest_framework.mixins import RetrieveModelMixin

from plenum.core.json_rows import JsonListMixin
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.search import INDEXED_FILTER_BACKENDS
from plenum.core.views import RowSecurityViewSet
from plenum.customers.filters import EngineerCustomerFilter
from plenum.customers.models import Customer, Site
from plenum.customers.serializers import CustomerNameSerializer, SiteSerializer


class CustomerNameViewSet(JsonListMixin, RowSecurityViewSet[Customer]):
    # Sales engineers hold the SELECT privilege on these two columns only.
    queryset = Customer.objects.only("id", "company_name")
    serializer_class = CustomerNameSerializer
    search_fields = ["company_name"]
    ordering = ["company_name", "id"]
    roles_by_action = {"list": [Role.COORDINATOR, Role.SALES_ENGINEER]}


class SiteFilter(filters.FilterSet):
    customer_id = filters.UUIDFilter()


class SiteViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Site]):
    queryset = Site.objects.all()
    serializer_class = SiteSerializer
    filter_backends = [EngineerCustomerFilter, *INDEXED_FILTER_BACKENDS]
    filterset_class = SiteFilter
    search_fields = ["label", "address", "customer__company_name"]
    ordering = ["label", "id"]
    roles_by_action = {"list": SERVICE_ROLES, "retrieve": SERVICE_ROLES}
