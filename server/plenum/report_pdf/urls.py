from plenum.core.views import create_router
from plenum.report_pdf.views import ReportPdfViewSet

router = create_router()
router.register("reports", ReportPdfViewSet, basename="report-pdf")

urlpatterns = router.urls
