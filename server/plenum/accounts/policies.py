from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import ALL_ROLES, Role
from plenum.core.row_security import RowSecurityPolicy

USER_POLICIES = (
    RowSecurityPolicy(
        name="user_select_self", roles=ALL_ROLES, command="SELECT", using=f"id = {CURRENT_USER_ID}"
    ),
    RowSecurityPolicy(
        name="user_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="user_update_self",
        roles=ALL_ROLES,
        command="UPDATE",
        using=f"id = {CURRENT_USER_ID}",
        columns=["name", "mobile", "company_name", "email", "is_email_enabled"],
    ),
)
