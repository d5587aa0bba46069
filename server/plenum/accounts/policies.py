from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import ALL_ROLES, Role
from plenum.core.row_security import RowSecurityPolicy

# Every column except `password` and `blocked_address_hash`, which only the system role reads.
READABLE_USER_COLUMNS = [
    "id",
    "created_at",
    "last_login",
    "auth_subject",
    "name",
    "mobile",
    "company_name",
    "email",
    "role",
    "customer_id",
    "contact_id",
    "is_link_confirmed",
    "onboarding_status",
    "reject_reason",
    "requested_at",
    "attempted_mobiles",
    "is_auto_link_blocked",
    "is_email_enabled",
    "is_active",
    "is_staff",
]

USER_POLICIES = (
    RowSecurityPolicy(
        name="user_select_self",
        roles=ALL_ROLES,
        command="SELECT",
        using=f"id = {CURRENT_USER_ID}",
        columns=READABLE_USER_COLUMNS,
    ),
    RowSecurityPolicy(
        name="user_select_coordinator",
        roles=[Role.COORDINATOR],
        command="SELECT",
        using="true",
        columns=READABLE_USER_COLUMNS,
    ),
    RowSecurityPolicy(
        name="user_update_self",
        roles=ALL_ROLES,
        command="UPDATE",
        using=f"id = {CURRENT_USER_ID}",
        columns=["name", "mobile", "company_name", "email", "is_email_enabled"],
    ),
)
