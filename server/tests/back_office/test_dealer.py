import pytest

from plenum.dealer.models import Dealer

DEALER_PATH = "/admin/dealer/dealer/"


def test_second_save_updates_the_only_row(client):
    client.post(DEALER_PATH, {"name": "Western"})

    client.post(DEALER_PATH, {"name": "Western Air"})

    assert Dealer.objects.get().name == "Western Air"


@pytest.mark.parametrize("helpline", ["1800-123-4567", "+91 20 5550 0142", "(020) 5550 0142"])
def test_helpline_is_stored_as_typed(client, helpline):
    client.post(DEALER_PATH, {"name": "Western Air", "helpline": helpline})

    assert Dealer.objects.get().helpline == helpline


@pytest.mark.parametrize("helpline", ["call us", "9800000001/02", "9800000001 9800000002"])
def test_helpline_must_be_one_number(client, helpline):
    response = client.post(DEALER_PATH, {"name": "Western Air", "helpline": helpline})

    assert "Enter one phone number" in response.text
