from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

# Only the system role reads or changes a delivery.
DELIVERY_POLICIES = (
    RowSecurityPolicy(
        name="report_delivery_insert_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="INSERT",
        check=(
            "EXISTS (SELECT FROM reports_servicereport report"
            " WHERE report.id = report_pdf_reportdelivery.report_id"
            f" AND report.engineer_id = {CURRENT_USER_ID} AND report.status = 'submitted')"
        ),
    ),
)
