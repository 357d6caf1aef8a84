"""Single-use invites, through which staff, tenants, suppliers and owners join."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import ColumnElement, select, update

from fanlight.accounts.memberships import (
    find_membership,
    get_display_name,
    join_agency,
    join_as_landlord,
    join_as_tenant,
)
from fanlight.accounts.models import (
    Contact,
    ContactKind,
    Invite,
    InviteStatus,
    Membership,
    Supplier,
    SupplierApproval,
    User,
)
from fanlight.accounts.sessions import activate_membership
from fanlight.accounts.tokens import hash_token
from fanlight.core.access import AGENT_ROLES, Actor, Role
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import add_record, check_transition

INVITE_LIFETIME = timedelta(days=7)
# An expired invite is stored as pending.
INVITE_TRANSITIONS = {InviteStatus.PENDING: {InviteStatus.REVOKED}}
INVITE_PURPOSE_FIELDS = ("contact_id", "tenancy_id", "supplier_name", "property_address")
UNUSABLE_INVITE_CODES = {
    InviteStatus.ACCEPTED: "inviteUsed",
    InviteStatus.EXPIRED: "inviteExpired",
    InviteStatus.REVOKED: "inviteRevoked",
}


def create_invite(actor: Actor | None, email: str, role: Role, **values: Any) -> Invite:
    """Email an invite, which replaces any pending one to the same person for the same purpose."""
    agency_id = actor.agency_id if actor else None
    replaced_invites = update(Invite).filter_by(
        status=InviteStatus.PENDING, email=email, role=role, agency_id=agency_id, **values
    )
    if agency_id is None:
        replaced_invites = replaced_invites.filter_by(invited_by=actor.user_id if actor else None)
    db.session.execute(replaced_invites.values(status=InviteStatus.REVOKED))
    invite = add_invite(actor, email, role, **values)
    db.session.flush()
    return invite


def add_invite(actor: Actor | None, email: str, role: Role, **values: Any) -> Invite:
    """Email an invite. The caller revokes any that it replaces, and flushes."""
    invite = Invite(
        id=uuid4(),
        email=email,
        role=role,
        agency_id=actor.agency_id if actor else None,
        invited_by=actor.user_id if actor else None,
        expires_at=get_now() + INVITE_LIFETIME,
        **values,
    )
    db.session.add(invite)
    enqueue_job("accounts.send_invite", invite.id)
    return invite


def invite_contact(actor: Actor, contact: Contact, email: str, role: Role) -> Invite:
    adopt_invite_email(contact, email)
    return create_invite(actor, email, role, contact_id=contact.id)


def adopt_invite_email(contact: Contact, email: str) -> None:
    """The invited `contact` adopts `email` if they have no address, and must have it otherwise."""
    if contact.user_id is not None:
        raise ConflictError("contactAlreadyJoined", f"Contact {contact.id} already has an account")
    if contact.email not in {None, email}:
        message = f"`email` differs from the address of contact {contact.id}"
        raise InvalidInputError("contactEmailMismatch", message, {"field": "email"})
    contact.email = email


def revoke_invite(invite: Invite) -> None:
    check_transition(INVITE_TRANSITIONS, invite.status, InviteStatus.REVOKED)
    invite.status = InviteStatus.REVOKED


def resend_invite(actor: Actor, invite: Invite) -> Invite:
    revoke_invite(invite)
    values = {name: getattr(invite, name) for name in INVITE_PURPOSE_FIELDS}
    return create_invite(actor, invite.email, invite.role, **values)


def get_invite_status(invite: Invite) -> InviteStatus:
    is_expired = invite.status == InviteStatus.PENDING and invite.expires_at <= get_now()
    return InviteStatus.EXPIRED if is_expired else invite.status


def build_invite_status_filter(status: InviteStatus) -> ColumnElement[bool]:
    """Return the condition that `get_invite_status` gives `status`."""
    if status not in {InviteStatus.PENDING, InviteStatus.EXPIRED}:
        return Invite.status == status
    is_expired = Invite.expires_at <= get_now()
    is_unused = Invite.status == InviteStatus.PENDING
    return is_unused & (is_expired if status == InviteStatus.EXPIRED else ~is_expired)


def get_invite_by_token(token: str, *, lock: bool = False) -> Invite:
    statement = select(Invite).filter_by(token_hash=hash_token(token))
    invite = db.session.scalar(statement.with_for_update() if lock else statement)
    if invite is None:
        raise NotFoundError("inviteNotFound", "No invite has this token")
    return invite


def accept_invite(invite: Invite, actor: Actor) -> None:
    """Grant the invite's role to `actor`, and switch their session to it."""
    if invite.email != actor.email:
        raise ForbiddenError(
            "inviteAddressMismatch", f"Invite {invite.id} was sent to another address"
        )
    status = get_invite_status(invite)
    if status != InviteStatus.PENDING:
        raise ConflictError(
            UNUSABLE_INVITE_CODES[status], f"Invite {invite.id} has status {status}"
        )

    user = db.session.get_one(User, actor.user_id, with_for_update={"key_share": True})
    if invite.contact_id is not None:
        link_contact(db.session.get_one(Contact, invite.contact_id), user)
    activate_membership(actor.session_id, grant_membership(invite, user))
    invite.status = InviteStatus.ACCEPTED


def link_contact(contact: Contact, user: User) -> None:
    if contact.email != user.email or contact.user_id not in {None, user.id}:
        raise ConflictError(
            "inviteRevoked", f"Contact {contact.id} no longer has the invited address"
        )
    contact.user_id = user.id
    user.name = user.name or contact.name
    user.address = user.address or contact.address
    if contact.kind == ContactKind.LANDLORD:
        contact.address = contact.address or user.address
    # A contact that was created from an email address alone has that address as its name.
    if contact.name == contact.email:
        contact.name = user.name


def grant_membership(invite: Invite, user: User) -> Membership:
    if invite.role in AGENT_ROLES:
        assert invite.agency_id is not None
        return join_agency(user, invite.agency_id, invite.role)
    if invite.role == Role.LANDLORD:
        return join_as_landlord(user)
    if invite.role == Role.TENANT:
        return join_as_tenant(user)
    return join_as_supplier(invite, user)


def join_as_supplier(invite: Invite, user: User) -> Membership:
    """Create the user's supplier if they have none, and approve it for the inviter's portfolio."""
    membership = find_membership(user.id, Membership.role == Role.SUPPLIER)
    if membership is None:
        supplier = add_record(Supplier(name=invite.supplier_name or get_display_name(user)))
        user.name = user.name or supplier.name
        membership = add_record(
            Membership(user_id=user.id, role=Role.SUPPLIER, supplier_id=supplier.id)
        )

    if invite.invited_by is None:
        db.session.get_one(Supplier, membership.supplier_id).approved = True
        return membership
    approver = (
        {"agency_id": invite.agency_id}
        if invite.agency_id
        else {"landlord_user_id": invite.invited_by}
    )
    approval_values = {"supplier_id": membership.supplier_id, **approver}
    if db.session.scalar(select(SupplierApproval).filter_by(**approval_values)) is None:
        add_record(SupplierApproval(**approval_values))
    return membership
