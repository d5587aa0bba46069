from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from django.utils import timezone
from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.django import DjangoModelFactory
from PIL import Image

from plenum.attachments.services import create_attachment


class UserFactory(DjangoModelFactory):
    class Meta:
        model = "accounts.User"

    auth_subject = Sequence(lambda index: f"user{index}@plenum.test")
    name = Sequence(lambda index: f"User {index}")
    role = "visitor"


class CoordinatorFactory(UserFactory):
    role = "coordinator"
    onboarding_status = "approved"


class EngineerFactory(UserFactory):
    role = "service_engineer"
    onboarding_status = "approved"


class SalesEngineerFactory(UserFactory):
    role = "sales_engineer"
    onboarding_status = "approved"


class CustomerFactory(DjangoModelFactory):
    class Meta:
        model = "customers.Customer"

    company_name = Sequence(lambda index: f"Company {index}")
    created_by = SubFactory(CoordinatorFactory)


class CustomerUserFactory(UserFactory):
    role = "customer"
    customer = SubFactory(CustomerFactory)
    is_link_confirmed = True
    onboarding_status = "approved"


class ContactFactory(DjangoModelFactory):
    class Meta:
        model = "customers.CustomerContact"

    customer = SubFactory(CustomerFactory)
    name = Sequence(lambda index: f"Contact {index}")
    mobile = Sequence(lambda index: f"+9197000{index:05}")


class SiteFactory(DjangoModelFactory):
    class Meta:
        model = "customers.Site"

    customer = SubFactory(CustomerFactory)
    label = Sequence(lambda index: f"Site {index}")
    address = "MIDC Bhosari, Pune"


class ParameterTemplateFactory(DjangoModelFactory):
    class Meta:
        model = "products.ParameterTemplate"

    name = Sequence(lambda index: f"Readings {index}")
    items = [
        {
            "key": "discharge_pressure",
            "label": "Discharge pressure",
            "unit": "bar",
            "min": 6,
            "max": 10,
            "required": True,
        },
        {
            "key": "ambient",
            "label": "Ambient",
            "unit": "°C",
            "min": 5,
            "max": 45,
            "required": False,
        },
    ]


class ChecklistTemplateFactory(DjangoModelFactory):
    class Meta:
        model = "products.ChecklistTemplate"

    name = Sequence(lambda index: f"Checklist {index}")
    items = [{"key": "air_filter", "label": "Air filter"}]


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = "products.Product"

    model = Sequence(lambda index: f"Model {index}")
    category = "Rotary screw"
    parameter_template = SubFactory(ParameterTemplateFactory)
    checklist_template = SubFactory(ChecklistTemplateFactory)


class EquipmentFactory(DjangoModelFactory):
    class Meta:
        model = "equipment.Equipment"

    customer = SubFactory(CustomerFactory)
    site = SubFactory(SiteFactory, customer=SelfAttribute("..customer"))
    product = SubFactory(ProductFactory)
    serial_no = Sequence(lambda index: f"SN-{index:05}")
    running_hours = 5000
    hours_recorded_at = LazyFunction(lambda: timezone.now() - timedelta(days=30))


class JobFactory(DjangoModelFactory):
    class Meta:
        model = "jobs.Job"

    equipment = SubFactory(EquipmentFactory)
    customer = SelfAttribute("equipment.customer")
    type = "preventive"
    scheduled_at = LazyFunction(timezone.now)
    engineer = SubFactory(EngineerFactory)
    engineer_name = LazyAttribute(lambda job: job.engineer.name if job.engineer else "")
    parameter_template = SelfAttribute("equipment.product.parameter_template")
    checklist_template = SelfAttribute("equipment.product.checklist_template")
    created_by = SelfAttribute("customer.created_by")
    created_at = LazyFunction(lambda: timezone.now() - timedelta(days=7))


class DraftFactory(DjangoModelFactory):
    class Meta:
        model = "reports.ServiceReport"

    job = SubFactory(JobFactory, status="in_progress")
    number = SelfAttribute("job.number")
    job_type = SelfAttribute("job.type")
    equipment = SelfAttribute("job.equipment")
    customer = SelfAttribute("job.customer")
    engineer = SelfAttribute("job.engineer")
    engineer_name = SelfAttribute("job.engineer_name")
    started_at = LazyFunction(timezone.now)


class ReportFactory(DraftFactory):
    job = SubFactory(JobFactory, status="submitted")
    status = "submitted"
    running_hours = 5000
    submitted_at = LazyFunction(timezone.now)
    received_at = SelfAttribute("submitted_at")


def build_image(image_format="JPEG", size=(40, 30), mode="RGB", color="red", **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_report_attachment(draft, kind="photo"):
    return create_attachment(
        uploaded_by=draft.engineer,
        id=uuid4(),
        parent_type="report",
        parent_id=draft.id,
        kind=kind,
        content=build_image("PNG" if kind == "signature" else "JPEG"),
    )
