"""Links between users and customers. No application role may write a user's link columns."""

from django.db.models import Q

from plenum.accounts.models import AWAITING_APPROVAL, OnboardingStatus, User
from plenum.core.identity import assume_system_role
from plenum.core.roles import Role
from plenum.core.transactions import acquire_transaction_lock
from plenum.customers.models import Customer, CustomerContact
from plenum.onboarding.announcements import announce_decision

LINK_FIELDS = [
    "role",
    "customer",
    "contact",
    "is_link_confirmed",
    "onboarding_status",
    "reject_reason",
]


def acquire_linking_lock() -> None:
    """Serialize link changes, each of which depends on several users' and contacts' rows."""
    acquire_transaction_lock("linking")


def link_user(*, user: User, customer: Customer, is_confirmed: bool) -> None:
    if user.customer_id == customer.id and user.is_link_confirmed == is_confirmed:
        return
    with assume_system_role():
        if user.customer_id != customer.id:
            user.contact = customer.contacts.filter(mobile=user.mobile).first()
        user.role = Role.CUSTOMER
        user.customer = customer
        user.is_link_confirmed = is_confirmed
        user.onboarding_status = OnboardingStatus.APPROVED
        user.reject_reason = ""
        user.save(update_fields=LINK_FIELDS)
    announce_decision(user=user)


def revoke_link(*, user: User, reason: str) -> None:
    """Make user a rejected visitor, whom only a coordinator can link again."""
    is_replay = user.onboarding_status == OnboardingStatus.REJECTED
    user.role = Role.VISITOR
    user.customer = None
    user.contact = None
    user.is_link_confirmed = False
    user.onboarding_status = OnboardingStatus.REJECTED
    user.reject_reason = reason
    user.is_auto_link_blocked = True
    with assume_system_role():
        user.save(update_fields=[*LINK_FIELDS, "is_auto_link_blocked"])
    if not is_replay:
        announce_decision(user=user)


def auto_link_visitor(visitor: User) -> None:
    """Link visitor if their number identifies one unclaimed contact. Requires the linking lock.

    The number is unverified, so only the verified sign-in address confirms the link.
    """
    if visitor.is_auto_link_blocked or visitor.is_staff:
        return
    with assume_system_role():
        contact = CustomerContact.objects.filter(mobile=visitor.mobile).first()
        if contact is None or is_contact_claimed(contact):
            return
        if contact.email.lower() == visitor.auth_subject:
            link_user(user=visitor, customer=contact.customer, is_confirmed=True)
        elif not contact.email and not matches_other_customer(visitor, contact):
            link_user(user=visitor, customer=contact.customer, is_confirmed=False)


def link_pending_visitor(contact: CustomerContact) -> None:
    """Auto-link the one pending visitor whom a new or edited contact identifies."""
    acquire_linking_lock()
    visitors = User.objects.filter(AWAITING_APPROVAL, mobile=contact.mobile)
    if contact.email:
        visitors = visitors.filter(auth_subject=contact.email.lower())
    if len(visitors) == 1:
        auto_link_visitor(visitors[0])


def is_contact_claimed(contact: CustomerContact) -> bool:
    members = User.objects.filter(customer_id=contact.customer_id)
    return members.filter(Q(contact=contact) | Q(mobile=contact.mobile)).exists()


def matches_other_customer(visitor: User, contact: CustomerContact) -> bool:
    """Contact numbers are unique, so a second contact can only match by the sign-in address."""
    contacts = CustomerContact.objects.filter(email__iexact=visitor.auth_subject)
    return contacts.exclude(customer_id=contact.customer_id).exists()
