import pytest

from plenum.trends.drift import find_drifts
from tests.trends.helpers import build_history


def get_directions(parameter_lists):
    return [drift["direction"] for drift in find_drifts(parameter_lists)]


@pytest.mark.parametrize(
    ("values", "expected_directions"),
    [
        pytest.param([78, 81, 86, 91], ["rising"], id="rising"),
        pytest.param([85, 81, 77, 73], ["falling"], id="falling"),
        pytest.param([85, 87, 89, 91], [], id="projection equals the maximum"),
        pytest.param([85, 87, 89, 91.001], ["rising"], id="projection exceeds the maximum"),
        pytest.param([80, 78, 76, 74], [], id="projection equals the minimum"),
        pytest.param([80, 78, 76, 73.999], ["falling"], id="projection is below the minimum"),
        pytest.param([78, 86, 86, 94], [], id="one change is zero"),
        pytest.param([78, 88, 87, 94], [], id="one change is reversed"),
        pytest.param([94, 78, 81, 86, 91], ["rising"], id="an older change is reversed"),
        pytest.param([94, 96, 97, 98], ["rising"], id="moves further out of range"),
        pytest.param([110, 108, 106, 104], [], id="returns towards the range"),
        pytest.param([81, 88, 94], [], id="three readings"),
        pytest.param([], [], id="no reports"),
        pytest.param([78, None, 81, None, 86, 91], ["rising"], id="four readings in six reports"),
        pytest.param([78, None, 81, None, 86, None, 91], [], id="four readings in seven reports"),
    ],
)
def test_direction_in_a_range_of_70_to_95(values, expected_directions):
    assert get_directions(build_history(values)) == expected_directions


@pytest.mark.parametrize(
    ("values", "minimum", "maximum", "expected_directions"),
    [
        ([35, 40, 45, 49], None, 50, ["rising"]),
        ([49, 30, 10, -10], None, 50, []),
        ([9, 8, 7, 6], 5, None, ["falling"]),
        ([6, 60, 600, 6000], 5, None, []),
        ([1, 2, 3, 4], None, None, []),
        ([-45, -38, -31, -24], -70, -20, ["rising"]),
        ([-45, -52, -59, -66], -70, -20, ["falling"]),
        ([0.7, 0.5, 0.3, 0.1], 0, 1, ["falling"]),
        ([-7, -5, -3, -1], -10, 0, ["rising"]),
    ],
)
def test_one_sided_negative_and_zero_limits(values, minimum, maximum, expected_directions):
    assert get_directions(build_history(values, min=minimum, max=maximum)) == expected_directions


@pytest.mark.parametrize(
    ("values", "minimum", "maximum"),
    [
        ([0.1, 0.2, 0.3, 0.4], 0, 0.6),
        ([0.6, 0.5, 0.4, 0.3], 0.1, 1),
        ([0.8, 0.7, 0.6, 0.5], 0.3, 1),
    ],
)
def test_decimal_projection_onto_a_limit_is_not_a_drift(values, minimum, maximum):
    assert get_directions(build_history(values, min=minimum, max=maximum)) == []


def test_no_drift_across_a_change_of_unit():
    assert get_directions(build_history([78], unit="°F") + build_history([81, 86, 91])) == []


def test_four_readings_after_a_change_of_unit_can_drift():
    history = build_history([170], unit="°F") + build_history([78, 81, 86, 91])

    assert get_directions(history) == ["rising"]


def test_latest_range_applies():
    assert get_directions(build_history([78, 81, 86]) + build_history([91], max=110)) == []


def test_drift_has_the_latest_label():
    history = build_history([78, 81, 86]) + build_history([91], label="Air outlet")

    assert find_drifts(history) == [
        {"key": "outlet_temperature", "label": "Air outlet", "direction": "rising"}
    ]
