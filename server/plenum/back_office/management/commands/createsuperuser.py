import os
from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from plenum.back_office.forms.staff import InvitationForm
from plenum.back_office.staff import add_staff_member
from plenum.core.roles import Role

PASSWORD_VARIABLE = "DJANGO_SUPERUSER_PASSWORD"


class Command(BaseCommand):
    help = "Create a coordinator with back office access."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--email", default="", help="The sign-in email.")
        parser.add_argument("--name", default="", help="The full name.")
        parser.add_argument(
            "--noinput",
            "--no-input",
            action="store_false",
            dest="interactive",
            help=f"Do not prompt; read the password from {PASSWORD_VARIABLE}.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        email, name = options["email"], options["name"]
        password = os.environ.get(PASSWORD_VARIABLE, "")
        if options["interactive"]:
            email = email or input("Email: ")
            name = name or input("Full name: ")
            password = prompt_for_password()
        elif not password:
            raise CommandError(f"{PASSWORD_VARIABLE} is not set; --no-input requires it")
        create_administrator(email=email, name=name, password=password)
        self.stdout.write(self.style.SUCCESS("Administrator created. Sign in at /admin/."))


def prompt_for_password() -> str:
    password = getpass()
    if password != getpass("Password (again): "):
        raise CommandError("password: The two entries differ.")
    return password


def create_administrator(*, email: str, name: str, password: str) -> None:
    form = InvitationForm(
        {"auth_subject": email, "name": name, "role": Role.COORDINATOR, "is_staff": True}
    )
    if not form.is_valid():
        raise CommandError(
            "\n".join(f"{field.label}: {error}" for field in form for error in field.errors)
        )
    try:
        validate_password(password, form.instance)
    except ValidationError as error:
        raise CommandError(f"Password: {' '.join(error.messages)}") from error
    form.instance.set_password(password)
    add_staff_member(member=form.instance)
