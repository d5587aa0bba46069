import logging

from django.db import DatabaseError, connection, transaction
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from kombu.exceptions import OperationalError

from plenum.config.celery import app as celery_app

logger = logging.getLogger(__name__)


@transaction.non_atomic_requests
@never_cache
@require_safe
def get_health(request: HttpRequest) -> JsonResponse:
    """Respond with 503 only without the database. Reports are accepted without the broker."""
    checks = {"database": is_database_reachable(), "broker": is_broker_reachable()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError as error:
        logger.error("PostgreSQL is unreachable: %s", error)
        return False
    return True


def is_broker_reachable() -> bool:
    try:
        with celery_app.connection_for_write() as broker:
            broker.ensure_connection(max_retries=0)
    except OperationalError as error:
        logger.error("The Celery broker is unreachable: %s", error)
        return False
    return True
