from datetime import timedelta
from typing import cast

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from plenum.accounts.models import User
from plenum.core.identity import SYSTEM_ROLE, set_identity, switch_database_role

TOKEN_LIFETIME = timedelta(days=90)


class RowSecurityAuthentication(TokenAuthentication):
    """Resolves the token and runs the rest of the request's transaction as its user."""

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        # Both outcomes end the system role: a failure rolls the transaction back.
        switch_database_role(SYSTEM_ROLE)
        token = find_valid_token(key)
        if token is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.")
        set_user_identity(token.user)
        return token.user, token


def find_valid_token(key: str) -> Token | None:
    """Return the unexpired token of an active user. Requires the system role."""
    try:
        token = Token.objects.select_related("user").get(key=key)
    except Token.DoesNotExist:
        return None
    is_valid = token.user.is_active and token.created > timezone.now() - TOKEN_LIFETIME
    return token if is_valid else None


def set_user_identity(user: User) -> None:
    set_identity(
        role=user.role,
        user_id=user.id,
        customer_id=user.customer_id,
        is_link_confirmed=user.is_link_confirmed,
    )


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed the IsAuthenticated permission."""
    return cast(User, request.user)
