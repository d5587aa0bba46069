import pytest
import time_machine
from django.utils import timezone

from tests.api import authenticate_client, count_statements, get_result_ids
from tests.factories import (
    CustomerUserFactory,
    DraftFactory,
    JobFactory,
    ReportFactory,
)


@pytest.fixture
def jobs():
    return {
        "unassigned": JobFactory(engineer=None),
        "assigned": JobFactory(),
        "in_progress": JobFactory(status="in_progress"),
        "submitted": JobFactory(status="submitted", closed_at=timezone.now()),
        "cancelled": JobFactory(status="cancelled", closed_at="2020-01-01T10:00Z"),
    }


@pytest.mark.parametrize(
    "group", ["unassigned", "assigned", "in_progress", "submitted", "cancelled"]
)
def test_group_filter(client, jobs, group):
    assert get_result_ids(client.get("/jobs", {"group": group})) == [str(jobs[group].id)]


def test_open_jobs_are_listed_earliest_first(client):
    later_job = JobFactory(scheduled_at="2027-01-12T10:00Z")
    earlier_job = JobFactory(scheduled_at="2027-01-11T10:00Z")

    response = client.get("/jobs?group=open")

    assert get_result_ids(response) == [str(earlier_job.id), str(later_job.id)]


def test_counts_cover_open_and_recently_closed_jobs(client, jobs):
    rows = client.get("/jobs/group-counts").json()

    assert {row["jobGroup"]: row["count"] for row in rows} == {
        "open": 3,
        "unassigned": 1,
        "assigned": 1,
        "in_progress": 1,
        "submitted": 1,
        "cancelled": 0,
    }


@time_machine.travel("2021-01-31T02:00+05:30")
def test_recent_filter_uses_dealer_calendar_days(client):
    job = JobFactory(status="submitted", closed_at="2021-01-02T00:00+05:30")
    JobFactory(status="submitted", closed_at="2021-01-01T23:59+05:30")

    assert get_result_ids(client.get("/jobs?isRecent=true")) == [str(job.id)]


@pytest.mark.parametrize("search", ["777", "#777", " Job 777", "10482", "kaveri s22"])
def test_search_matches_number_and_equipment(client, search):
    job = JobFactory(
        number=777,
        equipment__serial_no="VS22-10482",
        equipment__customer__company_name="Kaveri Textiles",
    )
    JobFactory(
        number=778,
        equipment__serial_no="VP5",
        equipment__product__model="Piston",
        equipment__customer__company_name="Mula Pharma",
    )

    assert get_result_ids(client.get("/jobs", {"search": search})) == [str(job.id)]


def test_search_by_number_omits_other_jobs_of_the_equipment(client):
    job = JobFactory()
    JobFactory(equipment=job.equipment)

    assert get_result_ids(client.get("/jobs", {"search": f"#{job.number}"})) == [str(job.id)]


@pytest.mark.parametrize("path", ["/jobs", "/jobs/group-counts", "/equipment", "/engineers"])
@pytest.mark.parametrize("search", ["vayu s22 kaveri", "1001", ",", "100% 'a_"])
def test_search_takes_at_most_six_statements(client, path, search):
    JobFactory()

    assert count_statements(lambda: client.get(path, {"search": search})) <= 6


def test_detail_links_submitted_report(client):
    report = ReportFactory()

    assert client.get(f"/jobs/{report.job_id}").json()["reportId"] == str(report.id)


def test_detail_omits_draft(client):
    assert client.get(f"/jobs/{DraftFactory().job_id}").json()["reportId"] is None


def test_detail_hides_engineer_mobile_from_customer():
    job = JobFactory(engineer__mobile="+919800000010")
    client = authenticate_client(CustomerUserFactory(customer=job.customer))

    assert client.get(f"/jobs/{job.id}").json()["engineerMobile"] is None
