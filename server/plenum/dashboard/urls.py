from django.urls import path

from plenum.dashboard.views import DashboardView

urlpatterns = [path("dashboard", DashboardView.as_view())]
