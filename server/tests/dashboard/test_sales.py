import pytest

from tests.dashboard.helpers import count_list_rows, get_counts, get_dashboard
from tests.sales.factories import EnquiryFactory


def test_enquiries_of_other_engineers_are_excluded(sales_engineer):
    EnquiryFactory(status="won")

    assert get_dashboard(sales_engineer) == {
        "role": "sales_engineer",
        "enquiriesByStatus": [],
        "recentlyClosedByStatus": [],
    }


def test_coordinator_gets_enquiries_of_all_engineers(coordinator):
    EnquiryFactory.create_batch(2, status="won", budget=500_000)

    assert get_dashboard(coordinator)["recentlyClosedByStatus"] == [
        {"status": "won", "count": 2, "value": 1_000_000}
    ]


def test_enquiry_counts_match_lists(sales_engineer):
    expected_counts = {"new": 5, "quoted": 4, "negotiating": 3, "won": 2, "lost": 1}
    for status, count in expected_counts.items():
        EnquiryFactory.create_batch(count, sales_engineer=sales_engineer, status=status)

    assert get_counts(get_dashboard(sales_engineer)["enquiriesByStatus"]) == expected_counts
    for status, count in expected_counts.items():
        assert count_list_rows(sales_engineer, f"/enquiries?status={status}") == count


def test_enquiry_without_budget_adds_no_value(sales_engineer):
    EnquiryFactory(sales_engineer=sales_engineer, budget="1250000.50")
    EnquiryFactory(sales_engineer=sales_engineer, budget=None)

    assert get_dashboard(sales_engineer)["enquiriesByStatus"] == [
        {"status": "new", "count": 2, "value": 1_250_000.5}
    ]


@pytest.mark.parametrize("status", ["won", "lost"])
@pytest.mark.parametrize(
    ("closed_at", "expected_count"),
    [("2026-10-13T23:59:59+05:30", 0), ("2026-10-14T00:00:00+05:30", 1)],
)
def test_closed_enquiry_is_counted_for_90_days(sales_engineer, status, closed_at, expected_count):
    EnquiryFactory(sales_engineer=sales_engineer, status=status, closed_at=closed_at)

    counts = get_counts(get_dashboard(sales_engineer)["recentlyClosedByStatus"])
    row_count = count_list_rows(sales_engineer, f"/enquiries?status={status}&isRecentlyClosed=true")

    assert counts.get(status, 0) == row_count == expected_count
