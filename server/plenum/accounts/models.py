from typing import TypeVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from plenum.accounts import policies
from plenum.core.models import BaseModel
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurity
from plenum.customers.models import Customer, CustomerContact


class OnboardingStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


# A visitor without a number has not saved a profile yet.
AWAITING_APPROVAL = models.Q(
    role=Role.VISITOR, onboarding_status=OnboardingStatus.PENDING, is_active=True
) & ~models.Q(mobile="")
AWAITING_CONFIRMATION = models.Q(role=Role.CUSTOMER, is_link_confirmed=False, is_active=True)
AWAITING_REVIEW = AWAITING_APPROVAL | AWAITING_CONFIRMATION


UserT = TypeVar("UserT", bound="User")


class UserManager(BaseUserManager[UserT]):
    def get_queryset(self) -> models.QuerySet[UserT]:
        """Only the system role may select the hashes, so they load on first use."""
        return super().get_queryset().defer("password", "blocked_address_hash")


class User(BaseModel, AbstractBaseUser):
    # The verified, lowercased sign-in address. `email` is contact data and never identity.
    auth_subject = models.EmailField("sign-in email", unique=True)
    name = models.CharField(max_length=120, blank=True)
    mobile = models.CharField(max_length=16, blank=True, db_index=True)
    company_name = models.CharField(max_length=200, blank=True)
    email = models.EmailField(blank=True)
    role = models.CharField(max_length=20, choices=Role, default=Role.VISITOR)
    customer = models.ForeignKey(
        Customer, models.PROTECT, null=True, blank=True, related_name="users"
    )
    # The contact that the user was linked through. It outlasts a change of either number.
    contact = models.ForeignKey(
        CustomerContact, models.SET_NULL, null=True, editable=False, related_name="+"
    )
    is_link_confirmed = models.BooleanField(default=False)
    onboarding_status = models.CharField(
        max_length=10, choices=OnboardingStatus, default=OnboardingStatus.PENDING
    )
    reject_reason = models.CharField(max_length=500, blank=True)
    requested_at = models.DateTimeField(default=timezone.now, editable=False)
    # The distinct numbers that the user has entered as a visitor.
    attempted_mobiles = ArrayField(models.CharField(max_length=16), default=list, editable=False)
    is_auto_link_blocked = models.BooleanField(default=False, editable=False)
    # The HMAC of the sign-in address, kept only if the account was deleted while it was blocked.
    blocked_address_hash = models.CharField(
        max_length=64, default="", db_default="", editable=False
    )
    # Governs notifications and report PDFs, but not sign-in codes or invitations.
    is_email_enabled = models.BooleanField(default=True, db_default=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField("back office access", default=False)

    objects = UserManager["User"]()

    USERNAME_FIELD = "auth_subject"

    class Meta:
        base_manager_name = "objects"
        indexes = [
            models.Index(
                name="user_awaiting_review", fields=["requested_at"], condition=AWAITING_REVIEW
            )
        ]
        constraints = policies.USER_POLICIES

    def __str__(self) -> str:
        return self.name or self.auth_subject

    def has_perm(self, perm: str, obj: object = None) -> bool:
        """Back office access is all or nothing."""
        return self.is_active and self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_active and self.is_staff


class SignInChallenge(BaseModel):
    email = models.EmailField()
    ip_address = models.CharField(max_length=64)
    code_hash = models.CharField(max_length=64)
    is_used = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["email", "created_at"]),
            models.Index(fields=["ip_address", "created_at"]),
        ]
        constraints = [RowSecurity(name="sign_in_challenge_system_only")]


class SignInFailure(BaseModel):
    """One incorrect code entered for a challenge."""

    challenge = models.ForeignKey(SignInChallenge, models.CASCADE, related_name="failures")

    class Meta:
        constraints = [RowSecurity(name="sign_in_failure_system_only")]
