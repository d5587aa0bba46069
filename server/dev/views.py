from ipaddress import ip_address

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.mailbox import read_messages
from plenum.accounts.models import User
from plenum.core.identity import assume_system_role

MAX_ACCOUNT_COUNT = 40


class IsLoopbackClient(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return ip_address(request.META["REMOTE_ADDR"]).is_loopback


class DevelopmentView(APIView):
    authentication_classes = []
    permission_classes = [IsLoopbackClient]


class AccountListView(DevelopmentView):
    def get(self, request: Request) -> Response:
        with assume_system_role():
            users = User.objects.filter(is_active=True).order_by("created_at")[:MAX_ACCOUNT_COUNT]
            return Response(
                [
                    {"email": user.auth_subject, "name": user.name, "role": user.role}
                    for user in users
                ]
            )


class MailListView(DevelopmentView):
    def get(self, request: Request) -> Response:
        return Response(read_messages(recipient=request.query_params.get("to", "")))
