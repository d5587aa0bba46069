"""Development settings: a local mailbox, the /dev endpoints and CORS for the browser preview."""

from pathlib import Path

from plenum.config.settings.base import *
from plenum.config.settings.base import (
    INSTALLED_APPS,
    MIDDLEWARE,
    build_channel_layer_settings,
    build_database_settings,
    env,
)

SECRET_KEY = "development-only"
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

# Serves static files from the source tree, without collectstatic.
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

DATABASES = {
    "default": build_database_settings(env.str("DATABASE_URL", default="postgres:///plenum_dev"))
}
# End-to-end tests set a suffix to get their own database, files, mailbox and task queue.
DATABASES["default"]["NAME"] += env.str("DATABASE_NAME_SUFFIX", default="")
INSTANCE_NAME = DATABASES["default"]["NAME"]

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / "var" / INSTANCE_NAME
MEDIA_ROOT = DATA_DIRECTORY / "media"
MAILBOX_DIRECTORY = DATA_DIRECTORY / "mail"

DEFAULT_FROM_EMAIL = "Plenum <service@westernair.example>"
EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = env.int("SMTP_PORT", default=8025)

REDIS_URL = env.str("REDIS_URL", default="")
CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = INSTANCE_NAME
CHANNEL_LAYERS = {
    "default": (
        build_channel_layer_settings(REDIS_URL, prefix=INSTANCE_NAME)
        if REDIS_URL
        else {"BACKEND": "channels.layers.InMemoryChannelLayer"}
    )
}

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 10_000
SIGN_IN_CODES_PER_IP_PER_HOUR = 10_000
