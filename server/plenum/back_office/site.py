from django.contrib import admin


class BackOfficeSite(admin.AdminSite):
    site_header = "Plenum back office"
    site_title = "Plenum"
    index_title = "Back office"
    site_url = None
