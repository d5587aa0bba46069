from uuid import UUID

from django.db.models import Prefetch, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.accounts.models import User
from plenum.core.json_rows import JsonListMixin, select_json_rows
from plenum.core.lookup import get_visible_object
from plenum.core.roles import Role
from plenum.core.search import IndexedSearchFilter
from plenum.core.serializers import parse_body
from plenum.core.subqueries import OUTER_KEY
from plenum.core.views import RowSecurityViewSet
from plenum.customers.models import Customer, Site
from plenum.customers.serializers import ContactSerializer, SiteSerializer, select_contacts
from plenum.onboarding import customer_services
from plenum.onboarding.request_serializers import (
    ContactWriteSerializer,
    CustomerCreateSerializer,
    CustomerSiteCreateSerializer,
    CustomerSiteUpdateSerializer,
    CustomerUpdateSerializer,
)
from plenum.onboarding.serializers import CustomerListItemSerializer, CustomerSerializer

SITE_ROWS = select_json_rows(
    Site.objects.filter(customer=OUTER_KEY).order_by("created_at"), SiteSerializer, outer_key="pk"
)


class CustomerViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Customer]):
    queryset = Customer.objects.annotate(
        site_rows=SITE_ROWS, contact_rows=select_contacts(outer_key="pk")
    )
    filter_backends = [IndexedSearchFilter]
    search_fields = ["company_name", "tax_id", "contacts__name", "contacts__mobile"]
    ordering = ["company_name", "id"]
    roles_by_action = {
        "list": [Role.COORDINATOR],
        "retrieve": [Role.COORDINATOR],
        "create": [Role.COORDINATOR],
        "partial_update": [Role.COORDINATOR],
        "create_site": [Role.COORDINATOR],
        "update_site": [Role.COORDINATOR],
        "create_contact": [Role.COORDINATOR],
        "update_contact": [Role.COORDINATOR],
        "delete_contact": [Role.COORDINATOR],
    }

    def get_queryset(self) -> QuerySet[Customer]:
        if self.action == "list":
            return super().get_queryset()
        active_users = User.objects.filter(is_active=True).order_by("name")
        return super().get_queryset().prefetch_related(Prefetch("users", active_users))

    def get_serializer_class(self) -> type[CustomerListItemSerializer]:
        return CustomerListItemSerializer if self.action == "list" else CustomerSerializer

    @extend_schema(request=CustomerCreateSerializer, responses={201: CustomerSerializer})
    def create(self, request: Request) -> Response:
        body = parse_body(CustomerCreateSerializer, request)
        customer_services.create_customer(coordinator=get_request_user(request), **body)
        customer = self.get_queryset().get(id=body["id"])
        return Response(CustomerSerializer(customer).data, status=201)

    @extend_schema(request=CustomerUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        body = parse_body(CustomerUpdateSerializer, request)
        customer = get_visible_object(Customer.objects.all(), pk)
        customer_services.update_customer(customer=customer, **body)
        return self.retrieve(request)

    @extend_schema(request=CustomerSiteCreateSerializer, responses={201: SiteSerializer})
    @action(detail=True, methods=["post"], url_path="sites")
    def create_site(self, request: Request, pk: UUID) -> Response:
        body = parse_body(CustomerSiteCreateSerializer, request)
        site = customer_services.create_site(customer=self.get_object(), **body)
        return Response(SiteSerializer(site).data, status=201)

    @extend_schema(request=CustomerSiteUpdateSerializer, responses=SiteSerializer)
    @action(detail=True, methods=["patch"], url_path="sites/<uuid:site_id>")
    def update_site(self, request: Request, pk: UUID, site_id: UUID) -> Response:
        body = parse_body(CustomerSiteUpdateSerializer, request)
        site = get_visible_object(Site.objects.filter(customer_id=pk), site_id)
        customer_services.update_site(site=site, **body)
        return Response(SiteSerializer(site).data)

    @extend_schema(request=ContactWriteSerializer, responses={201: ContactSerializer})
    @action(detail=True, methods=["post"], url_path="contacts")
    def create_contact(self, request: Request, pk: UUID) -> Response:
        body = parse_body(ContactWriteSerializer, request)
        contact = customer_services.create_contact(customer=self.get_object(), contact_fields=body)
        return Response(ContactSerializer(contact).data, status=201)

    @extend_schema(request=ContactWriteSerializer, responses=ContactSerializer)
    @action(detail=True, methods=["patch"], url_path="contacts/<uuid:contact_id>")
    def update_contact(self, request: Request, pk: UUID, contact_id: UUID) -> Response:
        body = parse_body(ContactWriteSerializer, request)
        contact = customer_services.update_contact(
            customer=self.get_object(), contact_id=contact_id, **body
        )
        return Response(ContactSerializer(contact).data)

    @extend_schema(responses={204: None})
    @update_contact.mapping.delete
    def delete_contact(self, request: Request, pk: UUID, contact_id: UUID) -> Response:
        customer_services.delete_contact(customer=self.get_object(), contact_id=contact_id)
        return Response(status=204)
