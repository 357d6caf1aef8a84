"""Status changes. The caller holds the tenancy's row lock and has loaded its relationships."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from fanlight.core.access import Actor
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import db
from fanlight.core.formatting import format_date
from fanlight.core.records import check_transition, lock_record, update_record
from fanlight.tenancies.models import EndReason, Tenancy, TenancyStatus
from fanlight.tenancies.rules import ONE_DAY
from fanlight.tenancies.services.events import announce_tenancy_event, record_tenancy_event
from fanlight.tenancies.services.invites import invite_tenants, revoke_tenant_invites

TRANSITIONS = {
    TenancyStatus.DRAFT: {TenancyStatus.AWAITING_SIGNATURE, TenancyStatus.CANCELLED},
    TenancyStatus.AWAITING_SIGNATURE: {
        TenancyStatus.DRAFT,
        TenancyStatus.ACTIVE,
        TenancyStatus.CANCELLED,
    },
    TenancyStatus.ACTIVE: {TenancyStatus.ENDED},
}


def lock_tenancy(tenancy_id: UUID) -> Tenancy:
    """Lock and return the tenancy with its `property` and `tenants`, without authorizing."""
    lock_record(Tenancy, tenancy_id)
    statement = (
        select(Tenancy)
        .filter_by(id=tenancy_id)
        .options(joinedload(Tenancy.property), joinedload(Tenancy.tenants))
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).unique().one()


def transition_tenancy(tenancy: Tenancy, status: TenancyStatus) -> None:
    check_transition(TRANSITIONS, tenancy.status, status)
    update_record(tenancy, {"status": status})


def mark_awaiting_signature(tenancy: Tenancy, actor: Actor) -> None:
    """Record that the agreement was sent, and invite the tenants who need an account to sign."""
    transition_tenancy(tenancy, TenancyStatus.AWAITING_SIGNATURE)
    invite_tenants(tenancy, actor)


def revert_to_draft(tenancy: Tenancy) -> None:
    """Record that no agreement is out for signature. Any other status is left as it is."""
    if tenancy.status is TenancyStatus.AWAITING_SIGNATURE and tenancy.signed_at is None:
        transition_tenancy(tenancy, TenancyStatus.DRAFT)


def mark_tenancy_signed(tenancy: Tenancy, actor: Actor, *, allows_email_service: bool) -> None:
    """Record that every party has signed, and start the tenancy if its start date has come."""
    if tenancy.predecessor_id is not None:
        _end_predecessor(lock_tenancy(tenancy.predecessor_id), tenancy, actor)
    update_record(tenancy, {"signed_at": get_now(), "allows_email_service": allows_email_service})
    start_tenancy_if_due(tenancy)


def start_tenancy_if_due(tenancy: Tenancy) -> None:
    is_waiting = tenancy.status is TenancyStatus.AWAITING_SIGNATURE
    if is_waiting and tenancy.signed_at is not None and tenancy.start_date <= get_today():
        transition_tenancy(tenancy, TenancyStatus.ACTIVE)
        summary = f"Tenancy started on {format_date(tenancy.start_date)}"
        announce_tenancy_event(tenancy, None, "tenancyStarted", "Tenancy started", summary)


def end_tenancy_if_due(tenancy: Tenancy) -> None:
    is_active = tenancy.status is TenancyStatus.ACTIVE
    if is_active and tenancy.end_date is not None and tenancy.end_date < get_today():
        mark_tenancy_ended(tenancy, None)


def mark_tenancy_ended(tenancy: Tenancy, actor: Actor | None) -> None:
    assert tenancy.end_date is not None
    transition_tenancy(tenancy, TenancyStatus.ENDED)
    summary = f"Tenancy ended on {format_date(tenancy.end_date)}"
    announce_tenancy_event(tenancy, actor, "tenancyEnded", "Tenancy ended", summary)


def cancel_tenancy(tenancy: Tenancy, actor: Actor) -> None:
    """Cancel a tenancy that has not started, and revoke its invites."""
    transition_tenancy(tenancy, TenancyStatus.CANCELLED)
    revoke_tenant_invites(tenancy, tenancy.tenants)
    summary = "Tenancy cancelled before it started"
    announce_tenancy_event(tenancy, actor, "tenancyCancelled", "Tenancy cancelled", summary)
    if tenancy.predecessor_id is not None and tenancy.signed_at is not None:
        _resume_predecessor(lock_tenancy(tenancy.predecessor_id), tenancy, actor)


def _end_predecessor(predecessor: Tenancy, successor: Tenancy, actor: Actor) -> None:
    end_date = successor.start_date - ONE_DAY
    summary = f"Deposit carried over to a new tenancy from {format_date(successor.start_date)}"
    record_tenancy_event(predecessor, actor, "tenancyReplaced", summary)
    successor.predecessor_end_date = predecessor.end_date
    successor.predecessor_end_reason = predecessor.end_reason
    if predecessor.end_date is None or predecessor.end_date > end_date:
        update_record(predecessor, {"end_date": end_date, "end_reason": EndReason.SHARER_REPLACED})
        end_tenancy_if_due(predecessor)


def _resume_predecessor(predecessor: Tenancy, successor: Tenancy, actor: Actor) -> None:
    """Undo `_end_predecessor`, unless a manager has since recorded another end."""
    summary = "The replacement tenancy was cancelled"
    record_tenancy_event(predecessor, actor, "tenancyReplacementCancelled", summary)
    if (
        predecessor.status is TenancyStatus.ACTIVE
        and predecessor.end_reason is EndReason.SHARER_REPLACED
        and predecessor.end_date == successor.start_date - ONE_DAY
    ):
        previous_end = {
            "end_date": successor.predecessor_end_date,
            "end_reason": successor.predecessor_end_reason,
        }
        update_record(predecessor, previous_end)
