from plenum.core.identity import CONFIRMED_CUSTOMER_ID, CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

STATUS_COLUMNS = ["status", "closed_at", "version"]

JOB_POLICIES = (
    RowSecurityPolicy(
        name="job_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="job_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"customer_id = {CONFIRMED_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="job_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=f"engineer_id = {CURRENT_USER_ID}",
    ),
    RowSecurityPolicy(
        name="job_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check=f"created_by_id = {CURRENT_USER_ID}",
    ),
    RowSecurityPolicy(
        name="job_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="status <> 'submitted'",
        columns=[*STATUS_COLUMNS, "scheduled_at", "description", "engineer_id", "engineer_name"],
    ),
    RowSecurityPolicy(
        name="job_update_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="UPDATE",
        using=f"engineer_id = {CURRENT_USER_ID} AND status IN ('assigned', 'in_progress')",
        check="status <> 'cancelled'",
        columns=STATUS_COLUMNS,
    ),
)
