from uuid import UUID

from plenum.accounts.audiences import (
    IS_COORDINATOR,
    IS_SALES_ENGINEER,
    build_engineer_condition,
    build_member_condition,
    find_active_users,
)
from plenum.core.live_events import Topic, publish_event
from plenum.customers.models import Customer, CustomerContact, Site
from plenum.data_import.planning.plan import ImportPlan
from plenum.equipment.models import Equipment
from plenum.jobs.models import OPEN_JOB_STATUSES, Job


def announce_import(plan: ImportPlan) -> None:
    """Publish one event for all the rows of plan. Requires the system role."""
    customer_ids = get_affected_customer_ids(plan)
    open_jobs = Job.objects.filter(customer_id__in=customer_ids, status__in=OPEN_JOB_STATUSES)
    readers = find_active_users(
        IS_COORDINATOR
        | IS_SALES_ENGINEER
        | build_member_condition(customer_ids)
        | build_engineer_condition(open_jobs)
    )
    publish_event(readers, Topic.CUSTOMERS)


def get_affected_customer_ids(plan: ImportPlan) -> set[UUID]:
    records: list[Site | CustomerContact | Equipment] = [
        *plan.get_new_records(Site),
        *plan.get_changed_records(Site),
        *plan.get_new_records(CustomerContact),
        *plan.get_changed_records(CustomerContact),
        *plan.get_new_records(Equipment),
        *plan.get_changed_records(Equipment),
    ]
    changed_customer_ids = {customer.id for customer in plan.get_changed_records(Customer)}
    return changed_customer_ids | {record.customer_id for record in records}
