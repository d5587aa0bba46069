from plenum.accounts.models import SignInChallenge, User
from plenum.accounts.sign_in import hash_address, revoke_token
from plenum.core.errors import ForbiddenError
from plenum.core.identity import assume_system_role
from plenum.core.roles import Role
from plenum.notifications.models import Notification
from plenum.onboarding.announcements import announce_user_change, delete_request_notifications
from plenum.onboarding.linking import acquire_linking_lock
from plenum.queries.erasure import ERASED_AUTHOR_NAME, erase_author_details


def delete_account(*, user: User) -> None:
    """Erase user's personal data. The row stays, because company records refer to it."""
    if user.role not in (Role.VISITOR, Role.CUSTOMER) or user.is_staff:
        raise ForbiddenError("staff_account", "Staff accounts are closed in the back office.")
    acquire_linking_lock()
    # A coordinator may have unlinked user since authentication.
    user.refresh_from_db(fields=["is_auto_link_blocked"])
    erase_author_details(user=user)
    # Every field that is not named here returns to its default, including any added later.
    erased_user = User(
        id=user.id,
        created_at=user.created_at,
        auth_subject=f"{user.id}@deleted.invalid",
        name=ERASED_AUTHOR_NAME,
        blocked_address_hash=hash_address(user.auth_subject) if user.is_auto_link_blocked else "",
        is_active=False,
    )
    with assume_system_role():
        # Locks the challenge before the token, as verify_code does.
        SignInChallenge.objects.filter(email=user.auth_subject).delete()
        revoke_token(user)
        Notification.objects.filter(recipient=user).delete()
        delete_request_notifications(applicant=user)
        erased_user.save(force_update=True)
    announce_user_change(user=erased_user)
