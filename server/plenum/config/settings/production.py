"""Production settings. docs/deployment.md describes each variable."""

from pathlib import Path

from django.core.exceptions import ImproperlyConfigured

from plenum.config.settings.base import *
from plenum.config.settings.base import (
    REST_FRAMEWORK,
    build_channel_layer_settings,
    build_database_settings,
    env,
)

MIN_SECRET_KEY_LENGTH = 50


def require_variable(name: str, expected_value: str) -> str:
    # env.str would resolve a value that starts with "$" as the name of another variable.
    value: str = env.ENVIRON.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"{name} is not set; expected {expected_value}")
    return value


SECRET_KEY = require_variable("SECRET_KEY", "the output of `openssl rand -hex 32`")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(
        f"SECRET_KEY has {len(SECRET_KEY)} characters; expected at least {MIN_SECRET_KEY_LENGTH}"
    )

ALLOWED_HOSTS = require_variable("ALLOWED_HOSTS", "host names").replace(",", " ").split()
DATABASES = {
    "default": build_database_settings(
        require_variable("DATABASE_URL", "postgres://user:password@host/name")
    )
}
REDIS_URL = require_variable("REDIS_URL", "redis://host:6379/0")
REDIS_PREFIX = env.str("REDIS_PREFIX", default="plenum")
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = REDIS_PREFIX
CHANNEL_LAYERS = {"default": build_channel_layer_settings(REDIS_URL, prefix=REDIS_PREFIX)}

MEDIA_ROOT = require_variable("MEDIA_ROOT", "the absolute path of a writable directory")
STATIC_ROOT = Path(__file__).resolve().parents[3] / "var" / "static"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

DEFAULT_FROM_EMAIL = require_variable("DEFAULT_FROM_EMAIL", "Name <address>")
vars().update(
    env.email_url_config(require_variable("EMAIL_URL", "smtp+tls://user:password@host:587"))
)

# Forwarded headers are trusted, so only the reverse proxy may be able to reach uvicorn.
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("NUM_PROXIES", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
