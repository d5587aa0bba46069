from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from plenum.account_deletion.services import delete_account
from plenum.accounts.authentication import get_request_user


class AccountView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_request_user(request))
        return Response(status=204)
