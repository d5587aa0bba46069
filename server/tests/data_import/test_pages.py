from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from plenum.back_office.tasks import delete_stale_data
from plenum.customers.models import Customer
from plenum.data_import.models import ImportedRecord, SheetImport
from plenum.equipment.models import Equipment
from tests.api import assert_statement_denied, send_concurrently
from tests.back_office.admin_client import AdminClient, authenticate_admin_client
from tests.data_import.helpers import OVERVIEW_PATH, build_csv, build_row, import_rows
from tests.factories import CoordinatorFactory, CustomerFactory


def upload_file(content):
    body = {"file": SimpleUploadedFile("units.csv", content)}
    return authenticate_admin_client().post(OVERVIEW_PATH, body, follow=True)


def upload_rows(*rows):
    return upload_file(build_csv(*rows))


def confirm_preview(preview):
    body = {"plan_digest": preview.context.get("plan_digest", "")}
    return authenticate_admin_client().post(preview.request["PATH_INFO"], body, follow=True)


def get_table_rows(preview, title):
    return next(table.rows for table in preview.context["tables"] if table.title == title)


def test_preview_lists_new_equipment():
    preview = upload_rows(build_row(running_hours="5200"))

    assert get_table_rows(preview, "New machines") == [
        ["2", "SN-1", "Vayu S22", "Acme", "Plant 1", "", "5,200", "Running", ""]
    ]


def test_preview_saves_no_record():
    upload_rows(build_row())

    assert not Customer.objects.exists()


def test_preview_lists_stored_and_new_value_of_change():
    import_rows(build_row())

    preview = upload_rows(build_row(status="down"))

    assert get_table_rows(preview, "Changes") == [["2", "SN-1", "Status", "Running", "Down"]]


def test_preview_explains_kept_value():
    import_rows(build_row(notes="Key at the gate"))
    Equipment.objects.update(notes="Ask for Ravi")

    preview = upload_rows(build_row(notes="Key at the gate"))

    assert "Changed in the app since this value was imported." in preview.text


def test_preview_names_ignored_columns():
    preview = upload_file(b"Customer,Address,Salesman\nAcme,Pune,Ravi\n")

    assert "isn’t in the template: Salesman" in preview.text


def test_preview_escapes_markup():
    preview = upload_rows(build_row(company_name="<b>x</b>"))

    assert "<td>&lt;b&gt;x&lt;/b&gt;</td>" in preview.text


def test_preview_lists_repeated_error_once_with_rows_and_column():
    preview = upload_rows(build_row(model="S99"), build_row(serial_no="SN-2", model="S99"))

    assert preview.context["error_table"].rows == [
        ["2, 3", "Model (E)", "“S99” isn’t under Products. Add it there, or correct the spelling."]
    ]


@pytest.mark.parametrize(
    ("content", "expected_message"), [(b"", "This file is empty."), (b"\xff\xfe", "CSV UTF-8")]
)
def test_unusable_file_is_rejected_on_upload_form(content, expected_message):
    response = upload_file(content)

    assert expected_message in response.text
    assert not SheetImport.objects.exists()


def test_confirmation_applies_previewed_file_and_not_later_upload():
    preview = upload_rows(build_row(serial_no="FIRST"))
    upload_rows(build_row(serial_no="SECOND"))

    response = confirm_preview(preview)

    assert "Imported units.csv. Added 1 customer, 1 site and 1 machine." in response.text
    assert Equipment.objects.get().serial_no == "FIRST"


def test_confirmation_saves_nothing_if_one_row_is_invalid():
    preview = upload_rows(build_row(), build_row(serial_no="SN-2", install_date="31/02/2021"))

    confirm_preview(preview)

    assert not Customer.objects.exists()


def test_confirmation_saves_nothing_if_records_changed_after_preview():
    preview = upload_rows(build_row())
    CustomerFactory(company_name="Acme")

    response = confirm_preview(preview)

    assert "changed after the preview" in response.text
    assert not Equipment.objects.exists()


def test_repeated_confirmation_shows_first_result():
    preview = upload_rows(build_row())
    confirm_preview(preview)

    response = confirm_preview(preview)

    assert "Imported units.csv. Added 1 customer" in response.text


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_customer_once():
    first_preview = upload_rows(build_row(serial_no="SN-1"))
    second_preview = upload_rows(build_row(serial_no="SN-2"))

    send_concurrently(
        lambda: confirm_preview(first_preview), lambda: confirm_preview(second_preview)
    )

    assert Customer.objects.count() == 1


def test_confirmation_discards_file_content():
    confirm_preview(upload_rows(build_row()))

    assert SheetImport.objects.get().content == b""


def test_cleanup_expires_previews_older_than_one_day():
    preview = upload_rows(build_row())
    SheetImport.objects.update(created_at=timezone.now() - timedelta(hours=25))

    delete_stale_data()

    assert "That preview has expired." in confirm_preview(preview).text


def test_index_links_to_overview():
    assert OVERVIEW_PATH in authenticate_admin_client().get("/admin/").text


@pytest.mark.parametrize("path", ["", "template/", "equipment/", "reports/", "enquiries/"])
def test_page_requires_back_office_access(path):
    response = authenticate_admin_client(CoordinatorFactory()).get(OVERVIEW_PATH + path)

    assert response.url.startswith("/admin/login/")


def test_confirmation_requires_login():
    assert AdminClient().post(f"{OVERVIEW_PATH}{uuid4()}/").url.startswith("/admin/login/")


@pytest.mark.parametrize("model", [SheetImport, ImportedRecord])
def test_application_role_cannot_read_import_table(model):
    assert_statement_denied(CoordinatorFactory(), f"SELECT * FROM {model._meta.db_table}")
