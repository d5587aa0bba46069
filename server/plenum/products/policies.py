from plenum.core.roles import ALL_ROLES
from plenum.core.row_security import RowSecurityPolicy

PARAMETER_TEMPLATE_POLICIES = (
    RowSecurityPolicy(
        name="parameter_template_select", roles=ALL_ROLES, command="SELECT", using="true"
    ),
)

CHECKLIST_TEMPLATE_POLICIES = (
    RowSecurityPolicy(
        name="checklist_template_select", roles=ALL_ROLES, command="SELECT", using="true"
    ),
)

# Inactive products stay readable; otherwise a join would drop their equipment from lists.
PRODUCT_POLICIES = (
    RowSecurityPolicy(name="product_select", roles=ALL_ROLES, command="SELECT", using="true"),
)
