import contextlib

from plenum.config.settings.base import build_database_settings
from plenum.core.identity import assume_system_role
from tests.api import assume_user_identity, execute_sql
from tests.factories import UserFactory


def test_every_table_has_row_level_security():
    unprotected_tables = execute_sql(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    assert unprotected_tables == []


def test_anonymous_role_has_no_privileges():
    granted_tables = execute_sql(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND has_any_column_privilege("
        "'app_anonymous', schemaname || '.' || tablename, 'SELECT, INSERT, UPDATE')"
    )

    assert granted_tables == []


def test_server_connections_start_as_anonymous_role(monkeypatch):
    monkeypatch.delenv("DATABASE_CONNECT_AS_OWNER")

    database = build_database_settings("postgres:///plenum")

    assert "-c role=app_anonymous" in database["OPTIONS"]["options"]


def test_system_role_is_released_after_block():
    with assume_user_identity(UserFactory()):
        with assume_system_role():
            pass

        assert execute_sql("SELECT current_user") == [("app_visitor",)]


def test_system_role_is_released_after_exception():
    with assume_user_identity(UserFactory()):
        with contextlib.suppress(ValueError), assume_system_role():
            raise ValueError

        assert execute_sql("SELECT current_user") == [("app_visitor",)]
