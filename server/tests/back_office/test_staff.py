import re

import pytest

from plenum.accounts.models import User
from plenum.reports.models import ServiceReport
from tests.api import authenticate_client, simulate_broker_outage
from tests.back_office.admin_client import (
    AdminClient,
    authenticate_admin_client,
    create_administrator,
)
from tests.factories import (
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    JobFactory,
    ReportFactory,
    UserFactory,
)
from tests.notifications.helpers import get_inbox
from tests.onboarding.helpers import put_profile

STAFF_PATH = "/admin/back_office/staffmember/"
NEW_PASSWORD = dict.fromkeys(["new_password1", "new_password2"], "seven bar at the header")


@pytest.fixture
def invite_member(client):
    def send_form(**fields):
        defaults = {
            "auth_subject": "arjun@plenum.test",
            "name": "Arjun",
            "role": "service_engineer",
        }
        return client.post(f"{STAFF_PATH}add/", defaults | fields)

    return send_form


def change_member(client, member, **fields):
    defaults = {"name": member.name, "role": member.role, "is_active": True}
    return client.post(f"{STAFF_PATH}{member.id}/change/", defaults | fields)


def run_action(client, action, member):
    return client.post(STAFF_PATH, {"action": action, "_selected_action": member.id})


def get_link_path(email):
    return re.search(r"http://testserver(\S+)", email.body)[1]


def test_invitation_creates_approved_member(invite_member):
    invite_member(auth_subject=" Arjun@Plenum.test ", mobile="098000-00001")

    member = User.objects.get(auth_subject="arjun@plenum.test")
    assert (member.role, member.onboarding_status, member.mobile, member.is_staff) == (
        "service_engineer",
        "approved",
        "+919800000001",
        False,
    )


def test_invitation_sends_email_without_password_link(invite_member, mailoutbox):
    invite_member(name="Ian D'Souza")

    [email] = mailoutbox
    assert email.to == ["arjun@plenum.test"]
    assert email.body.startswith("Hello Ian D'Souza,")
    assert "http" not in email.body


def test_invitation_promotes_signed_in_visitor(invite_member):
    visitor = UserFactory(auth_subject="arjun@plenum.test", mobile="+919800000001")
    visitor_client = authenticate_client(visitor)

    invite_member()

    profile = visitor_client.get("/me").json()
    assert (profile["role"], profile["mobile"]) == ("service_engineer", "+919800000001")


@pytest.mark.parametrize(
    ("factory", "expected_message"),
    [(CustomerUserFactory, "Unlink it"), (EngineerFactory, "already on the staff list")],
)
def test_invitation_rejects_address_in_use(invite_member, factory, expected_message):
    factory(auth_subject="arjun@plenum.test")

    assert expected_message in invite_member().text


def test_password_link_opens_back_office(invite_member, mailoutbox):
    invite_member(is_staff=True)
    invitee_client = AdminClient()

    invitee_client.post(invitee_client.get(get_link_path(mailoutbox[0])).url, NEW_PASSWORD)

    assert invitee_client.get("/admin/").status_code == 200


def test_password_link_works_once(invite_member, mailoutbox):
    invite_member(is_staff=True)
    invitee_client = AdminClient()
    invitee_client.post(invitee_client.get(get_link_path(mailoutbox[0])).url, NEW_PASSWORD)

    assert "This link has expired" in AdminClient().get(get_link_path(mailoutbox[0])).text


def test_broker_outage_is_reported_instead_of_success(client, invite_member):
    with simulate_broker_outage():
        invite_member()

    page = client.get(STAFF_PATH).text

    assert "arjun@plenum.test got no invitation" in page
    assert "on its way" not in page


def test_promotion_of_visitor_deletes_request_notification(administrator, invite_member):
    put_profile(UserFactory(auth_subject="arjun@plenum.test"))

    invite_member()

    assert get_inbox(administrator) == []


def test_invitation_can_be_sent_again(client, mailoutbox):
    engineer = EngineerFactory()

    run_action(client, "resend_invitations", engineer)

    assert [email.to for email in mailoutbox] == [[engineer.auth_subject]]


@pytest.mark.parametrize("change", [{"is_active": False}, {"role": "sales_engineer"}])
def test_revoked_token_stays_invalid_after_change_is_undone(client, change):
    engineer = EngineerFactory()
    engineer_client = authenticate_client(engineer)

    change_member(client, engineer, **change)
    change_member(client, engineer)

    assert engineer_client.get("/me").status_code == 401


@pytest.mark.parametrize("change", [{"is_active": False}, {"role": "sales_engineer"}])
def test_change_unassigns_open_job_and_deletes_its_draft(client, change):
    job = DraftFactory().job

    change_member(client, job.engineer, **change)

    job.refresh_from_db()
    assert (job.engineer, job.engineer_name, job.status) == (None, "", "assigned")
    assert not ServiceReport.objects.exists()


def test_deactivation_keeps_submitted_job(client):
    report = ReportFactory()

    run_action(client, "deactivate_members", report.engineer)

    report.job.refresh_from_db()
    assert report.job.engineer == report.engineer


def test_deactivation_cancels_job_of_decommissioned_equipment(client):
    job = JobFactory(equipment__status="decommissioned")

    run_action(client, "deactivate_members", job.engineer)

    job.refresh_from_db()
    assert job.status == "cancelled"


def test_deactivation_ends_back_office_session(client):
    colleague = create_administrator()
    colleague_client = authenticate_admin_client(colleague)

    run_action(client, "deactivate_members", colleague)

    assert colleague_client.get("/admin/").status_code == 302


def test_rename_keeps_open_job(client):
    job = JobFactory()

    change_member(client, job.engineer, name="Arjun Kale")

    job.refresh_from_db()
    assert job.engineer.name == job.engineer_name == "Arjun Kale"


def test_form_cannot_remove_own_access(client, administrator):
    change_member(client, administrator, is_active=False, is_staff=False)

    assert client.get("/admin/").status_code == 200


def test_action_cannot_deactivate_own_account(client, administrator):
    run_action(client, "deactivate_members", administrator)

    assert client.get("/admin/").status_code == 200


def test_list_omits_visitors(client, administrator):
    UserFactory()

    assert list(client.get(STAFF_PATH).context["cl"].result_list) == [administrator]


@pytest.mark.parametrize("lookup", ["password__startswith", "auth_token__key__startswith"])
def test_list_cannot_be_filtered_by_credential(client, lookup):
    assert client.get(STAFF_PATH, {lookup: "a"}).status_code == 400


def test_list_is_filtered_by_role(client):
    engineer = EngineerFactory()

    response = client.get(STAFF_PATH, {"role": "service_engineer"})

    assert list(response.context["cl"].result_list) == [engineer]
