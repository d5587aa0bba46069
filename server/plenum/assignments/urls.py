from plenum.assignments.views import AssignmentViewSet
from plenum.core.views import create_router

router = create_router()
router.register("assignments", AssignmentViewSet, basename="assignment")

urlpatterns = router.urls
