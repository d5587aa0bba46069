import math
from datetime import timedelta
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.timesince import timeuntil

from plenum.core.errors import RateLimitError


def enforce_rate_limit(
    events: QuerySet[Any], *, limit: int, window: timedelta, code: str, reason: str
) -> None:
    """Raise 429 if `limit` rows of `events` were created within `window`.

    Call acquire_transaction_lock first, so that concurrent requests cannot exceed the limit.
    """
    now = timezone.now()
    recent_events = events.filter(created_at__gt=now - window).order_by("-created_at")
    limiting_time = recent_events.values_list("created_at", flat=True)[limit - 1 : limit].first()
    if limiting_time is None:
        return
    # Adding window to limiting_time, which is local, would be wrong across a clock change.
    retry_delay = window - (now - limiting_time)
    # timeuntil rounds down to whole minutes.
    delay_text = timeuntil(now + retry_delay + timedelta(seconds=59), now)
    raise RateLimitError(
        code,
        f"{reason} Try again in {delay_text}.",
        retry_after_seconds=math.ceil(retry_delay.total_seconds()),
    )
