"""Changes to customers. They are in this app because saving a contact can link a visitor."""

from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from plenum.accounts.models import User
from plenum.core.errors import ConflictError, InvalidInputError, NotFoundError
from plenum.core.identity import assume_system_role
from plenum.core.replays import require_same_rows, require_same_values
from plenum.customers.models import Customer, CustomerContact, Site
from plenum.onboarding.announcements import announce_customer_change
from plenum.onboarding.linking import acquire_linking_lock, link_pending_visitor


def create_customer(
    *,
    coordinator: User,
    id: UUID,
    company_name: str,
    tax_id: str,
    sites: list[dict[str, Any]],
    contacts: list[dict[str, Any]],
) -> Customer:
    """Create a customer with its sites and contacts. A repeated id returns the stored one."""
    acquire_linking_lock()
    customer, is_created = Customer.objects.get_or_create(
        id=id, defaults={"company_name": company_name, "tax_id": tax_id, "created_by": coordinator}
    )
    if not is_created:
        require_same_values(customer, company_name=company_name, tax_id=tax_id)
        require_same_rows(customer.sites.all(), sites, "label", "address")
        require_same_rows(customer.contacts.all(), contacts, "name", "mobile", "role", "email")
        return customer
    for site_fields in sites:
        get_or_create_site(customer, **site_fields)
    for index, contact_fields in enumerate(contacts):
        contact = CustomerContact(customer=customer, **contact_fields)
        save_contact(contact, error_field=f"contacts.{index}.mobile")
    announce_customer_change(customer=customer)
    return customer


def update_customer(*, customer: Customer, **changes: str) -> None:
    Customer.objects.filter(id=customer.id).update(**changes)
    announce_customer_change(customer=customer)


def create_site(*, customer: Customer, id: UUID, label: str, address: str) -> Site:
    site = get_or_create_site(customer, id=id, label=label, address=address)
    require_same_values(site, label=label, address=address)
    announce_customer_change(customer=customer)
    return site


def get_or_create_site(customer: Customer, *, id: UUID, label: str, address: str) -> Site:
    site, _ = Site.objects.get_or_create(
        id=id, defaults={"customer": customer, "label": label, "address": address}
    )
    if site.customer_id != customer.id:
        raise ConflictError("id_in_use", "This site belongs to another customer.")
    return site


def update_site(*, site: Site, **changes: str | None) -> None:
    if changes.get("address", site.address) != site.address:
        # Directions prefer coordinates, which would still lead to the previous address.
        changes |= {"lat": None, "lng": None}
    Site.objects.filter(id=site.id).update(**changes)
    site.refresh_from_db()
    announce_customer_change(customer=site.customer)


def create_contact(*, customer: Customer, contact_fields: dict[str, Any]) -> CustomerContact:
    """Add a contact. A repeated request returns the stored one."""
    acquire_linking_lock()
    contact = customer.contacts.filter(**contact_fields).first()
    if contact is None:
        contact = CustomerContact(customer=customer, **contact_fields)
        save_contact(contact)
        announce_customer_change(customer=customer)
    return contact


def update_contact(*, customer: Customer, contact_id: UUID, **changes: str) -> CustomerContact:
    acquire_linking_lock()
    contact = customer.contacts.filter(id=contact_id).first()
    if contact is None:
        raise NotFoundError(message="This contact has been removed.")
    for field_name, value in changes.items():
        setattr(contact, field_name, value)
    save_contact(contact, update_fields=list(changes))
    announce_customer_change(customer=customer)
    return contact


def delete_contact(*, customer: Customer, contact_id: UUID) -> None:
    """Delete the contact, if it exists. A user who was linked through it stays linked."""
    acquire_linking_lock()
    # The deletion clears User.contact, which no application role may write.
    with assume_system_role():
        customer.contacts.filter(id=contact_id).delete()
    announce_customer_change(customer=customer)


def save_contact(
    contact: CustomerContact, *, update_fields: list[str] | None = None, error_field: str = "mobile"
) -> None:
    try:
        with transaction.atomic():
            contact.save(update_fields=update_fields)
    except IntegrityError as error:
        holder = CustomerContact.objects.select_related("customer").get(mobile=contact.mobile)
        message = f"This number belongs to {holder.name} at {holder.customer}."
        raise InvalidInputError("duplicate_mobile", message, field=error_field) from error
    link_pending_visitor(contact)
