from tests.api import authenticate_client, count_statements
from tests.factories import CoordinatorFactory, DraftFactory, EquipmentFactory, ReportFactory
from tests.trends.helpers import build_history, build_reading, create_reports


def get_trends(equipment, user=None):
    client = authenticate_client(user or CoordinatorFactory())
    return client.get(f"/equipment/{equipment.id}/trends").json()


def get_values(trend):
    return [reading["value"] for reading in trend["readings"]]


def test_trend_has_the_range_and_each_readings_report():
    report = ReportFactory(
        parameters=[build_reading(97, out_of_range=True)], submitted_at="2026-10-15T12:00+05:30"
    )

    assert get_trends(report.equipment) == [
        {
            "key": "outlet_temperature",
            "label": "Outlet temperature",
            "unit": "°C",
            "min": 70,
            "max": 95,
            "readings": [
                {
                    "reportId": str(report.id),
                    "submittedAt": "2026-10-15T12:00:00+05:30",
                    "value": 97,
                    "outOfRange": True,
                }
            ],
            "drift": None,
            "hasUnitChanged": False,
        }
    ]


def test_drifting_parameter_is_labelled():
    equipment = EquipmentFactory()
    create_reports(equipment, build_history([78, 81, 86, 91]))

    assert get_trends(equipment)[0]["drift"] == "rising"


def test_readings_are_in_submission_order_not_arrival_order():
    report = ReportFactory(parameters=[build_reading(86)], submitted_at="2026-10-02T00:00Z")
    ReportFactory(
        job__equipment=report.equipment,
        parameters=[build_reading(81)],
        submitted_at="2026-10-01T00:00Z",
    )

    assert get_values(get_trends(report.equipment)[0]) == [81, 86]


def test_blank_reading_adds_no_point():
    equipment = EquipmentFactory()
    create_reports(equipment, build_history([0, None, 86, None]))

    assert get_values(get_trends(equipment)[0]) == [0, 86]


def test_readings_before_a_change_of_unit_are_omitted():
    equipment = EquipmentFactory()
    create_reports(equipment, build_history([176], unit="°F") + build_history([81, 86]))

    [trend] = get_trends(equipment)

    assert (trend["unit"], get_values(trend), trend["hasUnitChanged"]) == ("°C", [81, 86], True)


def test_draft_adds_no_trend():
    draft = DraftFactory(parameters=[build_reading(80)])

    assert get_trends(draft.equipment, draft.engineer) == []


def test_trends_take_at_most_six_statements():
    equipment = EquipmentFactory()
    create_reports(equipment, build_history(range(75, 83)))
    client = authenticate_client(CoordinatorFactory())

    assert count_statements(lambda: client.get(f"/equipment/{equipment.id}/trends")) <= 6
