import pytest

from plenum.equipment.models import Equipment
from plenum.planning.findings import update_latest_findings
from tests.api import count_statements
from tests.factories import EquipmentFactory, JobFactory, ReportFactory
from tests.planning.helpers import list_findings, submit_visit


def submit_pressures(equipment, pressures):
    for index, pressure in enumerate(pressures):
        submit_visit(equipment, pressure=pressure, days_ago=len(pressures) - index)


@pytest.mark.parametrize(
    ("status", "is_listed"),
    [("down", True), ("running", False), ("under_service", False), ("decommissioned", False)],
)
def test_only_down_status_is_a_finding(client, status, is_listed):
    EquipmentFactory(status=status)

    assert bool(list_findings(client)) is is_listed


def test_report_that_sets_down_status_lists_equipment(client):
    submit_visit(EquipmentFactory(), equipmentStatus="down")

    assert list_findings(client)[0]["downSince"] is not None


def test_equipment_leaves_the_list_when_it_runs_again(client):
    equipment = EquipmentFactory(status="down")

    client.patch(f"/equipment/{equipment.id}", {"status": "running"})

    assert list_findings(client) == []


def test_failed_item_is_listed_with_its_comment_and_report(client):
    report = submit_visit(EquipmentFactory(), result="failed")

    [findings] = list_findings(client)

    assert findings["reportId"] == str(report.id)
    assert findings["failedItems"] == [
        {"key": "air_filter", "label": "Air filter", "result": "failed", "comment": "Torn."}
    ]


@pytest.mark.parametrize("result", ["ok", "attention", "na"])
def test_other_checklist_results_are_not_findings(client, result):
    submit_visit(EquipmentFactory(), result=result)

    assert list_findings(client) == []


@pytest.mark.parametrize(
    ("pressure", "is_listed"), [(5.99, True), (6, False), (10, False), (10.01, True)]
)
def test_reading_outside_inclusive_range_is_a_finding(client, pressure, is_listed):
    submit_visit(EquipmentFactory(), pressure=pressure)

    assert bool(list_findings(client)) is is_listed


@pytest.mark.parametrize(
    ("pressures", "expected_drifts"),
    [
        ([7.5, 8, 8.5, 9.1], ["rising"]),
        ([7.5, 8, 8.5, 9], []),
        ([8.5, 8, 7.5, 6.9], ["falling"]),
        ([8, 9, 9.9], []),
        ([7.5, 8, 8.5, 9.1, 9.1], []),
    ],
)
def test_drift_is_a_finding(client, pressures, expected_drifts):
    submit_pressures(EquipmentFactory(), pressures)

    readings = [reading for row in list_findings(client) for reading in row["flaggedReadings"]]

    assert [reading["drift"] for reading in readings] == expected_drifts


def test_later_report_without_findings_removes_equipment(client):
    equipment = EquipmentFactory()
    submit_visit(equipment, result="failed", days_ago=1)

    submit_visit(equipment)

    assert list_findings(client) == []


@pytest.mark.parametrize(
    ("newer_result", "older_result", "is_listed"), [("failed", "ok", True), ("ok", "failed", False)]
)
def test_out_of_order_report_overwrites_nothing(client, newer_result, older_result, is_listed):
    equipment = EquipmentFactory()
    submit_visit(equipment, result=newer_result, days_ago=1)

    submit_visit(equipment, result=older_result, days_ago=2)

    assert bool(list_findings(client)) is is_listed


def test_out_of_order_report_completes_a_drift_of_the_latest_report(client):
    equipment = EquipmentFactory()
    submit_pressures(equipment, [8, 9, 9.9])

    submit_visit(equipment, pressure=7, days_ago=5)

    [reading] = list_findings(client)[0]["flaggedReadings"]
    assert (reading["value"], reading["drift"]) == (9.9, "rising")


@pytest.mark.parametrize(
    ("job_status", "is_listed"), [("assigned", False), ("in_progress", False), ("cancelled", True)]
)
def test_open_job_of_any_type_hides_equipment(client, job_status, is_listed):
    JobFactory(equipment__status="down", type="audit", status=job_status)

    assert bool(list_findings(client)) is is_listed


def test_findings_of_decommissioned_equipment_are_hidden(client):
    submit_visit(EquipmentFactory(), result="failed")

    Equipment.objects.update(status="decommissioned")

    assert list_findings(client) == []


def test_list_is_ordered_by_severity_then_age(client):
    submit_pressures(EquipmentFactory(serial_no="DRIFT"), [7, 8, 9, 9.9])
    submit_visit(EquipmentFactory(serial_no="RANGE"), pressure=11)
    submit_visit(EquipmentFactory(serial_no="FAILED-NEW"), result="failed")
    submit_visit(EquipmentFactory(serial_no="FAILED-OLD"), result="failed", days_ago=3)
    EquipmentFactory(serial_no="DOWN", status="down")

    serial_numbers = [row["equipment"]["serialNo"] for row in list_findings(client)]

    assert serial_numbers == ["DOWN", "FAILED-OLD", "FAILED-NEW", "RANGE", "DRIFT"]


def test_search_matches_customer_name(client):
    equipment = EquipmentFactory(status="down", customer__company_name="Kaveri Textiles")
    EquipmentFactory(status="down")

    assert [row["id"] for row in list_findings(client, search="kaveri")] == [str(equipment.id)]


def test_search_uses_at_most_6_statements(client):
    EquipmentFactory.create_batch(5, status="down")

    assert count_statements(lambda: client.get("/planning/findings?search=SN")) <= 6


def test_update_uses_2_statements(django_assert_num_queries):
    report = ReportFactory()

    with django_assert_num_queries(2):
        update_latest_findings(equipment_id=report.equipment_id)
