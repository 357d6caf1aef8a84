from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.compliance.models import CertificateKind
from fanlight.compliance.rules import calculate_expiry_date, calculate_latest_expiry_date


@pytest.mark.parametrize(
    ("kind", "issue_date", "expected_date"),
    [
        ("gasSafety", "2027-01-10", "2028-03-10"),
        ("gasSafety", "2027-03-10", "2028-03-10"),
        ("gasSafety", "2027-01-09", "2028-01-09"),
        ("gasSafety", "2027-03-11", "2028-03-11"),
        ("eicr", "2027-02-01", "2032-02-01"),
        ("epc", "2027-02-01", "2037-02-01"),
    ],
)
def test_expiry_date_after_a_certificate_that_expires_on_10_march(kind, issue_date, expected_date):
    expiry_date = calculate_expiry_date(kind, date.fromisoformat(issue_date), date(2027, 3, 10))

    assert expiry_date == date.fromisoformat(expected_date)


@given(
    st.sampled_from(CertificateKind),
    st.dates(date(2020, 1, 1), date(2040, 1, 1)),
    st.integers(-90, 90),
)
def test_calculated_expiry_date_is_never_refused_as_too_late(kind, today, remaining_days):
    expiry_date = calculate_expiry_date(kind, today, today + timedelta(remaining_days))

    assert expiry_date <= calculate_latest_expiry_date(kind, today)
