import logging
import math
import time
from collections.abc import Callable

from django.conf import settings

from plenum.core.transactions import run_after_commit

logger = logging.getLogger(__name__)


class RedisCircuitBreaker:
    """Skips calls for REDIS_COOLDOWN_SECONDS after a failure, so that timeouts do not add up."""

    failed_at = -math.inf

    def run_operation(self, operation: Callable[[], object]) -> None:
        if time.monotonic() < self.failed_at + settings.REDIS_COOLDOWN_SECONDS:
            logger.warning("Skipped an event or task: a recent call to Redis failed")
            return
        try:
            operation()
        except Exception:
            self.failed_at = time.monotonic()
            raise


circuit_breaker = RedisCircuitBreaker()


def dispatch_after_commit(operation: Callable[[], object]) -> None:
    """Run operation, which publishes events or enqueues tasks, after the transaction commits."""
    run_after_commit(lambda: circuit_breaker.run_operation(operation))
