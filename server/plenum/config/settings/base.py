"""Settings shared by every environment."""

from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

# Allows generic parameters on Django classes, such as ModelAdmin[User], at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

CONNECTION_SETTINGS = [
    "role=app_anonymous",
    # Policy subqueries inflate cost estimates, which would start JIT and workers on short queries.
    "jit=off",
    "max_parallel_workers_per_gather=0",
    # The default, 4, assumes a rotating disk and prefers table scans to the search indexes.
    "random_page_cost=1.1",
]


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return the DATABASES entry for database_url.

    Connections start as app_anonymous, which has no privileges, so code that sets no identity
    is denied. manage.py sets DATABASE_CONNECT_AS_OWNER for migrations and commands.
    """
    database: dict[str, Any] = env.db_url_config(database_url)
    database["ATOMIC_REQUESTS"] = True
    database["CONN_HEALTH_CHECKS"] = True
    # Gives the timestamps in PostgreSQL's JSON the same offset as those that DRF renders.
    database["TIME_ZONE"] = TIME_ZONE
    if not env.bool("DATABASE_CONNECT_AS_OWNER", default=False):
        database.setdefault("OPTIONS", {}).update(
            options=" ".join(f"-c {setting}" for setting in CONNECTION_SETTINGS),
            # For a host that does not respond. The units are seconds and milliseconds.
            connect_timeout=4,
            tcp_user_timeout=4000,
            pool={
                "min_size": 2,
                "max_size": env.int("DATABASE_POOL_SIZE", default=10),
                # A request then gets 503 before the app's timeout of 15 seconds.
                "timeout": 10,
                # Restarts the backoff, which would otherwise delay recovery by minutes.
                "reconnect_timeout": 10,
            },
        )
    return database


def build_channel_layer_settings(redis_url: str, *, prefix: str) -> dict[str, Any]:
    """Return the CHANNEL_LAYERS entry. prefix separates the instances that share one Redis."""
    host = {
        "address": redis_url,
        # The layer blocks in BZPOPMIN. With a timeout, redis-py also uses asyncio.wait_for, which
        # on Python 3.11 can swallow a closed socket's cancellation and so block shutdown.
        "socket_timeout": None,
        "socket_keepalive": True,
        # Sockets that open or close at the same moment need one each. The default is 100.
        "max_connections": 2000,
    }
    return {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # All sockets of a process share one queue, which drops messages beyond its capacity.
        "CONFIG": {"hosts": [host], "prefix": prefix, "capacity": 10_000},
    }


INSTALLED_APPS = [
    # First, so that it overrides the admin's templates and the createsuperuser command.
    "plenum.back_office",
    "plenum.back_office.apps.BackOfficeAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "rest_framework.authtoken",
    "plenum.account_deletion",
    "plenum.accounts",
    "plenum.assignments",
    "plenum.attachment_api",
    "plenum.attachments",
    "plenum.core",
    "plenum.customers",
    "plenum.dashboard",
    "plenum.data_import",
    "plenum.dealer",
    "plenum.dispatch",
    "plenum.equipment",
    "plenum.equipment_api",
    "plenum.jobs",
    "plenum.notifications",
    "plenum.onboarding",
    "plenum.planning",
    "plenum.products",
    "plenum.queries",
    "plenum.report_pdf",
    "plenum.reports",
    "plenum.sales",
    "plenum.submission_api",
    "plenum.trends",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "plenum.core.middleware.disable_caching_by_default",
    "plenum.core.middleware.DatabaseOutageMiddleware",
    "plenum.core.live_events.batch_messages_by_request",
    "plenum.back_office.middleware.BackOfficeMiddleware",
    # Sessions, users and messages load lazily, so they cost an API request no SQL statement.
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]
STATIC_URL = "/static/"

ROOT_URLCONF = "plenum.config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Only the back office uses passwords and sessions.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SESSION_COOKIE_AGE = 12 * 60 * 60
LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"

TIME_ZONE = env.str("TIME_ZONE", default="Asia/Kolkata")
DEFAULT_PHONE_REGION = env.str("DEFAULT_PHONE_REGION", default="IN")
LANGUAGE_CODE = "en-gb"
USE_I18N = False

EMAIL_TIMEOUT = 15

REDIS_COOLDOWN_SECONDS = 5

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
    "max_retries": 0,
}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE = {
    "delete-stale-data": {
        "task": "plenum.back_office.tasks.delete_stale_data",
        "schedule": crontab(hour=4, minute=30),
    },
    "send-missed-notification-emails": {
        "task": "plenum.notifications.tasks.send_missed_notification_emails",
        "schedule": 15 * 60,
    },
    "send-missed-report-emails": {
        "task": "plenum.report_pdf.tasks.send_missed_report_emails",
        "schedule": 15 * 60,
    },
}

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 5
SIGN_IN_CODES_PER_IP_PER_HOUR = 60

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["plenum.accounts.authentication.RowSecurityAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["plenum.core.renderers.CamelCaseRenderer"],
    "DEFAULT_PARSER_CLASSES": ["plenum.core.parsers.BoundedJsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "plenum.core.negotiation.JsonContentNegotiation",
    "DEFAULT_FILTER_BACKENDS": [
        "plenum.core.filters.ParameterFilterBackend",
        "plenum.core.search.BoundedSearchFilter",
    ],
    "DEFAULT_PAGINATION_CLASS": "plenum.core.pagination.ForwardCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "plenum.core.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "plenum.core.exception_handler.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

# The keys of `specs` are user data and keep their spelling.
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"ignore_fields": ("specs",)}}

SPECTACULAR_SETTINGS = {
    "TITLE": "Plenum API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
    "ENUM_NAME_OVERRIDES": {
        "AttachmentKind": "plenum.attachments.models.AttachmentKind",
        "AttachmentParentType": "plenum.attachments.models.ParentType",
        "ChecklistResult": "plenum.reports.models.ChecklistResult",
        "EnquiryStatus": "plenum.sales.models.EnquiryStatus",
        "EquipmentStatus": "plenum.equipment.models.EquipmentStatus",
        "JobStatus": "plenum.jobs.models.JobStatus",
        "JobType": "plenum.jobs.models.JobType",
        "NotificationKind": "plenum.notifications.models.NotificationKind",
        "NotificationSubjectType": "plenum.notifications.models.SubjectType",
        "OnboardingStatus": "plenum.accounts.models.OnboardingStatus",
        "OperatingStatus": "plenum.equipment.models.OPERATING_STATUS_CHOICES",
        "QueryStatus": "plenum.queries.models.QueryStatus",
        "ReadingSource": "plenum.equipment.models.ReadingSource",
        "ReportStatus": "plenum.reports.models.ReportStatus",
        "Role": "plenum.core.roles.Role",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
