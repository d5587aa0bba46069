import mimetypes

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.core.errors import NotFoundError
from plenum.core.views import build_file_response
from plenum.dealer.models import get_dealer
from plenum.dealer.serializers import DealerSerializer


class DealerView(APIView):
    @extend_schema(responses=DealerSerializer)
    def get(self, request: Request) -> Response:
        return Response(DealerSerializer(get_dealer()).data)


class DealerLogoView(APIView):
    @extend_schema(responses={(200, "image/*"): bytes})
    def get(self, request: Request) -> HttpResponse:
        file_key = get_dealer().logo.name
        if not file_key:
            raise NotFoundError
        content_type, _ = mimetypes.guess_type(file_key)
        return build_file_response(file_key, str(content_type))
