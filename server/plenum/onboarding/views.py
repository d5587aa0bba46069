from uuid import UUID

from django.db.models import Count, QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.accounts.authentication import get_request_user
from plenum.accounts.models import AWAITING_APPROVAL, AWAITING_CONFIRMATION, AWAITING_REVIEW, User
from plenum.accounts.serializers import UserSerializer
from plenum.core.pagination import ForwardCursorPagination
from plenum.core.roles import Role
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.onboarding import reviews
from plenum.onboarding.profiles import save_profile
from plenum.onboarding.request_serializers import (
    ApprovalSerializer,
    CustomerCreateSerializer,
    ProfileSerializer,
    RejectionSerializer,
)
from plenum.onboarding.serializers import ApplicantCountsSerializer, ApplicantSerializer
from plenum.onboarding.suggestions import CONTACT_MATCHES, SIMILAR_CUSTOMERS


class ProfileView(APIView):
    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        body = parse_body(ProfileSerializer, request)
        user = save_profile(user_id=get_request_user(request).id, **body)
        return Response(UserSerializer(user).data)


class ApplicantFilter(filters.FilterSet):
    is_linked = filters.BooleanFilter(field_name="customer", lookup_expr="isnull", exclude=True)


class ApplicantPagination(ForwardCursorPagination):
    # Smaller than the default, because each row searches for customers with similar names.
    page_size = 15


class OnboardingViewSet(ListModelMixin, RetrieveModelMixin, RowSecurityViewSet[User]):
    queryset = User.objects.filter(role__in=[Role.VISITOR, Role.CUSTOMER])
    serializer_class = ApplicantSerializer
    pagination_class = ApplicantPagination
    filterset_class = ApplicantFilter
    search_fields = ["name", "company_name", "mobile", "auth_subject"]
    ordering = ["-requested_at", "id"]
    roles_by_action = {
        "list": [Role.COORDINATOR],
        "retrieve": [Role.COORDINATOR],
        "count_applicants": [Role.COORDINATOR],
        "approve_request": [Role.COORDINATOR],
        "approve_with_new_customer": [Role.COORDINATOR],
        "reject_request": [Role.COORDINATOR],
        "confirm_link": [Role.COORDINATOR],
        "unlink_user": [Role.COORDINATOR],
    }

    def get_queryset(self) -> QuerySet[User]:
        users = super().get_queryset().select_related("customer", "contact")
        if self.action == "list":
            users = users.filter(AWAITING_REVIEW)
        return users.annotate(contact_matches=CONTACT_MATCHES, similar_customers=SIMILAR_CUSTOMERS)

    @extend_schema(responses=ApplicantCountsSerializer, filters=True)
    @action(detail=False, url_path="counts", pagination_class=None)
    def count_applicants(self, request: Request) -> Response:
        counts = self.filter_queryset(User.objects.filter(AWAITING_REVIEW)).aggregate(
            approval_count=Count("id", filter=AWAITING_APPROVAL),
            confirmation_count=Count("id", filter=AWAITING_CONFIRMATION),
        )
        return Response(ApplicantCountsSerializer(counts).data)

    @extend_schema(request=ApprovalSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_request(self, request: Request, pk: UUID) -> Response:
        reviews.approve_request(user=self.get_object(), **parse_body(ApprovalSerializer, request))
        return self.retrieve(request)

    @extend_schema(request=CustomerCreateSerializer)
    @action(detail=True, methods=["post"], url_path="approve-new-customer")
    def approve_with_new_customer(self, request: Request, pk: UUID) -> Response:
        reviews.approve_with_new_customer(
            user=self.get_object(),
            coordinator=get_request_user(request),
            customer_fields=parse_body(CustomerCreateSerializer, request),
        )
        return self.retrieve(request)

    @extend_schema(request=RejectionSerializer)
    @action(detail=True, methods=["post"], url_path="reject")
    def reject_request(self, request: Request, pk: UUID) -> Response:
        reviews.reject_request(user=self.get_object(), **parse_body(RejectionSerializer, request))
        return self.retrieve(request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_link(self, request: Request, pk: UUID) -> Response:
        reviews.confirm_link(user=self.get_object())
        return self.retrieve(request)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="unlink")
    def unlink_user(self, request: Request, pk: UUID) -> Response:
        reviews.unlink_user(user=self.get_object())
        return self.retrieve(request)
