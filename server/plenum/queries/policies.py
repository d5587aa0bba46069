from plenum.core.identity import CONFIRMED_CUSTOMER_ID, CURRENT_CUSTOMER_ID, CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

AUTHOR_ROLES = [Role.VISITOR, Role.CUSTOMER]
WRITER_ROLES = [*AUTHOR_ROLES, Role.COORDINATOR]
READER_ROLES = [*WRITER_ROLES, Role.SERVICE_ENGINEER]

IS_AUTHOR = f"author_id = {CURRENT_USER_ID}"
# A query raised for a company stays with that company when its author is unlinked.
IS_OWN_QUERY = f"{IS_AUTHOR} AND (customer_id IS NULL OR customer_id = {CURRENT_CUSTOMER_ID})"

QUERY_POLICIES = (
    RowSecurityPolicy(
        name="query_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="query_select_author", roles=AUTHOR_ROLES, command="SELECT", using=IS_OWN_QUERY
    ),
    RowSecurityPolicy(
        name="query_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"customer_id = {CONFIRMED_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="query_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM jobs_job job"
            " WHERE job.source_query_id = queries_query.id AND job.status <> 'cancelled')"
        ),
    ),
    RowSecurityPolicy(
        name="query_insert_visitor",
        roles=[Role.VISITOR],
        command="INSERT",
        check=f"{IS_AUTHOR} AND status = 'open' AND customer_id IS NULL AND equipment_id IS NULL",
    ),
    RowSecurityPolicy(
        name="query_insert_customer",
        roles=[Role.CUSTOMER],
        command="INSERT",
        check=(
            f"{IS_AUTHOR} AND status = 'open' AND customer_id = {CURRENT_CUSTOMER_ID}"
            " AND (equipment_id IS NULL OR EXISTS (SELECT FROM equipment_equipment equipment"
            " WHERE equipment.id = queries_query.equipment_id))"
        ),
    ),
    RowSecurityPolicy(
        name="query_update_author",
        roles=AUTHOR_ROLES,
        command="UPDATE",
        using=f"{IS_OWN_QUERY} AND status <> 'closed'",
        check="status = 'open'",
        columns=["status", "last_message_at"],
    ),
    RowSecurityPolicy(
        name="query_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
        columns=["status", "last_message_at"],
    ),
)

# The subquery applies the query's policies, so a message is as visible as its query.
SELECT_PARENT = "SELECT FROM queries_query query WHERE query.id = queries_querymessage.query_id"

MESSAGE_POLICIES = (
    RowSecurityPolicy(
        name="query_message_select",
        roles=READER_ROLES,
        command="SELECT",
        using=f"EXISTS ({SELECT_PARENT})",
    ),
    RowSecurityPolicy(
        name="query_message_insert_author",
        roles=AUTHOR_ROLES,
        command="INSERT",
        check=(
            f"{IS_AUTHOR} AND EXISTS ({SELECT_PARENT}"
            f" AND query.status <> 'closed' AND query.author_id = {CURRENT_USER_ID})"
        ),
    ),
    RowSecurityPolicy(
        name="query_message_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check=f"{IS_AUTHOR} AND EXISTS ({SELECT_PARENT} AND query.status <> 'closed')",
    ),
)
