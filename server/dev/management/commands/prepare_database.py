import shutil
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

from dev.demo.seed import seed_demo_data
from plenum.accounts.models import User


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it, and seed it if it is empty."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="Drop the database and its files first."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database(should_reset=options["reset"])
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            raise CommandError(
                "Cannot use PostgreSQL; start it, or set DATABASE_URL to postgres://user@host/name"
                f" for a login with CREATEDB and CREATEROLE ({str(error).splitlines()[0]})"
            ) from error
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            self.stdout.write("Seeding demo data...")
            seed_demo_data()


def create_database(*, should_reset: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters: dict[str, Any] = connection.get_connection_params() | {"dbname": "postgres"}
    with psycopg.connect(**parameters, autocommit=True, connect_timeout=5) as cluster:
        if should_reset:
            cluster.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
            shutil.rmtree(settings.DATA_DIRECTORY, ignore_errors=True)
        if not cluster.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            cluster.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
