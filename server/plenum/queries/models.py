from django.db import models

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.customers.models import Customer
from plenum.equipment.models import Equipment
from plenum.products.models import Product
from plenum.queries import policies


class QueryStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Query(BaseModel):
    author = models.ForeignKey(User, models.PROTECT, related_name="queries")
    customer = models.ForeignKey(Customer, models.PROTECT, null=True, related_name="queries")
    product = models.ForeignKey(Product, models.PROTECT, null=True, related_name="queries")
    equipment = models.ForeignKey(Equipment, models.PROTECT, null=True, related_name="queries")
    subject = models.CharField(max_length=120)
    status = models.CharField(max_length=10, choices=QueryStatus, default=QueryStatus.OPEN)

    class Meta:
        verbose_name_plural = "queries"
        constraints = policies.QUERY_POLICIES

    def __str__(self) -> str:
        return self.subject
