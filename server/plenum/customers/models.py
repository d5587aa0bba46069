from django.conf import settings
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models.functions import Upper

from plenum.core.indexes import build_search_index
from plenum.core.models import BaseModel, CoordinatesModel
from plenum.customers import policies


class Customer(BaseModel):
    company_name = models.CharField(max_length=200, db_index=True)
    tax_id = models.CharField(max_length=40, blank=True)
    verified = models.BooleanField(default=True)
    created_by = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="+")

    class Meta:
        indexes = [
            GinIndex(
                name="customer_name_trigrams", fields=["company_name"], opclasses=["gin_trgm_ops"]
            ),
            build_search_index("customer_search", "company_name", "tax_id"),
        ]
        constraints = policies.CUSTOMER_POLICIES

    def __str__(self) -> str:
        return self.company_name


class CustomerContact(BaseModel):
    customer = models.ForeignKey(Customer, models.CASCADE, related_name="contacts")
    name = models.CharField(max_length=120)
    mobile = models.CharField(max_length=16, unique=True)
    role = models.CharField(max_length=80, blank=True)
    email = models.EmailField(blank=True)

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(Upper("email"), name="contact_email_upper"),
            build_search_index("contact_search", "name", "mobile"),
        ]
        constraints = policies.CONTACT_POLICIES

    def __str__(self) -> str:
        return self.name


class Site(BaseModel, CoordinatesModel):
    customer = models.ForeignKey(Customer, models.CASCADE, related_name="sites")
    label = models.CharField(max_length=120)
    address = models.CharField(max_length=500)

    class Meta:
        indexes = [
            models.Index(fields=["label", "id"]),
            build_search_index("site_search", "label", "address"),
        ]
        constraints = policies.SITE_POLICIES

    def __str__(self) -> str:
        return self.label
