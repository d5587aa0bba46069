from collections.abc import Mapping, Sequence
from typing import Any

from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet

from plenum.core.lookup import ModelT, get_visible_object
from plenum.core.roles import Role


class HasActionRole(BasePermission):
    message = "You don't have access to this."

    def has_permission(self, request: Request, view: Any) -> bool:
        # DRF responds with 405 to a method that maps to no action.
        if view.action is None:
            return True
        return getattr(request.user, "role", None) in view.roles_by_action.get(view.action, [])


# Base of every resource. `roles_by_action` admits roles to actions; policies select the rows.
class RowSecurityViewSet(GenericViewSet[ModelT]):
    permission_classes = [IsAuthenticated, HasActionRole]
    lookup_value_converter = "uuid"
    roles_by_action: Mapping[str, Sequence[Role]]

    def get_object(self) -> ModelT:
        return get_visible_object(self.get_queryset(), self.kwargs["pk"])


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)
