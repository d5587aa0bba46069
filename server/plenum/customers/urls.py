from plenum.core.views import create_router
from plenum.customers.views import CustomerNameViewSet, SiteViewSet

router = create_router()
router.register("customer-names", CustomerNameViewSet, basename="customer-name")
router.register("sites", SiteViewSet)

urlpatterns = router.urls
