"""Pure rules for deposits, rent periods, a tenant's notice and the terms of a tenancy."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from fanlight.properties.models import Nation
from fanlight.tenancies.models import RentPeriod

WEEKS_PER_YEAR = 52
MONTHS_PER_YEAR = 12
SIX_WEEK_DEPOSIT_MIN_ANNUAL_RENT_PENCE = 5_000_000
ASSURED_MAX_ANNUAL_RENT_PENCE = 10_000_000
TENANT_NOTICE_PERIOD = relativedelta(months=2)
ONE_DAY = timedelta(days=1)
PERIOD_LENGTHS = {
    RentPeriod.WEEKLY: relativedelta(weeks=1),
    RentPeriod.MONTHLY: relativedelta(months=1),
}


@dataclass(frozen=True, kw_only=True)
class Terms:
    """The values of a tenancy that `find_terms_violations` validates."""

    start_date: date
    rent_pence: int
    rent_period: RentPeriod
    deposit_pence: int
    period_start_date: date | None = None
    is_already_signed: bool = False
    first_rent_increase_date: date | None = None
    last_rent_increase_date: date | None = None


@dataclass(frozen=True)
class TermsViolation:
    """A broken rule: its API error `code`, and the API field that `field_name` names."""

    code: str
    field_name: str
    message: str
    details: dict[str, int] = field(default_factory=dict)


@dataclass(frozen=True)
class Occupancy:
    """A let of one room, or of the whole home if `room_name` is None. `end_date` is inclusive."""

    room_name: str | None
    start_date: date
    end_date: date | None = None


def calculate_annual_rent(rent_pence: int, rent_period: RentPeriod) -> int:
    return rent_pence * (WEEKS_PER_YEAR if rent_period is RentPeriod.WEEKLY else MONTHS_PER_YEAR)


def is_assured_tenancy(rent_pence: int, rent_period: RentPeriod, nation: Nation) -> bool:
    """Return whether the agreement template, Form 4A and England's deadlines apply."""
    annual_rent_pence = calculate_annual_rent(rent_pence, rent_period)
    return nation is Nation.ENGLAND and annual_rent_pence <= ASSURED_MAX_ANNUAL_RENT_PENCE


def calculate_deposit_cap(rent_pence: int, rent_period: RentPeriod, nation: Nation) -> int:
    """Return the largest deposit in pence of a new tenancy, rounded down once."""
    annual_rent_pence = calculate_annual_rent(rent_pence, rent_period)
    if nation is Nation.NORTHERN_IRELAND:
        return annual_rent_pence // MONTHS_PER_YEAR
    return annual_rent_pence * 5 // WEEKS_PER_YEAR


def calculate_signed_deposit_cap(
    rent_pence: int, rent_period: RentPeriod, nation: Nation
) -> int | None:
    """Return the largest lawful deposit of an already signed tenancy, or None if unlimited."""
    annual_rent_pence = calculate_annual_rent(rent_pence, rent_period)
    if nation is Nation.WALES:
        return None
    if nation is Nation.SCOTLAND:
        return annual_rent_pence * 2 // MONTHS_PER_YEAR
    if nation is Nation.ENGLAND and annual_rent_pence > ASSURED_MAX_ANNUAL_RENT_PENCE:
        return None
    if nation is Nation.ENGLAND and annual_rent_pence >= SIX_WEEK_DEPOSIT_MIN_ANNUAL_RENT_PENCE:
        return annual_rent_pence * 6 // WEEKS_PER_YEAR
    return calculate_deposit_cap(rent_pence, rent_period, nation)


def calculate_applicable_deposit_cap(
    rent_pence: int, rent_period: RentPeriod, nation: Nation, *, is_already_signed: bool
) -> int | None:
    calculate_cap = calculate_signed_deposit_cap if is_already_signed else calculate_deposit_cap
    return calculate_cap(rent_pence, rent_period, nation)


def find_next_period_start(
    period_start_date: date, rent_period: RentPeriod, from_date: date
) -> date:
    """Return the first day of the first period that begins on or after `from_date`.

    Every period is an offset from `period_start_date`, so a monthly period from the 31st
    returns to the 31st after a shorter month.
    """
    if from_date <= period_start_date:
        return period_start_date
    if rent_period is RentPeriod.WEEKLY:
        return from_date + timedelta(days=(period_start_date - from_date).days % 7)
    year_count = from_date.year - period_start_date.year
    month_count = year_count * MONTHS_PER_YEAR + from_date.month - period_start_date.month
    same_month_start = period_start_date + relativedelta(months=month_count)
    if same_month_start >= from_date:
        return same_month_start
    return period_start_date + relativedelta(months=month_count + 1)


