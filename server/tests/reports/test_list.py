import pytest

from tests.api import authenticate_client, get_result_ids
from tests.factories import CoordinatorFactory, CustomerUserFactory, JobFactory, ReportFactory


@pytest.mark.parametrize(
    "get_reader",
    [
        lambda report: report.job.created_by,
        lambda report: CustomerUserFactory(customer=report.customer),
        lambda report: report.engineer,
        lambda report: JobFactory(equipment=report.equipment).engineer,
    ],
    ids=["coordinator", "customer", "author", "next_engineer"],
)
def test_row_names_equipment_and_customer(get_reader):
    report = ReportFactory(
        job__equipment__serial_no="VS22-10482",
        job__equipment__customer__company_name="Kaveri Textiles",
        job__equipment__product__active=False,
    )

    [row] = authenticate_client(get_reader(report)).get("/reports").json()["results"]

    assert row["equipment"]["serialNo"] == "VS22-10482"
    assert row["equipment"]["customerName"] == "Kaveri Textiles"


@pytest.mark.parametrize("text", ["vs22-104", " kaveri "])
def test_search_matches_equipment(text):
    ReportFactory()
    report = ReportFactory(
        job__equipment__serial_no="VS22-10482",
        job__equipment__customer__company_name="Kaveri Textiles",
    )

    response = authenticate_client(CoordinatorFactory()).get("/reports", {"search": text})

    assert get_result_ids(response) == [str(report.id)]


@pytest.mark.parametrize("week_start", ["last week", "2027-02-30", "0001-01-01", "9999-12-31"])
def test_invalid_week_start_is_refused(week_start):
    response = authenticate_client(CoordinatorFactory()).get("/reports", {"weekStart": week_start})

    assert response.status_code == 400
