import pytest

from tests.api import authenticate_client, get_errors, get_result_ids
from tests.factories import (
    CustomerUserFactory,
    EngineerFactory,
    JobFactory,
)


def test_engineer_job_count_covers_dealer_day_without_cancelled_jobs(client):
    engineer = EngineerFactory()
    JobFactory(engineer=engineer, scheduled_at="2027-01-11T02:00+05:30")
    JobFactory(engineer=engineer, scheduled_at="2027-01-11T09:00+05:30", status="submitted")
    JobFactory(engineer=engineer, scheduled_at="2027-01-11T12:00+05:30", status="cancelled")
    JobFactory(engineer=engineer, scheduled_at="2027-01-12T00:00+05:30")

    [row] = client.get("/engineers?day=2027-01-11").json()["results"]

    assert row["jobCount"] == 2


def test_engineer_job_count_defaults_to_open_jobs(client):
    JobFactory(engineer=JobFactory().engineer, status="submitted")

    assert client.get("/engineers").json()["results"][0]["jobCount"] == 1


def test_engineer_list_omits_inactive_engineers(client):
    engineer = EngineerFactory()
    EngineerFactory(is_active=False)

    assert get_result_ids(client.get("/engineers")) == [str(engineer.id)]


def test_engineer_list_rejects_invalid_day(client):
    assert get_errors(client.get("/engineers?day=2027-02-31")) == [("day", "invalid")]


@pytest.mark.parametrize("user_factory", [CustomerUserFactory, EngineerFactory])
def test_only_coordinator_lists_engineers(user_factory):
    assert authenticate_client(user_factory()).get("/engineers").status_code == 403
