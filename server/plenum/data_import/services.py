from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from plenum.accounts.models import User
from plenum.core.transactions import acquire_transaction_lock
from plenum.data_import.announcements import announce_import
from plenum.data_import.models import SheetImport
from plenum.data_import.parsing.sheets import parse_sheet, validate_file
from plenum.data_import.planning.builder import build_plan
from plenum.data_import.planning.plan import ImportPlan
from plenum.data_import.preview import calculate_plan_digest, format_summary
from plenum.data_import.saving import save_plan


class OutdatedPreviewError(Exception):
    """The import would now have other effects than those of the confirmed preview."""


def create_import(*, uploaded_by: User, file_name: str, content: bytes) -> SheetImport:
    """Store content for a preview. Raises SheetError."""
    validate_file(content)
    return SheetImport.objects.create(uploaded_by=uploaded_by, file_name=file_name, content=content)


def plan_import(sheet_import: SheetImport, *, should_lock: bool = False) -> ImportPlan:
    sheet = parse_sheet(bytes(sheet_import.content))
    return build_plan(sheet=sheet, created_by=sheet_import.uploaded_by, should_lock=should_lock)


@transaction.atomic
def apply_import(*, import_id: UUID, plan_digest: str) -> SheetImport:
    """Save the plan that has plan_digest, or nothing. A replay changes nothing."""
    # Imports run one at a time, because no unique constraint prevents a duplicate customer.
    acquire_transaction_lock("data_import")
    sheet_import = SheetImport.objects.select_for_update().get(id=import_id)
    if sheet_import.applied_at:
        return sheet_import

    plan = plan_import(sheet_import, should_lock=True)
    if plan.errors or calculate_plan_digest(plan) != plan_digest:
        raise OutdatedPreviewError
    try:
        save_plan(plan)
    except IntegrityError as error:
        # A concurrent request registered one of the new serial or mobile numbers.
        raise OutdatedPreviewError from error

    sheet_import.applied_at = timezone.now()
    sheet_import.summary = format_summary(plan)
    sheet_import.content = b""
    sheet_import.save(update_fields=["applied_at", "summary", "content"])
    announce_import(plan)
    return sheet_import
