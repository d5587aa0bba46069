"""Conditions on ServiceReport, shared by the lists and the figures that count them."""

from datetime import date, timedelta

from django.db.models import Q

from plenum.core.dates import get_day_start


def build_submitted_week_condition(first_day: date) -> Q:
    """Match reports submitted in the seven days from first_day, in the dealer's time zone."""
    return Q(
        submitted_at__gte=get_day_start(first_day),
        submitted_at__lt=get_day_start(first_day + timedelta(weeks=1)),
    )
