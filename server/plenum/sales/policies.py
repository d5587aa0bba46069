from plenum.core.identity import CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

MEETING_DELETION_DAYS = 7

IS_OWN_ROW = f"sales_engineer_id = {CURRENT_USER_ID}"
DELETION_CUTOFF = f"now() - interval '{MEETING_DELETION_DAYS} days'"

# A subquery is subject to its own table's policies, so it matches only the caller's rows.
HAS_VISIBLE_ENQUIRY = (
    "EXISTS (SELECT FROM sales_enquiry enquiry"
    " WHERE enquiry.id = sales_enquirystatuschange.enquiry_id)"
)

MEETING_POLICIES = (
    RowSecurityPolicy(
        name="meeting_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="meeting_select_sales", roles=[Role.SALES_ENGINEER], command="SELECT", using=IS_OWN_ROW
    ),
    RowSecurityPolicy(
        name="meeting_insert_sales", roles=[Role.SALES_ENGINEER], command="INSERT", check=IS_OWN_ROW
    ),
    RowSecurityPolicy(
        name="meeting_delete_sales",
        roles=[Role.SALES_ENGINEER],
        command="DELETE",
        using=f"{IS_OWN_ROW} AND created_at > {DELETION_CUTOFF}",
    ),
)

ENQUIRY_POLICIES = (
    RowSecurityPolicy(
        name="enquiry_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="enquiry_select_sales", roles=[Role.SALES_ENGINEER], command="SELECT", using=IS_OWN_ROW
    ),
    RowSecurityPolicy(
        name="enquiry_insert_sales",
        roles=[Role.SALES_ENGINEER],
        command="INSERT",
        check=(
            f"{IS_OWN_ROW} AND EXISTS (SELECT FROM sales_meeting meeting"
            " WHERE meeting.id = sales_enquiry.meeting_id)"
        ),
    ),
    RowSecurityPolicy(
        name="enquiry_update_sales",
        roles=[Role.SALES_ENGINEER],
        command="UPDATE",
        using=f"{IS_OWN_ROW} AND status NOT IN ('won', 'lost')",
        check=IS_OWN_ROW,
        columns=["status", "closed_at"],
    ),
    RowSecurityPolicy(
        name="enquiry_delete_sales",
        roles=[Role.SALES_ENGINEER],
        command="DELETE",
        using=(
            "EXISTS (SELECT FROM sales_meeting meeting WHERE meeting.id = sales_enquiry.meeting_id"
            f" AND meeting.created_at > {DELETION_CUTOFF})"
        ),
    ),
)

STATUS_CHANGE_POLICIES = (
    RowSecurityPolicy(
        name="status_change_select",
        roles=[Role.COORDINATOR, Role.SALES_ENGINEER],
        command="SELECT",
        using=HAS_VISIBLE_ENQUIRY,
    ),
    RowSecurityPolicy(
        name="status_change_insert_sales",
        roles=[Role.SALES_ENGINEER],
        command="INSERT",
        check=f"by_id = {CURRENT_USER_ID} AND {HAS_VISIBLE_ENQUIRY}",
    ),
    RowSecurityPolicy(
        name="status_change_delete_sales",
        roles=[Role.SALES_ENGINEER],
        command="DELETE",
        using=(
            "EXISTS (SELECT FROM sales_enquiry enquiry"
            " JOIN sales_meeting meeting ON meeting.id = enquiry.meeting_id"
            " WHERE enquiry.id = sales_enquirystatuschange.enquiry_id"
            f" AND meeting.created_at > {DELETION_CUTOFF})"
        ),
    ),
)
