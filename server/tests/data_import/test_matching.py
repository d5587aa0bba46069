import pytest

from plenum.customers.models import Customer, Site
from plenum.equipment.models import Equipment
from tests.data_import.helpers import (
    SAMPLE_CSV,
    build_row,
    get_error_locations,
    import_file,
    import_rows,
    plan_rows,
)
from tests.factories import ContactFactory, CustomerFactory, EquipmentFactory, SiteFactory


def test_repeated_import_changes_nothing():
    import_file(SAMPLE_CSV)

    assert import_file(SAMPLE_CSV) == "Nothing changed."


@pytest.mark.parametrize(
    "cells",
    [
        {"company_name": "ACME PVT LTD"},
        {"site_label": "plant-1"},
        {"site_label": "", "site_address": "PUNE"},
        {"site_label": "", "site_address": ""},
        {"serial_no": " sn-1"},
        {"model": "vayu s-22"},
        {"notes": "Ask  D’Souza"},
    ],
)
def test_other_spelling_matches_stored_record(cells):
    row = build_row(company_name="Acme Pvt. Ltd.", notes="Ask D'Souza")
    import_rows(row)

    assert import_rows(row | cells) == "Nothing changed."


def test_blank_cell_keeps_stored_value():
    import_rows(build_row(notes="Key at the gate", running_hours="5200", status="Down"))

    assert import_rows(build_row(notes="", running_hours="", status="")) == "Nothing changed."


@pytest.mark.parametrize(
    ("cells", "lookup"),
    [
        ({"notes": "Moved"}, {"notes": "Moved"}),
        ({"model": "Vayu P5"}, {"product__model": "Vayu P5"}),
        ({"site_label": "Plant 2"}, {"site__label": "Plant 2"}),
        ({"site_address": "Nashik"}, {"site__address": "Nashik"}),
        ({"tax_id": "TRN 100"}, {"customer__tax_id": "TRN 100"}),
        ({"status": "Down"}, {"status": "down"}),
        ({"next_service_date": "05/06/2023"}, {"next_service_date": "2023-06-05"}),
        ({"last_service_date": "01/01/2023"}, {"next_service_date": "2023-04-01"}),
    ],
)
def test_edited_cell_updates_stored_record(cells, lookup):
    import_rows(build_row())

    import_rows(build_row(**cells))

    assert Equipment.objects.filter(**lookup).count() == 1


def test_new_address_clears_coordinates():
    SiteFactory(customer__company_name="Acme", label="Plant 1", address="Nashik", lat=20, lng=73)

    import_rows(build_row(site_address="Pune"))

    assert Site.objects.values_list("address", "lat", "lng").get() == ("Pune", None, None)


def test_equipment_cannot_move_to_another_customer():
    EquipmentFactory(serial_no="SN-1", customer__company_name="Beta")

    plan = plan_rows(build_row())

    assert get_error_locations(plan) == [(2, "serial_no")]
    assert "registered to Beta" in plan.errors[0].message


def test_contact_cannot_move_to_another_customer():
    ContactFactory(mobile="+919800000001")

    plan = plan_rows(build_row(contact_name="Meera", contact_mobile="9800000001"))

    assert get_error_locations(plan) == [(2, "contact_mobile")]


def test_serial_number_without_its_leading_zeros_is_an_error():
    import_rows(build_row(serial_no="004512"))

    plan = plan_rows(build_row(serial_no="4512"))

    assert "004512 without its leading zeros" in plan.errors[0].message


def test_name_shared_by_two_customers_is_an_error():
    CustomerFactory.create_batch(2, company_name="Acme")

    assert get_error_locations(plan_rows(build_row())) == [(2, "company_name")]


def test_tax_id_selects_among_customers_with_same_name():
    CustomerFactory(company_name="Acme")
    customer = CustomerFactory(company_name="Acme", tax_id="27AAPFU0939F1ZV")

    import_rows(build_row(tax_id="27AAPFU0939F1ZV"))

    assert Equipment.objects.get().customer == customer


def test_row_without_site_uses_only_site_of_customer():
    site = SiteFactory(customer__company_name="Acme")

    import_rows(build_row(site_label="", site_address=""))

    assert Equipment.objects.get().site == site


def test_row_without_site_is_an_error_if_customer_has_several():
    SiteFactory.create_batch(2, customer=CustomerFactory(company_name="Acme"))

    plan = plan_rows(build_row(site_label="", site_address=""))

    assert get_error_locations(plan) == [(2, "site_label")]


@pytest.mark.parametrize(
    ("model", "values"), [(Customer, {"company_name": "Apex"}), (Site, {"label": "Paint shop"})]
)
def test_record_renamed_in_app_matches_its_imported_name(model, values):
    import_rows(build_row())
    model.objects.update(**values)

    assert import_rows(build_row(), build_row(serial_no="SN-2")) == "Added 1 machine."


def test_new_equipment_of_namesake_with_other_tax_id_is_an_error():
    CustomerFactory(company_name="Acme", tax_id="27AAPFU0939F1ZV")

    assert get_error_locations(plan_rows(build_row(tax_id="TRN 100"))) == [(2, "tax_id")]


def test_row_of_registered_equipment_replaces_tax_id():
    import_rows(build_row(tax_id="TRN 100"))

    import_rows(build_row(tax_id="TRN 200"))

    assert Customer.objects.get().tax_id == "TRN 200"
