from io import BytesIO
from uuid import uuid4

from django.utils import timezone
from pypdf import PdfReader

from plenum.attachments.services import create_attachment
from plenum.reports.models import ServiceReport
from tests.factories import DraftFactory, build_image, create_report_attachment


def create_signed_report(*, draft=None, files=(), **fields):
    """Return a submitted report with a signature and files, given as (kind, caption, content)."""
    draft = draft or DraftFactory()
    for kind, caption, content in files:
        attachment = create_attachment(
            uploaded_by=draft.engineer,
            id=uuid4(),
            parent_type="report",
            parent_id=draft.id,
            kind=kind,
            content=content,
        )
        attachment.caption = caption
        attachment.save(update_fields=["caption"])
    defaults = {
        "status": "submitted",
        "running_hours": 5200,
        "signature_file_id": create_report_attachment(draft, "signature").id,
        "submitted_at": timezone.now(),
    }
    ServiceReport.objects.filter(id=draft.id).update(**defaults | fields)
    return ServiceReport.objects.get(id=draft.id)


def build_photos(captions):
    """The colours differ because a PDF stores identical images once."""
    return [
        ("photo", caption, build_image(color=(0, index * 8, 0)))
        for index, caption in enumerate(captions)
    ]


def build_reading(**overrides):
    return {
        "key": "discharge_pressure",
        "label": "Discharge pressure",
        "unit": "bar",
        "min": 6,
        "max": 10,
        "value": 7.5,
        "out_of_range": False,
        **overrides,
    }


def build_check(**overrides):
    return {"key": "air_filter", "label": "Air filter", "result": "ok", "comment": "", **overrides}


def read_pages(pdf):
    return PdfReader(BytesIO(pdf)).pages


def extract_text(pdf):
    """Return the text of every page, with each run of whitespace as one space."""
    return " ".join(word for page in read_pages(pdf) for word in page.extract_text().split())


def count_images(pdf):
    return sum(len(page.images) for page in read_pages(pdf))
