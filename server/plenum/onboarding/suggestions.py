"""Annotations of a user queryset with the customers that each user is likely to belong to."""

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import CharField, Exists, FloatField, Func, OuterRef, Q, Value
from django.db.models.functions import Lower

from plenum.accounts.models import User
from plenum.core.subqueries import JsonObject
from plenum.customers.models import Customer, CustomerContact

MAX_SIMILAR_CUSTOMER_COUNT = 3
# Words that unrelated company names share. \y is PostgreSQL's word boundary.
GENERIC_WORDS = (
    r"\y(m/s|the|shree|shri|sri|pvt|private|ltd|limited|llp|inc|co|company|industries)\y"
)

# PostgreSQL evaluates a scalar subquery once per user, and a plain call once per customer too.
SUBQUERY_TEMPLATE = "(SELECT %(function)s(%(expressions)s))"

DISTINCTIVE_COMPANY_NAME = Func(
    OuterRef("company_name"),
    Value(GENERIC_WORDS),
    Value(""),
    Value("gi"),
    function="regexp_replace",
    template=SUBQUERY_TEMPLATE,
    output_field=CharField(),
)
# Later words name a trade, such as "Textiles", and would match every customer in it.
FIRST_DISTINCTIVE_WORD = Func(
    DISTINCTIVE_COMPANY_NAME,
    Value(r"[^\s.,&()/-]+"),
    function="substring",
    template=SUBQUERY_TEMPLATE,
    output_field=CharField(),
)
NAME_SIMILARITY = Func(
    "company_name", DISTINCTIVE_COMPANY_NAME, function="similarity", output_field=FloatField()
)

SIMILAR_CUSTOMERS = ArraySubquery(
    Customer.objects.filter(company_name__trigram_word_similar=FIRST_DISTINCTIVE_WORD)
    .annotate(similarity=NAME_SIMILARITY)
    .order_by("-similarity", "company_name")
    .values(row=JsonObject(id="id", company_name="company_name"))[:MAX_SIMILAR_CUSTOMER_COUNT]
)

IS_CLAIMED_BY_OTHER_USER = Exists(
    User.objects.filter(
        Q(contact=OuterRef("pk")) | Q(mobile=OuterRef("mobile")),
        ~Q(pk=OuterRef(OuterRef("pk"))),
        customer=OuterRef("customer"),
    )
)

CONTACT_MATCHES = ArraySubquery(
    CustomerContact.objects.filter(
        Q(mobile=OuterRef("mobile")) | Q(email__iexact=OuterRef("auth_subject"))
    ).values(
        row=JsonObject(
            customer_id="customer_id",
            company_name="customer__company_name",
            name="name",
            mobile="mobile",
            email=Lower("email"),
            is_claimed=IS_CLAIMED_BY_OTHER_USER,
        )
    )
)
