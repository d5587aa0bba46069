from typing import TypedDict

from django.db import models
from django.db.models.expressions import RawSQL

from plenum.core.models import BaseModel
from plenum.products import policies

PHOTO_URL_SQL = "'/products/' || id::text || '/photo?version=' || left(md5(NULLIF(photo, '')), 8)"

# Bounds readings and their limits: jsonb returns a large float as an integer, and orjson
# encodes at most 64 bits.
MAX_PARAMETER_MAGNITUDE = 1e18


class ParameterItem(TypedDict):
    key: str
    label: str
    unit: str
    min: float | None
    max: float | None
    required: bool


class ChecklistItem(TypedDict):
    key: str
    label: str


class Template(BaseModel):
    """One version of a report template. Jobs pin a version, so its items must not change."""

    name = models.CharField(max_length=120)
    version = models.PositiveIntegerField(default=1)
    is_superseded = models.BooleanField(default=False)
    items = models.JSONField(default=list)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self.name} (version {self.version})"


class ParameterTemplate(Template):
    """`items` is a list of ParameterItem."""

    class Meta:
        constraints = policies.PARAMETER_TEMPLATE_POLICIES


class ChecklistTemplate(Template):
    """`items` is a list of ChecklistItem."""

    class Meta:
        constraints = policies.CHECKLIST_TEMPLATE_POLICIES


class Product(BaseModel):
    model = models.CharField(max_length=120, unique=True)
    category = models.CharField(max_length=80)
    spec_line = models.CharField("specification line", max_length=120, blank=True)
    # A list of [label, value] pairs, because jsonb does not keep the order of object keys.
    spec_rows = models.JSONField(default=list, blank=True)
    photo = models.ImageField(upload_to="products", blank=True)
    photo_url = models.GeneratedField(
        expression=RawSQL(PHOTO_URL_SQL, []), output_field=models.TextField(), db_persist=True
    )
    parameter_template = models.ForeignKey(
        ParameterTemplate, models.PROTECT, related_name="products"
    )
    checklist_template = models.ForeignKey(
        ChecklistTemplate, models.PROTECT, related_name="products"
    )
    active = models.BooleanField(default=True)

    class Meta:
        constraints = policies.PRODUCT_POLICIES

    def __str__(self) -> str:
        return self.model
