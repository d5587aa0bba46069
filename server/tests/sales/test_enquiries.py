from datetime import datetime

import pytest
import time_machine

from tests.api import (
    authenticate_client,
    count_statements,
    get_errors,
    get_result_ids,
    send_concurrently,
)
from tests.sales.factories import EnquiryFactory, MeetingFactory, build_enquiry_body


def change_status(client, enquiry, status, note="Sent the offer."):
    return client.post(f"/enquiries/{enquiry.id}/status", {"status": status, "note": note})


@time_machine.travel("2027-01-11T09:12:00+05:30", tick=False)
def test_status_change_records_user_time_and_note(sales_engineer):
    enquiry = EnquiryFactory(sales_engineer=sales_engineer)

    response = change_status(authenticate_client(sales_engineer), enquiry, "quoted")

    [change] = response.json()["statusChanges"]
    assert change == {
        "id": change["id"],
        "enquiryId": str(enquiry.id),
        "fromStatus": "new",
        "toStatus": "quoted",
        "note": "Sent the offer.",
        "by": str(sales_engineer.id),
        "byName": "Vikram Rao",
        "at": "2027-01-11T09:12:00+05:30",
    }


@pytest.mark.parametrize("status", ["new", "quoted", "won", "lost"])
def test_open_enquiry_moves_to_any_other_status(client, sales_engineer, status):
    enquiry = EnquiryFactory(sales_engineer=sales_engineer, status="negotiating")

    assert change_status(client, enquiry, status).json()["status"] == status


def test_closed_at_is_time_of_final_change(client, sales_engineer):
    enquiry = change_status(client, EnquiryFactory(sales_engineer=sales_engineer), "won").json()

    assert enquiry["closedAt"] == enquiry["statusChanges"][0]["at"]


@pytest.mark.parametrize("status", ["won", "lost"])
def test_final_status_rejects_change(client, sales_engineer, status):
    response = change_status(
        client, EnquiryFactory(sales_engineer=sales_engineer, status=status), "new"
    )

    assert (response.status_code, get_errors(response)) == (409, [(None, "enquiry_closed")])


def test_unchanged_status_is_rejected(client, sales_engineer):
    response = change_status(client, EnquiryFactory(sales_engineer=sales_engineer), "new")

    assert get_errors(response) == [("status", "status_unchanged")]


@pytest.mark.parametrize("status", ["quoted", "won"])
def test_replayed_change_is_recorded_once(client, sales_engineer, status):
    enquiry = EnquiryFactory(sales_engineer=sales_engineer)
    change_status(client, enquiry, status)

    response = change_status(client, enquiry, status)

    assert len(response.json()["statusChanges"]) == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_final_changes_succeeds(sales_engineer):
    enquiry = EnquiryFactory(sales_engineer=sales_engineer)
    first_client, second_client = (
        authenticate_client(sales_engineer),
        authenticate_client(sales_engineer),
    )

    responses = send_concurrently(
        lambda: change_status(first_client, enquiry, "won"),
        lambda: change_status(second_client, enquiry, "lost"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert enquiry.status_changes.count() == 1


def test_reopen_creates_new_enquiry_on_same_meeting(client, sales_engineer):
    enquiry = EnquiryFactory(
        sales_engineer=sales_engineer, status="lost", quantity=3, budget=900000
    )

    client.post(f"/enquiries/{enquiry.id}/reopen")

    assert list(enquiry.meeting.enquiries.values_list("status", "quantity", "budget")) == [
        ("new", 3, 900000),
        ("lost", 3, 900000),
    ]


def test_repeated_reopen_returns_same_enquiry(client, sales_engineer):
    enquiry = EnquiryFactory(sales_engineer=sales_engineer, status="won")
    client.post(f"/enquiries/{enquiry.id}/reopen")

    response = client.post(f"/enquiries/{enquiry.id}/reopen")

    assert response.status_code == 200
    assert response.json()["id"] == client.get(f"/enquiries/{enquiry.id}").json()["reopenedAsId"]


def test_reopen_rejects_open_enquiry(client, sales_engineer):
    response = client.post(f"/enquiries/{EnquiryFactory(sales_engineer=sales_engineer).id}/reopen")

    assert get_errors(response) == [(None, "enquiry_open")]


def test_enquiry_is_added_to_stored_meeting_once(client, sales_engineer):
    meeting = MeetingFactory(sales_engineer=sales_engineer)
    body = build_enquiry_body(status="won")

    responses = [client.post(f"/meetings/{meeting.id}/enquiries", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert meeting.enquiries.count() == 1


def test_status_counts_sum_own_budgets(client, sales_engineer):
    for status, budget in [("new", 100000), ("new", 250000), ("won", None)]:
        EnquiryFactory(sales_engineer=sales_engineer, status=status, budget=budget)
    EnquiryFactory(budget=999)

    assert client.get("/enquiries/status-counts").json() == [
        {"status": "new", "count": 2, "value": 350000},
        {"status": "won", "count": 1, "value": 0},
    ]


@pytest.mark.parametrize("now", ["2027-04-10T00:01:00+05:30", "2027-04-10T23:59:00+05:30"])
def test_recently_closed_covers_ninety_calendar_days(sales_engineer, now):
    _, included = (
        EnquiryFactory(
            sales_engineer=sales_engineer, status="won", closed_at=datetime.fromisoformat(at)
        )
        for at in ["2027-01-10T23:59:59+05:30", "2027-01-11T00:00:00+05:30"]
    )

    with time_machine.travel(now):
        response = authenticate_client(sales_engineer).get(
            "/enquiries?status=won&isRecentlyClosed=true"
        )

    assert get_result_ids(response) == [str(included.id)]


@pytest.mark.parametrize("path", ["/meetings", "/enquiries"])
def test_list_takes_at_most_six_statements(client, sales_engineer, path):
    EnquiryFactory.create_batch(8, sales_engineer=sales_engineer)

    assert count_statements(lambda: client.get(path)) <= 6
