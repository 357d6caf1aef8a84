"""A tenant's notice, and the end date that a manager records."""

from datetime import date

from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.formatting import format_date
from fanlight.core.records import update_record
from fanlight.tenancies.models import EndReason, Tenancy, TenancyStatus
from fanlight.tenancies.rules import (
    calculate_earliest_end_date,
    find_next_notice_end_date,
    is_assured_tenancy,
)
from fanlight.tenancies.services.events import announce_tenancy_event
from fanlight.tenancies.services.lifecycle import mark_tenancy_ended
from fanlight.tenancies.services.validation import check_availability, require_status


def is_assured(tenancy: Tenancy) -> bool:
    return is_assured_tenancy(tenancy.rent_pence, tenancy.rent_period, tenancy.property.nation)


def get_earliest_end_date(tenancy: Tenancy) -> date:
    """Return the earliest end date of a notice given today. Only England's rules are applied."""
    if not is_assured(tenancy):
        return get_today()
    return calculate_earliest_end_date(tenancy.period_start_date, tenancy.rent_period, get_today())


def give_notice(tenancy: Tenancy, actor: Actor, end_date: date) -> None:
    """Record a tenant's notice, which ends an assured tenancy for every joint tenant.

    The notice of any other tenancy cannot be validated, so a manager records its end date.
    """
    require_status(tenancy, TenancyStatus.ACTIVE)
    if tenancy.end_date is not None or tenancy.notice_end_date is not None:
        raise ConflictError("tenancyAlreadyEnding", f"Tenancy {tenancy.id} is already ending")
    _check_notice_end_date(tenancy, end_date)
    update_record(tenancy, {"notice_given_at": get_now(), "notice_end_date": end_date})
    if is_assured(tenancy):
        update_record(tenancy, {"end_date": end_date, "end_reason": EndReason.TENANT_NOTICE})
    summary = f"Notice given to end the tenancy on {format_date(end_date)}"
    announce_tenancy_event(
        tenancy, actor, "tenantNoticeGiven", "A tenant has given notice", summary
    )


def record_end(tenancy: Tenancy, actor: Actor, end_date: date, reason: EndReason | None) -> None:
    """Set or move the end date. A date of today or earlier ends the tenancy at once."""
    require_status(tenancy, TenancyStatus.ACTIVE)
    if end_date < tenancy.start_date:
        message = f"endDate={end_date} is before startDate={tenancy.start_date}"
        details = {"field": "endDate", "startDate": tenancy.start_date.isoformat()}
        raise InvalidInputError("endBeforeStart", message, details)
    tenancy.end_date = end_date
    tenancy.end_reason = reason or tenancy.end_reason or EndReason.OTHER
    check_availability(tenancy)
    if end_date <= get_today():
        mark_tenancy_ended(tenancy, actor)
    else:
        summary = f"Tenancy set to end on {format_date(end_date)}"
        announce_tenancy_event(tenancy, actor, "tenancyEndRecorded", "End date recorded", summary)


def withdraw_end(tenancy: Tenancy, actor: Actor) -> None:
    """Remove the end date and any tenant's notice, because the tenants are staying."""
    require_status(tenancy, TenancyStatus.ACTIVE)
    if tenancy.end_date is None and tenancy.notice_end_date is None:
        raise ConflictError("tenancyNotEnding", f"Tenancy {tenancy.id} has no end date or notice")
    tenancy.end_date = tenancy.end_reason = None
    tenancy.notice_given_at = tenancy.notice_end_date = None
    check_availability(tenancy)
    summary = "End date withdrawn, so the tenancy continues"
    announce_tenancy_event(tenancy, actor, "tenancyEndWithdrawn", "Tenancy continues", summary)


def _check_notice_end_date(tenancy: Tenancy, end_date: date) -> None:
    earliest_date = get_earliest_end_date(tenancy)
    if end_date < earliest_date:
        message = f"endDate={end_date} is before earliestEndDate={earliest_date}"
        details = {"field": "endDate", "validEndDate": earliest_date.isoformat()}
        raise InvalidInputError("tenantNoticeTooShort", message, details)
    valid_date = find_next_notice_end_date(tenancy.period_start_date, tenancy.rent_period, end_date)
    if is_assured(tenancy) and valid_date != end_date:
        message = f"endDate={end_date} is neither a rent day nor the day before one"
        details = {"field": "endDate", "validEndDate": valid_date.isoformat()}
        raise InvalidInputError("endNotAtPeriodBoundary", message, details)