def is_period_start(period_start_date: date, rent_period: RentPeriod, candidate_date: date) -> bool:
    return find_next_period_start(period_start_date, rent_period, candidate_date) == candidate_date


def find_next_rent_date(
    *,
    start_date: date,
    end_date: date | None,
    period_start_date: date,
    rent_period: RentPeriod,
    today: date,
) -> date | None:
    """Return the first rent day from `today`, or None if it falls after `end_date`."""
    rent_date = (
        start_date
        if today <= start_date
        else find_next_period_start(period_start_date, rent_period, today)
    )
    return rent_date if end_date is None or rent_date <= end_date else None


def find_next_notice_end_date(
    period_start_date: date, rent_period: RentPeriod, from_date: date
) -> date:
    """Return the first date from `from_date` that is a rent day or the day before one."""
    rent_date = find_next_period_start(period_start_date, rent_period, from_date)
    return max(rent_date - ONE_DAY, from_date)


def calculate_earliest_end_date(
    period_start_date: date, rent_period: RentPeriod, notice_date: date
) -> date:
    """Return the earliest end date of a tenant's notice that is given on `notice_date`."""
    from_date = notice_date + TENANT_NOTICE_PERIOD
    return find_next_notice_end_date(period_start_date, rent_period, from_date)


def is_overlapping(first: Occupancy, second: Occupancy) -> bool:
    """Return whether two lets of one property share a day and a room; names ignore case."""
    if first.room_name and second.room_name and first.room_name.lower() != second.room_name.lower():
        return False
    last_shared_date = min(first.end_date or date.max, second.end_date or date.max)
    return max(first.start_date, second.start_date) <= last_shared_date


def find_terms_violations(terms: Terms, nation: Nation, today: date) -> list[TermsViolation]:
    """Return every rule that `terms` break, for a property in `nation`."""
    return [
        *_find_deposit_violations(terms, nation),
        *_find_period_violations(terms, today),
        *_find_increase_violations(terms, today),
    ]


def find_email_violations(
    emails: Sequence[str | None], *, is_already_signed: bool
) -> list[TermsViolation]:
    """Validate joint tenants' normalized addresses. Each signer needs an address of their own."""
    violations = []
    for index, email in enumerate(emails):
        field_name = f"tenants.{index}.email"
        if email is None and not is_already_signed:
            message = f"{field_name} is required unless isAlreadySigned is true"
            violations.append(TermsViolation("tenantEmailMissing", field_name, message))
        elif email is not None and email in emails[:index]:
            message = f"{field_name} repeats the address of an earlier tenant"
            violations.append(TermsViolation("duplicateTenantEmail", field_name, message))
    return violations


def _find_deposit_violations(terms: Terms, nation: Nation) -> list[TermsViolation]:
    cap_pence = calculate_applicable_deposit_cap(
        terms.rent_pence, terms.rent_period, nation, is_already_signed=terms.is_already_signed
    )
    if cap_pence is None or terms.deposit_pence <= cap_pence:
        return []
    message = f"depositPence={terms.deposit_pence} exceeds capPence={cap_pence}"
    return [TermsViolation("depositAboveCap", "depositPence", message, {"capPence": cap_pence})]


def _find_period_violations(terms: Terms, today: date) -> list[TermsViolation]:
    latest_date = max(terms.start_date, today) + PERIOD_LENGTHS[terms.rent_period]
    if terms.period_start_date is None or terms.period_start_date <= latest_date:
        return []
    message = f"periodStartDate={terms.period_start_date} is after {latest_date}"
    return [TermsViolation("periodStartTooLate", "periodStartDate", message)]


def _find_increase_violations(terms: Terms, today: date) -> list[TermsViolation]:
    first_date, last_date = terms.first_rent_increase_date, terms.last_rent_increase_date
    increase_dates = {"firstRentIncreaseDate": first_date, "lastRentIncreaseDate": last_date}
    violations = [
        TermsViolation(
            "rentIncreaseOutsideTenancy",
            field_name,
            f"{field_name}={increase_date} is outside startDate={terms.start_date}..today={today}",
        )
        for field_name, increase_date in increase_dates.items()
        if increase_date and not terms.start_date <= increase_date <= today
    ]
    if first_date and last_date and first_date > last_date:
        message = f"firstRentIncreaseDate={first_date} is after lastRentIncreaseDate={last_date}"
        violations.append(
            TermsViolation("rentIncreasesOutOfOrder", "firstRentIncreaseDate", message)
        )
    return violations
