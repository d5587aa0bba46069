"""Checks PostgreSQL's grants and policies against tables.txt, in raw SQL."""

from contextlib import contextmanager

import pytest
from django.db import DatabaseError
from psycopg.errors import InsufficientPrivilege, IntegrityConstraintViolation, UniqueViolation

from plenum.accounts.authentication import set_user_identity
from plenum.core.roles import ALL_ROLES
from tests.access.client import roll_back_changes
from tests.access.matrices import ACTORS, TABLE_MATRIX
from tests.api import execute_sql

SYSTEM_TABLES = {
    "accounts_signinchallenge",
    "accounts_signinfailure",
    "auth_group",
    "auth_group_permissions",
    "auth_permission",
    "authtoken_token",
    "back_office_loginfailure",
    "data_import_importedrecord",
    "data_import_sheetimport",
    "django_admin_log",
    "django_content_type",
    "django_migrations",
    "django_session",
    "queries_querydeletion",
    "sales_meetingdeletion",
}
PROFILE_COLUMNS = "company_name email is_email_enabled mobile name"


@contextmanager
def assume_actor_identity(actor, rows):
    with roll_back_changes():
        if actor == "anonymous":
            execute_sql("SET LOCAL ROLE app_anonymous")
        else:
            set_user_identity(rows[actor])
        yield


def list_columns(table, role, privilege):
    """Return the columns of table on which the database role of role has privilege."""
    columns = execute_sql(
        "SELECT DISTINCT column_name FROM information_schema.column_privileges"
        " WHERE table_name = %s AND grantee = %s AND privilege_type = %s ORDER BY column_name",
        [table, f"app_{role}", privilege],
    )
    return [column for (column,) in columns]


def build_statements(row):
    """Return the statements that try each operation on row. They store the values that it has."""
    table, key = row._meta.db_table, row._meta.pk.column
    columns = [field.column for field in row._meta.concrete_fields if not field.generated]
    column_list = ", ".join(columns)
    # WHERE CURRENT OF reads no column, so a SELECT policy cannot mask a missing write condition.
    execute_sql(
        f"DECLARE target CURSOR FOR SELECT quote_literal({table}::text) FROM {table}"
        f" WHERE {key} = '{row.pk}' FOR UPDATE"
    )
    [(literal,)] = execute_sql("FETCH target")
    record = f"({literal}::{table})"
    return {
        "c": [
            f"INSERT INTO {table} ({column_list}) SELECT {column_list} FROM (SELECT {record}.*) new"
        ],
        "r": [f"SELECT {key} FROM {table} WHERE {key} = '{row.pk}'"],
        "u": [
            f"UPDATE {table} SET {column} = {record}.{column} WHERE CURRENT OF target"
            for column in columns
        ],
        "d": [f"DELETE FROM {table} WHERE CURRENT OF target"],
    }


def is_permitted(statement):
    try:
        with roll_back_changes():
            return bool(execute_sql(statement))
    except DatabaseError as error:
        # PostgreSQL checks uniqueness after the grant, the triggers and the policy.
        if isinstance(error.__cause__, UniqueViolation):
            return True
        if isinstance(error.__cause__, InsufficientPrivilege | IntegrityConstraintViolation):
            return False
        raise


def format_permissions(statements_by_letter, actor, rows):
    with assume_actor_identity(actor, rows):
        letters = [
            letter
            for letter, statements in statements_by_letter.items()
            if any(map(is_permitted, statements))
        ]
    return "".join(letters) or "-"


def test_matrix_has_every_table(rows):
    tables = execute_sql(
        "SELECT relname FROM pg_class"
        " WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')"
    )

    matrix_tables = {rows[name]._meta.db_table for name in TABLE_MATRIX}
    assert matrix_tables | SYSTEM_TABLES == {table for (table,) in tables}


@pytest.mark.parametrize("row_name", TABLE_MATRIX)
def test_permissions_match_matrix(rows, row_name):
    statements = build_statements(rows[row_name])

    permissions = {actor: format_permissions(statements, actor, rows) for actor in ACTORS}

    assert permissions == TABLE_MATRIX[row_name]


@pytest.mark.parametrize("actor", ACTORS)
def test_system_tables_grant_nothing(rows, actor):
    with assume_actor_identity(actor, rows):
        granted_tables = execute_sql(
            "SELECT name FROM unnest(%s::text[]) name"
            " WHERE has_any_column_privilege(name, 'SELECT, INSERT, UPDATE')"
            " OR has_table_privilege(name, 'DELETE, TRUNCATE')",
            [list(SYSTEM_TABLES)],
        )

    assert granted_tables == []


@pytest.mark.parametrize("actor", ACTORS)
def test_password_hashes_are_unreadable(rows, actor):
    with assume_actor_identity(actor, rows):
        assert not is_permitted("SELECT password FROM accounts_user")


def test_sales_engineer_reads_only_customer_names():
    assert list_columns("customers_customer", "sales_engineer", "SELECT") == ["company_name", "id"]


@pytest.mark.parametrize(
    ("table", "role", "expected_columns"),
    [
        *[("accounts_user", role.value, PROFILE_COLUMNS) for role in ALL_ROLES],
        *[("notifications_notification", role.value, "is_read") for role in ALL_ROLES],
        ("attachments_attachment", "service_engineer", "caption"),
        ("customers_site", "customer", "label"),
        ("equipment_equipment", "customer", "notes"),
        (
            "equipment_equipment",
            "service_engineer",
            "hours_recorded_at next_service_date running_hours status",
        ),
        ("jobs_job", "service_engineer", "closed_at status version"),
        ("queries_query", "customer", "last_message_at status"),
        ("queries_query", "visitor", "last_message_at status"),
        ("sales_enquiry", "sales_engineer", "closed_at status"),
    ],
)
def test_update_is_limited_to_columns(table, role, expected_columns):
    assert list_columns(table, role, "UPDATE") == expected_columns.split()
