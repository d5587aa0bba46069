from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from plenum.sales.models import Enquiry, EnquiryStatusChange, Meeting
from tests.api import authenticate_client, get_errors, get_result_ids, send_concurrently
from tests.factories import CustomerFactory, ProductFactory
from tests.sales.factories import (
    EnquiryFactory,
    MeetingFactory,
    StatusChangeFactory,
    build_enquiry_body,
    build_meeting_body,
)

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def test_create_without_location_or_enquiry(client):
    response = client.post("/meetings", build_meeting_body())

    meeting = response.json()
    assert response.status_code == 201
    assert (meeting["lat"], meeting["lng"], meeting["outcome"]) == (None, None, None)


def test_create_normalizes_mobile_number(client):
    response = client.post("/meetings", build_meeting_body(contactMobile="0091 (98000) - 00042"))

    assert response.json()["contactMobile"] == "+919800000042"


def test_create_links_customer(client):
    customer_id = str(CustomerFactory().id)

    response = client.post("/meetings", build_meeting_body(customerId=customer_id))

    assert response.json()["customerId"] == customer_id


@pytest.mark.parametrize("is_active", [True, False])
def test_create_stores_enquiry(client, is_active):
    enquiry = build_enquiry_body(
        productId=str(ProductFactory(active=is_active).id),
        budget=1250000,
        expectedClose="2027-02-28",
    )

    response = client.post("/meetings", build_meeting_body(enquiry=enquiry))

    stored_enquiry = response.json()["enquiries"][0]
    assert {name: stored_enquiry[name] for name in enquiry} == enquiry


def test_replay_returns_stored_meeting(client):
    body = build_meeting_body(enquiry=build_enquiry_body(), lat=18.6, lng=73.8)
    first_response = client.post("/meetings", body)

    response = client.post("/meetings", body)

    assert (response.status_code, response.json()) == (200, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_meeting(sales_engineer):
    body = build_meeting_body(enquiry=build_enquiry_body())
    first_client, second_client = (
        authenticate_client(sales_engineer),
        authenticate_client(sales_engineer),
    )

    responses = send_concurrently(
        lambda: first_client.post("/meetings", body), lambda: second_client.post("/meetings", body)
    )

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert (Meeting.objects.count(), Enquiry.objects.count()) == (1, 1)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"companyName": "  "}, "companyName"),
        ({"contactMobile": "98000"}, "contactMobile"),
        ({"at": "0001-01-01T00:00:00Z"}, "at"),
        ({"customerId": UNKNOWN_ID}, "customerId"),
        ({"lat": 18.6}, "lat"),
        ({"enquiry": build_enquiry_body(quantity=0)}, "enquiry.quantity"),
        ({"enquiry": build_enquiry_body(budget=-1)}, "enquiry.budget"),
        ({"enquiry": build_enquiry_body(budget="NaN")}, "enquiry.budget"),
        ({"enquiry": build_enquiry_body(budget=1e10)}, "enquiry.budget"),
        ({"enquiry": build_enquiry_body(productId=UNKNOWN_ID)}, "productId"),
    ],
)
def test_invalid_input_names_field_and_stores_nothing(client, overrides, expected_field):
    response = client.post("/meetings", build_meeting_body(**overrides))

    assert (response.status_code, get_errors(response)[0][0]) == (400, expected_field)
    assert not Meeting.objects.exists()


def test_create_rejects_enquiry_id_of_another_meeting(client, sales_engineer):
    enquiry = build_enquiry_body(id=str(EnquiryFactory(sales_engineer=sales_engineer).id))

    response = client.post("/meetings", build_meeting_body(enquiry=enquiry))

    assert get_errors(response) == [("id", "id_in_use")]


def test_list_is_newest_first(client, sales_engineer):
    newer = MeetingFactory(sales_engineer=sales_engineer)
    older = MeetingFactory(sales_engineer=sales_engineer, at=newer.at - timedelta(days=1))

    assert get_result_ids(client.get("/meetings")) == [str(newer.id), str(older.id)]


def test_search_matches_company(client, sales_engineer):
    meeting = MeetingFactory(sales_engineer=sales_engineer, company_name="Bhima Castings")
    MeetingFactory(sales_engineer=sales_engineer)

    assert get_result_ids(client.get("/meetings?search=bhima")) == [str(meeting.id)]


def test_outcome_is_status_of_newest_enquiry(client, sales_engineer):
    meeting = EnquiryFactory(sales_engineer=sales_engineer, status="lost").meeting
    EnquiryFactory(sales_engineer=sales_engineer, meeting=meeting, status="quoted")

    assert client.get(f"/meetings/{meeting.id}").json()["outcome"] == "quoted"


def test_delete_removes_enquiries_and_history(client, sales_engineer):
    enquiry = StatusChangeFactory(
        enquiry__sales_engineer=sales_engineer, enquiry__status="lost"
    ).enquiry
    EnquiryFactory(sales_engineer=sales_engineer, meeting=enquiry.meeting, reopened_from=enquiry)

    client.delete(f"/meetings/{enquiry.meeting_id}")

    assert [model.objects.count() for model in (Meeting, Enquiry, EnquiryStatusChange)] == [0, 0, 0]


@pytest.mark.parametrize(
    ("age", "expected_status", "expected_count"),
    [(timedelta(days=7, minutes=-1), 204, 0), (timedelta(days=7), 409, 1)],
)
def test_delete_is_limited_to_seven_days(
    client, sales_engineer, age, expected_status, expected_count
):
    meeting = MeetingFactory(sales_engineer=sales_engineer, created_at=timezone.now() - age)

    response = client.delete(f"/meetings/{meeting.id}")

    assert (response.status_code, Meeting.objects.count()) == (expected_status, expected_count)


def test_delete_of_missing_meeting_succeeds(client):
    assert client.delete(f"/meetings/{uuid4()}").status_code == 204


def test_create_that_arrives_after_its_deletion_is_rejected(client):
    body = build_meeting_body()
    client.delete(f"/meetings/{body['id']}")

    response = client.post("/meetings", body)

    assert (response.status_code, Meeting.objects.count()) == (409, 0)


def test_replay_does_not_restore_deleted_meeting(client):
    body = build_meeting_body()
    client.post("/meetings", body)
    client.delete(f"/meetings/{body['id']}")

    response = client.post("/meetings", body)

    assert (response.status_code, Meeting.objects.count()) == (409, 0)


def test_repeated_delete_succeeds(client, sales_engineer):
    meeting = MeetingFactory(sales_engineer=sales_engineer)
    client.delete(f"/meetings/{meeting.id}")

    assert client.delete(f"/meetings/{meeting.id}").status_code == 204
