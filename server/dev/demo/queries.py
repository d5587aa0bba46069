from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from dev.demo.dates import get_past_working_time
from dev.demo.files import load_photo
from plenum.accounts.models import User
from plenum.attachments.models import Attachment, AttachmentKind, ParentType
from plenum.attachments.services import store_file
from plenum.core.roles import Role
from plenum.equipment.models import Equipment
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.products.models import Product
from plenum.queries.models import Query, QueryStatus

REPLY_INTERVAL = timedelta(minutes=17)


@dataclass(frozen=True)
class DemoQuery:
    author_email: str
    subject: str
    age_working_hours: float
    # The author and the coordinator alternate.
    messages: list[str]
    serial_no: str = ""
    product_model: str = ""
    photo_names: list[str] = field(default_factory=list)
    is_urgent: bool = False
    is_closed: bool = False


QUERIES = [
    DemoQuery(
        "meera@kaveri.example",
        "No pressure above 6 bar",
        7.6,
        [
            "It runs without stopping but the gauge stays at 6 bar. The looms are waiting.",
            "Thanks, Meera. I've booked Arjun. Please keep the unit off until he arrives.",
        ],
        serial_no="VP5-22031",
        photo_names=["pressure-gauge", "air-filter", "controller"],
        is_urgent=True,
    ),
    DemoQuery(
        "joseph@mulapharma.example",
        "Vayu S22 is down",
        0.8,
        ["It stopped on full load and shows a high temperature alarm."],
        serial_no="VS22-10851",
        photo_names=["cooler"],
        is_urgent=True,
    ),
    DemoQuery(
        "meera@kaveri.example",
        "Annual maintenance contract",
        2.7,
        ["Please quote an annual contract for all seven units, including filters and oil."],
    ),
    DemoQuery(
        "meera@kaveri.example",
        "Which oil for a top-up?",
        110.5,
        [
            "The sight glass is just under half. Can we top up with the oil in our stores?",
            "Use only ISO VG 46 screw compressor oil. We'll send 5 litres tomorrow.",
            "Received, thank you.",
        ],
        serial_no="VS37-00655",
        is_closed=True,
    ),
    DemoQuery(
        "farah@induspolymers.example",
        "Water in the air line",
        12.3,
        [
            "We see water at the moulding machines since Monday.",
            "Is the dryer's drain discharging? Imran will check it on his visit.",
            "The drain is silent. We are emptying it by hand every two hours.",
        ],
        serial_no="VR100-05266",
        photo_names=["cooler"],
    ),
    DemoQuery(
        "rohan@shreepack.example",
        "Sizing for two packing lines",
        20.4,
        [
            "We run two carton lines that need about 45 cfm each. Is the S22 large enough?",
            "Yes, with room for a third line. Shall I ask Vikram to visit and measure the demand?",
        ],
        product_model="Vayu S22",
    ),
    DemoQuery(
        "rohan@shreepack.example",
        "Dryer delivery time",
        4.2,
        ["How soon could you deliver and install this dryer in Chakan?"],
        product_model="Vayu R100",
    ),
]


def seed_queries() -> None:
    coordinator = User.objects.filter(role=Role.COORDINATOR).earliest("created_at")
    for demo in QUERIES:
        query = create_demo_query(demo)
        create_demo_messages(query, demo, coordinator)
        for name in demo.photo_names:
            Attachment.objects.create(
                parent_type=ParentType.QUERY,
                parent_id=query.id,
                kind=AttachmentKind.PHOTO,
                uploaded_by=query.author,
                **store_file(load_photo(name)),
            )
        open_jobs = Job.objects.filter(status__in=OPEN_JOB_STATUSES)
        open_jobs.filter(equipment__serial_no=demo.serial_no).update(
            source_query=query, created_at=query.created_at + REPLY_INTERVAL
        )


def create_demo_query(demo: DemoQuery) -> Query:
    author = User.objects.get(auth_subject=demo.author_email)
    return Query.objects.create(
        author=author,
        author_name=author.name,
        company_name=author.company_name,
        customer=author.customer,
        product=Product.objects.get(model=demo.product_model) if demo.product_model else None,
        equipment=Equipment.objects.get(serial_no=demo.serial_no) if demo.serial_no else None,
        subject=demo.subject,
        is_urgent=demo.is_urgent,
        created_at=get_past_working_time(demo.age_working_hours),
    )


def create_demo_messages(query: Query, demo: DemoQuery, coordinator: User) -> None:
    for index, body in enumerate(demo.messages):
        author = coordinator if index % 2 else query.author
        query.status = QueryStatus.ANSWERED if author == coordinator else QueryStatus.OPEN
        query.last_message_at = query.created_at + index * REPLY_INTERVAL
        query.messages.create(
            id=query.id if index == 0 else uuid4(),
            author=author,
            author_name=author.name,
            body=body,
            created_at=query.last_message_at,
        )
    if demo.is_closed:
        query.status = QueryStatus.CLOSED
    query.save(update_fields=["status", "last_message_at"])
