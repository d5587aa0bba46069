import csv
from io import BytesIO, StringIO
from pathlib import Path

from asgiref.sync import async_to_sync
from openpyxl import Workbook, load_workbook

from plenum.data_import.parsing.columns import COLUMNS_BY_KEY
from plenum.data_import.preview import calculate_plan_digest
from plenum.data_import.services import apply_import, create_import, plan_import
from tests.back_office.admin_client import authenticate_admin_client, create_administrator

OVERVIEW_PATH = "/admin/data_import/sheetimport/"
SAMPLE_CSV = (Path(__file__).parent / "samples" / "equipment.csv").read_bytes()


def build_row(**overrides):
    """Return a valid row as cells by column key."""
    return {
        "company_name": "Acme",
        "site_label": "Plant 1",
        "site_address": "Pune",
        "serial_no": "SN-1",
        "model": "Vayu S22",
        **overrides,
    }


def build_table(*rows):
    keys = list(dict.fromkeys(key for row in rows for key in row))
    header = [COLUMNS_BY_KEY[key].header for key in keys]
    return [header, *([row.get(key, "") for key in keys] for row in rows)]


def write_csv(table, **format_options):
    output = StringIO()
    csv.writer(output, **format_options).writerows(table)
    return output.getvalue().encode()


def build_csv(*rows):
    return write_csv(build_table(*rows))


def build_workbook(*rows):
    workbook = Workbook()
    for cells in build_table(*rows):
        workbook.active.append(cells)
    return workbook


def write_xlsx(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def store_file(content):
    return create_import(uploaded_by=create_administrator(), file_name="units.csv", content=content)


def plan_rows(*rows):
    return plan_import(store_file(build_csv(*rows)))


def import_file(content):
    """Preview and confirm content, and return the summary."""
    sheet_import = store_file(content)
    plan = plan_import(sheet_import)
    assert plan.errors == []
    return apply_import(import_id=sheet_import.id, plan_digest=calculate_plan_digest(plan)).summary


def import_rows(*rows):
    return import_file(build_csv(*rows))


def get_error_locations(result):
    return [(error.row_number, error.column_key) for error in result.errors]


def download_file(name, parameters=None):
    response = authenticate_admin_client().get(f"{OVERVIEW_PATH}{name}/", parameters)

    async def read_content():
        return b"".join([chunk async for chunk in response.streaming_content])

    return async_to_sync(read_content)()


def download_cells(name, parameters=None):
    """Return the data rows of an export as cells by header."""
    header, *rows = load_workbook(BytesIO(download_file(name, parameters))).worksheets[0].rows
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


def download_values(name, parameters=None):
    rows = download_cells(name, parameters)
    return [{header: cell.value for header, cell in row.items()} for row in rows]
