from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from fanlight.accounts import invites
from fanlight.accounts.contacts import create_contact
from fanlight.accounts.models import ContactKind, Invite, InviteStatus
from fanlight.accounts.permissions import (
    INVITER_ROLES,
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
    Role,
    allow_anonymous,
    allow_roles,
    allow_signed_in,
    get_actor,
    require_role,
)
from fanlight.core.errors import InvalidInputError
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import get_visible_record
from fanlight.core.schemas import build_page_schema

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
    is_contact_role = role in {Role.LANDLORD, Role.TENANT}

    if "contact_id" in body and is_contact_role:
        contact = get_owned_contact(actor, body["contact_id"], ContactKind(role))
    elif role == Role.LANDLORD:
        contact = create_contact(actor, ContactKind.LANDLORD, name=email)
    elif "contact_id" in body or is_contact_role:
        message = (
            f"`contactId` is required for role tenant and optional for landlord; role is {role}"
        )
        raise InvalidInputError("invalidInviteContact", message, {"field": "contactId"})
    elif role in AGENT_ROLES:
        return invite_staff(actor, email, role)
    else:
        return invites.create_invite(actor, email, role, supplier_name=body.get("supplier_name"))
    return invites.invite_contact(actor, contact, email, role)


@blueprint.get("/invites")
@allow_signed_in
@blueprint.arguments(InviteQuerySchema, location="query")
@blueprint.response(200, build_page_schema(InviteSchema))
def list_invites(query: dict[str, Any]) -> Page:
    """List the invites that are pending or have expired, newest first."""
    statement = select(Invite).where(
        build_invite_filter(get_actor()), Invite.status == InviteStatus.PENDING
    )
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
