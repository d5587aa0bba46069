from datetime import timedelta

import pytest
from django.utils import timezone

from tests.api import count_statements
from tests.back_office.admin_client import AdminClient
from tests.factories import DraftFactory, EquipmentFactory, ReportFactory
from tests.report_pdf.helpers import extract_text

EQUIPMENT_PATH = "/admin/equipment/equipment/"
REPORT_PATH = "/admin/reports/servicereport/"


def list_rows(client, path, **parameters):
    return list(client.get(path, parameters).context["cl"].result_list)


def print_labels(client, equipment_list):
    ids = [equipment.id for equipment in equipment_list]
    return client.post(
        EQUIPMENT_PATH, {"action": "print_labels", "_selected_action": ids}, follow=True
    )


def test_label_sheet_holds_selected_equipment_only(client):
    EquipmentFactory(serial_no="VS0002")

    text = extract_text(print_labels(client, [EquipmentFactory(serial_no="VS0001")]).content)

    assert "VS0001" in text
    assert "VS0002" not in text


def test_label_count_is_limited(client, monkeypatch):
    monkeypatch.setattr("plenum.back_office.admin.equipment.MAX_LABEL_COUNT", 2)

    assert "Select up to 2 units" in print_labels(client, EquipmentFactory.create_batch(3)).text


def test_report_pdf_is_downloaded(client):
    report = ReportFactory(work_done="Replaced the belt")

    assert "Replaced the belt" in extract_text(client.get(f"{REPORT_PATH}{report.id}/pdf/").content)


def test_report_pdf_requires_login():
    response = AdminClient().get(f"{REPORT_PATH}{ReportFactory().id}/pdf/")

    assert response.url.startswith("/admin/login/")


def test_draft_has_no_pdf(client):
    assert client.get(f"{REPORT_PATH}{DraftFactory().id}/pdf/").status_code == 404


def test_equipment_is_found_by_customer_name(client):
    equipment = EquipmentFactory(customer__company_name="Kaveri Textiles")
    EquipmentFactory()

    assert list_rows(client, EQUIPMENT_PATH, q="kaveri") == [equipment]


@pytest.mark.parametrize(("service", "expected_count"), [("overdue", 1), ("due", 3)])
def test_equipment_is_filtered_by_next_service(client, service, expected_count):
    for day_offset in [-1, 0, 30, 31]:
        EquipmentFactory(next_service_date=timezone.localdate() + timedelta(days=day_offset))

    assert len(list_rows(client, EQUIPMENT_PATH, service=service)) == expected_count


@pytest.mark.parametrize("operation", ["change", "delete"])
@pytest.mark.parametrize(
    ("path", "factory"), [(EQUIPMENT_PATH, EquipmentFactory), (REPORT_PATH, ReportFactory)]
)
def test_record_is_read_only(client, path, factory, operation):
    assert client.post(f"{path}{factory().id}/{operation}/", {"post": "yes"}).status_code == 403


@pytest.mark.parametrize("path", [EQUIPMENT_PATH, REPORT_PATH])
def test_statement_count_is_independent_of_row_count(client, path):
    ReportFactory()
    expected_count = count_statements(lambda: client.get(path))

    ReportFactory.create_batch(3)

    assert count_statements(lambda: client.get(path)) == expected_count


def test_reports_are_filtered_by_period(client):
    report = ReportFactory()
    ReportFactory(submitted_at=timezone.now() - timedelta(days=8))

    assert list_rows(client, REPORT_PATH, days="7") == [report]


@pytest.mark.parametrize(
    "lookup", ["engineer__password__startswith", "engineer__auth_token__key__startswith"]
)
def test_report_list_cannot_be_filtered_by_credential(client, lookup):
    assert client.get(REPORT_PATH, {lookup: "a"}).status_code == 400


def test_report_list_omits_drafts(client):
    report = ReportFactory()
    DraftFactory()

    assert list_rows(client, REPORT_PATH) == [report]


def test_draft_page_does_not_open(client):
    assert client.get(f"{REPORT_PATH}{DraftFactory().id}/change/").url == "/admin/"


def test_report_page_shows_markup_as_text(client):
    entry = {"key": "belt", "label": "Belt", "result": "failed", "comment": "<b>worn</b>"}
    report = ReportFactory(checklist=[entry])

    assert "&lt;b&gt;worn&lt;/b&gt;" in client.get(f"{REPORT_PATH}{report.id}/change/").text
