from celery import shared_task

from plenum.back_office import cleanup


@shared_task
def delete_stale_data() -> None:
    cleanup.delete_expired_credentials()
    cleanup.delete_abandoned_drafts()
    cleanup.delete_old_notifications()
    cleanup.delete_old_query_deletions()
    cleanup.delete_unconfirmed_imports()
    cleanup.delete_orphaned_files()
