from factory import Sequence

from tests.api import authenticate_client
from tests.factories import CoordinatorFactory, UserFactory

MOBILE = "+919800000001"


class ApplicantFactory(UserFactory):
    mobile = Sequence(lambda index: f"+9196000{index:05}")
    company_name = "Shree Packaging"


def create_coordinator_client():
    return authenticate_client(CoordinatorFactory())


def build_profile(**overrides):
    return {"name": "Rohan Shah", "mobile": MOBILE, "companyName": "Shree Packaging"} | overrides


def put_profile(user, **overrides):
    return authenticate_client(user).put("/profile", build_profile(**overrides))


def build_customer(**overrides):
    return {
        "companyName": "Shree Packaging",
        "sites": [{"label": "Plant 1", "address": "MIDC Chakan, Pune"}],
        "contacts": [{"name": "Rohan Shah", "mobile": MOBILE}],
    } | overrides


def post_decision(user, decision, body=None):
    return create_coordinator_client().post(f"/onboarding/{user.id}/{decision}", body)


def get_link(user):
    """Return the stored (role, onboarding_status, customer_id, is_link_confirmed) of user."""
    user.refresh_from_db()
    return user.role, user.onboarding_status, user.customer_id, user.is_link_confirmed
