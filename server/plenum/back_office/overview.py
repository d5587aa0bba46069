"""The content of the navigation and of the overview page."""

from dataclasses import dataclass
from typing import Any

from django.urls import reverse

from plenum.accounts.models import User
from plenum.core.roles import Role
from plenum.dealer.models import Dealer
from plenum.equipment.models import Equipment
from plenum.products.models import ChecklistTemplate, ParameterTemplate, Product

# By model name, in navigation order.
PAGE_DESCRIPTIONS = {
    "Dealer": "Your name, logo, address and helpline, shown in the app and on reports.",
    "StaffMember": "Invite coordinators and engineers, and deactivate those who leave.",
    "Product": "The catalogue: models with their photos and specifications.",
    "ParameterTemplate": "The readings that engineers record, with their normal ranges.",
    "ChecklistTemplate": "The items that engineers check on a visit.",
    "Equipment": "Find any unit and print its QR label.",
    "ServiceReport": "Read submitted reports and download their PDFs.",
    "SheetImport": "Load customers and machines from a spreadsheet, or export to Excel.",
}


@dataclass(frozen=True)
class Page:
    name: str
    url: str
    description: str


@dataclass(frozen=True)
class SetupStep:
    title: str
    url: str
    is_complete: bool


def list_pages(app_list: list[dict[str, Any]]) -> list[Page]:
    """Flatten the admin's app_list, which is empty before login."""
    models = {model["object_name"]: model for app in app_list for model in app["models"]}
    return [
        Page(models[name]["name"], models[name]["admin_url"], description)
        for name, description in PAGE_DESCRIPTIONS.items()
        if name in models
    ]


def get_setup_steps() -> list[SetupStep]:
    engineers = User.objects.filter(role=Role.SERVICE_ENGINEER)
    steps: list[tuple[str, str, Any]] = [
        ("Enter your dealer details", "dealer_dealer_changelist", Dealer.objects),
        ("List the readings to take", "products_parametertemplate_add", ParameterTemplate.objects),
        ("Write a checklist", "products_checklisttemplate_add", ChecklistTemplate.objects),
        ("Add your products", "products_product_add", Product.objects),
        ("Import customers and machines", "data_import_sheetimport_changelist", Equipment.objects),
        ("Invite a service engineer", "back_office_staffmember_add", engineers),
    ]
    return [
        SetupStep(title, reverse(f"admin:{url_name}"), rows.exists())
        for title, url_name, rows in steps
    ]
