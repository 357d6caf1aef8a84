"""Status changes and the start of a new rent. The caller holds the tenancy's row lock."""

from fanlight.core.clock import get_now, get_today
from fanlight.core.records import add_record, check_transition, update_record
from fanlight.rent_notices.models import RentChange, RentNotice, RentNoticeStatus
from fanlight.rent_notices.rules import NewRent
from fanlight.rent_notices.services.events import (
    announce_notice_event,
    format_new_rent,
    record_notice_event,
)
from fanlight.rent_notices.services.rent_changes import apply_change, has_ended

_CLOSING_STATUSES = {RentNoticeStatus.WITHDRAWN, RentNoticeStatus.NOT_SERVED}
TRANSITIONS = {
    RentNoticeStatus.SERVED: {
        RentNoticeStatus.ACCEPTED,
        RentNoticeStatus.CHALLENGED,
        *_CLOSING_STATUSES,
    },
    # Accepting does not remove a tenant's right to apply to the tribunal.
    RentNoticeStatus.ACCEPTED: {RentNoticeStatus.CHALLENGED, *_CLOSING_STATUSES},
    RentNoticeStatus.CHALLENGED: {RentNoticeStatus.CHALLENGED, *_CLOSING_STATUSES},
}


def transition_notice(notice: RentNotice, status: RentNoticeStatus) -> None:
    check_transition(TRANSITIONS, notice.status, status)
    update_record(notice, {"status": status})


def set_new_rent(notice: RentNotice, new_rent: NewRent | None) -> None:
    notice.new_rent_pence = new_rent.rent_pence if new_rent else None
    notice.new_rent_start_date = new_rent.start_date if new_rent else None


def close_notice(notice: RentNotice, status: RentNoticeStatus | None = None) -> None:
    """Close `notice` so that it never changes the rent."""
    if status is not None:
        transition_notice(notice, status)
    set_new_rent(notice, None)
    update_record(notice, {"closed_at": get_now()})


def apply_notice_if_due(notice: RentNotice) -> None:
    """Start the new rent of an open, served notice once its date has come in London."""
    if not notice.is_open or notice.is_awaiting_email:
        return
    if has_ended(notice.tenancy):
        close_notice(notice)
        summary = "Rent increase notice lapsed, because the tenancy ended"
        record_notice_event(notice, None, "rentNoticeLapsed", summary)
        return
    rent_pence, start_date = notice.new_rent_pence, notice.new_rent_start_date
    if rent_pence is None or start_date is None or start_date > get_today():
        return
    change = RentChange(
        tenancy_id=notice.tenancy_id,
        notice_id=notice.id,
        rent_pence=rent_pence,
        start_date=start_date,
    )
    apply_change(notice.tenancy, change)
    add_record(change)
    update_record(notice, {"applied_at": change.applied_at, "closed_at": change.applied_at})
    summary = (
        f"Rent changed to {format_new_rent(NewRent(rent_pence, start_date), notice.rent_period)}"
    )
    announce_notice_event(notice, None, "rentNoticeApplied", "The new rent has started", summary)
