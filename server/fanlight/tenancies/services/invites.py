"""The invites through which tenants link their accounts to a tenancy."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from fanlight.accounts.invites import (
    add_invite,
    adopt_invite_email,
    get_invite_status,
)
from fanlight.accounts.models import Contact, Invite, InviteStatus
from fanlight.core.access import Actor, Role
from fanlight.core.addresses import format_address
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.events import record_tenancy_event


def get_invite_statuses(tenancy: Tenancy) -> dict[UUID | None, InviteStatus]:
    """Return the status of each tenant's latest unrevoked invite, by contact id."""
    statement = (
        select(Invite)
        .where(Invite.tenancy_id == tenancy.id, Invite.status != InviteStatus.REVOKED)
        .order_by(Invite.created_at)
    )
    return {item.contact_id: get_invite_status(item) for item in db.session.scalars(statement)}


def invite_tenants(tenancy: Tenancy, actor: Actor) -> None:
    """Invite each tenant who has an email address, no account and no pending invite."""
    _require_uncancelled_tenancy(tenancy)
    statuses = get_invite_statuses(tenancy)
    contacts = [
        contact
        for contact in tenancy.tenants
        if contact.email is not None
        and contact.user_id is None
        and statuses.get(contact.id) is not InviteStatus.PENDING
    ]
    resend_tenant_invites(tenancy, contacts, actor)


def resend_tenant_invite(tenancy: Tenancy, contact: Contact, actor: Actor) -> None:
    resend_tenant_invites(tenancy, [contact], actor)


def send_tenant_invite(tenancy: Tenancy, contact: Contact, email: str, actor: Actor) -> Invite:
    _require_uncancelled_tenancy(tenancy)
    adopt_invite_email(contact, email)
    return resend_tenant_invites(tenancy, [contact], actor)[0]


def resend_tenant_invites(
    tenancy: Tenancy, contacts: Sequence[Contact], actor: Actor
) -> list[Invite]:
    """Email each of `contacts` an invite, which replaces any earlier one.

    The caller locks `tenancy`, so that its cancellation revokes the invites.
    """
    if not contacts:
        return []
    _require_uncancelled_tenancy(tenancy)
    revoke_tenant_invites(tenancy, contacts)
    purpose = {
        "tenancy_id": tenancy.id,
        "property_address": format_address(tenancy.property.address),
    }
    invites = []
    for contact in contacts:
        if contact.email is None:
            message = f"Contact {contact.id} has no email address"
            raise InvalidInputError("tenantEmailMissing", message)
        adopt_invite_email(contact, contact.email)
        record_tenancy_event(tenancy, actor, "tenantInvited", "Invite emailed to a tenant")
        invites.append(
            add_invite(actor, contact.email, Role.TENANT, contact_id=contact.id, **purpose)
        )
    db.session.flush()
    return invites


def revoke_tenant_invites(tenancy: Tenancy, contacts: Sequence[Contact]) -> int:
    """Revoke the pending invites of `contacts` to `tenancy`, and return their count."""
    statement = (
        update(Invite)
        .filter_by(tenancy_id=tenancy.id, status=InviteStatus.PENDING)
        .where(Invite.contact_id.in_([contact.id for contact in contacts]))
        .values(status=InviteStatus.REVOKED)
        .returning(Invite.id)
    )
    return len(db.session.scalars(statement).all())


def _require_uncancelled_tenancy(tenancy: Tenancy) -> None:
    if tenancy.status is TenancyStatus.CANCELLED:
        message = f"Tenancy {tenancy.id} is cancelled, so its tenants cannot be invited"
        raise ConflictError("invalidTransition", message, {"status": tenancy.status})
