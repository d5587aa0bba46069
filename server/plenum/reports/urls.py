from plenum.core.views import create_router
from plenum.reports.views import ReportViewSet

router = create_router()
router.register("reports", ReportViewSet)

urlpatterns = router.urls
