"""Changes to a tenancy's rent. The caller holds the tenancy's row lock."""

from sqlalchemy import func, select

from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.records import add_record
from fanlight.rent_notices.models import RentChange
from fanlight.rent_notices.rules import NewRent
from fanlight.rent_notices.services.events import format_new_rent
from fanlight.rent_notices.services.proposals import build_schedule, has_pending_increase
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.endings import is_assured
from fanlight.tenancies.services.events import announce_tenancy_event
from fanlight.tenancies.services.validation import require_status


def has_ended(tenancy: Tenancy) -> bool:
    """Return whether the last day has passed, even if no job has changed the status yet."""
    is_past_end = tenancy.end_date is not None and tenancy.end_date < get_today()
    return is_past_end or tenancy.status is not TenancyStatus.ACTIVE


def apply_change(tenancy: Tenancy, change: RentChange) -> None:
    """Set the rent. A notice restarts the 12-month interval even if a tribunal cut the rent."""
    if change.notice_id is not None or change.rent_pence > tenancy.rent_pence:
        first_increase_date = build_schedule(tenancy).first_increase_date
        tenancy.first_rent_increase_date = first_increase_date or change.start_date
        tenancy.last_rent_increase_date = change.start_date
    change.previous_rent_pence = tenancy.rent_pence
    change.applied_at = get_now()
    tenancy.rent_pence = change.rent_pence


def record_local_change(tenancy: Tenancy, actor: Actor, new_rent: NewRent) -> None:
    """Record a change that was made under local rules. It applies on `new_rent.start_date`."""
    _check_local_change(tenancy, new_rent)
    change = add_record(
        RentChange(
            tenancy_id=tenancy.id,
            previous_rent_pence=tenancy.rent_pence,
            rent_pence=new_rent.rent_pence,
            start_date=new_rent.start_date,
        )
    )
    if new_rent.start_date > get_today():
        summary = f"Rent will change to {format_new_rent(new_rent, tenancy.rent_period)}"
        announce_tenancy_event(tenancy, actor, "rentChangeRecorded", "Rent to change", summary)
    else:
        _apply_local_change(tenancy, actor, change)


def cancel_local_change(tenancy: Tenancy, actor: Actor) -> None:
    change = _get_pending_change(tenancy)
    if change is None:
        raise ConflictError("noPendingRentChange", f"Tenancy {tenancy.id} has no pending change")
    db.session.delete(change)
    summary = "The planned change of rent was cancelled"
    announce_tenancy_event(tenancy, actor, "rentChangeCancelled", "Rent change cancelled", summary)


def apply_local_change_if_due(tenancy: Tenancy) -> None:
    change = _get_pending_change(tenancy)
    if change is None or change.start_date > get_today():
        return
    if has_ended(tenancy):
        db.session.delete(change)
    else:
        _apply_local_change(tenancy, None, change)


def _get_pending_change(tenancy: Tenancy) -> RentChange | None:
    return db.session.scalar(select(RentChange).filter_by(tenancy_id=tenancy.id, applied_at=None))


def _apply_local_change(tenancy: Tenancy, actor: Actor | None, change: RentChange) -> None:
    apply_change(tenancy, change)
    new_rent = NewRent(change.rent_pence, change.start_date)
    summary = f"Rent changed to {format_new_rent(new_rent, tenancy.rent_period)}"
    announce_tenancy_event(tenancy, actor, "rentChanged", "The rent has changed", summary)


def _check_local_change(tenancy: Tenancy, new_rent: NewRent) -> None:
    require_status(tenancy, TenancyStatus.ACTIVE)
    if is_assured(tenancy):
        message = f"Tenancy {tenancy.id} is assured, so only POST /rent-notices changes its rent"
        raise ConflictError("form4aRequired", message)
    if has_pending_increase(tenancy.id):
        raise ConflictError("rentIncreasePending", f"Tenancy {tenancy.id} has a pending change")
    if new_rent.rent_pence == tenancy.rent_pence:
        message = f"rentPence={new_rent.rent_pence} is the current rent"
        raise InvalidInputError("rentUnchanged", message, {"field": "rentPence"})
    last_change_date = db.session.scalar(
        select(func.max(RentChange.start_date)).filter_by(tenancy_id=tenancy.id)
    )
    previous_date = max(
        filter(None, (tenancy.start_date, tenancy.last_rent_increase_date, last_change_date))
    )
    if new_rent.start_date <= previous_date:
        message = f"startDate={new_rent.start_date} is not after {previous_date}"
        details = {"field": "startDate", "previousDate": previous_date.isoformat()}
        raise InvalidInputError("rentChangeTooEarly", message, details)
