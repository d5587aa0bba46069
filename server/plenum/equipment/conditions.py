"""Conditions on Equipment, shared by the lists and the figures that count them."""

from collections import defaultdict
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet, Value
from django.utils import timezone

from plenum.customers.models import Customer
from plenum.equipment.models import EquipmentStatus
from plenum.products.models import Product

DUE_SOON_DAYS = 30
MAX_SEARCH_TERMS = 8


def build_serviceable_condition() -> Q:
    return ~Q(status=EquipmentStatus.DECOMMISSIONED)


def build_due_soon_condition() -> Q:
    """Match serviceable equipment that is overdue or due within DUE_SOON_DAYS."""
    last_day = timezone.localdate() + timedelta(days=DUE_SOON_DAYS)
    return Q(next_service_date__lte=last_day) & build_serviceable_condition()


def build_search_condition(text: str) -> Q:
    """Match equipment with each word of text in its serial number, model or customer name."""
    terms = text.replace(",", " ").split()[:MAX_SEARCH_TERMS]
    # An OR across joins uses no index, so products and customers are resolved to ids first.
    related_ids = find_related_ids(terms)
    condition = Q()
    for term in terms:
        condition &= (
            Q(serial_no__icontains=term)
            | Q(product__in=related_ids["product", term])
            | Q(customer__in=related_ids["customer", term])
        )
    return condition


def find_related_ids(terms: list[str]) -> defaultdict[tuple[str, str], list[UUID]]:
    """Return the ids of matching products and customers by (relation, term), in one statement."""
    querysets: list[QuerySet[Any, Any]] = []
    for term in terms:
        products = Product.objects.filter(model__icontains=term)
        customers = Customer.objects.filter(company_name__icontains=term)
        querysets.append(products.values_list(Value("product"), Value(term), "id"))
        querysets.append(customers.values_list(Value("customer"), Value(term), "id"))
    related_ids = defaultdict(list)
    if querysets:
        for relation, term, related_id in querysets[0].union(*querysets[1:]):
            related_ids[relation, term].append(related_id)
    return related_ids
