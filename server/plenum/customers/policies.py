from plenum.core.identity import CONFIRMED_CUSTOMER_ID, CURRENT_CUSTOMER_ID, CURRENT_USER_ID
from plenum.core.roles import Role
from plenum.core.row_security import RowSecurityPolicy

# A subquery is subject to its own table's policies, so an engineer matches only their own jobs.

CUSTOMER_POLICIES = (
    RowSecurityPolicy(
        name="customer_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="customer_insert_coordinator",
        roles=[Role.COORDINATOR],
        command="INSERT",
        check=f"created_by_id = {CURRENT_USER_ID}",
    ),
    RowSecurityPolicy(
        name="customer_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
        columns=["company_name", "tax_id"],
    ),
    RowSecurityPolicy(
        name="customer_select_sales",
        roles=[Role.SALES_ENGINEER],
        command="SELECT",
        using="true",
        columns=["id", "company_name"],
    ),
    RowSecurityPolicy(
        name="customer_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"id = {CURRENT_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="customer_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM jobs_job job"
            " WHERE job.customer_id = customers_customer.id AND job.status <> 'cancelled')"
        ),
    ),
)

CONTACT_POLICIES = (
    RowSecurityPolicy(
        name="contact_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="contact_insert_coordinator", roles=[Role.COORDINATOR], command="INSERT", check="true"
    ),
    RowSecurityPolicy(
        name="contact_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
        columns=["name", "mobile", "role", "email"],
    ),
    RowSecurityPolicy(
        name="contact_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM customers_customer customer"
            " WHERE customer.id = customers_customercontact.customer_id)"
        ),
    ),
)

SITE_POLICIES = (
    RowSecurityPolicy(
        name="site_update_customer",
        roles=[Role.CUSTOMER],
        command="UPDATE",
        using=f"customer_id = {CONFIRMED_CUSTOMER_ID}",
        columns=["label"],
    ),
    RowSecurityPolicy(
        name="site_select_coordinator", roles=[Role.COORDINATOR], command="SELECT", using="true"
    ),
    RowSecurityPolicy(
        name="site_insert_coordinator", roles=[Role.COORDINATOR], command="INSERT", check="true"
    ),
    RowSecurityPolicy(
        name="site_update_coordinator",
        roles=[Role.COORDINATOR],
        command="UPDATE",
        using="true",
        columns=["label", "address", "lat", "lng"],
    ),
    RowSecurityPolicy(
        name="site_select_customer",
        roles=[Role.CUSTOMER],
        command="SELECT",
        using=f"customer_id = {CURRENT_CUSTOMER_ID}",
    ),
    RowSecurityPolicy(
        name="site_select_engineer",
        roles=[Role.SERVICE_ENGINEER],
        command="SELECT",
        using=(
            "EXISTS (SELECT FROM equipment_equipment equipment"
            " WHERE equipment.site_id = customers_site.id)"
        ),
    ),
)
