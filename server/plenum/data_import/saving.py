from collections.abc import Iterable

from django.utils import timezone

from plenum.accounts.models import AWAITING_APPROVAL, User
from plenum.customers.models import Customer, CustomerContact, Site
from plenum.data_import.models import ImportedRecord
from plenum.data_import.planning.plan import ImportPlan
from plenum.equipment.hours import record_registered_hours
from plenum.equipment.models import EDIT_TIME_FIELDS, Equipment
from plenum.onboarding.linking import acquire_linking_lock, link_pending_visitor

BATCH_SIZE = 500


def save_plan(plan: ImportPlan) -> None:
    """Write a plan that has no errors. The caller holds the locks of build_plan()."""
    acquire_linking_lock()
    Customer.objects.bulk_create(plan.get_new_records(Customer), BATCH_SIZE)
    Site.objects.bulk_create(plan.get_new_records(Site), BATCH_SIZE)
    CustomerContact.objects.bulk_create(plan.get_new_records(CustomerContact), BATCH_SIZE)
    Equipment.objects.bulk_create(plan.get_new_records(Equipment), BATCH_SIZE)
    # One field at a time, so that a concurrent edit of another field is not overwritten.
    for model, field_name in {(type(change.record), change.field_name) for change in plan.changes}:
        records = plan.get_changed_records(model, field_name)
        model._default_manager.bulk_update(records, [field_name], BATCH_SIZE)
    clear_coordinates(plan.get_changed_records(Site, "address"))
    record_edit_times(plan)
    record_registered_hours(
        [*plan.get_new_records(Equipment), *plan.get_changed_records(Equipment, "running_hours")]
    )
    save_history(plan.history.modified_entries.values())
    link_visitors(
        [*plan.get_new_records(CustomerContact), *plan.get_changed_records(CustomerContact)]
    )


def clear_coordinates(sites: Iterable[Site]) -> None:
    """Directions prefer coordinates, which would still lead to the previous address."""
    Site.objects.filter(id__in=[site.id for site in sites]).update(lat=None, lng=None)


def record_edit_times(plan: ImportPlan) -> None:
    """Stop an earlier report that arrives late from overwriting the imported values."""
    for field_name, time_field_name in EDIT_TIME_FIELDS.items():
        ids = [equipment.id for equipment in plan.get_changed_records(Equipment, field_name)]
        Equipment.objects.filter(id__in=ids).update(**{time_field_name: timezone.now()})


def link_visitors(contacts: list[CustomerContact]) -> None:
    pending_mobiles = set(User.objects.filter(AWAITING_APPROVAL).values_list("mobile", flat=True))
    for contact in contacts:
        if contact.mobile in pending_mobiles:
            link_pending_visitor(contact)


def save_history(entries: Iterable[ImportedRecord]) -> None:
    ImportedRecord.objects.bulk_create(
        entries,
        BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["record_id"],
        update_fields=["seen_values", "written_values"],
    )
