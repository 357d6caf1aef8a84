"""Pure rules of section 13 of the Housing Act 1988: when a rent can rise, and to what."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

import holidays
from dateutil.relativedelta import relativedelta

from fanlight.rent_notices.form import ServiceMethod
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import find_next_period_start, is_period_start

MINIMUM_NOTICE = relativedelta(months=2)
MINIMUM_INTERVAL = relativedelta(months=12)
MAX_DRIFT_BEFORE_ANNIVERSARY = timedelta(days=6)
POSTAL_WORKING_DAY_COUNT = 2


class Violation(StrEnum):
    NOTICE_PERIOD_TOO_SHORT = "noticePeriodTooShort"
    INCREASE_INTERVAL_TOO_SHORT = "increaseIntervalTooShort"
    NOT_PERIOD_START = "notPeriodStart"
    RENT_NOT_HIGHER = "rentNotHigher"
    NOTICE_ALREADY_OPEN = "noticeAlreadyOpen"
    SERVED_DATE_TOO_EARLY = "servedDateTooEarly"
    EMAIL_SERVICE_NOT_ALLOWED = "emailServiceNotAllowed"
    TENANT_EMAIL_MISSING = "tenantEmailMissing"
    TENANT_ERASED = "tenantErased"
    LEGAL_NAME_MISSING = "legalNameMissing"
    CHARGES_EXCEED_RENT = "chargesExceedRent"


@dataclass(frozen=True, kw_only=True)
class RentSchedule:
    """The dates of a tenancy that limit an increase. Both increase dates are set, or neither."""

    rent_period: RentPeriod
    start_date: date
    period_start_date: date
    first_increase_date: date | None = None
    last_increase_date: date | None = None


@dataclass(frozen=True)
class NewRent:
    rent_pence: int
    start_date: date


def calculate_notice_end_date(served_date: date) -> date:
    """Return the date two calendar months on, or that month's last day if it has no such day."""
    return served_date + MINIMUM_NOTICE


def calculate_twelve_month_date(schedule: RentSchedule) -> date:
    """Return the date 12 months after the last increase, or after the start if there is none."""
    return (schedule.last_increase_date or schedule.start_date) + MINIMUM_INTERVAL


def calculate_interval_end_date(schedule: RentSchedule) -> date:
    """Return the first date that satisfies both the 12-month rule and the 53-week rule."""
    twelve_month_date = calculate_twelve_month_date(schedule)
    if schedule.first_increase_date is None or schedule.last_increase_date is None:
        return twelve_month_date
    week_52_date = schedule.last_increase_date + timedelta(weeks=52)
    anniversary = find_nearest_anniversary(schedule.first_increase_date, week_52_date)
    if anniversary - week_52_date > MAX_DRIFT_BEFORE_ANNIVERSARY:
        return max(twelve_month_date, week_52_date + timedelta(weeks=1))
    return twelve_month_date


def find_nearest_anniversary(original_date: date, target_date: date) -> date:
    """Return the anniversary nearest to `target_date`. A tie gives the later, stricter one."""
    years = (target_date.year + 1, target_date.year, target_date.year - 1)
    anniversaries = (original_date + relativedelta(year=year) for year in years)
    return min(anniversaries, key=lambda anniversary: abs(anniversary - target_date))


def find_date_violations(
    schedule: RentSchedule, served_date: date, effective_date: date
) -> list[Violation]:
    violations = []
    if effective_date < calculate_notice_end_date(served_date):
        violations.append(Violation.NOTICE_PERIOD_TOO_SHORT)
    if effective_date < calculate_interval_end_date(schedule):
        violations.append(Violation.INCREASE_INTERVAL_TOO_SHORT)
    if not is_period_start(schedule.period_start_date, schedule.rent_period, effective_date):
        violations.append(Violation.NOT_PERIOD_START)
    return violations


def find_earliest_effective_date(
    schedule: RentSchedule, served_date: date, from_date: date = date.min
) -> date:
    """Return the first valid effective date that is on or after `from_date`."""
    lower_bound = max(
        from_date, calculate_notice_end_date(served_date), calculate_interval_end_date(schedule)
    )
    return find_next_period_start(schedule.period_start_date, schedule.rent_period, lower_bound)


def calculate_earliest_served_date(service_method: ServiceMethod, today: date) -> date:
    """Return the first date on which the tenants can receive a notice that is issued `today`."""
    if service_method is not ServiceMethod.POST:
        return today
    bank_holidays = holidays.country_holidays("GB", subdiv="ENG")
    return bank_holidays.get_nth_working_day(today, POSTAL_WORKING_DAY_COUNT)


def calculate_tribunal_rent(
    schedule: RentSchedule,
    proposal: NewRent,
    *,
    market_rent_pence: int,
    decision_date: date,
    directed_start_date: date | None = None,
) -> NewRent:
    """Return the rent that follows a determination. `directed_start_date` can only delay it."""
    start_date = proposal.start_date
    if decision_date > start_date:
        start_date = find_next_period_start(
            schedule.period_start_date, schedule.rent_period, decision_date
        )
    return NewRent(
        min(market_rent_pence, proposal.rent_pence),
        max(start_date, directed_start_date or start_date),
    )
