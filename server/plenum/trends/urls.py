from plenum.core.views import create_router

router = create_router()

urlpatterns = router.urls
