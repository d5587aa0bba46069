from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

# The policies of jobs_job limit this subquery to the engineer's own jobs.
HAS_OWN_SUBMITTED_JOB = (
    "EXISTS (SELECT FROM jobs_job job"
    " WHERE job.equipment_id = planning_latestfindings.equipment_id AND job.status = 'submitted')"
)
# Foreign keys accept hidden rows, so the report is checked here.
MATCHES_REPORT = (
    "EXISTS (SELECT FROM reports_servicereport report"
    " WHERE report.id = planning_latestfindings.report_id"
    " AND report.equipment_id = planning_latestfindings.equipment_id)"
)

REPORT_COLUMNS = ["report_id", "reported_at", "failed_items", "flagged_readings"]
DISMISSAL_COLUMNS = ["dismissed_report_id", "dismissed_down_since"]

LATEST_FINDINGS_POLICIES = (
    RowSecurityPolicy(
        name="findings_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="findings_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
        columns=DISMISSAL_COLUMNS,
    ),
    RowSecurityPolicy(
        name="findings_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=HAS_OWN_SUBMITTED_JOB,
    ),
    RowSecurityPolicy(
        name="findings_insert_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="INSERT",
        check=f"{HAS_OWN_SUBMITTED_JOB} AND {MATCHES_REPORT} AND dismissed_report_id IS NULL",
    ),
    RowSecurityPolicy(
        name="findings_update_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="UPDATE",
        using=HAS_OWN_SUBMITTED_JOB,
        check=MATCHES_REPORT,
        columns=REPORT_COLUMNS,
    ),
)

DISMISSAL_POLICIES = (
    RowSecurityPolicy(
        name="dismissal_select_coordinator",
        roles=[Role.COORDINATOR],
        command="SELECT",
        using="true",
    ),
    RowSecurityPolicy(
        name="dismissal_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check=f"author_id = {CURRENT_USER_ID}",
    ),
)
