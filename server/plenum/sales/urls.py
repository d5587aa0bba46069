from plenum.core.views import create_router
from plenum.sales.views import EnquiryViewSet, MeetingViewSet

router = create_router()
router.register("meetings", MeetingViewSet)
router.register("enquiries", EnquiryViewSet)

urlpatterns = router.urls
