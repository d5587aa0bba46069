from plenum.core.views import create_router
from plenum.dispatch.views import JobViewSet

router = create_router()
router.register("jobs", JobViewSet)

urlpatterns = router.urls
