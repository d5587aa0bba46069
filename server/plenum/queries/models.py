from django.db import models
from django.db.models.expressions import RawSQL
from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.indexes import build_search_index
from plenum.core.models import BaseModel
from plenum.core.row_security import RowSecurity
from plenum.customers.models import Customer
from plenum.equipment.models import Equipment
from plenum.products.models import Product
from plenum.queries import policies

MIN_OPENING_MESSAGE_LENGTH = 10
MAX_MESSAGE_LENGTH = 2000
MAX_PHOTOS_PER_MESSAGE = 3

# The last message's time in microseconds, plus an offset above any time while the query is urgent.
PRIORITY_SQL = (
    "(extract(epoch FROM last_message_at - TIMESTAMPTZ '2000-01-01 00:00Z') * 1e6"
    " + CASE WHEN is_urgent AND status <> 'closed' THEN 1e18 ELSE 0 END)::bigint"
)


class QueryStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Query(BaseModel):
    author = models.ForeignKey(User, models.PROTECT, related_name="queries")
    # Copied from the author, whose row colleagues and engineers cannot read.
    author_name = models.CharField(max_length=120, blank=True)
    company_name = models.CharField(max_length=200, blank=True)
    # Null for a query raised as a visitor, which stays private after onboarding.
    customer = models.ForeignKey(Customer, models.PROTECT, null=True, related_name="queries")
    product = models.ForeignKey(Product, models.PROTECT, null=True, related_name="queries")
    equipment = models.ForeignKey(Equipment, models.PROTECT, null=True, related_name="queries")
    subject = models.CharField(max_length=120)
    status = models.CharField(max_length=10, choices=QueryStatus, default=QueryStatus.OPEN)
    is_urgent = models.BooleanField(default=False)
    last_message_at = models.DateTimeField(default=timezone.now)
    priority = models.GeneratedField(
        expression=RawSQL(PRIORITY_SQL, []), output_field=models.BigIntegerField(), db_persist=True
    )

    class Meta:
        verbose_name_plural = "queries"
        indexes = [
            models.Index(fields=["priority"]),
            models.Index(fields=["status", "priority"]),
            # Serves the counts by status, as a small index-only scan.
            models.Index(fields=["status"]),
            build_search_index("query_search", "subject", "author_name", "company_name"),
        ]
        constraints = policies.QUERY_POLICIES

    def __str__(self) -> str:
        return self.subject


class QueryMessage(BaseModel):
    """The opening message has the id of its query. A photo's parent_id is its message's id."""

    query = models.ForeignKey(Query, models.CASCADE, related_name="messages", db_index=False)
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    author_name = models.CharField(max_length=120, blank=True)
    body = models.TextField(max_length=MAX_MESSAGE_LENGTH)

    class Meta:
        indexes = [
            models.Index(fields=["query", "created_at"]),
            models.Index(fields=["author", "created_at"]),
        ]
        constraints = policies.MESSAGE_POLICIES


class QueryDeletion(BaseModel):
    """One query that its author deleted. A rate limit counts these rows."""

    author = models.ForeignKey(User, models.CASCADE, related_name="+")

    class Meta:
        constraints = [RowSecurity(name="query_deletion_system_only")]
