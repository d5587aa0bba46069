"""A coordinator's decisions on a user. Repeating one succeeds; contradicting one is a conflict."""

from typing import Any
from uuid import UUID

from plenum.accounts.models import OnboardingStatus, User
from plenum.core.errors import ConflictError, InvalidInputError
from plenum.customers.models import Customer
from plenum.onboarding.customer_services import create_customer
from plenum.onboarding.linking import acquire_linking_lock, link_user, revoke_link


def approve_request(*, user: User, customer_id: UUID) -> None:
    user = lock_user(user.id)
    customer = Customer.objects.filter(id=customer_id).first()
    if customer is None:
        raise InvalidInputError("unknown_customer", "Choose a customer.", field="customerId")
    if user.customer_id != customer_id:
        require_open_request(user)
    link_user(user=user, customer=customer, is_confirmed=True)


def approve_with_new_customer(
    *, user: User, coordinator: User, customer_fields: dict[str, Any]
) -> None:
    user = lock_user(user.id)
    if user.customer_id != customer_fields["id"]:
        require_open_request(user)
    customer = create_customer(coordinator=coordinator, **customer_fields)
    link_user(user=user, customer=customer, is_confirmed=True)


def reject_request(*, user: User, reason: str) -> None:
    user = lock_user(user.id)
    if user.reject_reason != reason:
        require_open_request(user)
    revoke_link(user=user, reason=reason)


def confirm_link(*, user: User) -> None:
    user = lock_user(user.id)
    if user.customer is None:
        raise ConflictError("not_linked", f"{user.name} is not linked to a customer any more.")
    link_user(user=user, customer=user.customer, is_confirmed=True)


def unlink_user(*, user: User) -> None:
    user = lock_user(user.id)
    if user.customer is not None:
        revoke_link(user=user, reason=f"Your account was unlinked from {user.customer}.")


def lock_user(user_id: UUID) -> User:
    acquire_linking_lock()
    user = User.objects.select_related("customer").get(id=user_id)
    if not user.is_active:
        raise ConflictError("account_closed", "This account has been closed.")
    if not user.mobile and user.customer is None:
        raise ConflictError("profile_incomplete", "This person hasn't set up a profile yet.")
    return user


def require_open_request(user: User) -> None:
    if user.is_link_confirmed:
        raise ConflictError(
            "already_approved", f"{user.name} has already been linked to {user.customer}."
        )
    if user.onboarding_status == OnboardingStatus.REJECTED:
        raise ConflictError("already_rejected", f"{user.name}'s request has already been rejected.")
