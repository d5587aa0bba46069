import pytest
from django.core.files.base import ContentFile

from plenum.dealer.models import Dealer
from tests.api import (
    ApiClient,
    assert_statement_denied,
    authenticate_client,
)
from tests.factories import CoordinatorFactory, UserFactory, build_image


def test_visitor_reads_dealer_details():
    Dealer.objects.create(name="Western Air", address="Pune", helpline="020 5550 0142")

    response = authenticate_client(UserFactory()).get("/dealer")

    assert response.json() == {
        "name": "Western Air",
        "logoUrl": None,
        "address": "Pune",
        "helpline": "020 5550 0142",
    }


def test_name_defaults_to_plenum():
    assert authenticate_client(UserFactory()).get("/dealer").json()["name"] == "Plenum"


def test_logo_url_returns_the_image():
    logo = build_image("PNG")
    Dealer.objects.create(name="Western Air", logo=ContentFile(logo, "logo.png"))
    client = authenticate_client(UserFactory())

    response = client.get(client.get("/dealer").json()["logoUrl"])

    assert (response["Content-Type"], response.content) == ("image/png", logo)


def test_missing_logo_is_not_found():
    assert authenticate_client(UserFactory()).get("/dealer/logo").status_code == 404


@pytest.mark.parametrize("path", ["/dealer", "/dealer/logo"])
def test_request_requires_token(path):
    assert ApiClient().get(path).status_code == 401


def test_database_denies_update_by_coordinator():
    assert_statement_denied(CoordinatorFactory(), "UPDATE dealer_dealer SET name = 'Eastern Air'")
