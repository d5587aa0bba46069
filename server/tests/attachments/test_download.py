import pytest

from tests.api import ApiClient, authenticate_client
from tests.factories import CustomerUserFactory, DraftFactory, create_report_attachment
from tests.reports.helpers import submit_draft

pytestmark = pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])


@pytest.fixture
def draft():
    return DraftFactory()


@pytest.fixture
def photo_path(draft, path_suffix):
    photo = create_report_attachment(draft)
    submit_draft(draft, attachments=[{"id": photo.id}])
    return f"/attachments/{photo.id}{path_suffix}"


def test_customer_downloads_photo_of_own_report(draft, photo_path):
    response = authenticate_client(CustomerUserFactory(customer=draft.customer)).get(
        photo_path, headers={"Accept": "image/*"}
    )

    assert response["Content-Type"] == "image/jpeg"
    assert response["X-Content-Type-Options"] == "nosniff"


def test_other_customer_gets_403(photo_path):
    assert authenticate_client(CustomerUserFactory()).get(photo_path).status_code == 403


def test_request_without_token_gets_401(photo_path):
    assert ApiClient().get(photo_path).status_code == 401
