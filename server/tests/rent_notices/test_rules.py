import json
from datetime import date, timedelta
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.rent_notices.form import ServiceMethod
from fanlight.rent_notices.rules import (
    NewRent,
    RentSchedule,
    calculate_earliest_served_date,
    calculate_interval_end_date,
    calculate_tribunal_rent,
    find_date_violations,
    find_earliest_effective_date,
)
from fanlight.tenancies.models import RentPeriod

# Model-labelled from the legislation; they are not official examples.
CASES = json.loads(Path(__file__).with_name("rule_cases.json").read_text())
NOTICE_CASES = [pytest.param(case, id=case["description"]) for case in CASES["rentNotices"]]


def read_date(case, name):
    return date.fromisoformat(case[name]) if name in case else None


def read_schedule(case):
    return RentSchedule(
        rent_period=RentPeriod(case.get("rentPeriod", "monthly")),
        start_date=read_date(case, "startDate") or read_date(case, "periodStartDate"),
        period_start_date=read_date(case, "periodStartDate") or read_date(case, "startDate"),
        first_increase_date=read_date(case, "firstRentIncreaseDate"),
        last_increase_date=read_date(case, "lastRentIncreaseDate"),
    )


@st.composite
def generate_schedule_and_served_date(draw):
    def draw_later_date(from_date, max_day_count):
        return from_date + timedelta(days=draw(st.integers(0, max_day_count)))

    start_date = draw(st.dates(date(2015, 1, 1), date(2030, 12, 31)))
    first_date = draw_later_date(start_date, 800) if draw(st.booleans()) else None
    last_date = first_date and draw_later_date(first_date, 1500)
    schedule = RentSchedule(
        rent_period=draw(st.sampled_from(RentPeriod)),
        start_date=start_date,
        period_start_date=draw_later_date(start_date, 31),
        first_increase_date=first_date,
        last_increase_date=last_date,
    )
    return schedule, draw_later_date(last_date or start_date, 500)


@pytest.mark.parametrize("case", NOTICE_CASES)
def test_every_violation_is_reported(case):
    dates = read_date(case, "servedDate"), read_date(case, "effectiveDate")
    assert find_date_violations(read_schedule(case), *dates) == case["expectedViolations"]


@pytest.mark.parametrize("case", NOTICE_CASES)
def test_earliest_effective_date_matches_the_examples(case):
    earliest_date = find_earliest_effective_date(read_schedule(case), read_date(case, "servedDate"))
    assert earliest_date == read_date(case, "expectedEarliestDate")


@given(generate_schedule_and_served_date())
def test_suggested_date_is_valid_and_no_earlier_date_is(example):
    schedule, served_date = example
    earliest_date = find_earliest_effective_date(schedule, served_date)
    candidates = (
        served_date + timedelta(days=offset)
        for offset in range((earliest_date - served_date).days + 1)
    )
    valid_dates = [
        day for day in candidates if not find_date_violations(schedule, served_date, day)
    ]
    assert valid_dates == [earliest_date]


@given(generate_schedule_and_served_date())
def test_interval_is_never_below_the_statutory_52_weeks(example):
    schedule, _ = example
    interval_start_date = schedule.last_increase_date or schedule.start_date
    assert calculate_interval_end_date(schedule) - interval_start_date >= timedelta(weeks=52)


@pytest.mark.parametrize("case", CASES["tribunalOutcomes"])
def test_a_tribunal_decision_sets_the_rent_and_its_start_date(case):
    new_rent = calculate_tribunal_rent(
        read_schedule(case),
        NewRent(case["proposedRentPence"], read_date(case, "effectiveDate")),
        market_rent_pence=case["marketRentPence"],
        decision_date=read_date(case, "decisionDate"),
    )
    assert new_rent == NewRent(case["expectedRentPence"], read_date(case, "expectedStartDate"))


@pytest.mark.parametrize(
    ("directed_date", "expected_date"),
    [(date(2027, 8, 1), date(2027, 8, 1)), (date(2027, 5, 1), date(2027, 7, 1))],
)
def test_directed_date_can_only_delay_the_rent(directed_date, expected_date):
    new_rent = calculate_tribunal_rent(
        read_schedule({"startDate": "2025-06-01"}),
        NewRent(140_000, date(2027, 4, 1)),
        market_rent_pence=135_000,
        decision_date=date(2027, 6, 15),
        directed_start_date=directed_date,
    )
    assert new_rent.start_date == expected_date


@pytest.mark.parametrize(
    ("today", "expected_date"),
    [
        pytest.param(date(2027, 1, 11), date(2027, 1, 13), id="Monday"),
        pytest.param(date(2027, 1, 15), date(2027, 1, 19), id="Friday"),
        pytest.param(date(2027, 1, 10), date(2027, 1, 12), id="Sunday"),
        pytest.param(date(2027, 3, 25), date(2027, 3, 31), id="Easter"),
        pytest.param(date(2027, 12, 23), date(2027, 12, 29), id="Christmas at a weekend"),
        pytest.param(date(2027, 12, 30), date(2028, 1, 4), id="New Year"),
    ],
)
def test_post_takes_two_working_days(today, expected_date):
    assert calculate_earliest_served_date(ServiceMethod.POST, today) == expected_date
