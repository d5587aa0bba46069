from plenum.core.views import create_router
from plenum.dispatch.views import EngineerViewSet, JobViewSet

router = create_router()
router.register("engineers", EngineerViewSet, basename="engineer")
router.register("jobs", JobViewSet)

urlpatterns = router.urls
