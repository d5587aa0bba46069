"""The figures of each dashboard. Row-level security limits every statement to the caller's rows."""

from datetime import timedelta
from typing import Any

from django.db.models import Count, Value
from django.utils import timezone

from plenum.core.counts import count_rows_by_status
from plenum.equipment.conditions import build_due_soon_condition
from plenum.equipment.models import Equipment
from plenum.equipment.serializers import EQUIPMENT_SUMMARY
from plenum.equipment_api.annotations import LIST_ITEM_ANNOTATIONS
from plenum.jobs.conditions import count_jobs_by_group
from plenum.jobs.models import Job
from plenum.queries.models import Query, QueryStatus
from plenum.reports.annotations import FINDING_COUNTS
from plenum.reports.conditions import build_submitted_week_condition
from plenum.reports.models import ReportStatus, ServiceReport
from plenum.sales.conditions import build_recently_closed_condition
from plenum.sales.models import Enquiry
from plenum.sales.services import count_enquiries_by_status

CHART_WEEK_COUNT = 8
LATEST_REPORT_COUNT = 5
NEXT_DUE_EQUIPMENT_COUNT = 3


def calculate_customer_figures() -> dict[str, Any]:
    due_equipment = Equipment.objects.filter(build_due_soon_condition())
    next_due_equipment = due_equipment.annotate(**LIST_ITEM_ANNOTATIONS).order_by(
        "next_service_date", "serial_no"
    )
    latest_reports = (
        ServiceReport.objects.filter(status=ReportStatus.SUBMITTED)
        .annotate(equipment_summary=EQUIPMENT_SUMMARY, **FINDING_COUNTS)
        .order_by("-submitted_at", "id")
    )
    return {
        "equipment_by_status": count_rows_by_status(Equipment.objects.all()),
        "due_soon_count": due_equipment.count(),
        "next_due_equipment": next_due_equipment[:NEXT_DUE_EQUIPMENT_COUNT],
        "latest_reports": latest_reports[:LATEST_REPORT_COUNT],
    }


def calculate_coordinator_figures() -> dict[str, Any]:
    return {
        "open_query_count": Query.objects.filter(status=QueryStatus.OPEN).count(),
        "jobs_by_group": count_jobs_by_group(Job.objects.all()),
        "reports_by_week": count_reports_by_week(),
        "equipment_by_status": count_rows_by_status(Equipment.objects.all()),
        **calculate_sales_figures(),
    }


def calculate_sales_figures() -> dict[str, Any]:
    recently_closed = Enquiry.objects.filter(build_recently_closed_condition())
    return {
        "enquiries_by_status": count_enquiries_by_status(Enquiry.objects.all()),
        "recently_closed_by_status": count_enquiries_by_status(recently_closed),
    }


def count_reports_by_week() -> list[Any]:
    """Return `{week_start, count}` for CHART_WEEK_COUNT weeks; the current week is the last."""
    today = timezone.localdate()
    monday = today - timedelta(days=today.weekday())
    week_starts = [monday - timedelta(weeks=offset) for offset in reversed(range(CHART_WEEK_COUNT))]
    # One index range scan per week is faster than assigning each row to its week.
    first_count, *other_counts = [
        ServiceReport.objects.filter(
            build_submitted_week_condition(day), status=ReportStatus.SUBMITTED
        )
        .values(week_start=Value(day))
        .annotate(count=Count("*"))
        for day in week_starts
    ]
    return list(first_count.union(*other_counts, all=True).order_by("week_start"))
