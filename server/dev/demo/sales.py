"""Four months of fictional meetings for each sales engineer."""

from datetime import timedelta
from itertools import pairwise
from random import Random

from django.utils import timezone

from dev.demo.dates import get_local_time
from plenum.accounts.models import User
from plenum.core.roles import Role
from plenum.customers.models import Customer
from plenum.products.models import Product
from plenum.sales.models import FINAL_ENQUIRY_STATUSES, Meeting

# Company, contact, model of interest and meeting notes.
LEADS = [
    ("Indus Polymers", "Farah Sheikh", "Vayu S37", "A new moulding line starts next quarter."),
    ("Bhima Castings", "Nitin Gaikwad", "Vayu S22", "Shot blasting stalls on the second shift."),
    ("Kaveri Textiles", "Meera Iyer", "Vayu R100", "Moisture reaches the looms in the monsoon."),
    ("Lohagad Tyres", "Salim Mulla", "Vayu P10", "Opening a second retreading bay in Wakad."),
    ("Mula Pharma", "Joseph Mathew", "Vayu D150", "The audit asks for a −40 °C dew point."),
    ("Nira Agro Foods", "Pooja Deshmukh", "Vayu S11", "Colour sorters need steady, dry air."),
    ("Deccan Forge Works", "Sanjay Kulkarni", "Vayu S37", "Wants a standby for the press shop."),
    ("Torna Furniture", "Amit Suthar", "Vayu P5", "The spray booth runs on a rented unit."),
    ("Koyna Cables", "Ritu Agarwal", "Vayu S22", "Replacing three old piston units."),
    ("Sahyadri Dairy", "Neha Patil", "Vayu D60", "Adding a pouch filling machine."),
    ("Rajgad Precision", "Mahesh Bhosale", "Vayu S22", "Four new CNC machines arrive soon."),
    ("Indrayani Papers", "Leena Thomas", "Vayu S37", "The energy audit recommends new units."),
    ("Pavana Auto Components", "Harpreet Singh", "Vayu R100", "Water marks in the paint finish."),
    ("Ghod Valley Bottlers", "Yusuf Inamdar", "Vayu S11", "Doubling capacity before summer."),
    ("Purandar Ceramics", "Kavita Rane", "Vayu S22", "The glazing line needs another 120 cfm."),
    ("Shivneri Springs", "Deepak Chavan", "Vayu P10", "Moving to a larger shed in Chakan."),
    ("Kukadi Sugar Mills", "Anil Thorat", "Vayu S37", "Instrument air for the new boiler."),
    ("Tikona Labels", "Sonal Mehta", "Vayu S11", "Needs a quiet unit beside the press."),
]

PRICES_BY_MODEL = {
    "Vayu S11": 380_000,
    "Vayu S22": 625_000,
    "Vayu S37": 925_000,
    "Vayu P5": 85_000,
    "Vayu P10": 145_000,
    "Vayu R100": 160_000,
    "Vayu D60": 210_000,
    "Vayu D150": 390_000,
}

# Days since the meeting, and its outcome.
SCHEDULE = [
    (1, "quoted"),
    (1, "new"),
    (2, None),
    (4, "new"),
    (6, "negotiating"),
    (9, "new"),
    (12, "won"),
    (15, "quoted"),
    (20, "lost"),
    (26, "won"),
    (33, "negotiating"),
    (41, "quoted"),
    (48, "won"),
    (57, "lost"),
    (66, "won"),
    (78, None),
    (85, "won"),
    (125, "lost"),
]

STATUS_PATHS = {
    "new": ["new"],
    "quoted": ["new", "quoted"],
    "negotiating": ["new", "quoted", "negotiating"],
    "won": ["new", "quoted", "negotiating", "won"],
    "lost": ["new", "quoted", "lost"],
}

NOTES_BY_STATUS = {
    "quoted": "Sent the offer with installation and a year of service.",
    "negotiating": "They asked for 6% off and delivery within four weeks.",
    "won": "Purchase order received with a 30% advance.",
    "lost": "The project is postponed to the next financial year.",
}


def seed_sales() -> None:
    random = Random(11)
    engineers = User.objects.filter(role=Role.SALES_ENGINEER).order_by("created_at")
    for index, engineer in enumerate(engineers):
        # Each engineer gets other leads and fewer meetings, so that their figures differ.
        leads = LEADS[index * 7 :] + LEADS[: index * 7]
        schedule = SCHEDULE[: len(SCHEDULE) - index * 4]
        for lead, (age_days, outcome) in zip(leads, schedule, strict=False):
            company_name, contact_name, model, notes = lead
            at = get_local_time(-age_days - index, random.randint(10, 16), random.choice([0, 30]))
            meeting = Meeting.objects.create(
                sales_engineer=engineer,
                sales_engineer_name=engineer.name,
                company_name=company_name,
                customer=Customer.objects.filter(company_name=company_name).first(),
                contact_name=contact_name,
                contact_mobile=f"+9198220400{LEADS.index(lead):02}",
                at=at,
                lat=random.uniform(18.45, 18.75),
                lng=random.uniform(73.7, 73.95),
                notes=notes,
                created_at=at + timedelta(hours=1),
            )
            if outcome:
                create_enquiry(meeting, model, outcome, random)


def create_enquiry(meeting: Meeting, model: str, status: str, random: Random) -> None:
    path = STATUS_PATHS[status]
    # Whole days keep each status change within working hours.
    interval_days = min((timezone.now() - meeting.created_at).days // len(path), 7)
    interval = timedelta(days=interval_days, minutes=10)
    closed_at = meeting.created_at + interval * (len(path) - 1)
    quantity = random.choice([1, 1, 2, 2, 3])
    enquiry = meeting.enquiries.create(
        sales_engineer=meeting.sales_engineer,
        product=Product.objects.get(model=model),
        quantity=quantity,
        budget=PRICES_BY_MODEL[model] * quantity,
        expected_close=meeting.at.date() + timedelta(days=random.randint(21, 30)),
        status=status,
        closed_at=closed_at if status in FINAL_ENQUIRY_STATUSES else None,
        created_at=meeting.created_at,
    )
    for step, (from_status, to_status) in enumerate(pairwise(path), start=1):
        enquiry.status_changes.create(
            from_status=from_status,
            to_status=to_status,
            note=NOTES_BY_STATUS[to_status],
            by=meeting.sales_engineer,
            by_name=meeting.sales_engineer_name,
            at=meeting.created_at + interval * step,
        )
