from plenum.attachment_api.views import AttachmentViewSet
from plenum.core.views import create_router

router = create_router()
router.register("attachments", AttachmentViewSet)

urlpatterns = router.urls
