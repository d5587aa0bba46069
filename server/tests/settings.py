import os

# Tests arrange rows as the owner. ApiClient switches to app_anonymous for each request.
os.environ["DATABASE_CONNECT_AS_OWNER"] = "true"

from dev.settings import *
from plenum.config.settings import base

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = base.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR
SIGN_IN_CODES_PER_IP_PER_HOUR = base.SIGN_IN_CODES_PER_IP_PER_HOUR

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
# One test's simulated outage must not affect the next test.
REDIS_COOLDOWN_SECONDS = 0
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
TIME_ZONE = "Asia/Kolkata"
