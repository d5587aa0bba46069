import logging
import time
from collections.abc import Callable

logger = logging.getLogger(__name__)


class CircuitBreaker:
    """Skips calls for cooldown_seconds after a failure, so that only one waits for a timeout."""

    def __init__(self, *, name: str, cooldown_seconds: float) -> None:
        self.name = name
        self.cooldown_seconds = cooldown_seconds
        self.open_until = 0.0

    def run_operation(self, operation: Callable[[], object]) -> None:
        if time.monotonic() < self.open_until:
            logger.warning("Skipped a call to %s: the circuit breaker is open", self.name)
            return
        try:
            operation()
        except Exception:
            self.open_until = time.monotonic() + self.cooldown_seconds
            raise

    def reset(self) -> None:
        self.open_until = 0.0


redis_circuit_breaker = CircuitBreaker(name="Redis", cooldown_seconds=5)
