from plenum.core.identity import CONFIRMED_CUSTOMER_ID, CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

IS_OWN_DRAFT = f"engineer_id = {CURRENT_USER_ID} AND status = 'draft'"

# Foreign keys accept hidden rows, so the job and the ids copied from it are checked here.
MATCHES_OWN_OPEN_JOB = (
    "EXISTS (SELECT FROM jobs_job job WHERE job.id = reports_servicereport.job_id"
    " AND job.engineer_id = reports_servicereport.engineer_id"
    " AND job.equipment_id = reports_servicereport.equipment_id"
    " AND job.customer_id = reports_servicereport.customer_id"
    " AND job.status IN ('assigned', 'in_progress'))"
)

REPORT_POLICIES = (
    RowSecurityPolicy(
        name="report_select_coordinator",
        roles=[Role.COORDINATOR],
        command="SELECT",
        using="status = 'submitted'",
    ),
    RowSecurityPolicy(
        name="report_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"status = 'submitted' AND customer_id = {CONFIRMED_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="report_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            f"engineer_id = {CURRENT_USER_ID} OR (status = 'submitted' AND EXISTS ("
            "SELECT FROM jobs_job job WHERE job.equipment_id = reports_servicereport.equipment_id"
            " AND job.status <> 'cancelled'))"
        ),
    ),
    RowSecurityPolicy(
        name="report_insert_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="INSERT",
        check=f"{IS_OWN_DRAFT} AND {MATCHES_OWN_OPEN_JOB}",
    ),
    RowSecurityPolicy(
        name="report_update_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="UPDATE",
        using=IS_OWN_DRAFT,
        check=MATCHES_OWN_OPEN_JOB,
    ),
    RowSecurityPolicy(
        name="report_delete_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="DELETE",
        using=IS_OWN_DRAFT,
    ),
)
