from django.db.models import OuterRef, Subquery
from django.db.models.functions import JSONObject

from plenum.core.row_serializers import select_json_row
from plenum.customers.models import Customer
from plenum.customers.serializers import SiteSerializer
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.products.serializers import PRODUCT_SUMMARY

NEXT_VISIT = Subquery(
    Job.objects.filter(equipment=OuterRef("pk"), status__in=OPEN_JOB_STATUSES)
    .order_by("scheduled_at")
    .values(
        visit=JSONObject(
            job_id="id", type="type", scheduled_at="scheduled_at", engineer_name="engineer_name"
        )
    )[:1]
)
LIST_ITEM_ANNOTATIONS = {
    "customer_name": Subquery(
        Customer.objects.filter(id=OuterRef("customer")).values("company_name")
    ),
    "product_summary": PRODUCT_SUMMARY,
    "site_row": select_json_row(SiteSerializer, "site"),
    "next_visit": NEXT_VISIT,
}
