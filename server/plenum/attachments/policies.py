from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import SERVICE_ROLES, Role
from plenum.core.row_security import RowSecurityPolicy

# The subqueries apply the parent's policies, so an attachment is as visible as its parent.
HAS_VISIBLE_REPORT = (
    "parent_type = 'report' AND EXISTS (SELECT FROM reports_servicereport report"
    " WHERE report.id = parent_id)"
)
HAS_OWN_DRAFT = (
    "parent_type = 'report' AND EXISTS (SELECT FROM reports_servicereport report"
    " WHERE report.id = parent_id AND report.status = 'draft')"
)
HAS_VISIBLE_MESSAGE = (
    "parent_type = 'query' AND EXISTS (SELECT FROM queries_querymessage message"
    " WHERE message.id = parent_id)"
)
HAS_OWN_MESSAGE = (
    "parent_type = 'query' AND EXISTS (SELECT FROM queries_querymessage message"
    " WHERE message.id = parent_id AND message.author_id = uploaded_by_id)"
)

ATTACHMENT_POLICIES = (
    RowSecurityPolicy(
        name="attachment_select_query",
        roles=[Role.VISITOR, *SERVICE_ROLES],
        command="SELECT",
        using=HAS_VISIBLE_MESSAGE,
    ),
    RowSecurityPolicy(
        name="attachment_insert_query",
        roles=[Role.VISITOR, Role.CUSTOMER, Role.COORDINATOR],
        command="INSERT",
        check=f"uploaded_by_id = {CURRENT_USER_ID} AND kind = 'photo' AND {HAS_OWN_MESSAGE}",
    ),
    RowSecurityPolicy(
        name="attachment_select_report",
        roles=SERVICE_ROLES,
        command="SELECT",
        using=HAS_VISIBLE_REPORT,
    ),
    RowSecurityPolicy(
        name="attachment_insert_report",
        roles=[Role.SERVICE_ENGINEER],
        command="INSERT",
        check=f"uploaded_by_id = {CURRENT_USER_ID} AND {HAS_OWN_DRAFT}",
    ),
    RowSecurityPolicy(
        name="attachment_update_report",
        roles=[Role.SERVICE_ENGINEER],
        command="UPDATE",
        using=HAS_OWN_DRAFT,
        columns=["caption"],
    ),
    RowSecurityPolicy(
        name="attachment_delete_report",
        roles=[Role.SERVICE_ENGINEER],
        command="DELETE",
        using=HAS_OWN_DRAFT,
    ),
)
