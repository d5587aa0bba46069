from plenum.core.roles import ALL_ROLES
from plenum.core.row_security import RowSecurityPolicy

DEALER_POLICIES = (
    RowSecurityPolicy(name="dealer_select", roles=ALL_ROLES, command="SELECT", using="true"),
)
