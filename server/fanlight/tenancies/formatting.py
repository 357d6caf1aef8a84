"""Rent as users read it, in PDFs, email and notifications."""

from fanlight.core.formatting import format_pence
from fanlight.tenancies.models import RentPeriod

PERIOD_NAMES = {RentPeriod.WEEKLY: "week", RentPeriod.MONTHLY: "month"}


def format_rent(rent_pence: int, rent_period: RentPeriod) -> str:
    """Return `rent_pence` with its frequency, such as "£1,300.00 a month"."""
    return f"{format_pence(rent_pence)} a {PERIOD_NAMES[rent_period]}"
