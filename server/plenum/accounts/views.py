from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from plenum.accounts.authentication import get_request_user
from plenum.accounts.request_serializers import SignInStartSerializer, SignInVerifySerializer
from plenum.accounts.serializers import SignInChallengeSerializer, TokenSerializer, UserSerializer
from plenum.accounts.sign_in import revoke_token, start_sign_in, verify_code
from plenum.core.errors import InvalidInputError
from plenum.core.exception_handler import build_error_response
from plenum.core.serializers import parse_body


class SignInStartView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=SignInStartSerializer, responses=SignInChallengeSerializer)
    def post(self, request: Request) -> Response:
        body = parse_body(SignInStartSerializer, request)
        # get_ident reads X-Forwarded-For only as far as the NUM_PROXIES setting allows.
        challenge = start_sign_in(ip_address=BaseThrottle().get_ident(request), **body)
        return Response(SignInChallengeSerializer(challenge).data)


class SignInVerifyView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=SignInVerifySerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        token = verify_code(**parse_body(SignInVerifySerializer, request))
        if token is None:
            message = "That code isn't right. Check the email and try again."
            return build_error_response(InvalidInputError("code_incorrect", message, field="code"))
        return Response(TokenSerializer(token).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(get_request_user(request))
        return Response(status=204)


class CurrentUserView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)
