from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

QUERY_POLICIES = (
    RowSecurityPolicy(
        name="query_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
)
