from uuid import uuid4

import pytest

from tests.api import ApiClient, authenticate_client, get_errors
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    DraftFactory,
    EngineerFactory,
    JobFactory,
    ReportFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.report_pdf.helpers import build_photos, count_images, create_signed_report

READERS = {
    "author": lambda report: report.engineer,
    "coordinator": lambda report: CoordinatorFactory(),
    "customer": lambda report: CustomerUserFactory(customer=report.customer),
    "next_engineer": lambda report: JobFactory(equipment=report.equipment).engineer,
}


def download_pdf(user, report_id):
    return authenticate_client(user).get(f"/reports/{report_id}/pdf")


@pytest.mark.parametrize("reader", READERS)
def test_reader_of_report_gets_complete_pdf(reader):
    report = create_signed_report(files=build_photos(["Gauge"]))

    response = download_pdf(READERS[reader](report), report.id)

    assert response["Content-Type"] == "application/pdf"
    assert f"Service-report-{report.number}.pdf" in response["Content-Disposition"]
    assert count_images(response.content) == 2


@pytest.mark.parametrize(
    "user_factory", [CustomerUserFactory, EngineerFactory, SalesEngineerFactory, UserFactory]
)
def test_unrelated_user_gets_403(user_factory):
    assert download_pdf(user_factory(), ReportFactory().id).status_code == 403


def test_unconfirmed_customer_gets_403():
    report = ReportFactory()
    user = CustomerUserFactory(customer=report.customer, is_link_confirmed=False)

    assert download_pdf(user, report.id).status_code == 403


def test_anonymous_request_gets_401():
    assert ApiClient().get(f"/reports/{ReportFactory().id}/pdf").status_code == 401


def test_missing_report_gets_404():
    assert download_pdf(CoordinatorFactory(), uuid4()).status_code == 404


def test_draft_has_no_pdf():
    draft = DraftFactory()

    response = download_pdf(draft.engineer, draft.id)

    assert response.status_code == 404
    assert get_errors(response) == [(None, "report_not_submitted")]
