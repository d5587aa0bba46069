"""Item keys and versions of parameter and checklist templates."""

from typing import Any
from uuid import uuid4

from django.utils import timezone
from django.utils.text import slugify

from plenum.products.models import ChecklistTemplate, ParameterTemplate

MAX_KEY_STEM_LENGTH = 60


def assign_item_keys(items: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Give each new item a key. Existing items keep theirs, by which trends join readings."""
    used_keys = {item["key"] for item in items}
    keyed_items = []
    for item in items:
        key = item["key"] or generate_key(item["label"], used_keys)
        used_keys.add(key)
        keyed_items.append(item | {"key": key})
    return keyed_items


def generate_key(label: str, used_keys: set[str]) -> str:
    stem = slugify(label).replace("-", "_")[:MAX_KEY_STEM_LENGTH]
    # slugify drops other scripts, so different non-ASCII labels can share a stem.
    if stem and label.isascii() and stem not in used_keys:
        return stem
    return f"{stem or 'item'}_{uuid4().hex[:8]}"


def save_template(*, template: ParameterTemplate | ChecklistTemplate) -> bool:
    """Save template and return whether it became a new version.

    A version that a job has pinned never changes its items: template is inserted as the next
    version instead, and the products move to it.
    """
    stored = type(template).objects.select_for_update().filter(id=template.id).first()
    if stored is None or stored.items == template.items or not stored.jobs.exists():
        template.save()
        return False
    stored.is_superseded = True
    stored.save(update_fields=["is_superseded"])
    template.id = uuid4()
    template.created_at = timezone.now()
    template.version = stored.version + 1
    template.save(force_insert=True)
    template.products.add(*stored.products.all())
    return True
