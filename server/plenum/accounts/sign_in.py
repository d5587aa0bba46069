"""Sign-in with a one-time code sent by email."""

import secrets
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.authtoken.models import Token

from plenum.accounts.authentication import TOKEN_LIFETIME
from plenum.accounts.models import SignInChallenge, SignInFailure, User
from plenum.core.errors import ForbiddenError, InvalidInputError, UnavailableError
from plenum.core.identity import assume_system_role
from plenum.core.live_events import request_session_check
from plenum.core.rate_limit import enforce_rate_limit
from plenum.core.tasks import enqueue_email
from plenum.core.transactions import acquire_transaction_lock

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_DAY = 20


def start_sign_in(*, email: str, ip_address: str) -> SignInChallenge:
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge = SignInChallenge(email=email, ip_address=ip_address)
    challenge.code_hash = hash_code(challenge.id, code)
    with assume_system_role():
        enforce_failure_limit(challenge.email)
        enforce_code_limits(challenge)
        challenge.save(force_insert=True)
    send_code(challenge.email, code)
    return challenge


def verify_code(*, challenge_id: UUID, code: str) -> Token | None:
    """Return the user's token, or None after recording an incorrect code.

    An incorrect code is not an exception, because a rollback would discard the recorded failure.
    """
    with assume_system_role():
        challenge = lock_usable_challenge(challenge_id)
        enforce_failure_limit(challenge.email)
        if not constant_time_compare(challenge.code_hash, hash_code(challenge.id, code)):
            SignInFailure.objects.create(challenge=challenge)
            return None
        challenge.is_used = True
        challenge.save(update_fields=["is_used"])
        return issue_token(challenge.email)


def revoke_token(user: User) -> None:
    with assume_system_role():
        Token.objects.filter(user=user).delete()
    request_session_check(user)


def hash_code(challenge_id: UUID, code: str) -> str:
    return salted_hmac("sign-in-code", f"{challenge_id}:{code}", algorithm="sha256").hexdigest()


def hash_address(email: str) -> str:
    return salted_hmac("sign-in-address", email, algorithm="sha256").hexdigest()


def send_code(email: str, code: str) -> None:
    is_enqueued = enqueue_email(
        recipient=email,
        subject=f"{code} is your Plenum sign-in code",
        body=(
            f"Your Plenum sign-in code is {code}.\n\n"
            "It works once, for 10 minutes. If you didn't ask for it, ignore this email."
        ),
    )
    if not is_enqueued:
        raise UnavailableError(
            "email_unavailable", "We can't send codes right now. Try again in a few minutes."
        )


def enforce_code_limits(challenge: SignInChallenge) -> None:
    acquire_transaction_lock(f"sign-in-ip:{challenge.ip_address}")
    challenges = SignInChallenge.objects
    for events, limit in [
        (challenges.filter(email=challenge.email), settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR),
        (
            challenges.filter(ip_address=challenge.ip_address),
            settings.SIGN_IN_CODES_PER_IP_PER_HOUR,
        ),
    ]:
        enforce_rate_limit(
            events,
            limit=limit,
            window=timedelta(hours=1),
            code="too_many_codes",
            reason="You've asked for too many codes.",
        )


def enforce_failure_limit(email: str) -> None:
    acquire_transaction_lock(f"sign-in-email:{email}")
    enforce_rate_limit(
        SignInFailure.objects.filter(challenge__email=email),
        limit=MAX_FAILURES_PER_DAY,
        window=timedelta(days=1),
        code="too_many_failures",
        reason="Too many wrong codes were entered for this email.",
    )


def lock_usable_challenge(challenge_id: UUID) -> SignInChallenge:
    challenge = (
        SignInChallenge.objects.select_for_update()
        .filter(id=challenge_id, is_used=False, created_at__gt=timezone.now() - CODE_LIFETIME)
        .first()
    )
    if challenge is None:
        raise InvalidInputError(
            "code_expired", "This code has expired. Send a new one.", field="code"
        )
    if challenge.failures.count() >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidInputError(
            "too_many_attempts", "Too many wrong attempts. Send a new code.", field="code"
        )
    return challenge


def create_visitor(email: str) -> User:
    """Create the account of email. It inherits the auto-link block of a deleted account."""
    is_blocked = User.objects.filter(blocked_address_hash=hash_address(email)).exists()
    user, _ = User.objects.get_or_create(
        auth_subject=email, defaults={"is_auto_link_blocked": is_blocked}
    )
    return user


def issue_token(email: str) -> Token:
    """Return the user's token with its lifetime restarted. An expired key is replaced."""
    user = User.objects.filter(auth_subject=email).first() or create_visitor(email)
    if not user.is_active:
        raise ForbiddenError(
            "account_deactivated", "This account has been deactivated. Contact your dealer."
        )
    now = timezone.now()
    Token.objects.filter(user=user, created__lte=now - TOKEN_LIFETIME).delete()
    token, _ = Token.objects.update_or_create(user=user, defaults={"created": now})
    return token
