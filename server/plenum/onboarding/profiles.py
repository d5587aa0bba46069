from uuid import UUID

from django.utils import timezone

from plenum.accounts.models import OnboardingStatus, User
from plenum.core.identity import assume_system_role
from plenum.core.lookup import get_visible_object
from plenum.core.roles import Role
from plenum.onboarding.announcements import (
    announce_request,
    announce_user_change,
    is_awaiting_review,
)
from plenum.onboarding.linking import acquire_linking_lock, auto_link_visitor

# Limits how many numbers one account can test against the contact list.
MAX_AUTO_LINK_MOBILES = 3


def save_profile(*, user_id: UUID, name: str, mobile: str, company_name: str, email: str) -> User:
    """Save the profile. A visitor is then linked or waits for a coordinator."""
    acquire_linking_lock()
    # The link may have changed since authentication, so the request's identity can be outdated.
    with assume_system_role():
        active_users = User.objects.filter(is_active=True).select_related("customer")
        user = get_visible_object(active_users, user_id)
    was_awaiting_review = is_awaiting_review(user)
    user.name = name
    user.mobile = mobile
    user.company_name = company_name
    user.email = email
    user.save(update_fields=["name", "mobile", "company_name", "email"])
    if user.role == Role.VISITOR:
        open_request(user)
        auto_link_visitor(user)
        if is_awaiting_review(user) and not was_awaiting_review:
            announce_request(applicant=user)
    elif user.role == Role.SERVICE_ENGINEER:
        with assume_system_role():
            user.jobs.filter(closed_at=None).exclude(engineer_name=name).update(engineer_name=name)
    announce_user_change(user=user)
    return user


def open_request(visitor: User) -> None:
    if visitor.mobile not in visitor.attempted_mobiles:
        if len(visitor.attempted_mobiles) < MAX_AUTO_LINK_MOBILES:
            visitor.attempted_mobiles.append(visitor.mobile)
        else:
            visitor.is_auto_link_blocked = True
    visitor.onboarding_status = OnboardingStatus.PENDING
    visitor.reject_reason = ""
    visitor.requested_at = timezone.now()
    with assume_system_role():
        visitor.save(
            update_fields=[
                "attempted_mobiles",
                "is_auto_link_blocked",
                "onboarding_status",
                "reject_reason",
                "requested_at",
            ]
        )
