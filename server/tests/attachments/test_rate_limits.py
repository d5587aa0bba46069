from uuid import uuid4

import pytest

from plenum.attachments.models import Attachment
from tests.factories import DraftFactory
from tests.queries.helpers import QueryFactory, post_photo


def insert_uploads(user, upload_count):
    Attachment.objects.bulk_create(
        Attachment(parent_type="query", parent_id=uuid4(), size_bytes=1, uploaded_by=user)
        for _ in range(upload_count)
    )


def test_visitor_uploads_are_rate_limited():
    query = QueryFactory()
    insert_uploads(query.author, 90)

    assert post_photo(query.author, query.id).status_code == 429


@pytest.mark.parametrize(("upload_count", "expected_status"), [(999, 201), (1000, 429)])
def test_report_upload_limit_is_1000_an_hour(upload_count, expected_status):
    draft = DraftFactory()
    insert_uploads(draft.engineer, upload_count)

    response = post_photo(draft.engineer, draft.id, parentType="report")

    assert response.status_code == expected_status
