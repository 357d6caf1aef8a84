"""Tenants' and managers' actions on an issued notice. The caller has locked it."""

from datetime import date
from enum import StrEnum

from sqlalchemy import select

from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.records import update_record
from fanlight.rent_notices.form_schemas import FORM_SNAPSHOT_SCHEMA
from fanlight.rent_notices.models import (
    Outcome,
    RentChange,
    RentNotice,
    RentNoticeRecipient,
    RentNoticeStatus,
    TenantResponse,
)
from fanlight.rent_notices.rules import NewRent, calculate_tribunal_rent
from fanlight.rent_notices.services.events import (
    announce_notice_event,
    email_notice_retraction,
    format_new_rent,
    format_proposal,
)
from fanlight.rent_notices.services.lifecycle import (
    apply_notice_if_due,
    close_notice,
    set_new_rent,
    transition_notice,
)
from fanlight.rent_notices.services.proposals import build_schedule, has_pending_increase
from fanlight.rent_notices.services.rent_changes import has_ended

OUTCOME_SUMMARIES = {
    Outcome.NO_APPLICATION: "No application was made to the tribunal, so the rent is",
    Outcome.AGREED: "A rent was agreed in writing:",
    Outcome.TRIBUNAL: "The tribunal decided, so the rent is",
}


class NoticeAction(StrEnum):
    RESPOND = "respond"
    WITHDRAW = "withdraw"
    RECORD_CHALLENGE = "recordChallenge"
    RECORD_OUTCOME = "recordOutcome"


def find_own_recipient(notice: RentNotice, actor: Actor) -> RentNoticeRecipient | None:
    if actor.is_manager:
        return None
    return next((item for item in notice.recipients if item.contact_id in actor.contact_ids), None)


def get_available_actions(notice: RentNotice, actor: Actor) -> list[NoticeAction]:
    if has_ended(notice.tenancy):
        return []
    recipient = find_own_recipient(notice, actor)
    is_undecided = notice.is_open and notice.outcome is None
    is_on_hold = is_undecided and notice.status is RentNoticeStatus.CHALLENGED
    if not actor.is_manager:
        is_unanswered = recipient is not None and recipient.response is None
        is_in_time = get_today() < notice.effective_date
        return [NoticeAction.RESPOND] if is_undecided and is_unanswered and is_in_time else []
    is_challengeable = not is_on_hold and notice.outcome in {None, Outcome.NO_APPLICATION}
    availability = {
        NoticeAction.RECORD_OUTCOME: is_undecided and not notice.is_awaiting_email,
        NoticeAction.RECORD_CHALLENGE: is_challengeable and (notice.is_open or _is_latest(notice)),
        NoticeAction.WITHDRAW: notice.is_open,
    }
    return [action for action, is_available in availability.items() if is_available]


def respond_to_notice(
    notice: RentNotice, actor: Actor, response: TenantResponse, note: str | None
) -> None:
    """Record one tenant's only response. Any challenge holds the rent; every tenant must accept."""
    _require_action(notice, actor, NoticeAction.RESPOND)
    recipient = find_own_recipient(notice, actor)
    assert recipient is not None
    update_record(
        recipient, {"response": response, "responded_at": get_now(), "note": note or None}
    )
    if response is TenantResponse.CHALLENGED:
        _hold_increase(notice, actor, "A tenant challenged the rent increase")
        return
    is_unanimous = all(item.response is TenantResponse.ACCEPTED for item in notice.recipients)
    if is_unanimous and notice.status is RentNoticeStatus.SERVED:
        transition_notice(notice, RentNoticeStatus.ACCEPTED)
    summary = f"A tenant accepted {format_proposal(notice)}"
    announce_notice_event(notice, actor, "rentNoticeAccepted", "Rent increase accepted", summary)


def record_challenge(notice: RentNotice, actor: Actor) -> None:
    """Record a challenge that was made outside the app. A rent that has started is reverted."""
    _require_action(notice, actor, NoticeAction.RECORD_CHALLENGE)
    if not notice.is_open:
        _revert_increase(notice)
    notice.outcome = None
    _hold_increase(notice, actor, "A challenge to the rent increase was recorded")


def withdraw_notice(notice: RentNotice, actor: Actor) -> None:
    _require_action(notice, actor, NoticeAction.WITHDRAW)
    close_notice(notice, RentNoticeStatus.WITHDRAWN)
    title = "Rent increase withdrawn"
    summary = f"The notice proposing {format_proposal(notice)} was withdrawn"
    announce_notice_event(notice, actor, "rentNoticeWithdrawn", title, summary)
    email_notice_retraction(notice, title, summary)


