from uuid import uuid4

import pytest

from tests.api import (
    assert_policy_violation,
    assert_statement_denied,
    assume_user_identity,
    authenticate_client,
    execute_sql,
    get_result_ids,
)
from tests.factories import (
    CoordinatorFactory,
    CustomerFactory,
    CustomerUserFactory,
    DraftFactory,
    EquipmentFactory,
    JobFactory,
    ReportFactory,
    SalesEngineerFactory,
    UserFactory,
)


def get_report(user, report):
    return authenticate_client(user).get(f"/reports/{report.id}")


def test_customer_reads_own_report():
    report = ReportFactory(work_done="Oil changed.")

    response = get_report(CustomerUserFactory(customer=report.customer), report)

    assert response.json()["workDone"] == "Oil changed."


def test_customer_gets_403_for_report_of_other_customer():
    assert get_report(CustomerUserFactory(), ReportFactory()).status_code == 403


def test_sql_as_customer_returns_only_own_reports():
    own_report = ReportFactory()
    ReportFactory()

    with assume_user_identity(CustomerUserFactory(customer=own_report.customer)):
        rows = execute_sql("SELECT id FROM reports_servicereport")

    assert rows == [(own_report.id,)]


def test_unconfirmed_customer_gets_403():
    report = ReportFactory()
    user = CustomerUserFactory(customer=report.customer, is_link_confirmed=False)

    assert get_report(user, report).status_code == 403


def test_missing_report_gives_404():
    response = authenticate_client(CustomerUserFactory()).get(f"/reports/{uuid4()}")

    assert response.status_code == 404


@pytest.mark.parametrize("user_factory", [UserFactory, SalesEngineerFactory])
def test_sql_is_denied_to_roles_without_reports(user_factory):
    assert_statement_denied(user_factory(), "SELECT id FROM reports_servicereport")


def test_coordinator_cannot_read_draft():
    assert get_report(CoordinatorFactory(), DraftFactory()).status_code == 403


def test_customer_cannot_read_draft():
    draft = DraftFactory()

    assert get_report(CustomerUserFactory(customer=draft.customer), draft).status_code == 403


@pytest.mark.parametrize(
    ("job_status", "expected_status"), [("assigned", 200), ("submitted", 200), ("cancelled", 403)]
)
def test_engineer_reads_history_through_own_job(job_status, expected_status):
    report = ReportFactory()
    job = JobFactory(equipment=report.equipment, status=job_status)

    assert get_report(job.engineer, report).status_code == expected_status


def test_engineer_cannot_move_draft_to_other_customer():
    draft = DraftFactory()
    other_customer = CustomerFactory()

    with assert_policy_violation(draft.engineer):
        execute_sql("UPDATE reports_servicereport SET customer_id = %s", [other_customer.id])


def test_history_lists_submitted_reports_newest_first():
    equipment = EquipmentFactory()
    newer_report = ReportFactory(job__equipment=equipment, submitted_at="2026-10-01T00:00Z")
    older_report = ReportFactory(job__equipment=equipment, submitted_at="2026-07-01T00:00Z")
    draft = DraftFactory(job__equipment=equipment)
    ReportFactory(job__engineer=draft.engineer)

    response = authenticate_client(draft.engineer).get(f"/reports?equipmentId={equipment.id}")

    assert get_result_ids(response) == [str(newer_report.id), str(older_report.id)]
