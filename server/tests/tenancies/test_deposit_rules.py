import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.properties.models import Nation
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import (
    calculate_annual_rent,
    calculate_deposit_cap,
    calculate_signed_deposit_cap,
    is_assured_tenancy,
)

rents = st.integers(min_value=1, max_value=10_000_000)
rent_periods = st.sampled_from(RentPeriod)


@pytest.mark.parametrize(
    ("nation", "rent_pence", "rent_period", "expected_cap_pence"),
    [
        ("england", 130_000, "monthly", 150_000),
        ("england", 100_000, "monthly", 115_384),
        ("england", 102_410, "monthly", 118_165),
        ("england", 416_666, "monthly", 480_768),
        ("england", 500_000, "monthly", 576_923),
        ("england", 30_000, "weekly", 150_000),
        ("england", 17_333, "weekly", 86_665),
        ("wales", 130_000, "monthly", 150_000),
        ("scotland", 130_000, "monthly", 150_000),
        ("northernIreland", 130_000, "monthly", 130_000),
        ("northernIreland", 20_000, "weekly", 86_666),
    ],
)
def test_deposit_cap_of_new_tenancy(nation, rent_pence, rent_period, expected_cap_pence):
    cap_pence = calculate_deposit_cap(rent_pence, RentPeriod(rent_period), Nation(nation))

    assert cap_pence == expected_cap_pence


@pytest.mark.parametrize(
    ("nation", "rent_pence", "rent_period", "expected_cap_pence"),
    [
        ("england", 416_666, "monthly", 480_768),
        ("england", 416_667, "monthly", 576_923),
        ("england", 100_000, "weekly", 600_000),
        ("england", 833_333, "monthly", 1_153_845),
        ("england", 833_334, "monthly", None),
        ("scotland", 130_000, "monthly", 260_000),
        ("scotland", 20_000, "weekly", 173_333),
        ("wales", 130_000, "monthly", None),
        ("northernIreland", 130_000, "monthly", 130_000),
        ("northernIreland", 900_000, "monthly", 900_000),
    ],
)
def test_deposit_cap_of_already_signed_tenancy(nation, rent_pence, rent_period, expected_cap_pence):
    cap_pence = calculate_signed_deposit_cap(rent_pence, RentPeriod(rent_period), Nation(nation))

    assert cap_pence == expected_cap_pence


@given(rents, rent_periods)
def test_deposit_cap_is_five_weeks_rounded_down(rent_pence, rent_period):
    cap_pence = calculate_deposit_cap(rent_pence, rent_period, Nation.ENGLAND)

    assert 0 <= calculate_annual_rent(rent_pence, rent_period) * 5 - cap_pence * 52 < 52


@given(rents, rent_periods, st.sampled_from(Nation))
def test_already_signed_cap_is_never_lower_than_new_cap(rent_pence, rent_period, nation):
    signed_cap_pence = calculate_signed_deposit_cap(rent_pence, rent_period, nation)
    new_cap_pence = calculate_deposit_cap(rent_pence, rent_period, nation)

    assert signed_cap_pence is None or signed_cap_pence >= new_cap_pence


@pytest.mark.parametrize(
    ("nation", "rent_pence", "rent_period", "is_expected_assured"),
    [
        ("england", 833_333, "monthly", True),
        ("england", 833_334, "monthly", False),
        ("england", 192_307, "weekly", True),
        ("england", 192_308, "weekly", False),
        ("wales", 100_000, "monthly", False),
        ("scotland", 100_000, "monthly", False),
        ("northernIreland", 100_000, "monthly", False),
    ],
)
def test_assured_tenancy_needs_england_and_rent_within_limit(
    nation, rent_pence, rent_period, is_expected_assured
):
    is_assured = is_assured_tenancy(rent_pence, RentPeriod(rent_period), Nation(nation))

    assert is_assured is is_expected_assured
