from datetime import date, timedelta

import pytest
from django.utils import timezone

from plenum.customers.models import CustomerContact, Site
from plenum.equipment.hours import record_reading
from plenum.equipment.models import Equipment, HoursReading
from tests.data_import.helpers import build_row, download_file, import_file, import_rows
from tests.factories import DraftFactory, EquipmentFactory
from tests.reports.helpers import submit_draft

ROW = build_row(
    contact_name="Meera Iyer",
    contact_mobile="9800000001",
    contact_email="meera@acme.example",
    running_hours="5000",
    status="Running",
    next_service_date="01/01/2024",
    notes="Key at the gate",
)


def submit_report(**overrides):
    response = submit_draft(DraftFactory(job__equipment=Equipment.objects.get()), **overrides)
    assert response.status_code == 200


@pytest.mark.parametrize(
    ("changes", "expected_status", "expected_date"),
    [
        ({"status": "Under service"}, "under_service", date(2027, 4, 5)),
        ({"next_service_date": "01/05/2031"}, "down", date(2031, 5, 1)),
    ],
)
def test_late_report_keeps_value_that_was_imported_after_it(
    time_machine, changes, expected_status, expected_date
):
    time_machine.move_to("2027-01-05T06:00Z")
    import_rows(ROW)
    draft = DraftFactory(job__equipment=Equipment.objects.get(), job__type="preventive")
    submitted_at = timezone.now()
    time_machine.shift(timedelta(hours=1))
    import_rows(ROW | changes)

    submit_draft(draft, equipmentStatus="down", submittedAt=submitted_at)

    equipment = Equipment.objects.get()
    assert (equipment.status, equipment.next_service_date) == (expected_status, expected_date)


def test_import_does_not_lower_reported_hours():
    import_rows(ROW)
    submit_report(runningHours=5200)

    import_rows(ROW | {"running_hours": "5100"})

    assert Equipment.objects.get().running_hours == 5200


def test_import_raises_reported_hours_with_new_reading():
    import_rows(ROW)
    submit_report(runningHours=5200)

    import_rows(ROW | {"running_hours": "5300"})

    equipment = Equipment.objects.get()
    reading = equipment.hours_readings.latest("recorded_at")
    assert equipment.running_hours == reading.running_hours == 5300
    assert equipment.hours_recorded_at == reading.recorded_at


def test_import_lowers_hours_that_only_an_import_recorded():
    import_rows(ROW | {"running_hours": "50000"})

    import_rows(ROW)

    assert Equipment.objects.get().running_hours == 5000


def test_import_does_not_raise_corrected_hours():
    import_rows(ROW)
    record_reading(
        HoursReading(
            equipment=Equipment.objects.get(),
            running_hours=10,
            recorded_at=timezone.now(),
            source="correction",
        )
    )

    import_rows(ROW | {"running_hours": "5100"})

    assert Equipment.objects.get().running_hours == 10


def test_old_sheet_does_not_undo_report():
    import_rows(ROW)
    submit_report(runningHours=5200, equipmentStatus="down")

    assert import_rows(ROW) == "Nothing changed."


def test_old_export_does_not_undo_report():
    EquipmentFactory(next_service_date=date(2024, 1, 1))
    content = download_file("equipment")
    submit_report(runningHours=5200, equipmentStatus="down")

    assert import_file(content) == "Nothing changed."


def test_old_export_does_not_undo_decommissioning():
    EquipmentFactory()
    content = download_file("equipment")
    Equipment.objects.update(status="decommissioned")

    assert import_file(content) == "Nothing changed."


def test_import_does_not_decommission_registered_equipment():
    import_rows(ROW)

    assert import_rows(ROW | {"status": "Decommissioned"}) == "Nothing changed."


@pytest.mark.parametrize(
    ("model", "values"),
    [
        (Equipment, {"status": "down"}),
        (Equipment, {"next_service_date": date(2024, 6, 1)}),
        (Equipment, {"notes": ""}),
        (Site, {"address": "Nashik"}),
        (CustomerContact, {"email": "new@acme.example"}),
        (CustomerContact, {"mobile": "+919800000002"}),
    ],
)
def test_old_sheet_does_not_undo_edit_in_app(model, values):
    import_rows(ROW)
    model.objects.update(**values)

    assert import_rows(ROW) == "Nothing changed."


def test_old_sheet_does_not_restore_deleted_contact():
    import_rows(ROW)
    CustomerContact.objects.all().delete()

    assert import_rows(ROW) == "Nothing changed."


def test_new_cell_value_replaces_edit_in_app():
    import_rows(ROW)
    Equipment.objects.update(notes="Ask for Ravi")

    import_rows(ROW | {"notes": "Use gate 2"})

    assert Equipment.objects.get().notes == "Use gate 2"


def test_earlier_sheet_reverts_later_import():
    import_rows(ROW)
    import_rows(ROW | {"notes": "Typo"})

    import_rows(ROW)

    assert Equipment.objects.get().notes == "Key at the gate"


def test_report_signed_before_import_corrected_typo_is_accepted():
    import_rows(ROW | {"running_hours": "50000"})
    draft, signed_at = DraftFactory(job__equipment=Equipment.objects.get()), timezone.now()
    import_rows(ROW | {"running_hours": "5000"})

    response = submit_draft(draft, runningHours=5200, submittedAt=signed_at)

    assert response.status_code == 200