def record_outcome(
    notice: RentNotice,
    actor: Actor,
    *,
    outcome: Outcome,
    rent_pence: int | None = None,
    start_date: date | None = None,
    decision_date: date | None = None,
) -> None:
    """Set the rent that the notice leads to, and start it at once if its date has passed.

    `rent_pence` and `start_date` are those agreed, or the tribunal's market rent and the date
    that it directed.
    """
    _require_action(notice, actor, NoticeAction.RECORD_OUTCOME)
    new_rent = NewRent(notice.proposed_rent_pence, notice.effective_date)
    if outcome is Outcome.AGREED:
        new_rent = NewRent(rent_pence or new_rent.rent_pence, start_date or new_rent.start_date)
        _check_agreement(notice, new_rent)
    elif outcome is Outcome.TRIBUNAL:
        assert rent_pence is not None
        assert decision_date is not None
        _check_decision_date(notice, decision_date)
        new_rent = calculate_tribunal_rent(
            build_schedule(notice.tenancy),
            new_rent,
            market_rent_pence=rent_pence,
            decision_date=decision_date,
            directed_start_date=start_date,
        )
    elif notice.status is not RentNoticeStatus.CHALLENGED:
        message = f"outcome={outcome} needs status challenged, not {notice.status}"
        raise ConflictError("invalidTransition", message, {"status": notice.status})
    set_new_rent(notice, new_rent)
    update_record(notice, {"outcome": outcome})
    summary = f"{OUTCOME_SUMMARIES[outcome]} {format_new_rent(new_rent, notice.rent_period)}"
    announce_notice_event(notice, actor, "rentNoticeOutcome", "New rent settled", summary)
    apply_notice_if_due(notice)


def _require_action(notice: RentNotice, actor: Actor, action: NoticeAction) -> None:
    if action not in get_available_actions(notice, actor):
        message = f"Action {action} is not available on notice {notice.id} ({notice.status})"
        raise ConflictError("invalidTransition", message, {"status": notice.status})


def _is_latest(notice: RentNotice) -> bool:
    """Return whether `notice` set the current rent, and no later increase is pending."""
    tenancy = notice.tenancy
    return (
        notice.applied_at is not None
        and tenancy.last_rent_increase_date == notice.new_rent_start_date
        and tenancy.rent_pence == notice.new_rent_pence
        and not has_pending_increase(tenancy.id)
    )


def _hold_increase(notice: RentNotice, actor: Actor, cause: str) -> None:
    set_new_rent(notice, None)
    transition_notice(notice, RentNoticeStatus.CHALLENGED)
    summary = f"{cause}. It is on hold until the outcome is recorded"
    title = "Rent increase challenged"
    announce_notice_event(notice, actor, "rentNoticeChallenged", title, summary)


def _revert_increase(notice: RentNotice) -> None:
    change = db.session.scalars(select(RentChange).filter_by(notice_id=notice.id)).one()
    form = FORM_SNAPSHOT_SCHEMA.load(notice.form_snapshot)
    notice.tenancy.rent_pence = change.previous_rent_pence
    notice.tenancy.first_rent_increase_date = form.first_increase_date
    notice.tenancy.last_rent_increase_date = form.last_increase_date
    notice.applied_at = notice.closed_at = None
    db.session.delete(change)


def _check_agreement(notice: RentNotice, new_rent: NewRent) -> None:
    if not notice.current_rent_pence < new_rent.rent_pence <= notice.proposed_rent_pence:
        message = (
            f"rentPence={new_rent.rent_pence} must be above {notice.current_rent_pence} and at "
            f"most {notice.proposed_rent_pence}"
        )
        raise InvalidInputError("agreedRentOutOfRange", message, {"field": "rentPence"})
    if new_rent.start_date < notice.effective_date:
        message = f"startDate={new_rent.start_date} is before effectiveDate={notice.effective_date}"
        raise InvalidInputError("agreedDateTooEarly", message, {"field": "startDate"})
    if new_rent == NewRent(notice.proposed_rent_pence, notice.effective_date):
        message = "`rentPence` must be lower, or `startDate` later, than the notice proposed"
        raise InvalidInputError("agreementUnchanged", message, {"field": "rentPence"})


def _check_decision_date(notice: RentNotice, decision_date: date) -> None:
    today = get_today()
    if not notice.served_date <= decision_date <= today:
        message = f"decisionDate={decision_date} is outside {notice.served_date}..{today}"
        raise InvalidInputError("decisionDateOutOfRange", message, {"field": "decisionDate"})
