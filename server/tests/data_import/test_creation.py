from datetime import date

import pytest

from plenum.customers.models import Customer, CustomerContact, Site
from plenum.equipment.models import Equipment, HoursReading
from tests.data_import.helpers import (
    SAMPLE_CSV,
    build_row,
    get_error_locations,
    import_file,
    import_rows,
    plan_rows,
)
from tests.factories import UserFactory

CONTACT_CELLS = {"contact_name": "Meera Iyer", "contact_mobile": "9800000001"}


def test_sample_creates_each_record_once():
    assert import_file(SAMPLE_CSV) == "Added 2 customers, 3 sites, 3 contacts and 3 machines."
    counts = [model.objects.count() for model in [Customer, Site, CustomerContact, Equipment]]
    assert counts == [2, 3, 3, 3]


def test_equipment_has_values_of_its_row():
    import_file(SAMPLE_CSV)

    expected_values = {
        "customer__company_name": "Sahyadri Forgings Pvt. Ltd.",
        "customer__tax_id": "27AAPFU0939F1ZV",
        "site__label": "Plant 1",
        "site__address": "12 MIDC Bhosari, Pune",
        "product__model": "Vayu S22",
        "install_date": date(2021, 4, 3),
        "running_hours": 5200,
        "status": "running",
        "next_service_date": date(2025, 2, 13),
        "notes": "Key at the gate",
    }
    assert Equipment.objects.values(*expected_values).get(serial_no="004512") == expected_values


def test_contact_has_values_of_its_row():
    import_file(SAMPLE_CSV)

    values = CustomerContact.objects.values_list("mobile", "role", "email").get(name="Meera Iyer")
    assert values == ("+919811100001", "Maintenance manager", "meera@sahyadri.example")


@pytest.mark.parametrize(("text", "expected_hours"), [("5,200", 5200), ("", 0)])
def test_new_equipment_gets_registration_reading(text, expected_hours):
    import_rows(build_row(running_hours=text))

    reading = HoursReading.objects.get()
    assert (reading.source, reading.running_hours) == ("registration", expected_hours)
    assert reading.recorded_at == reading.equipment.hours_recorded_at


@pytest.mark.parametrize(
    ("cells", "expected_date"),
    [
        ({"install_date": "01/01/2021"}, date(2021, 4, 1)),
        ({"install_date": "01/01/2021", "last_service_date": "01/01/2023"}, date(2023, 4, 1)),
        ({"last_service_date": "01/01/2023", "next_service_date": "05/06/2023"}, date(2023, 6, 5)),
        ({}, None),
    ],
)
def test_first_service_date_follows_last_service_or_installation(cells, expected_date):
    import_rows(build_row(**cells))

    assert Equipment.objects.get().next_service_date == expected_date


def test_row_without_equipment_adds_another_contact():
    second_row = {"company_name": "Acme", "contact_name": "Ravi", "contact_mobile": "9800000002"}

    summary = import_rows(build_row(**CONTACT_CELLS), second_row)

    assert summary == "Added 1 customer, 1 site, 2 contacts and 1 machine."


def test_site_without_label_is_named_after_its_address():
    import_rows(build_row(site_label=""), build_row(site_label="", serial_no="SN-2"))

    assert Site.objects.get().label == "Pune"


def test_site_address_may_be_in_any_of_its_rows():
    import_rows(build_row(site_address=""), build_row(serial_no="SN-2"))

    assert Site.objects.get().address == "Pune"


@pytest.mark.parametrize(
    ("cells", "expected_key"),
    [
        ({"model": "Vayu S99"}, "model"),
        ({"model": "Vayu S2.2"}, "model"),
        ({"model": ""}, "model"),
        ({"site_address": ""}, "site_address"),
        ({"site_label": "", "site_address": ""}, "site_address"),
        ({"contact_mobile": "9800000001"}, "contact_name"),
        ({"contact_name": "Meera Iyer"}, "contact_mobile"),
    ],
)
def test_incomplete_new_record_is_an_error(cells, expected_key):
    assert get_error_locations(plan_rows(build_row(**cells))) == [(2, expected_key)]


@pytest.mark.parametrize(
    ("cells", "expected_key"),
    [
        ({"serial_no": "sn-1"}, "serial_no"),
        ({"site_address": "Nashik"}, "site_address"),
        ({"contact_name": "Ravi"}, "contact_name"),
        ({"company_name": "Beta"}, "contact_mobile"),
    ],
)
def test_row_that_contradicts_earlier_row_is_an_error(cells, expected_key):
    first_row = build_row(**CONTACT_CELLS)

    plan = plan_rows(first_row, first_row | {"serial_no": "SN-2"} | cells)

    assert get_error_locations(plan) == [(3, expected_key)]


@pytest.mark.parametrize(
    ("contact_email", "expected_link"),
    [
        ("", ("customer", False)),
        ("Meera@acme.example", ("customer", True)),
        ("other@acme.example", ("visitor", False)),
    ],
)
def test_new_contact_auto_links_pending_visitor(contact_email, expected_link):
    visitor = UserFactory(auth_subject="meera@acme.example", mobile="+919800000001")

    import_rows(build_row(**CONTACT_CELLS, contact_email=contact_email))

    visitor.refresh_from_db()
    assert (visitor.role, visitor.is_link_confirmed) == expected_link


def test_statement_count_is_far_below_row_count(django_assert_max_num_queries):
    rows = [
        build_row(
            company_name=f"Company {index}",
            contact_name="Meera",
            contact_mobile=f"98000{index:05}",
            serial_no=f"SN-{index}",
        )
        for index in range(200)
    ]
    import_rows(*rows[:100])

    with django_assert_max_num_queries(60):
        import_rows(*(row | {"running_hours": "10", "site_address": "Nashik"} for row in rows))
