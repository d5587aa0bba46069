from plenum.core.views import create_router
from plenum.planning.views import (
    DismissalViewSet,
    DueSiteViewSet,
    FindingsViewSet,
    JobBatchViewSet,
)

router = create_router()
router.register("planning/due-sites", DueSiteViewSet, basename="due-site")
router.register("planning/job-batches", JobBatchViewSet, basename="job-batch")
router.register("planning/findings", FindingsViewSet)
router.register("planning/dismissals", DismissalViewSet)

urlpatterns = router.urls
