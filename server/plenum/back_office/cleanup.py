"""Deletes rows and files that nothing needs any more. Each function can be repeated safely."""

from collections.abc import Iterator
from datetime import timedelta

from django.contrib.sessions.models import Session
from django.core.files.storage import default_storage
from django.db.models import Q
from django.utils import timezone
from rest_framework.authtoken.models import Token

from plenum.accounts.authentication import TOKEN_LIFETIME
from plenum.accounts.models import SignInChallenge
from plenum.attachments.models import Attachment
from plenum.back_office.models import LoginFailure
from plenum.core.identity import assume_system_role
from plenum.data_import.models import SheetImport
from plenum.dealer.models import Dealer
from plenum.jobs.models import OPEN_JOB_STATUSES, Job
from plenum.notifications.models import Notification
from plenum.products.models import Product
from plenum.queries.models import QueryDeletion
from plenum.reports.drafts import discard_job_draft
from plenum.reports.models import ReportStatus

# Sign-in limits count the codes of the last hour and the failures of the last day.
CODE_RETENTION = timedelta(hours=1)
FAILURE_RETENTION = timedelta(days=1)
DELETION_RETENTION = timedelta(hours=1)
NOTIFICATION_RETENTION = timedelta(days=90)
UNCONFIRMED_IMPORT_RETENTION = timedelta(days=1)
# A file is stored before its row commits, so a newer file may belong to an open transaction.
MIN_ORPHAN_AGE = timedelta(days=1)
STORAGE_DIRECTORIES = ["attachments", "dealer", "products"]


def delete_expired_credentials() -> None:
    now = timezone.now()
    with assume_system_role():
        challenges = SignInChallenge.objects.filter(created_at__lte=now - CODE_RETENTION)
        challenges.exclude(failures__created_at__gt=now - FAILURE_RETENTION).delete()
        LoginFailure.objects.filter(created_at__lte=now - FAILURE_RETENTION).delete()
        Token.objects.filter(created__lte=now - TOKEN_LIFETIME).delete()
        Session.objects.filter(expire_date__lte=now).delete()


def delete_abandoned_drafts() -> None:
    closed_jobs = Job.objects.exclude(status__in=OPEN_JOB_STATUSES)
    jobs_with_draft = closed_jobs.filter(report__status=ReportStatus.DRAFT)
    with assume_system_role():
        for job in jobs_with_draft.select_for_update(of=["self"], no_key=True, skip_locked=True):
            discard_job_draft(job)


def delete_old_notifications() -> None:
    cutoff = timezone.now() - NOTIFICATION_RETENTION
    with assume_system_role():
        Notification.objects.filter(created_at__lte=cutoff).delete()


def delete_old_query_deletions() -> None:
    with assume_system_role():
        QueryDeletion.objects.filter(created_at__lte=timezone.now() - DELETION_RETENTION).delete()


def delete_unconfirmed_imports() -> None:
    cutoff = timezone.now() - UNCONFIRMED_IMPORT_RETENTION
    with assume_system_role():
        SheetImport.objects.filter(applied_at=None, created_at__lte=cutoff).delete()


def delete_orphaned_files() -> None:
    cutoff = timezone.now() - MIN_ORPHAN_AGE
    for root_directory in filter(default_storage.exists, STORAGE_DIRECTORIES):
        # One directory at a time bounds the memory use.
        for directory, file_keys in walk_storage(root_directory):
            for file_key in file_keys - get_referenced_keys(directory):
                # A request may have deleted the row and its file since the listing.
                is_stored = default_storage.exists(file_key)
                if is_stored and default_storage.get_modified_time(file_key) < cutoff:
                    default_storage.delete(file_key)


def walk_storage(directory: str) -> Iterator[tuple[str, set[str]]]:
    """Yield each directory that has files, with the keys of those files."""
    subdirectory_names, file_names = default_storage.listdir(directory)
    if file_names:
        yield directory, {f"{directory}/{name}" for name in file_names}
    for name in subdirectory_names:
        yield from walk_storage(f"{directory}/{name}")


def get_referenced_keys(directory: str) -> set[str]:
    attachments = Attachment.objects.order_by().filter(
        Q(file_key__startswith=directory) | Q(thumbnail_key__startswith=directory)
    )
    with assume_system_role():
        return {
            *(key for keys in attachments.values_list("file_key", "thumbnail_key") for key in keys),
            *Product.objects.values_list("photo", flat=True),
            *Dealer.objects.values_list("logo", flat=True),
        }
