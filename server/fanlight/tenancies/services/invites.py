"""The invites through which tenants link their accounts to a tenancy."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from fanlight.accounts.invites import get_invite_status, invite_contact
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
    for contact in tenancy.tenants:
        is_pending = statuses.get(contact.id) is InviteStatus.PENDING
        if contact.email is not None and contact.user_id is None and not is_pending:
            resend_tenant_invite(tenancy, contact, actor)


def resend_tenant_invite(tenancy: Tenancy, contact: Contact, actor: Actor) -> None:
    """Email `contact` an invite, which replaces any earlier one."""
    if contact.email is None:
        raise InvalidInputError("tenantEmailMissing", f"Contact {contact.id} has no email address")
    send_tenant_invite(tenancy, contact, contact.email, actor)


def send_tenant_invite(tenancy: Tenancy, contact: Contact, email: str, actor: Actor) -> Invite:
    """Invite `contact` to the locked `tenancy`, whose cancellation then revokes the invite."""
    _require_uncancelled_tenancy(tenancy)
    revoke_tenant_invites(tenancy, [contact])
    record_tenancy_event(tenancy, actor, "tenantInvited", "Invite emailed to a tenant")
    address = format_address(tenancy.property.address)
    return invite_contact(
        actor, contact, email, Role.TENANT, tenancy_id=tenancy.id, property_address=address
    )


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
