from django.urls import path

from plenum.accounts import views

urlpatterns = [
    path("auth/start", views.SignInStartView.as_view()),
    path("auth/verify", views.SignInVerifyView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
