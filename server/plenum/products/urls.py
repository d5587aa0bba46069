from plenum.core.views import create_router
from plenum.products import views

router = create_router()
router.register("products", views.ProductViewSet)
router.register("parameter-templates", views.ParameterTemplateViewSet)
router.register("checklist-templates", views.ChecklistTemplateViewSet)

urlpatterns = router.urls
