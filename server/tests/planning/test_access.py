import pytest

from plenum.planning.models import Dismissal, LatestFindings
from tests.api import (
    assert_policy_violation,
    assert_statement_denied,
    assume_user_identity,
    execute_sql,
)
from tests.factories import (
    CoordinatorFactory,
    CustomerUserFactory,
    EngineerFactory,
    EquipmentFactory,
    ReportFactory,
    SalesEngineerFactory,
    UserFactory,
)
from tests.planning.helpers import submit_visit

NON_SERVICE_FACTORIES = [UserFactory, CustomerUserFactory, SalesEngineerFactory]
NON_COORDINATOR_FACTORIES = [*NON_SERVICE_FACTORIES, EngineerFactory]


@pytest.mark.parametrize("user_factory", NON_SERVICE_FACTORIES)
def test_database_denies_findings_to_other_roles(user_factory):
    assert_statement_denied(user_factory(), "SELECT * FROM planning_latestfindings")


@pytest.mark.parametrize("user_factory", NON_COORDINATOR_FACTORIES)
def test_database_denies_dismissals_to_other_roles(user_factory):
    assert_statement_denied(user_factory(), "SELECT * FROM planning_dismissal")


def test_engineer_reads_only_findings_of_equipment_they_serviced():
    report = submit_visit(EquipmentFactory())
    submit_visit(EquipmentFactory())

    with assume_user_identity(report.engineer):
        rows = execute_sql("SELECT equipment_id FROM planning_latestfindings")

    assert rows == [(report.equipment_id,)]


def test_engineer_cannot_update_findings_of_other_equipment():
    submit_visit(EquipmentFactory(), result="failed")

    with assume_user_identity(EngineerFactory()):
        assert execute_sql("UPDATE planning_latestfindings SET failed_items = '[]'") == 0


def test_engineer_cannot_insert_findings_of_other_equipment():
    report, engineer = ReportFactory(), EngineerFactory()

    with assert_policy_violation(engineer):
        LatestFindings.objects.create(equipment=report.equipment, report=report)


def test_engineer_cannot_dismiss_findings():
    report = submit_visit(EquipmentFactory(), result="failed")

    assert_statement_denied(
        report.engineer, "UPDATE planning_latestfindings SET dismissed_report_id = report_id"
    )


@pytest.mark.parametrize(
    "statement", ["UPDATE planning_dismissal SET note = ''", "DELETE FROM planning_dismissal"]
)
def test_dismissals_are_append_only(coordinator, statement):
    assert_statement_denied(coordinator, statement)


def test_coordinator_cannot_dismiss_as_another_author(coordinator):
    equipment, author = EquipmentFactory(), CoordinatorFactory()

    with assert_policy_violation(coordinator):
        Dismissal.objects.create(equipment=equipment, author=author, note="Repaired.")
