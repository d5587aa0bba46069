from plenum.core.views import create_router
from plenum.submission_api.views import ReportSubmissionViewSet

router = create_router()
router.register("reports", ReportSubmissionViewSet, basename="report-submission")

urlpatterns = router.urls
