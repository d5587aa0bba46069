from uuid import UUID

from django.http import HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from plenum.accounts.authentication import get_request_user
from plenum.attachment_api.services import upload_attachment
from plenum.attachments.models import Attachment
from plenum.attachments.request_serializers import AttachmentUploadSerializer
from plenum.attachments.serializers import AttachmentSerializer
from plenum.core.file_responses import build_file_response
from plenum.core.serializers import parse_body
from plenum.core.views import RowSecurityViewSet
from plenum.queries.policies import READER_ROLES


class AttachmentViewSet(RowSecurityViewSet[Attachment]):
    queryset = Attachment.objects.all()
    parser_classes = [CamelCaseMultiPartParser]
    roles_by_action = {
        "create": READER_ROLES,
        "retrieve": READER_ROLES,
        "get_thumbnail": READER_ROLES,
    }

    @extend_schema(
        request=AttachmentUploadSerializer,
        responses={200: AttachmentSerializer, 201: AttachmentSerializer},
    )
    def create(self, request: Request) -> Response:
        body = parse_body(AttachmentUploadSerializer, request)
        attachment, is_created = upload_attachment(user=get_request_user(request), **body)
        return Response(AttachmentSerializer(attachment).data, status=201 if is_created else 200)

    @extend_schema(responses={(200, "*/*"): bytes})
    def retrieve(self, request: Request, pk: UUID) -> HttpResponse:
        return build_file_response(self.get_object().file_key)

    @extend_schema(responses={(200, "image/jpeg"): bytes})
    @action(detail=True, url_path="thumbnail")
    def get_thumbnail(self, request: Request, pk: UUID) -> HttpResponse:
        return build_file_response(self.get_object().thumbnail_key)
