from django.contrib import admin
from django.contrib.auth.admin import Group  # type: ignore[attr-defined]
from rest_framework.authtoken.admin import TokenProxy  # type: ignore[attr-defined]

from plenum.back_office.admin import dealer, equipment, products, reports, staff, templates

__all__ = ["dealer", "equipment", "products", "reports", "staff", "templates"]

# Back office access is all or nothing, and a token's key would let its reader act as its user.
# Importing the models from their admin modules ensures that they are registered by now.
admin.site.unregister([Group, TokenProxy])
admin.site.disable_action("delete_selected")
