from uuid import uuid4

import pytest

from plenum.customers.models import Customer
from tests.api import get_error_message, get_errors, get_result_ids
from tests.factories import ContactFactory, CustomerFactory, CustomerUserFactory, SiteFactory
from tests.onboarding.helpers import MOBILE, build_customer, create_coordinator_client, get_link


@pytest.fixture
def client():
    return create_coordinator_client()


def test_create_returns_sites_and_contacts(client):
    response = client.post("/customers", build_customer())

    assert response.status_code == 201
    assert [site["label"] for site in response.json()["sites"]] == ["Plant 1"]
    assert [contact["mobile"] for contact in response.json()["contacts"]] == [MOBILE]


def test_repeated_create_returns_stored_customer(client):
    body = build_customer(id=uuid4())

    assert client.post("/customers", body).json() == client.post("/customers", body).json()
    assert Customer.objects.count() == 1


@pytest.mark.parametrize(
    ("text", "expected_tax_id"),
    [
        (" 27aapfu0939f1zv", "27AAPFU0939F1ZV"),
        ("27 AAPFU 0939F 1ZV", "27AAPFU0939F1ZV"),
        ("trn 100-234", "trn 100-234"),
        (None, ""),
    ],
)
def test_tax_id_is_normalized(client, text, expected_tax_id):
    assert client.post("/customers", build_customer(taxId=text)).json()["taxId"] == expected_tax_id


def test_gstin_with_wrong_checksum_is_field_error(client):
    response = client.post("/customers", build_customer(taxId="27AAPFU0939F1ZX"))

    assert get_errors(response) == [("taxId", "invalid_checksum")]


def test_duplicate_number_names_its_customer(client):
    ContactFactory(name="Meera Iyer", mobile=MOBILE, customer__company_name="Kaveri Textiles")

    response = client.post("/customers", build_customer())

    assert get_errors(response) == [("contacts.0.mobile", "duplicate_mobile")]
    assert get_error_message(response) == "This number belongs to Meera Iyer at Kaveri Textiles."


def test_refused_create_stores_nothing(client):
    ContactFactory(mobile=MOBILE)

    client.post("/customers", build_customer(companyName="Refused"))

    assert not Customer.objects.filter(company_name="Refused").exists()


def test_number_repeated_in_request_is_field_error(client):
    contacts = [{"name": "A", "mobile": "9800000001"}, {"name": "B", "mobile": "098000-00001"}]

    response = client.post("/customers", build_customer(contacts=contacts))

    assert get_errors(response) == [("contacts.1.mobile", "duplicate_mobile")]


def test_nested_error_names_its_row(client):
    response = client.post("/customers", build_customer(sites=[{"label": "A", "address": ""}]))

    assert get_errors(response) == [("sites.0.address", "blank")]


@pytest.mark.parametrize("search", ["kaveri", "27AAPFU", "meera", "98000 00001"])
def test_search_finds_customer_once(client, search):
    customer = CustomerFactory(company_name="Kaveri Textiles", tax_id="27AAPFU0939F1ZV")
    ContactFactory(customer=customer, name="Meera Iyer", mobile=MOBILE)
    ContactFactory(customer=customer)
    ContactFactory()

    assert get_result_ids(client.get("/customers", {"search": search})) == [str(customer.id)]


def test_detail_lists_own_active_users(client):
    customer = CustomerUserFactory(name="Meera Iyer").customer
    CustomerUserFactory(customer=customer, is_active=False)
    CustomerUserFactory()

    users = client.get(f"/customers/{customer.id}").json()["users"]

    assert [user["name"] for user in users] == ["Meera Iyer"]


def test_update_renames_customer(client):
    response = client.patch(f"/customers/{CustomerFactory().id}", {"companyName": "कावेरी"})

    assert response.json()["companyName"] == "कावेरी"


@pytest.mark.parametrize(
    ("collection", "body"),
    [
        ("sites", {"id": uuid4(), "label": "Plant 2", "address": "Pune"}),
        ("contacts", {"name": "Meera Iyer", "mobile": MOBILE}),
    ],
)
def test_repeated_addition_stores_one_row(client, collection, body):
    path = f"/customers/{CustomerFactory().id}"

    responses = [client.post(f"{path}/{collection}", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(client.get(path).json()[collection]) == 1


@pytest.mark.parametrize(("address", "expected_lat"), [("Pune", 18.6), ("Nashik", None)])
def test_site_keeps_coordinates_only_with_its_address(client, address, expected_lat):
    site = SiteFactory(address="Pune", lat=18.6, lng=73.8)

    client.patch(
        f"/customers/{site.customer_id}/sites/{site.id}", {"label": "A", "address": address}
    )

    site.refresh_from_db()
    assert (site.label, site.address, site.lat) == ("A", address, expected_lat)


@pytest.mark.parametrize(
    ("path_template", "first_changes", "second_changes"),
    [
        ("", {"taxId": "1234"}, {"companyName": "Kaveri"}),
        ("/sites/{site_id}", {"label": "Mill"}, {"address": "Nashik"}),
        ("/contacts/{contact_id}", {"role": "Plant head"}, {"name": "Meera Iyer"}),
        ("", {"taxId": "1234"}, {}),
        ("/sites/{site_id}", {"label": "Mill"}, {}),
        ("/contacts/{contact_id}", {"role": "Plant head"}, {}),
    ],
)
def test_update_keeps_omitted_fields(client, path_template, first_changes, second_changes):
    site = SiteFactory()
    contact = ContactFactory(customer=site.customer)
    suffix = path_template.format(site_id=site.id, contact_id=contact.id)
    path = f"/customers/{site.customer_id}{suffix}"
    client.patch(path, first_changes)

    response = client.patch(path, second_changes)

    assert response.json().items() >= (first_changes | second_changes).items()


def test_contact_update_keeps_own_number(client):
    contact = ContactFactory(mobile=MOBILE)
    path = f"/customers/{contact.customer_id}/contacts/{contact.id}"

    client.patch(path, {"name": "Meera Iyer", "mobile": MOBILE, "role": "Plant head"})

    contact.refresh_from_db()
    assert (contact.name, contact.role) == ("Meera Iyer", "Plant head")


def test_contact_update_refuses_number_of_other_contact(client):
    ContactFactory(mobile=MOBILE)
    contact = ContactFactory()
    path = f"/customers/{contact.customer_id}/contacts/{contact.id}"

    response = client.patch(path, {"name": "Meera Iyer", "mobile": MOBILE})

    assert get_errors(response) == [("mobile", "duplicate_mobile")]


def test_deleting_contact_keeps_its_user_linked(client):
    contact = ContactFactory()
    user = CustomerUserFactory(customer=contact.customer, contact=contact)

    client.delete(f"/customers/{contact.customer_id}/contacts/{contact.id}")

    assert not contact.customer.contacts.exists()
    assert get_link(user) == ("customer", "approved", contact.customer_id, True)
