"""Production settings. A variable without a default is required."""

from plenum.config.settings.base import *
from plenum.config.settings.base import build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CELERY_BROKER_URL = env.str("REDIS_URL")
MEDIA_ROOT = env.str("MEDIA_ROOT")

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
vars().update(env.email_url("EMAIL_URL"))

SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
