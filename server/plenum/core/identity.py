"""The transaction-local database identity that row-level security policies evaluate."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction

from plenum.core.roles import get_database_role

# SQL expressions for policies. A transaction-local setting reads as '' after its transaction.
CURRENT_USER_ID = "NULLIF(current_setting('app.user_id', true), '')::uuid"
CURRENT_CUSTOMER_ID = "NULLIF(current_setting('app.customer_id', true), '')::uuid"
CONFIRMED_CUSTOMER_ID = "NULLIF(current_setting('app.confirmed_customer_id', true), '')::uuid"

# PostgreSQL resolves the role "none" to the login, which owns the tables and bypasses policies.
SYSTEM_ROLE = "none"


def set_identity(
    *, role: str, user_id: UUID, customer_id: UUID | None, is_link_confirmed: bool
) -> None:
    """Run the rest of the current transaction as the given user."""
    customer_setting = str(customer_id or "")
    with connection.cursor() as cursor:
        cursor.execute(
            """
            SELECT set_config('role', %s, true),
                   set_config('app.user_id', %s, true),
                   set_config('app.customer_id', %s, true),
                   set_config('app.confirmed_customer_id', %s, true)
            """,
            [
                get_database_role(role),
                str(user_id),
                customer_setting,
                customer_setting if is_link_confirmed else "",
            ],
        )


def switch_database_role(database_role: str) -> str:
    """Set database_role for the rest of the transaction and return the previous role."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT current_setting('role'), set_config('role', %s, true)", [database_role]
        )
        previous_role: str = cursor.fetchone()[0]
    return previous_role


@contextmanager
def assume_system_role() -> Iterator[None]:
    """Bypass row-level security inside the block. Evaluate querysets before leaving it."""
    # On an exception, the savepoint rollback restores the previous role.
    with transaction.atomic():
        previous_role = switch_database_role(SYSTEM_ROLE)
        yield
        switch_database_role(previous_role)
