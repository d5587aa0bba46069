from django.db import models

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurity

STAFF_ROLES = [Role.SERVICE_ENGINEER, Role.COORDINATOR, Role.SALES_ENGINEER]


class StaffMember(User):
    """A user whose role is one of STAFF_ROLES."""

    class Meta:
        proxy = True
        verbose_name_plural = "staff"


class LoginFailure(BaseModel):
    """One rejected attempt to log in to the back office."""

    email = models.CharField(max_length=254)
    ip_address = models.CharField(max_length=64)

    class Meta:
        indexes = [
            models.Index(fields=["email", "created_at"]),
            models.Index(fields=["ip_address", "created_at"]),
        ]
        constraints = [RowSecurity(name="login_failure_system_only")]
