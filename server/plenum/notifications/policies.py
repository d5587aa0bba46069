from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import ALL_ROLES, SERVICE_ROLES, Role
from plenum.core.row_security import RowSecurityPolicy

IS_RECIPIENT = f"recipient_id = {CURRENT_USER_ID}"


def build_subject_policy(subject_type: str, table: str, roles: list[Role]) -> RowSecurityPolicy:
    """The subquery applies table's policies, so a notification is as visible as its subject."""
    return RowSecurityPolicy(
        name=f"notification_select_{subject_type}",
        roles=roles,
        command="SELECT",
        # A scalar subquery is one index lookup per row. EXISTS may be planned as a hash of table.
        using=(
            f"{IS_RECIPIENT} AND subject_type = '{subject_type}' AND (SELECT true FROM {table}"
            " subject WHERE subject.id = notifications_notification.subject_id)"
        ),
    )


# Only the system role inserts and deletes notifications.
NOTIFICATION_POLICIES = (
    RowSecurityPolicy(
        name="notification_select_without_subject",
        roles=ALL_ROLES,
        command="SELECT",
        using=f"{IS_RECIPIENT} AND subject_id IS NULL",
    ),
    build_subject_policy("job", "jobs_job", SERVICE_ROLES),
    build_subject_policy("onboarding", "accounts_user", [Role.COORDINATOR]),
    build_subject_policy("query", "queries_query", [Role.VISITOR, *SERVICE_ROLES]),
    build_subject_policy("report", "reports_servicereport", SERVICE_ROLES),
    RowSecurityPolicy(
        name="notification_update_recipient",
        roles=ALL_ROLES,
        command="UPDATE",
        using=IS_RECIPIENT,
        columns=["is_read"],
    ),
)
