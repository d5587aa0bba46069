from django.db import models

from plenum.accounts.models import User
from plenum.core.models import BaseModel
from plenum.core.row_security import RowSecurity


class SheetImport(BaseModel):
    """An uploaded file. The preview and the confirmation both read `content`."""

    file_name = models.CharField(max_length=255)
    # Emptied when the import is applied.
    content = models.BinaryField()
    uploaded_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    applied_at = models.DateTimeField(null=True)
    summary = models.TextField(blank=True)

    class Meta:
        verbose_name = "import"
        verbose_name_plural = "import and export"
        constraints = [RowSecurity(name="sheet_import_system_only")]

    def __str__(self) -> str:
        return self.file_name


class ImportedRecord(models.Model):
    """The values that applied imports held for one customer, site, contact or equipment row."""

    # Not a foreign key: it refers to one of four tables and outlives a deleted contact.
    record_id = models.UUIDField(primary_key=True)
    model_name = models.CharField(max_length=40, db_index=True)
    # By field name: every value that a sheet held, and the last value that an import stored.
    seen_values = models.JSONField(default=dict)
    written_values = models.JSONField(default=dict)

    class Meta:
        constraints = [RowSecurity(name="imported_record_system_only")]

    def __str__(self) -> str:
        return f"{self.model_name} {self.record_id}"
