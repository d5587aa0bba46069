from plenum.core.views import create_router
from plenum.queries.views import QueryViewSet

router = create_router()
router.register("queries", QueryViewSet)

urlpatterns = router.urls
