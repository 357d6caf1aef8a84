from dataclasses import replace
from datetime import date

import pytest

from fanlight.properties.models import Nation
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import Occupancy, Terms, find_terms_violations, is_overlapping

TODAY = date(2027, 1, 10)
VALID_TERMS = Terms(
    start_date=date(2024, 4, 1),
    rent_pence=130_000,
    rent_period=RentPeriod.MONTHLY,
    deposit_pence=150_000,
    first_rent_increase_date=date(2025, 4, 1),
    last_rent_increase_date=date(2026, 4, 1),
)


@pytest.mark.parametrize(
    ("changes", "expected_codes"),
    [
        ({}, []),
        ({"deposit_pence": 150_001}, ["depositAboveCap"]),
        ({"deposit_pence": 260_000, "is_already_signed": True}, []),
        ({"deposit_pence": 260_001, "is_already_signed": True}, ["depositAboveCap"]),
        ({"period_start_date": date(2027, 2, 10)}, []),
        ({"period_start_date": date(2027, 2, 11)}, ["periodStartTooLate"]),
        ({"first_rent_increase_date": date(2024, 3, 31)}, ["rentIncreaseOutsideTenancy"]),
        ({"last_rent_increase_date": date(2027, 1, 11)}, ["rentIncreaseOutsideTenancy"]),
        ({"first_rent_increase_date": date(2026, 4, 2)}, ["rentIncreasesOutOfOrder"]),
        (
            {"deposit_pence": 150_001, "period_start_date": date(2028, 1, 1)},
            ["depositAboveCap", "periodStartTooLate"],
        ),
    ],
)
def test_each_invalid_term_reports_its_violation(changes, expected_codes):
    violations = find_terms_violations(replace(VALID_TERMS, **changes), Nation.SCOTLAND, TODAY)

    assert [violation.code for violation in violations] == expected_codes


@pytest.mark.parametrize(
    ("other", "is_overlap_expected"),
    [
        pytest.param(Occupancy("ROOM 1", date(2026, 6, 1)), True, id="same room"),
        pytest.param(Occupancy("Room 2", date(2026, 6, 1)), False, id="other room"),
        pytest.param(Occupancy(None, date(2026, 6, 1)), True, id="whole home"),
        pytest.param(Occupancy("Room 1", date(2026, 12, 31)), True, id="starts on the end date"),
        pytest.param(Occupancy("Room 1", date(2027, 1, 1)), False, id="starts the day after"),
    ],
)
def test_overlap_is_symmetric_and_needs_shared_room_and_day(other, is_overlap_expected):
    occupancy = Occupancy("Room 1", date(2026, 1, 1), date(2026, 12, 31))

    assert is_overlapping(occupancy, other) is is_overlap_expected
    assert is_overlapping(other, occupancy) is is_overlap_expected
