from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.core.json_rows import JsonListMixin
from plenum.core.lookup import get_visible_object
from plenum.core.roles import Role
from plenum.core.search import INDEXED_FILTER_BACKENDS
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.sales import services
from plenum.sales.annotations import MEETING_ANNOTATIONS
from plenum.sales.filters import EnquiryFilter
from plenum.sales.models import Enquiry, Meeting
from plenum.sales.request_serializers import (
    EnquiryInputSerializer,
    EnquiryStatusInputSerializer,
    MeetingCreateSerializer,
)
from plenum.sales.serializers import (
    EnquiryListItemSerializer,
    EnquirySerializer,
    EnquiryStatusCountSerializer,
    MeetingSerializer,
)

READER_ROLES = [Role.SALES_ENGINEER, Role.COORDINATOR]


class MeetingViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Meeting]):
    queryset = Meeting.objects.annotate(**MEETING_ANNOTATIONS)
    serializer_class = MeetingSerializer
    search_fields = ["company_name", "contact_name", "contact_mobile"]
    ordering = ["-at", "id"]
    roles_by_action = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "create": [Role.SALES_ENGINEER],
        "destroy": [Role.SALES_ENGINEER],
        "create_enquiry": [Role.SALES_ENGINEER],
    }

    @extend_schema(
        request=MeetingCreateSerializer, responses={200: MeetingSerializer, 201: MeetingSerializer}
    )
    def create(self, request: Request) -> Response:
        body = parse_body(MeetingCreateSerializer, request)
        is_created = services.create_meeting(sales_engineer=get_request_user(request), **body)
        meeting = get_visible_object(self.get_queryset(), body["id"])
        return Response(MeetingSerializer(meeting).data, status=201 if is_created else 200)

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_meeting(meeting_id=pk)
        return Response(status=204)

    @extend_schema(
        request=EnquiryInputSerializer, responses={200: EnquirySerializer, 201: EnquirySerializer}
    )
    @action(detail=True, methods=["post"], url_path="enquiries")
    def create_enquiry(self, request: Request, pk: UUID) -> Response:
        body = parse_body(EnquiryInputSerializer, request)
        is_created = services.create_enquiry(meeting_id=pk, **body)
        enquiry = Enquiry.objects.get(id=body["id"])
        return Response(EnquirySerializer(enquiry).data, status=201 if is_created else 200)


class EnquiryViewSet(JsonListMixin, RetrieveModelMixin, RowSecurityViewSet[Enquiry]):
    queryset = Enquiry.objects.select_related("meeting", "product")
    filter_backends = INDEXED_FILTER_BACKENDS
    filterset_class = EnquiryFilter
    search_fields = [
        "meeting__company_name",
        "meeting__contact_name",
        "meeting__sales_engineer_name",
        "product__model",
    ]
    ordering = ["-created_at", "id"]
    roles_by_action = {
        "list": READER_ROLES,
        "retrieve": READER_ROLES,
        "count_by_status": READER_ROLES,
        "change_status": [Role.SALES_ENGINEER],
        "reopen_enquiry": [Role.SALES_ENGINEER],
    }

    def get_serializer_class(self) -> type[EnquiryListItemSerializer]:
        return EnquiryListItemSerializer if self.action == "list" else EnquirySerializer

    @extend_schema(responses=EnquiryStatusCountSerializer(many=True))
    @action(detail=False, url_path="status-counts", pagination_class=None)
    def count_by_status(self, request: Request) -> Response:
        counts = services.count_enquiries_by_status(self.filter_queryset(Enquiry.objects.all()))
        return Response(EnquiryStatusCountSerializer(counts, many=True).data)

    @extend_schema(request=EnquiryStatusInputSerializer)
    @action(detail=True, methods=["post"], url_path="status")
    def change_status(self, request: Request, pk: UUID) -> Response:
        body = parse_body(EnquiryStatusInputSerializer, request)
        services.change_enquiry_status(user=get_request_user(request), enquiry_id=pk, **body)
        return Response(EnquirySerializer(self.get_object()).data)

    @extend_schema(request=None, responses={200: EnquirySerializer, 201: EnquirySerializer})
    @action(detail=True, methods=["post"], url_path="reopen")
    def reopen_enquiry(self, request: Request, pk: UUID) -> Response:
        enquiry, is_created = services.reopen_enquiry(enquiry_id=pk)
        return Response(EnquirySerializer(enquiry).data, status=201 if is_created else 200)
