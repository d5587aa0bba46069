from collections.abc import Callable

from django.db import connection, transaction


def acquire_transaction_lock(key: str) -> None:
    """Serialize the transactions that use the same key."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])


def acquire_shared_transaction_lock(key: str) -> None:
    """Exclude acquire_transaction_lock(key), but not other holders of the shared lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock_shared(hashtextextended(%s, 0))", [key])


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run callback after the transaction commits. A failure is logged and the request succeeds."""

    # Django's error log reads __qualname__, which a functools.partial does not have.
    def run_callback() -> None:
        callback()

    transaction.on_commit(run_callback, robust=True)
