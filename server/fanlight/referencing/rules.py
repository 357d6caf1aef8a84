from datetime import date, timedelta

from fanlight.core.config import Config
from fanlight.referencing.models import (
    OPEN_STATUSES,
    PaymentStatus,
    ReferenceProduct,
    ReferenceRequest,
    ReferenceStatus,
)
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import calculate_annual_rent

RESULT_TIMEOUT = timedelta(days=3)
MIN_POLL_DELAY = timedelta(seconds=5)
MAX_POLL_DELAY = timedelta(minutes=30)

PRODUCT_NAMES = {
    ReferenceProduct.FULL_REPORT: "Full Tenant Report",
    ReferenceProduct.CREDIT_ONLY: "Credit Check Only",
    ReferenceProduct.OPEN_BANKING: "Open Banking Report",
}
STATUS_TRANSITIONS = {
    ReferenceStatus.AWAITING_PAYMENT: {ReferenceStatus.SUBMITTED},
    ReferenceStatus.SUBMITTED: {
        ReferenceStatus.IN_PROGRESS,
        ReferenceStatus.COMPLETED,
        ReferenceStatus.FAILED,
    },
    ReferenceStatus.IN_PROGRESS: {ReferenceStatus.COMPLETED, ReferenceStatus.FAILED},
}


def get_prices(config: Config) -> dict[ReferenceProduct, int]:
    return {
        ReferenceProduct.FULL_REPORT: config.full_report_price_pence,
        ReferenceProduct.CREDIT_ONLY: config.credit_only_price_pence,
        ReferenceProduct.OPEN_BANKING: config.open_banking_price_pence,
    }


def calculate_monthly_rent_share(rent_pence: int, period: RentPeriod, sharer_count: int) -> int:
    """Return one equal share, rounded up so that the shares cover the rent."""
    return -(-calculate_annual_rent(rent_pence, period) // (12 * sharer_count))


def calculate_poll_delay(elapsed_time: timedelta) -> timedelta:
    """Return the delay before the next request for a report that has taken `elapsed_time`."""
    return min(max(elapsed_time / 4, MIN_POLL_DELAY), MAX_POLL_DELAY)


def is_overdue(reference: ReferenceRequest, today: date) -> bool:
    """Return whether the provider accepted `reference` and has not answered in time."""
    if reference.status not in OPEN_STATUSES or not reference.provider_ref:
        return False
    return reference.paid_date is not None and reference.paid_date <= today - RESULT_TIMEOUT


def is_refundable(reference: ReferenceRequest, today: date) -> bool:
    has_no_result = reference.status == ReferenceStatus.FAILED or is_overdue(reference, today)
    return has_no_result and reference.payment_status == PaymentStatus.PAID


def has_valid_check_digit(card_number: str) -> bool:
    """Apply the Luhn algorithm to a string of ASCII digits."""
    digits = [int(character) for character in reversed(card_number)]
    doubled_sum = sum(sum(divmod(digit * 2, 10)) for digit in digits[1::2])
    return (sum(digits[::2]) + doubled_sum) % 10 == 0
