from django.urls import path

from plenum.core.views import create_router
from plenum.onboarding.customer_views import CustomerViewSet
from plenum.onboarding.views import OnboardingViewSet, ProfileView

router = create_router()
router.register("customers", CustomerViewSet)
router.register("onboarding", OnboardingViewSet, basename="onboarding")

urlpatterns = [path("profile", ProfileView.as_view()), *router.urls]
