import os
import runpy
import subprocess
import sys
from pathlib import Path

import pytest
from django.core.exceptions import ImproperlyConfigured

SETTINGS_MODULE = "plenum.config.settings.production"
MANAGE_PATH = Path(__file__).parents[2] / "manage.py"
REQUIRED_VARIABLES = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "plenum.test",
    "DATABASE_URL": "postgres:///plenum",
    "REDIS_URL": "redis://redis.test",
    "MEDIA_ROOT": "/var/lib/plenum/media",
    "DEFAULT_FROM_EMAIL": "service@plenum.test",
    "EMAIL_URL": "smtp+tls://mail.test:587",
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_deployment_check_has_no_warning():
    result = subprocess.run(
        [sys.executable, MANAGE_PATH, "check", "--deploy"],
        env=os.environ | {"DJANGO_SETTINGS_MODULE": SETTINGS_MODULE},
        capture_output=True,
        text=True,
    )

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_prevents_start(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=f"{name} is not set"):
        runpy.run_module(SETTINGS_MODULE)


@pytest.mark.parametrize("secret_key", ["", "development-only"])
def test_weak_secret_key_prevents_start(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        runpy.run_module(SETTINGS_MODULE)
