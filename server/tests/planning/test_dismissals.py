import pytest

from plenum.planning.models import Dismissal
from tests.api import authenticate_client, get_errors, send_concurrently
from tests.factories import EquipmentFactory
from tests.planning.helpers import build_dismissal, list_findings, submit_visit


def dismiss_first_row(client, **overrides):
    body = build_dismissal(list_findings(client)[0], **overrides)
    return client.post("/planning/dismissals", body)


def set_statuses(client, equipment, statuses):
    for status in statuses:
        assert client.patch(f"/equipment/{equipment.id}", {"status": status}).status_code == 200


@pytest.fixture
def failed_equipment():
    return submit_visit(EquipmentFactory(), result="failed", days_ago=2).equipment


@pytest.mark.usefixtures("failed_equipment")
def test_dismissal_removes_equipment_from_the_list(client):
    assert dismiss_first_row(client).status_code == 201
    assert list_findings(client) == []


def test_dismissal_keeps_its_note_author_and_findings(client, failed_equipment):
    dismiss_first_row(client, note=" ग्राहक ठीक करेगा ")
    submit_visit(failed_equipment)

    [dismissal] = client.get("/planning/dismissals").json()["results"]

    assert (dismissal["note"], dismissal["authorName"]) == ("ग्राहक ठीक करेगा", "Priya Nair")
    assert dismissal["failedItems"][0]["label"] == "Air filter"


@pytest.mark.usefixtures("failed_equipment")
@pytest.mark.parametrize(
    ("note", "expected_status"), [("  ", 400), ("x", 201), ("x" * 500, 201), ("x" * 501, 400)]
)
def test_note_has_1_to_500_characters(client, note, expected_status):
    assert dismiss_first_row(client, note=note).status_code == expected_status


@pytest.mark.parametrize(
    ("result", "days_ago", "is_listed"),
    [("failed", 1, True), ("ok", 1, False), ("failed", 3, False)],
)
def test_equipment_returns_when_a_later_report_has_findings(
    client, failed_equipment, result, days_ago, is_listed
):
    dismiss_first_row(client)

    submit_visit(failed_equipment, result=result, days_ago=days_ago)

    assert bool(list_findings(client)) is is_listed


@pytest.mark.parametrize(
    ("statuses", "is_listed"),
    [(["down"], False), (["running", "down"], True), (["under_service", "down"], True)],
)
def test_equipment_returns_when_it_goes_down_again(client, statuses, is_listed):
    equipment = EquipmentFactory(status="down")
    dismiss_first_row(client)

    set_statuses(client, equipment, statuses)

    assert bool(list_findings(client)) is is_listed


def test_report_without_findings_keeps_down_equipment_dismissed(client):
    equipment = EquipmentFactory(status="down")
    dismiss_first_row(client)

    submit_visit(equipment)

    assert list_findings(client) == []


def test_report_stays_dismissed_after_an_outage_ends(client, failed_equipment):
    dismiss_first_row(client)

    set_statuses(client, failed_equipment, ["down", "running"])

    assert list_findings(client) == []


def test_dismissal_is_refused_after_a_new_report(client, failed_equipment):
    body = build_dismissal(list_findings(client)[0])
    submit_visit(failed_equipment, pressure=12)

    response = client.post("/planning/dismissals", body)

    assert (response.status_code, get_errors(response)) == (409, [(None, "findings_changed")])


def test_dismissal_is_refused_after_equipment_goes_down(client, failed_equipment):
    body = build_dismissal(list_findings(client)[0])
    set_statuses(client, failed_equipment, ["down"])

    assert get_errors(client.post("/planning/dismissals", body)) == [(None, "findings_changed")]


@pytest.mark.usefixtures("failed_equipment")
def test_second_dismissal_of_the_same_findings_is_refused(client):
    body = build_dismissal(list_findings(client)[0])
    dismiss_first_row(client)

    assert get_errors(client.post("/planning/dismissals", body)) == [(None, "nothing_to_dismiss")]


@pytest.mark.usefixtures("failed_equipment")
def test_repeated_id_with_other_note_is_a_conflict(client):
    body = build_dismissal(list_findings(client)[0], note="Fixed on site.")
    client.post("/planning/dismissals", body)

    response = client.post("/planning/dismissals", body | {"note": "The customer declined."})

    assert get_errors(response) == [(None, "already_saved")]


@pytest.mark.django_db(transaction=True)
def test_concurrent_replay_creates_one_dismissal(client, coordinator):
    EquipmentFactory(status="down")
    body = build_dismissal(list_findings(client)[0])

    def send_dismissal():
        return authenticate_client(coordinator).post("/planning/dismissals", body)

    responses = send_concurrently(send_dismissal, send_dismissal)

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert Dismissal.objects.count() == 1
