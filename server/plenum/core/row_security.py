"""Row-level security declared in `Meta.constraints`, so that makemigrations tracks it."""

from collections.abc import Sequence
from typing import Any, Literal

from django.db.models import BaseConstraint

from plenum.core.roles import get_database_role

Command = Literal["SELECT", "INSERT", "UPDATE", "DELETE"]


class RowSecurity(BaseConstraint):
    """Enables row-level security. Without a policy, only the system role can use the table."""

    def constraint_sql(self, model: Any, schema_editor: Any) -> Any:
        # Row security cannot be declared inside CREATE TABLE.
        schema_editor.deferred_sql.append(self.create_sql(model, schema_editor))

    def create_sql(self, model: Any, schema_editor: Any) -> Any:
        return f"ALTER TABLE {model._meta.db_table} ENABLE ROW LEVEL SECURITY"

    def remove_sql(self, model: Any, schema_editor: Any) -> Any:
        """Leave row-level security enabled; no table may be without it."""

    def validate(self, *args: Any, **kwargs: Any) -> None:
        """Skip model validation; only PostgreSQL evaluates policies."""

    def __eq__(self, other: object) -> bool:
        return isinstance(other, RowSecurity) and self.deconstruct() == other.deconstruct()


class RowSecurityPolicy(RowSecurity):
    """Grants `command` to `roles`, limited to `columns` if given, on the rows that match.

    `using` selects the existing rows; `check` validates inserted or updated rows. A migration
    whose policy reads another app's table must list that app's migration as a dependency.
    """

    def __init__(
        self,
        *,
        name: str,
        roles: Sequence[str],
        command: Command,
        using: str = "",
        check: str = "",
        columns: Sequence[str] = (),
    ) -> None:
        super().__init__(name=name)
        self.roles = [str(role) for role in roles]
        self.command = command
        self.using = using
        self.check = check
        self.columns = list(columns)

    def create_sql(self, model: Any, schema_editor: Any) -> Any:
        table = model._meta.db_table
        grantees = ", ".join(map(get_database_role, self.roles))
        using_clause = f"USING ({self.using})" if self.using else ""
        check_clause = f"WITH CHECK ({self.check})" if self.check else ""
        return f"""
            {super().create_sql(model, schema_editor)};
            GRANT {self.format_privilege()} ON {table} TO {grantees};
            CREATE POLICY {self.name} ON {table} FOR {self.command} TO {grantees}
                {using_clause} {check_clause}
        """

    def remove_sql(self, model: Any, schema_editor: Any) -> Any:
        table = model._meta.db_table
        statements = [f"DROP POLICY {self.name} ON {table}"]
        statements += [
            f"REVOKE {self.format_privilege()} ON {table} FROM {get_database_role(role)}"
            for role in self.roles
        ]
        # The table's other policies may share the revoked privilege.
        statements += [
            f"GRANT {policy.format_privilege()} ON {table} TO {get_database_role(role)}"
            for policy in model._meta.constraints
            if isinstance(policy, RowSecurityPolicy) and policy.name != self.name
            for role in policy.roles
        ]
        return "; ".join(statements)

    def format_privilege(self) -> str:
        return f"{self.command} ({', '.join(self.columns)})" if self.columns else self.command

    def deconstruct(self) -> Any:
        path, args, kwargs = super().deconstruct()
        options = {
            "roles": self.roles,
            "command": self.command,
            "using": self.using,
            "check": self.check,
            "columns": self.columns,
        }
        return path, args, kwargs | {name: value for name, value in options.items() if value}
