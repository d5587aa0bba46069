from plenum.core.views import create_router
from plenum.equipment_api.views import EquipmentViewSet

router = create_router()
router.register("equipment", EquipmentViewSet)

urlpatterns = router.urls
