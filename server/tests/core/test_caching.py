import pytest

from tests.api import ApiClient, authenticate_client
from tests.factories import DraftFactory, UserFactory, create_report_attachment


@pytest.mark.parametrize("path", ["/me", "/products", "/dashboard", "/unknown"])
def test_json_response_is_not_cacheable(path):
    assert authenticate_client(UserFactory()).get(path)["Cache-Control"] == "no-store"


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_attachment_is_not_cacheable(suffix):
    photo = create_report_attachment(DraftFactory())

    response = authenticate_client(photo.uploaded_by).get(f"/attachments/{photo.id}{suffix}")

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")


def test_sign_in_response_is_not_cacheable():
    response = ApiClient().post("/auth/start", {"email": "meera@plenum.test"})

    assert response["Cache-Control"] == "no-store"
