from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from plenum.back_office.admin.base import BaseAdmin
from plenum.back_office.forms.dealer import DealerForm
from plenum.dealer.models import Dealer


@admin.register(Dealer)
class DealerAdmin(BaseAdmin[Dealer]):
    form = DealerForm
    fields = ["name", "logo", "address", "helpline"]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        """Show the form of the only row instead of a list."""
        self.lock_for_write(request)
        dealer = Dealer.objects.first()
        context = {
            "title": "Dealer details",
            "subtitle": None,
            "is_singleton": True,
            "show_save_and_add_another": False,
            "show_save_and_continue": False,
        }
        return self.changeform_view(request, str(dealer.id) if dealer else None, "", context)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return not Dealer.objects.exists()

    def has_delete_permission(self, request: HttpRequest, obj: Dealer | None = None) -> bool:
        return False
