from datetime import timedelta

from django.utils import timezone

from tests.factories import ReportFactory


def build_reading(value, **overrides):
    return {
        "key": "outlet_temperature",
        "label": "Outlet temperature",
        "unit": "°C",
        "min": 70,
        "max": 95,
        "value": value,
        "out_of_range": False,
        **overrides,
    }


def build_history(values, **overrides):
    """Return one report's `parameters` per value. None leaves the parameter blank."""
    return [[] if value is None else [build_reading(value, **overrides)] for value in values]


def create_reports(equipment, parameter_lists):
    """Create one report a day, oldest first, ending yesterday."""
    return [
        ReportFactory(
            job__equipment=equipment,
            parameters=parameters,
            submitted_at=timezone.now() - timedelta(days=len(parameter_lists) - index),
        )
        for index, parameters in enumerate(parameter_lists)
    ]
