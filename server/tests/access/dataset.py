"""The named rows and users that the matrices refer to."""

from uuid import uuid4

from django.core.files.base import ContentFile

from plenum.attachments.services import create_attachment
from plenum.dealer.models import Dealer
from plenum.planning.models import Dismissal, LatestFindings
from plenum.report_pdf.models import ReportDelivery
from tests import factories
from tests.accounts.helpers import create_challenge
from tests.notifications.helpers import NotificationFactory
from tests.onboarding.helpers import ApplicantFactory
from tests.planning.helpers import create_due_equipment
from tests.queries.helpers import QueryFactory
from tests.reports.helpers import submit_draft
from tests.sales.factories import EnquiryFactory, MeetingFactory, StatusChangeFactory

SIGN_IN_CODE = "123456"


def create_dataset():
    """The `other_` users have a second, equal set of rows, which no matrix names."""
    shared_rows = create_shared_rows()
    other_rows = create_private_rows(shared_rows)
    return {
        **shared_rows,
        **create_private_rows(shared_rows),
        "other_customer": other_rows["customer"],
        "other_engineer": other_rows["engineer"],
        "other_sales": other_rows["sales"],
    }


def create_shared_rows():
    image = ContentFile(factories.build_image(), "image.jpg")
    product = factories.ProductFactory(photo=image)
    return {
        "challenge": create_challenge("new@plenum.test", SIGN_IN_CODE),
        "coordinator": factories.CoordinatorFactory(),
        "dealer": Dealer.objects.create(name="Western Air", logo=image),
        "product": product,
        "parameter_template": product.parameter_template,
        "checklist_template": product.checklist_template,
    }


def create_private_rows(shared_rows):
    """Create a visitor, a company, a service engineer and a sales engineer, with their records."""
    rows = create_company_rows(shared_rows["coordinator"], shared_rows["product"])
    rows |= create_query_rows(rows["customer"], rows["equipment"])
    rows |= create_service_rows(rows["equipment"], rows["source_query"])
    return rows | create_sales_rows(rows["company"], shared_rows["product"])


def create_company_rows(coordinator, product):
    company = factories.CustomerFactory(created_by=coordinator)
    customer = factories.CustomerUserFactory(customer=company)
    equipment = create_due_equipment(customer=company, product=product)
    # It has no job, so no engineer may read it.
    idle_equipment = create_due_equipment(customer=company, product=product, status="down")
    return {
        "company": company,
        "contact": factories.ContactFactory(customer=company),
        "customer": customer,
        "unconfirmed": factories.CustomerUserFactory(customer=company, is_link_confirmed=False),
        "notification": NotificationFactory(recipient=customer),
        "equipment": equipment,
        "site": equipment.site,
        "idle_equipment": idle_equipment,
        "idle_site": idle_equipment.site,
        "idle_findings": LatestFindings.objects.get(equipment=idle_equipment),
        "dismissal": Dismissal.objects.create(equipment=equipment, author=coordinator),
        "correction": equipment.hours_readings.create(
            source="correction",
            previous_hours=4000,
            running_hours=equipment.running_hours,
            recorded_at=equipment.hours_recorded_at,
        ),
    }


def create_query_rows(customer, equipment):
    visitor = ApplicantFactory()
    rows = {"visitor": visitor}
    for prefix, query in [
        ("visitor", QueryFactory(author=visitor)),
        ("company", QueryFactory(author=customer)),
        ("source", QueryFactory(author=customer, equipment=equipment)),
    ]:
        rows[f"{prefix}_query"] = query
        rows[f"{prefix}_message"] = query.messages.get()
        rows[f"{prefix}_photo"] = create_attachment(
            uploaded_by=query.author,
            id=uuid4(),
            parent_type="query",
            parent_id=query.id,
            kind="photo",
            content=factories.build_image(),
        )
    return rows


def create_service_rows(equipment, source_query):
    engineer = factories.EngineerFactory()
    job_fields = {"job__equipment": equipment, "job__engineer": engineer, "job__type": "breakdown"}
    report = factories.DraftFactory(**job_fields)
    report_photo = factories.create_report_attachment(report)
    response = submit_draft(report, attachments=[{"id": report_photo.id}])
    assert response.status_code == 200, response.content
    draft = factories.DraftFactory(**job_fields, job__source_query=source_query)
    return {
        "engineer": engineer,
        "submitted_job": report.job,
        "report": report,
        "report_photo": report_photo,
        "delivery": ReportDelivery.objects.get(report=report),
        "reading": equipment.hours_readings.get(source="report"),
        "findings": LatestFindings.objects.get(equipment=equipment),
        "job": draft.job,
        "draft": draft,
        "draft_photo": factories.create_report_attachment(draft),
        "signature": factories.create_report_attachment(draft, "signature"),
    }


def create_sales_rows(company, product):
    meeting = MeetingFactory(customer=company)
    fields = {"meeting": meeting, "sales_engineer": meeting.sales_engineer, "product": product}
    enquiry = EnquiryFactory(**fields, status="quoted")
    return {
        "sales": meeting.sales_engineer,
        "meeting": meeting,
        "enquiry": enquiry,
        "won_enquiry": EnquiryFactory(**fields, status="won", budget=900_000),
        "status_change": StatusChangeFactory(enquiry=enquiry),
    }
