from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.core.file_responses import build_file_response
from plenum.dealer.models import get_dealer
from plenum.dealer.serializers import DealerSerializer


class DealerView(APIView):
    @extend_schema(responses=DealerSerializer)
    def get(self, request: Request) -> Response:
        return Response(DealerSerializer(get_dealer()).data)


class DealerLogoView(APIView):
    @extend_schema(responses={(200, "image/*"): bytes})
    def get(self, request: Request) -> HttpResponse:
        return build_file_response(get_dealer().logo.name, is_cacheable=True)
