from django.db.models import Func, IntegerField, Value

from plenum.reports.models import ChecklistResult


def count_entries(column: str, condition: str) -> Func:
    """Count the entries of the JSON list in column that match condition, an SQL/JSON filter."""
    return Func(
        column,
        Value(f"$[*] ? ({condition})"),
        template="jsonb_array_length(jsonb_path_query_array(%(expressions)s))",
        output_field=IntegerField(),
    )


FINDING_COUNTS = {
    "failed_count": count_entries("checklist", f'@.result == "{ChecklistResult.FAILED}"'),
    "attention_count": count_entries("checklist", f'@.result == "{ChecklistResult.ATTENTION}"'),
    "out_of_range_count": count_entries("parameters", "@.out_of_range == true"),
}
