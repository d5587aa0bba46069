from django.urls import path

from plenum.account_deletion.views import AccountView

urlpatterns = [path("account", AccountView.as_view())]
