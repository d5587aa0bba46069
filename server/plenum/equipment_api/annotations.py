from plenum.core.json_rows import select_json_row
from plenum.core.subqueries import OUTER_KEY, CachedSubquery, JsonObject
from plenum.customers.models import Customer, Site
from plenum.customers.serializers import SiteSerializer
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.products.serializers import PRODUCT_SUMMARY

NEXT_VISIT = CachedSubquery(
    Job.objects.filter(equipment=OUTER_KEY, status__in=OPEN_JOB_STATUSES)
    .order_by("scheduled_at")
    .values(
        visit=JsonObject(
            job_id="id", type="type", scheduled_at="scheduled_at", engineer_name="engineer_name"
        )
    )[:1],
    outer_key="pk",
)
LIST_ITEM_ANNOTATIONS = {
    "customer_name": CachedSubquery(
        Customer.objects.filter(id=OUTER_KEY).values("company_name"), outer_key="customer"
    ),
    "product_summary": PRODUCT_SUMMARY,
    "site_row": select_json_row(Site.objects.all(), SiteSerializer, outer_key="site"),
    "next_visit": NEXT_VISIT,
}
