from django.db.models import F

from plenum.core.json_rows import select_json_rows
from plenum.core.subqueries import OUTER_KEY, CachedSubquery
from plenum.sales.models import MEETING_DELETION_PERIOD, Enquiry
from plenum.sales.serializers import EnquirySummarySerializer

MEETING_ENQUIRIES = Enquiry.objects.filter(meeting=OUTER_KEY).order_by("-created_at", "id")

MEETING_ANNOTATIONS = {
    "enquiry_rows": select_json_rows(MEETING_ENQUIRIES, EnquirySummarySerializer, outer_key="pk"),
    # The status of the newest enquiry, or null if the meeting has none.
    "outcome": CachedSubquery(MEETING_ENQUIRIES.values("status")[:1], outer_key="pk"),
    "deletable_until": F("created_at") + MEETING_DELETION_PERIOD,
}
