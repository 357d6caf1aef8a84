"""Certificate periods and reminder thresholds."""

from datetime import date

from dateutil.relativedelta import relativedelta

from fanlight.compliance.models import CertificateKind

VALIDITY_PERIODS = {
    CertificateKind.GAS_SAFETY: relativedelta(years=1),
    CertificateKind.EPC: relativedelta(years=10),
    CertificateKind.EICR: relativedelta(years=5),
    CertificateKind.HMO_LICENCE: relativedelta(years=5),
}
EARLY_GAS_CHECK_WINDOW = relativedelta(months=2)
REMINDER_THRESHOLD_DAYS = (0, 7, 30, 60)
# The deadline is 30 days from receipt, counting the day of receipt as day 1.
DEPOSIT_DEADLINE_OFFSET_DAYS = 29
# A licence is compulsory from five occupiers, which the bedroom count approximates.
LICENSABLE_BEDROOM_COUNT = 5


def calculate_expiry_date(
    kind: CertificateKind, issue_date: date, previous_expiry_date: date | None
) -> date:
    """A gas check up to two months before `previous_expiry_date` keeps that anniversary."""
    if (
        kind == CertificateKind.GAS_SAFETY
        and previous_expiry_date is not None
        and previous_expiry_date - EARLY_GAS_CHECK_WINDOW <= issue_date <= previous_expiry_date
    ):
        return previous_expiry_date + VALIDITY_PERIODS[kind]
    return issue_date + VALIDITY_PERIODS[kind]


def calculate_latest_expiry_date(kind: CertificateKind, today: date) -> date:
    """Return the latest expiry date that a certificate issued by `today` can have."""
    # Three days cover an anniversary at the end of a month longer than today's.
    return today + VALIDITY_PERIODS[kind] + EARLY_GAS_CHECK_WINDOW + relativedelta(days=3)
