from django.contrib import admin
from django.contrib.auth.models import Group
from rest_framework.authtoken.models import TokenProxy

# Back office access is all or nothing, and a token's key would let its reader act as its user.
admin.site.unregister([Group, TokenProxy])
