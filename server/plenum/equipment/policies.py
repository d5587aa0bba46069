from plenum.core.identity import CONFIRMED_CUSTOMER_ID, CURRENT_CUSTOMER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

EQUIPMENT_POLICIES = (
    RowSecurityPolicy(
        name="equipment_select_coordinator",
        roles=[Role.COORDINATOR],
        command="SELECT",
        using="true",
    ),
    RowSecurityPolicy(
        name="equipment_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"customer_id = {CURRENT_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="equipment_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM jobs_job job"
            " WHERE job.equipment_id = equipment_equipment.id AND job.status <> 'cancelled')"
        ),
    ),
    RowSecurityPolicy(
        name="equipment_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check="true",
    ),
    RowSecurityPolicy(
        name="equipment_update_customer",
        roles=[Role.CUSTOMER],
        command="UPDATE",
        using=f"customer_id = {CONFIRMED_CUSTOMER_ID}",
        columns=["notes"],
    ),
    RowSecurityPolicy(
        name="equipment_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
    ),
    RowSecurityPolicy(
        name="equipment_update_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="UPDATE",
        using=(
            "EXISTS (SELECT FROM jobs_job job WHERE job.equipment_id = equipment_equipment.id"
            " AND job.status IN ('assigned', 'in_progress'))"
        ),
        columns=["running_hours", "hours_recorded_at", "status", "next_service_date"],
    ),
)

HOURS_READING_POLICIES = (
    RowSecurityPolicy(
        name="hours_reading_select",
        roles=[Role.COORDINATOR, Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM equipment_equipment equipment"
            " WHERE equipment.id = equipment_hoursreading.equipment_id)"
        ),
    ),
    RowSecurityPolicy(
        name="hours_reading_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM equipment_equipment equipment"
            " WHERE equipment.id = equipment_hoursreading.equipment_id"
            f" AND equipment.customer_id = {CONFIRMED_CUSTOMER_ID})"
        ),
    ),
    RowSecurityPolicy(
        name="hours_reading_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check="source IN ('registration', 'correction')",
    ),
    RowSecurityPolicy(
        name="hours_reading_insert_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="INSERT",
        check=(
            "source = 'report' AND EXISTS (SELECT FROM jobs_job job"
            " WHERE job.equipment_id = equipment_hoursreading.equipment_id"
            " AND job.status = 'in_progress')"
        ),
    ),
)
