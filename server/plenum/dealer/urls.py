from django.urls import path

from plenum.dealer import views

urlpatterns = [
    path("dealer", views.DealerView.as_view()),
    path("dealer/logo", views.DealerLogoView.as_view()),
]
