"""Submission rules. src/utils/reportValidation.ts applies the same rules on the phone."""

from collections.abc import Mapping
from decimal import Decimal
from typing import TypedDict

from plenum.core.errors import ErrorDetail
from plenum.products.models import ChecklistItem, ParameterItem
from plenum.reports.models import ChecklistResult


class ChecklistInput(TypedDict):
    result: str | None
    comment: str


def validate_report(
    *,
    parameter_items: list[ParameterItem],
    checklist_items: list[ChecklistItem],
    minimum_hours: Decimal,
    parameters: Mapping[str, float | None],
    checklist: Mapping[str, ChecklistInput],
    running_hours: Decimal,
    has_signature: bool,
) -> list[ErrorDetail]:
    """Return the violated rules in the order of the editor's fields."""
    errors = [
        ErrorDetail(
            "required", f"Enter a reading for {item['label']}.", f"parameters.{item['key']}"
        )
        for item in parameter_items
        if item["required"] and parameters.get(item["key"]) is None
    ]
    for item in checklist_items:
        entry = checklist.get(item["key"])
        field = f"checklist.{item['key']}"
        if entry is None or entry["result"] is None:
            errors.append(ErrorDetail("required", f"Choose a result for {item['label']}.", field))
        elif entry["result"] == ChecklistResult.FAILED and not entry["comment"].strip():
            message = f"Add a comment for the failed item {item['label']}."
            errors.append(ErrorDetail("comment_required", message, field))
    if running_hours < minimum_hours:
        message = f"Running hours can't be less than {minimum_hours.normalize():,f}."
        errors.append(ErrorDetail("hours_too_low", message, "runningHours"))
    if not has_signature:
        errors.append(ErrorDetail("required", "Ask the customer to sign.", "signatureFileId"))
    return errors


def is_out_of_range(item: ParameterItem, value: float) -> bool:
    is_below = item["min"] is not None and value < item["min"]
    is_above = item["max"] is not None and value > item["max"]
    return is_below or is_above
