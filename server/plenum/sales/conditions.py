"""Conditions on Enquiry, shared by the lists and the figures that count them."""

from django.db.models import Q

from plenum.core.dates import get_recent_period_start

RECENTLY_CLOSED_DAYS = 90


def build_recently_closed_condition() -> Q:
    return Q(closed_at__gte=get_recent_period_start(RECENTLY_CLOSED_DAYS))
