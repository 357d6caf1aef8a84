from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from fanlight.accounts import invites
from fanlight.accounts.contacts import create_contact
from fanlight.accounts.models import Contact, ContactKind, Invite, InviteStatus
from fanlight.accounts.permissions import (
    INVITER_ROLES,
    build_contact_filter,
    build_invite_filter,
    get_owned_contact,
    lock_managed_invite,
)
from fanlight.accounts.schemas import (
    InviteCreateSchema,
    InvitePreviewSchema,
    InviteQuerySchema,
    InviteSchema,
)
from fanlight.accounts.staff import invite_staff
from fanlight.core.access import (
    AGENT_ROLES,
    MANAGER_ROLES,
    Actor,
    Role,
    allow_anonymous,
    allow_roles,
    allow_signed_in,
    get_actor,
    require_role,
)
from fanlight.core.database import db
from fanlight.core.errors import InvalidInputError
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import get_visible_record
from fanlight.core.schemas import build_page_schema
from fanlight.tenancies.permissions import get_visible_tenancy
from fanlight.tenancies.queries import find_contact_tenancy_id
from fanlight.tenancies.services.invites import send_tenant_invite

blueprint = Blueprint("invites", __name__)


@blueprint.post("/invites")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(InviteCreateSchema)
@blueprint.response(201, InviteSchema)
def create_invite(body: dict[str, Any]) -> Invite:
    """Email an invite. A landlord's or tenant's invite links `contactId` to their account."""
    actor = get_actor()
    email, role = body["email"], body["role"]
    require_role(actor, *INVITER_ROLES[role])

    if role in {Role.LANDLORD, Role.TENANT}:
        contact = resolve_contact(actor, ContactKind(role), email, body.get("contact_id"))
        tenancy_id = find_contact_tenancy_id(contact.id)
        if tenancy_id is None:
            return invites.invite_contact(actor, contact, email, role)
        tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
        return send_tenant_invite(tenancy, contact, email, actor)
    if "contact_id" in body:
        message = f"`contactId` applies to roles landlord and tenant; role is {role}"
        raise InvalidInputError("invalidInviteContact", message, {"field": "contactId"})
    if role in AGENT_ROLES:
        return invite_staff(actor, email, role)
    return invites.create_invite(actor, email, role, supplier_name=body.get("supplier_name"))


def resolve_contact(
    actor: Actor, kind: ContactKind, email: str, contact_id: UUID | None
) -> Contact:
    """Return `contact_id`, else the actor's newest unlinked contact at `email`, else a new one."""
    if contact_id is not None:
        return get_owned_contact(actor, contact_id, kind)
    contact = db.session.scalar(
        select(Contact)
        .filter_by(kind=kind, email=email, user_id=None)
        .where(build_contact_filter(actor))
        .order_by(Contact.created_at.desc())
        .limit(1)
    )
    return contact or create_contact(actor, kind, name=email)


@blueprint.get("/invites")
@allow_signed_in
@blueprint.arguments(InviteQuerySchema, location="query")
@blueprint.response(200, build_page_schema(InviteSchema))
def list_invites(query: dict[str, Any]) -> Page:
    """List invites, newest first."""
    has_status = (
        invites.build_invite_status_filter(query["status"])
        if "status" in query
        else Invite.status == InviteStatus.PENDING
    )
    statement = select(Invite).where(build_invite_filter(get_actor()), has_status)
    if "role" in query:
        statement = statement.where(Invite.role.in_(query["role"]))
    return fetch_page(statement, query, [Invite.created_at, Invite.id])


@blueprint.post("/invites/<uuid:invite_id>/resend")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, InviteSchema)
def resend_invite(invite_id: UUID) -> Invite:
    """Replace a pending or expired invite with a new one, which is returned."""
    actor = get_actor()
    return invites.resend_invite(actor, lock_managed_invite(actor, invite_id))


@blueprint.post("/invites/<uuid:invite_id>/revoke")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, InviteSchema)
def revoke_invite(invite_id: UUID) -> Invite:
    invite = lock_managed_invite(get_actor(), invite_id)
    invites.revoke_invite(invite)
    return invite


@blueprint.get("/invites/<uuid:invite_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, InviteSchema)
def get_invite(invite_id: UUID) -> Invite:
    return get_visible_record(Invite, invite_id, build_invite_filter(get_actor()))


@blueprint.get("/invites/<token>/preview")
@allow_anonymous
@blueprint.response(200, InvitePreviewSchema)
def preview_invite(token: str) -> Invite:
    """Describe the invite to the holder of its token."""
    return invites.get_invite_by_token(token)


@blueprint.post("/invites/<token>/accept")
@allow_signed_in
@blueprint.response(200, InviteSchema)
def accept_invite(token: str) -> Invite:
    """Accept with a session of the invited address, which switches to the new role."""
    invite = invites.get_invite_by_token(token, lock=True)
    invites.accept_invite(invite, get_actor())
    return invite
