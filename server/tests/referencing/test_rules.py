from hypothesis import given
from hypothesis import strategies as st

from fanlight.referencing.rules import calculate_monthly_rent_share, has_valid_check_digit
from fanlight.tenancies.models import RentPeriod


@given(st.integers(1, 10_000_000), st.integers(1, 20))
def test_shares_cover_the_rent_by_less_than_a_penny_each(rent_pence, sharer_count):
    share_pence = calculate_monthly_rent_share(rent_pence, RentPeriod.MONTHLY, sharer_count)

    assert 0 <= share_pence * sharer_count - rent_pence < sharer_count


@given(st.text("0123456789", min_size=11, max_size=18))
def test_exactly_one_check_digit_is_valid(prefix):
    assert sum(has_valid_check_digit(f"{prefix}{digit}") for digit in range(10)) == 1


def test_number_of_odd_length_is_checked_from_its_last_digit():
    assert has_valid_check_digit("378282246310005")
