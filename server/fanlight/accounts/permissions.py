from uuid import UUID

from sqlalchemy import ColumnElement, false

from fanlight.accounts.models import Contact, ContactKind, Invite
from fanlight.core.access import AGENT_ROLES, MANAGER_ROLES, Actor, Role, require_role
from fanlight.core.records import get_visible_record

INVITER_ROLES = {
    Role.AGENT_ADMIN: (Role.AGENT_ADMIN,),
    Role.AGENT_STAFF: (Role.AGENT_ADMIN,),
    Role.LANDLORD: AGENT_ROLES,
    Role.TENANT: MANAGER_ROLES,
    Role.SUPPLIER: (Role.AGENT_ADMIN, Role.LANDLORD),
}


def build_contact_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_agent:
        return Contact.agency_id == actor.agency_id
    if actor.role == Role.LANDLORD:
        return Contact.owner_user_id == actor.user_id
    return false()


def get_owned_contact(actor: Actor, contact_id: UUID, kind: ContactKind) -> Contact:
    return get_visible_record(
        Contact, contact_id, build_contact_filter(actor) & (Contact.kind == kind)
    )


def build_invite_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_agent:
        return Invite.agency_id == actor.agency_id
    if actor.role == Role.LANDLORD:
        return Invite.agency_id.is_(None) & (Invite.invited_by == actor.user_id)
    return false()


def lock_managed_invite(actor: Actor, invite_id: UUID) -> Invite:
    """Return the invite if `actor` can see it and may send one for its role."""
    invite = get_visible_record(Invite, invite_id, build_invite_filter(actor), lock=True)
    require_role(actor, *INVITER_ROLES[invite.role])
    return invite
