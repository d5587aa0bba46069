"""Fixed readings and checklist results that give the demo its drifts and follow-ups."""

from plenum.reports.models import ChecklistResult
from plenum.reports.validation import ChecklistInput

# The values of the latest reports by parameter key, oldest first.
LATEST_VALUES_BY_SERIAL_NUMBER: dict[str, dict[str, list[float]]] = {
    "VS22-10482": {"outlet_temperature": [75, 75, 76, 78, 81, 86, 91]},
    "VS22-10533": {"discharge_pressure": [8.2, 8.3, 8.1, 7.6, 7.1, 6.6]},
    "VS37-01012": {"separator_drop": [0.5, 0.4, 0.6, 1.2]},
    "VR100-05203": {"pressure_dew_point": [6.4, 5.9, 6.8, 12.5]},
    "VD60-00490": {"pressure_dew_point": [-42, -44, -40, -16]},
}

# The checklist key, result and comment of the latest report.
LATEST_FINDING_BY_SERIAL_NUMBER = {
    "VS22-10482": ("coolers", ChecklistResult.ATTENTION, "Fins clogged with lint. Needs a wash."),
    "VP10-40455": ("safety_valve", ChecklistResult.FAILED, "Does not lift at the set pressure."),
    "VR100-05203": ("automatic_drain", ChecklistResult.FAILED, "Stuck closed. Drained by hand."),
    "VS37-00917": ("coolers", ChecklistResult.FAILED, "Oil cooler partly blocked."),
}


def get_fixed_values(serial_no: str, later_report_count: int) -> dict[str, float]:
    return {
        key: values[-1 - later_report_count]
        for key, values in LATEST_VALUES_BY_SERIAL_NUMBER.get(serial_no, {}).items()
        if later_report_count < len(values)
    }


def get_fixed_results(serial_no: str, later_report_count: int) -> dict[str, ChecklistInput]:
    if later_report_count > 0 or serial_no not in LATEST_FINDING_BY_SERIAL_NUMBER:
        return {}
    key, result, comment = LATEST_FINDING_BY_SERIAL_NUMBER[serial_no]
    return {key: {"result": result, "comment": comment}}
