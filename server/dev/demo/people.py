"""The staff and customers of Western Air, a fictional dealer in Pune."""

from dataclasses import dataclass
from datetime import datetime

from dev.demo.dates import get_local_time, get_past_working_time
from dev.demo.equipment import HISTORY_DAYS
from plenum.accounts.models import OnboardingStatus, User
from plenum.core.roles import Role
from plenum.customers.models import Customer


@dataclass(frozen=True)
class DemoCustomer:
    company_name: str
    email_domain: str
    # Address by site label.
    sites: dict[str, str]
    # Job title by name. The first contact has an account.
    contacts: dict[str, str]


STAFF = [
    ("Arjun Kale", Role.SERVICE_ENGINEER),
    ("Priya Nair", Role.COORDINATOR),
    ("Vikram Rao", Role.SALES_ENGINEER),
    ("Imran Shaikh", Role.SERVICE_ENGINEER),
    ("Sneha Joshi", Role.SERVICE_ENGINEER),
    ("Anita Desai", Role.SALES_ENGINEER),
]

CUSTOMERS = [
    DemoCustomer(
        "Kaveri Textiles",
        "kaveri.example",
        {
            "Spinning unit": "Plot 42, S Block, MIDC Bhosari, Pune 411026",
            "Workshop": "Plot 7, J Block, MIDC Bhosari, Pune 411026",
        },
        {"Meera Iyer": "Maintenance manager", "Ramesh Pawar": "Shift supervisor"},
    ),
    DemoCustomer(
        "Deccan Forge Works",
        "deccanforge.example",
        {
            "Press shop": "Gat 318, Phase 2, MIDC Chakan, Pune 410501",
            "Machine shop": "Gat 322, Phase 2, MIDC Chakan, Pune 410501",
        },
        {"Sanjay Kulkarni": "Plant head", "Dinesh More": "Utility engineer"},
    ),
    DemoCustomer(
        "Sahyadri Dairy",
        "sahyadri.example",
        {"Packing hall": "Survey 88, Satara Road, Katraj, Pune 411046"},
        {"Neha Patil": "Engineering manager"},
    ),
    DemoCustomer(
        "Indus Polymers",
        "induspolymers.example",
        {"Moulding line": "Plot B-14, MIDC Ranjangaon, Pune 412220"},
        {"Farah Sheikh": "Operations director", "Kiran Jadhav": "Electrician"},
    ),
    DemoCustomer(
        "Mula Pharma",
        "mulapharma.example",
        {
            "Tablet block": "Plot 9, Biotech Park, Hinjewadi, Pune 411057",
            "Utilities": "Plot 11, Biotech Park, Hinjewadi, Pune 411057",
        },
        {"Joseph Mathew": "Utilities head"},
    ),
    DemoCustomer(
        "Pavana Auto Components",
        "pavana.example",
        {"Paint shop": "Plot A-3, MIDC Talegaon, Pune 410507"},
        {"Harpreet Singh": "Works manager"},
    ),
]


def seed_people() -> None:
    for index, (name, role) in enumerate(STAFF):
        User.objects.create(
            auth_subject=build_email(name, "westernair.example"),
            name=name,
            mobile=f"+9198220100{index:02}",
            company_name="Western Air",
            role=role,
            onboarding_status=OnboardingStatus.APPROVED,
        )
    coordinator = User.objects.get(role=Role.COORDINATOR)
    for index, demo in enumerate(CUSTOMERS):
        create_customer(
            demo,
            coordinator,
            mobile_prefix=f"+91982202{index}00",
            created_at=get_local_time(-HISTORY_DAYS - 1 - 23 * index, 11),
        )
    User.objects.create(
        auth_subject="rohan@shreepack.example",
        name="Rohan Shah",
        mobile="+919822030001",
        company_name="Shree Packaging",
        requested_at=get_past_working_time(20.6),
    )


def create_customer(
    demo: DemoCustomer, coordinator: User, *, mobile_prefix: str, created_at: datetime
) -> None:
    customer = Customer.objects.create(
        company_name=demo.company_name, created_by=coordinator, created_at=created_at
    )
    for label, address in demo.sites.items():
        customer.sites.create(label=label, address=address)
    contacts = [
        customer.contacts.create(
            name=name,
            role=title,
            mobile=f"{mobile_prefix}{index}",
            email=build_email(name, demo.email_domain),
        )
        for index, (name, title) in enumerate(demo.contacts.items())
    ]
    User.objects.create(
        auth_subject=contacts[0].email,
        name=contacts[0].name,
        mobile=contacts[0].mobile,
        company_name=customer.company_name,
        role=Role.CUSTOMER,
        customer=customer,
        is_link_confirmed=True,
        onboarding_status=OnboardingStatus.APPROVED,
    )


def build_email(name: str, domain: str) -> str:
    return f"{name.split()[0].lower()}@{domain}"
