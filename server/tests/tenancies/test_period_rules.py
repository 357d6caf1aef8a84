from datetime import date, timedelta
from itertools import count

import pytest
from dateutil.relativedelta import relativedelta
from hypothesis import given
from hypothesis import strategies as st

from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import (
    calculate_earliest_end_date,
    find_next_period_start,
    find_next_rent_date,
    is_period_start,
)

dates = st.dates(date(2023, 1, 1), date(2029, 12, 31))
rent_periods = st.sampled_from(RentPeriod)
parse_date = date.fromisoformat


@pytest.mark.parametrize(
    ("period_start_date", "rent_period", "from_date", "expected_date"),
    [
        ("2025-06-10", "monthly", "2027-01-10", "2027-01-10"),
        ("2025-06-10", "monthly", "2027-01-11", "2027-02-10"),
        ("2025-01-31", "monthly", "2027-02-01", "2027-02-28"),
        ("2025-01-31", "monthly", "2027-03-01", "2027-03-31"),
        ("2025-01-31", "monthly", "2028-02-01", "2028-02-29"),
        ("2025-07-01", "monthly", "2025-06-18", "2025-07-01"),
        ("2026-05-04", "weekly", "2027-05-03", "2027-05-03"),
        ("2026-05-04", "weekly", "2027-05-04", "2027-05-10"),
    ],
)
def test_next_period_start_matches_the_examples(
    period_start_date, rent_period, from_date, expected_date
):
    next_date = find_next_period_start(
        parse_date(period_start_date), RentPeriod(rent_period), parse_date(from_date)
    )

    assert next_date == parse_date(expected_date)


@given(dates, rent_periods, dates)
def test_next_period_start_matches_enumeration(period_start_date, rent_period, from_date):
    unit = "weeks" if rent_period is RentPeriod.WEEKLY else "months"
    start_dates = (period_start_date + relativedelta(**{unit: index}) for index in count())
    expected_date = next(start_date for start_date in start_dates if start_date >= from_date)

    assert find_next_period_start(period_start_date, rent_period, from_date) == expected_date


@pytest.mark.parametrize(
    ("today", "end_date", "expected_date"),
    [
        pytest.param(date(2027, 1, 2), None, date(2027, 1, 18), id="before the start"),
        pytest.param(date(2027, 1, 19), None, date(2027, 2, 1), id="short first period"),
        pytest.param(date(2027, 3, 1), None, date(2027, 3, 1), id="on a rent day"),
        pytest.param(date(2027, 3, 2), date(2027, 3, 31), None, id="final period"),
    ],
)
def test_next_rent_date_matches_the_examples(today, end_date, expected_date):
    rent_date = find_next_rent_date(
        start_date=date(2027, 1, 18),
        end_date=end_date,
        period_start_date=date(2027, 2, 1),
        rent_period=RentPeriod.MONTHLY,
        today=today,
    )

    assert rent_date == expected_date


@pytest.mark.parametrize(
    ("period_start_date", "rent_period", "notice_date", "expected_date"),
    [
        ("2025-06-01", "monthly", "2027-01-10", "2027-03-31"),
        ("2025-06-10", "monthly", "2027-01-09", "2027-03-09"),
        ("2025-06-10", "monthly", "2027-01-10", "2027-03-10"),
        ("2025-06-10", "monthly", "2027-01-11", "2027-04-09"),
        ("2025-01-31", "monthly", "2026-12-31", "2027-02-28"),
        ("2026-05-04", "weekly", "2027-01-10", "2027-03-14"),
    ],
)
def test_earliest_end_date_matches_the_examples(
    period_start_date, rent_period, notice_date, expected_date
):
    end_date = calculate_earliest_end_date(
        parse_date(period_start_date), RentPeriod(rent_period), parse_date(notice_date)
    )

    assert end_date == parse_date(expected_date)


@given(dates, rent_periods, st.integers(min_value=0, max_value=1500))
def test_earliest_end_date_is_first_period_boundary_after_two_months(
    period_start_date, rent_period, elapsed_day_count
):
    notice_date = period_start_date + timedelta(days=elapsed_day_count)
    candidate_dates = (notice_date + relativedelta(months=2, days=index) for index in count())
    expected_date = next(
        candidate_date
        for candidate_date in candidate_dates
        if is_period_start(period_start_date, rent_period, candidate_date)
        or is_period_start(period_start_date, rent_period, candidate_date + timedelta(days=1))
    )

    assert calculate_earliest_end_date(period_start_date, rent_period, notice_date) == expected_date
