import pytest
from django.utils import timezone

from tests.api import ApiClient, get_errors
from tests.factories import CustomerFactory, JobFactory, UserFactory
from tests.onboarding.helpers import ApplicantFactory, build_profile, get_link, put_profile


@pytest.mark.parametrize(
    ("text", "expected_mobile"),
    [
        ("98000 00001", "+919800000001"),
        ("098000-00001", "+919800000001"),
        ("919800000001", "+919800000001"),
        ("0091 9800000001", "+919800000001"),
        ("(+91) 98000.00001 ", "+919800000001"),
        ("\u202a+91\u00a098000\u00a000001\u202c", "+919800000001"),
        ("९८००० ००००१", "+919800000001"),
        ("+971 50 123 4567", "+971501234567"),
    ],
)
def test_mobile_is_stored_in_e164(text, expected_mobile):
    assert put_profile(UserFactory(), mobile=text).json()["mobile"] == expected_mobile


@pytest.mark.parametrize("text", ["98000", "9800000001/02", "9800000001 x12", "98000abcde", "none"])
def test_invalid_mobile_is_field_error(text):
    assert get_errors(put_profile(UserFactory(), mobile=text)) == [("mobile", "invalid_mobile")]


def test_default_region_is_setting(settings):
    settings.DEFAULT_PHONE_REGION = "AE"

    assert put_profile(UserFactory(), mobile="050 123 4567").json()["mobile"] == "+971501234567"


@pytest.mark.parametrize(
    ("email", "expected_email"), [(None, ""), (" ", ""), (" Rohan@Shree.test ", "rohan@shree.test")]
)
def test_optional_email_is_normalized(email, expected_email):
    assert put_profile(UserFactory(), email=email).json()["email"] == expected_email


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("name", " ", "blank"), ("companyName", "x" * 201, "max_length"), ("email", "a@", "invalid")],
)
def test_invalid_field_is_named(field, value, expected_code):
    assert get_errors(put_profile(UserFactory(), **{field: value})) == [(field, expected_code)]


def test_profile_ignores_role_and_customer():
    user = UserFactory()

    put_profile(user, role="coordinator", customerId=CustomerFactory().id, isLinkConfirmed=True)

    assert get_link(user) == ("visitor", "pending", None, False)


def test_saving_rejected_profile_reopens_request():
    user = ApplicantFactory(onboarding_status="rejected", reject_reason="Unknown company.")

    body = put_profile(user).json()

    assert (body["onboardingStatus"], body["rejectReason"]) == ("pending", "")


def test_profile_requires_token():
    assert ApiClient().put("/profile", build_profile()).status_code == 401


def test_engineer_rename_applies_to_open_jobs_only():
    engineer = JobFactory(engineer__name="Arjun").engineer
    JobFactory(engineer=engineer, status="submitted", closed_at=timezone.now())

    put_profile(engineer, name="Arjun Kale")

    assert dict(engineer.jobs.values_list("status", "engineer_name")) == {
        "assigned": "Arjun Kale",
        "submitted": "Arjun",
    }
