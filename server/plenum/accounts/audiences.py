"""Conditions on User that select the recipients of events and notifications."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from plenum.accounts.models import User
from plenum.core.roles import Role

IS_COORDINATOR = Q(role=Role.COORDINATOR)
IS_SALES_ENGINEER = Q(role=Role.SALES_ENGINEER)


def build_member_condition(customer_ids: Iterable[UUID]) -> Q:
    return Q(role=Role.CUSTOMER, customer_id__in=customer_ids)


def build_confirmed_member_condition(customer_ids: Iterable[UUID]) -> Q:
    return build_member_condition(customer_ids) & Q(is_link_confirmed=True)


def build_engineer_condition(jobs: QuerySet[Any]) -> Q:
    """Match the engineers who can read the customer, equipment and source query of jobs."""
    engineer_ids = jobs.exclude(status="cancelled").values("engineer_id")
    return Q(role=Role.SERVICE_ENGINEER, id__in=engineer_ids)


def find_active_users(condition: Q) -> list[User]:
    """Requires the system role."""
    return list(User.objects.filter(condition, is_active=True))


def filter_by_role(users: Iterable[User], role: Role) -> list[User]:
    return [user for user in users if user.role == role]
