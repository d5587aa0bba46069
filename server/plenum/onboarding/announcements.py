"""Events and notifications about profiles, links and customers."""

from plenum.accounts.audiences import (
    IS_COORDINATOR,
    IS_SALES_ENGINEER,
    build_engineer_condition,
    build_member_condition,
    find_active_users,
)
from plenum.accounts.models import AWAITING_REVIEW, User
from plenum.core.identity import assume_system_role
from plenum.core.live_events import Topic, publish_event, request_session_check
from plenum.customers.models import Customer
from plenum.notifications.models import Notification, NotificationKind, SubjectType
from plenum.notifications.services import NotificationContent, notify_users


@assume_system_role()
def announce_user_change(*, user: User) -> None:
    request_session_check(user)
    publish_event([user], Topic.ME, user.id)
    publish_event(find_active_users(IS_COORDINATOR), Topic.ONBOARDING, user.id)


@assume_system_role()
def announce_request(*, applicant: User) -> None:
    notify_users(find_active_users(IS_COORDINATOR), build_request_content(applicant))


@assume_system_role()
def announce_decision(*, user: User) -> None:
    """Tell user of their new link status. This replaces the notification of the previous one."""
    announce_user_change(user=user)
    Notification.objects.filter(recipient=user, subject_type=SubjectType.ACCOUNT).delete()
    notify_users([user], build_decision_content(user))
    if not is_awaiting_review(user):
        requests = Notification.objects.filter(subject_type=SubjectType.ONBOARDING)
        requests.filter(subject_id=user.id).update(is_read=True)


@assume_system_role()
def announce_customer_change(*, customer: Customer) -> None:
    readers = find_active_users(
        IS_COORDINATOR
        | IS_SALES_ENGINEER
        | build_member_condition([customer.id])
        | build_engineer_condition(customer.jobs.all())
    )
    publish_event(readers, Topic.CUSTOMERS, customer.id)


def delete_request_notifications(*, applicant: User) -> None:
    """Requires the system role."""
    Notification.objects.filter(
        subject_type=SubjectType.ONBOARDING, subject_id=applicant.id
    ).delete()


def is_awaiting_review(user: User) -> bool:
    return User.objects.filter(AWAITING_REVIEW, id=user.id).exists()


def build_request_content(applicant: User) -> NotificationContent:
    if applicant.customer is None:
        body = f"Asks to join as a customer from {applicant.company_name}."
    else:
        body = f"Linked to {applicant.customer} by mobile number. Confirm the link to open reports."
    return NotificationContent(
        kind=NotificationKind.ONBOARDING_REQUESTED,
        subject_type=SubjectType.ONBOARDING,
        subject_id=applicant.id,
        title=f"{applicant.name} is waiting for review",
        body=body,
    )


def build_decision_content(user: User) -> NotificationContent:
    if user.customer is None:
        return NotificationContent(
            kind=NotificationKind.ONBOARDING_REJECTED,
            subject_type=SubjectType.ACCOUNT,
            title="Your account isn't linked to a company",
            body=user.reject_reason,
        )
    return NotificationContent(
        kind=NotificationKind.ONBOARDING_APPROVED,
        subject_type=SubjectType.ACCOUNT,
        title=f"You've joined {user.customer}",
        body=(
            "You can now see your company's equipment and service reports."
            if user.is_link_confirmed
            else "Service reports open once your coordinator confirms your account."
        ),
    )
