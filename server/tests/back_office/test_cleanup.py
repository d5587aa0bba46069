from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone
from rest_framework.authtoken.models import Token

from plenum.accounts.models import SignInChallenge
from plenum.attachments.services import store_content
from plenum.back_office.models import LoginFailure
from plenum.back_office.tasks import delete_stale_data
from plenum.config import celery_app
from plenum.dealer.models import Dealer
from plenum.reports.models import ServiceReport
from tests.api import run_as_worker
from tests.back_office.admin_client import authenticate_admin_client
from tests.factories import (
    DraftFactory,
    ProductFactory,
    ReportFactory,
    UserFactory,
    build_image,
    create_report_attachment,
)


@pytest.fixture
def run_cleanup_after(time_machine):
    """Runs the task after the given timedelta arguments."""

    def run_task(**delay):
        time_machine.move_to(timezone.now() + timedelta(**delay))
        run_as_worker(delete_stale_data)

    return run_task


def test_scheduled_tasks_are_registered(settings):
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert delete_stale_data.name in scheduled_tasks
    assert scheduled_tasks <= set(celery_app.tasks)


@pytest.mark.parametrize(("minutes", "is_kept"), [(59, True), (61, False)])
def test_code_is_kept_while_hourly_limit_counts_it(run_cleanup_after, minutes, is_kept):
    SignInChallenge.objects.create(email="meera@plenum.test")

    run_cleanup_after(minutes=minutes)

    assert SignInChallenge.objects.exists() == is_kept


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (25, False)])
def test_code_is_kept_while_daily_limit_counts_its_failure(run_cleanup_after, hours, is_kept):
    SignInChallenge.objects.create(email="meera@plenum.test").failures.create()

    run_cleanup_after(hours=hours)

    assert SignInChallenge.objects.exists() == is_kept


@pytest.mark.parametrize(("hours", "is_kept"), [(0, True), (25, False)])
def test_login_failure_is_kept_for_a_day(run_cleanup_after, hours, is_kept):
    LoginFailure.objects.create(email="priya@plenum.test")

    run_cleanup_after(hours=hours)

    assert LoginFailure.objects.exists() == is_kept


@pytest.mark.parametrize(("days", "is_kept"), [(89, True), (91, False)])
def test_token_is_kept_until_it_expires(run_cleanup_after, days, is_kept):
    Token.objects.create(user=UserFactory())

    run_cleanup_after(days=days)

    assert Token.objects.exists() == is_kept


@pytest.mark.parametrize(("hours", "is_kept"), [(11, True), (13, False)])
def test_session_is_kept_until_it_expires(run_cleanup_after, hours, is_kept):
    authenticate_admin_client()

    run_cleanup_after(hours=hours)

    assert Session.objects.exists() == is_kept


@pytest.mark.parametrize(("job_status", "is_kept"), [("in_progress", True), ("cancelled", False)])
def test_draft_is_kept_while_its_job_is_open(run_cleanup_after, job_status, is_kept):
    DraftFactory(job__status=job_status)

    run_cleanup_after(days=365)

    assert ServiceReport.objects.exists() == is_kept


def test_submitted_report_is_kept(run_cleanup_after):
    report = ReportFactory()

    run_cleanup_after(days=365)

    assert ServiceReport.objects.get() == report


@pytest.mark.parametrize(("hours", "is_kept"), [(23, True), (25, False)])
def test_file_without_row_is_kept_for_a_day(run_cleanup_after, hours, is_kept):
    file_key = store_content(b"%PDF-1.7", "pdf")

    run_cleanup_after(hours=hours)

    assert default_storage.exists(file_key) == is_kept


def test_referenced_files_are_kept(run_cleanup_after):
    attachment = create_report_attachment(DraftFactory())
    product = ProductFactory(photo=ContentFile(build_image(), "photo.jpg"))
    dealer = Dealer.objects.create(name="Western Air", logo=ContentFile(build_image(), "logo.jpg"))

    run_cleanup_after(days=365)

    keys = [attachment.file_key, attachment.thumbnail_key, product.photo.name, dealer.logo.name]
    assert list(filter(default_storage.exists, keys)) == keys


def test_file_in_unknown_directory_is_kept(run_cleanup_after):
    file_key = default_storage.save("backups/plenum.dump", ContentFile(b"dump"))

    run_cleanup_after(days=365)

    assert default_storage.exists(file_key)
