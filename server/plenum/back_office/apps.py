from django.apps import AppConfig
from django.contrib.admin import apps


class BackOfficeConfig(AppConfig):
    default = True
    name = "plenum.back_office"
    verbose_name = "Back office"


class BackOfficeAdminConfig(apps.AdminConfig):
    """Replaces "django.contrib.admin" in INSTALLED_APPS, so that admin.site is BackOfficeSite."""

    default = False
    default_site = "plenum.back_office.site.BackOfficeSite"
