from datetime import date, timedelta

from plenum.equipment.models import SERVICE_INTERVAL_DAYS


def calculate_next_service_date(service_date: date) -> date:
    return service_date + timedelta(days=SERVICE_INTERVAL_DAYS)


def calculate_first_service_date(
    *, last_service_date: date | None, install_date: date | None
) -> date | None:
    """Return the due date of equipment that is registered without one."""
    start_date = last_service_date or install_date
    return calculate_next_service_date(start_date) if start_date else None
