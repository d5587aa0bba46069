from plenum.core.views import create_router
from plenum.trends.views import EquipmentTrendViewSet

router = create_router()
router.register("equipment", EquipmentTrendViewSet, basename="equipment-trend")

urlpatterns = router.urls
