from threading import Event
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from django.conf import settings
from django.core.management.base import BaseCommand


class Command(BaseCommand):
    help = "Run a local SMTP server that stores every message in MAILBOX_DIRECTORY."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
        handler = Mailbox(settings.MAILBOX_DIRECTORY)
        controller = Controller(
            handler, hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT, ready_timeout=30
        )
        controller.start()
        try:
            Event().wait()
        except KeyboardInterrupt:
            controller.stop()
