import pytest
from django.db import IntegrityError

from tests.api import execute_sql, get_errors
from tests.factories import DraftFactory, ReportFactory, create_report_attachment
from tests.reports.helpers import submit_draft, upload_file


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE reports_servicereport SET work_done = 'changed'",
        "DELETE FROM reports_servicereport",
        "UPDATE attachments_attachment SET caption = 'changed'",
        "DELETE FROM attachments_attachment",
    ],
)
def test_table_owner_cannot_change_submitted_report(statement):
    submit_draft(DraftFactory())

    with pytest.raises(IntegrityError, match="is submitted"):
        execute_sql(statement)


def test_table_owner_cannot_attach_to_submitted_report():
    with pytest.raises(IntegrityError, match="is submitted"):
        create_report_attachment(ReportFactory())


def test_upload_rejects_submitted_report():
    assert get_errors(upload_file(ReportFactory())) == [(None, "report_locked")]
