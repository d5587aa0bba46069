from datetime import timedelta

import pytest
from django.utils import timezone

from tests.api import (
    assert_policy_violation,
    assert_statement_denied,
    assume_user_identity,
    authenticate_client,
    execute_sql,
)
from tests.factories import CoordinatorFactory, CustomerUserFactory, EngineerFactory, UserFactory
from tests.sales.factories import (
    EnquiryFactory,
    MeetingFactory,
    StatusChangeFactory,
    build_enquiry_body,
    build_meeting_body,
)

SELECT_STATEMENTS = [
    "SELECT id FROM sales_meeting",
    "SELECT id FROM sales_enquiry",
    "SELECT id FROM sales_enquirystatuschange",
]


def send_writes(client, enquiry):
    return [
        client.post("/meetings", build_meeting_body(id=str(enquiry.meeting_id))),
        client.delete(f"/meetings/{enquiry.meeting_id}"),
        client.post(f"/meetings/{enquiry.meeting_id}/enquiries", build_enquiry_body()),
        client.post(f"/enquiries/{enquiry.id}/status", {"status": "won", "note": ""}),
        client.post(f"/enquiries/{enquiry.id}/reopen"),
    ]


@pytest.mark.parametrize("statement", SELECT_STATEMENTS)
def test_sql_returns_only_own_rows(sales_engineer, statement):
    StatusChangeFactory(enquiry__sales_engineer=sales_engineer)
    own_rows = execute_sql(statement)
    StatusChangeFactory()

    with assume_user_identity(sales_engineer):
        assert execute_sql(statement) == own_rows


@pytest.mark.parametrize("statement", SELECT_STATEMENTS)
@pytest.mark.parametrize("user_factory", [UserFactory, CustomerUserFactory, EngineerFactory])
def test_sql_denies_other_roles(user_factory, statement):
    assert_statement_denied(user_factory(), statement)


def test_sql_cannot_change_final_status(sales_engineer):
    EnquiryFactory(sales_engineer=sales_engineer, status="won")

    with assume_user_identity(sales_engineer):
        assert execute_sql("UPDATE sales_enquiry SET status = 'new', closed_at = NULL") == 0


def test_sql_cannot_delete_meeting_after_seven_days(sales_engineer):
    MeetingFactory(sales_engineer=sales_engineer, created_at=timezone.now() - timedelta(days=8))

    with assume_user_identity(sales_engineer):
        assert execute_sql("DELETE FROM sales_meeting") == 0


def test_sql_cannot_add_enquiry_to_meeting_of_another_engineer(sales_engineer):
    meeting = MeetingFactory()

    with assert_policy_violation(sales_engineer):
        EnquiryFactory(sales_engineer=sales_engineer, meeting=meeting, product=None)


def test_another_engineer_cannot_read(client):
    enquiry = EnquiryFactory()

    assert client.get(f"/meetings/{enquiry.meeting_id}").status_code == 403
    assert client.get(f"/enquiries/{enquiry.id}").status_code == 403


def test_another_engineer_cannot_write(client):
    responses = send_writes(client, EnquiryFactory())

    assert {response.status_code for response in responses} == {403}


def test_coordinator_reads_enquiries_of_all_engineers():
    EnquiryFactory(sales_engineer__name="Anita Desai")
    EnquiryFactory(sales_engineer__name="Vikram Rao")

    rows = authenticate_client(CoordinatorFactory()).get("/enquiries").json()["results"]

    assert [row["meeting"]["salesEngineerName"] for row in rows] == ["Vikram Rao", "Anita Desai"]


def test_coordinator_cannot_write():
    responses = send_writes(authenticate_client(CoordinatorFactory()), EnquiryFactory())

    assert {response.status_code for response in responses} == {403}
