from uuid import uuid4

from django.utils import timezone
from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory

from tests.factories import ProductFactory, SalesEngineerFactory


class MeetingFactory(DjangoModelFactory):
    class Meta:
        model = "sales.Meeting"

    sales_engineer = SubFactory(SalesEngineerFactory)
    sales_engineer_name = SelfAttribute("sales_engineer.name")
    company_name = Sequence(lambda index: f"Prospect {index}")
    contact_name = "Farah Sheikh"
    contact_mobile = "+919800000042"
    at = LazyFunction(timezone.now)


class EnquiryFactory(DjangoModelFactory):
    class Meta:
        model = "sales.Enquiry"

    sales_engineer = SubFactory(SalesEngineerFactory)
    meeting = SubFactory(MeetingFactory, sales_engineer=SelfAttribute("..sales_engineer"))
    product = SubFactory(ProductFactory)
    quantity = 1
    status = "new"
    closed_at = LazyAttribute(
        lambda enquiry: timezone.now() if enquiry.status in {"won", "lost"} else None
    )


class StatusChangeFactory(DjangoModelFactory):
    class Meta:
        model = "sales.EnquiryStatusChange"

    enquiry = SubFactory(EnquiryFactory, status="quoted")
    from_status = "new"
    to_status = SelfAttribute("enquiry.status")
    by = SelfAttribute("enquiry.sales_engineer")
    by_name = SelfAttribute("by.name")


def build_meeting_body(**overrides):
    return {
        "id": str(uuid4()),
        "companyName": "Indus Polymers",
        "contactName": "Farah Sheikh",
        "contactMobile": "98000 00042",
        "at": "2027-01-06T15:30:00+05:30",
        "notes": "New moulding line.",
        **overrides,
    }


def build_enquiry_body(**overrides):
    return {"id": str(uuid4()), "quantity": 2, "status": "new", **overrides}
