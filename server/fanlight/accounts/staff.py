"""Changes to an agency's team. An agency always keeps one admin."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update

from fanlight.accounts.invites import create_invite
from fanlight.accounts.models import Agency, AuthSession, Invite, InviteStatus, Membership, User
from fanlight.core.access import AGENT_ROLES, Actor, Role
from fanlight.core.audit import record_event
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from fanlight.core.realtime import disconnect_after_commit
from fanlight.core.records import RecordType


def select_staff(agency_id: UUID | None) -> Select[Any]:
    """Select the current staff of `agency_id` as rows for `StaffMemberSchema`."""
    return (
        select(
            User.id,
            User.name,
            User.email,
            Membership.role,
            Membership.created_at.label("joined_at"),
        )
        .join_from(Membership, User)
        .where(
            Membership.agency_id == agency_id,
            Membership.role.in_(AGENT_ROLES),
            Membership.removed_at.is_(None),
            User.deletion_requested_at.is_(None),
        )
    )


def has_staff(agency_id: UUID | None, *conditions: ColumnElement[bool]) -> bool:
    return db.session.execute(select_staff(agency_id).where(*conditions)).first() is not None


def lock_staff_membership(actor: Actor, user_id: UUID) -> Membership:
    """Return the membership of `user_id` in the actor's agency, and lock that agency."""
    db.session.get_one(Agency, actor.agency_id, with_for_update={"key_share": True})
    membership = db.session.scalar(
        select(Membership).filter_by(user_id=user_id, agency_id=actor.agency_id, removed_at=None)
    )
    if membership is not None:
        return membership
    if db.session.get(User, user_id) is None:
        raise NotFoundError("notFound", f"User {user_id} does not exist")
    raise ForbiddenError("forbidden", f"User {user_id} is not on the staff of the caller's agency")


def invite_staff(actor: Actor, email: str, role: Role) -> Invite:
    """Invite `email`, replacing any pending invite of theirs to either staff role."""
    if has_staff(actor.agency_id, User.email == email):
        message = f"`email` belongs to a member of agency {actor.agency_id}"
        raise ConflictError("alreadyStaff", message, {"field": "email"})
    revoke_staff_invites(actor.agency_id, Invite.email == email)
    return create_invite(actor, email, role)


def change_staff_role(actor: Actor, membership: Membership, role: Role) -> None:
    if membership.role == role:
        return
    release_admin_role(membership)
    membership.role = role
    summary = "Admin added" if role == Role.AGENT_ADMIN else "Admin changed to staff"
    record_staff_event(actor, membership, "staffRoleChanged", summary)


def remove_staff(actor: Actor, membership: Membership) -> None:
    """End `membership` and every session that uses it."""
    release_admin_role(membership)
    membership.removed_at = get_now()
    db.session.execute(delete(AuthSession).filter_by(membership_id=membership.id))
    record_staff_event(actor, membership, "staffRemoved", "Staff member removed")


def release_admin_role(membership: Membership) -> None:
    """Refuse if `membership` is the last admin, and revoke the staff invites that it sent."""
    if membership.role != Role.AGENT_ADMIN:
        return
    is_other_admin = (Membership.role == Role.AGENT_ADMIN) & (Membership.id != membership.id)
    if not has_staff(membership.agency_id, is_other_admin):
        message = f"User {membership.user_id} is the only admin of agency {membership.agency_id}"
        raise ConflictError("lastAdmin", message)
    # Otherwise a former admin could return through an invite sent to another address of theirs.
    revoke_staff_invites(membership.agency_id, Invite.invited_by == membership.user_id)


def revoke_staff_invites(agency_id: UUID | None, condition: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Invite)
        .filter_by(agency_id=agency_id, status=InviteStatus.PENDING)
        .where(Invite.role.in_(AGENT_ROLES), condition)
        .values(status=InviteStatus.REVOKED)
    )


def record_staff_event(actor: Actor, membership: Membership, event_type: str, summary: str) -> None:
    """Log the change, and make the member's sockets authenticate again."""
    assert membership.agency_id is not None
    record_event(
        actor, RecordType.AGENCY, membership.agency_id, event_type, summary, is_internal=True
    )
    disconnect_after_commit(membership.user_id)
