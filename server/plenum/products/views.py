from uuid import UUID

from django.db.models import Count, QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.core.file_responses import build_file_response
from plenum.core.roles import ALL_ROLES
from plenum.core.views import RowSecurityViewSet
from plenum.products.models import ChecklistTemplate, ParameterTemplate, Product
from plenum.products.serializers import (
    ChecklistTemplateSerializer,
    ParameterTemplateSerializer,
    ProductCategorySerializer,
    ProductSerializer,
)


class ProductViewSet(ListModelMixin, RetrieveModelMixin, RowSecurityViewSet[Product]):
    queryset = Product.objects.all()
    serializer_class = ProductSerializer
    filterset_fields = ["category"]
    search_fields = ["model", "category", "spec_line"]
    ordering = ["model"]
    roles_by_action = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "get_photo": ALL_ROLES,
        "list_categories": ALL_ROLES,
    }

    def get_queryset(self) -> QuerySet[Product]:
        products = super().get_queryset()
        return products.filter(active=True) if self.action == "list" else products

    @extend_schema(responses=ProductCategorySerializer(many=True))
    @action(detail=False, url_path="categories", pagination_class=None, filter_backends=[])
    def list_categories(self, request: Request) -> Response:
        categories = (
            Product.objects.filter(active=True)
            .values("category")
            .annotate(count=Count("*"))
            .order_by("-count", "category")
        )
        return Response(ProductCategorySerializer(categories, many=True).data)

    @extend_schema(responses={(200, "image/*"): bytes})
    @action(detail=True, url_path="photo")
    def get_photo(self, request: Request, pk: UUID) -> HttpResponse:
        return build_file_response(self.get_object().photo.name, is_cacheable=True)


class ParameterTemplateViewSet(RetrieveModelMixin, RowSecurityViewSet[ParameterTemplate]):
    queryset = ParameterTemplate.objects.all()
    serializer_class = ParameterTemplateSerializer
    roles_by_action = {"retrieve": ALL_ROLES}


class ChecklistTemplateViewSet(RetrieveModelMixin, RowSecurityViewSet[ChecklistTemplate]):
    queryset = ChecklistTemplate.objects.all()
    serializer_class = ChecklistTemplateSerializer
    roles_by_action = {"retrieve": ALL_ROLES}
