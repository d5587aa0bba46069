from django.contrib.admin import apps


class BackOfficeAdminConfig(apps.AdminConfig):
    """Replaces "django.contrib.admin" in INSTALLED_APPS, so that admin.site is BackOfficeSite."""

    default = False
    default_site = "plenum.back_office.site.BackOfficeSite"
