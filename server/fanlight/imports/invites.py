"""Invites, in bulk, the tenants and landlords that an import added."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from fanlight.accounts.invites import invite_contact
from fanlight.accounts.models import Contact, Invite, InviteStatus
from fanlight.accounts.permissions import INVITER_ROLES, build_contact_filter
from fanlight.core.access import Actor, Role, require_role
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ConflictError
from fanlight.core.jobs import enqueue_job
from fanlight.imports.models import ImportStatus, PortfolioImport
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.models import Tenancy, TenancyStatus
from fanlight.tenancies.services.invites import invite_tenants
from fanlight.tenancies.services.lifecycle import lock_tenancy

# Each batch is queued behind the mail of the last, so a sign-in code never waits for them all.
BATCH_SIZE = 25
TIMESTAMP_NAMES = {Role.TENANT: "tenants_invited_at", Role.LANDLORD: "landlords_invited_at"}


def request_invites(actor: Actor, record: PortfolioImport, role: Role) -> None:
    """Start sending the invites of `role`, unless they have been requested before."""
    require_role(actor, *INVITER_ROLES[role])
    if record.status is not ImportStatus.COMPLETED:
        message = f"Import {record.id} has status {record.status}, expected completed"
        raise ConflictError("invalidTransition", message, {"status": record.status})
    if getattr(record, TIMESTAMP_NAMES[role]) is None:
        setattr(record, TIMESTAMP_NAMES[role], get_now())
        enqueue_job("imports.invite", record.id, {"role": role, "offset": 0})


def send_invite_batch(actor: Actor, record: PortfolioImport, role: Role, offset: int) -> None:
    ids = record.tenancy_ids if role is Role.TENANT else record.landlord_ids
    next_offset = offset + BATCH_SIZE
    send_invites = _invite_tenancies if role is Role.TENANT else _invite_landlords
    send_invites(actor, ids[offset:next_offset])
    if next_offset < len(ids):
        enqueue_job("imports.invite", record.id, {"role": role, "offset": next_offset})


def count_invitable_tenants(tenancy_ids: Sequence[UUID]) -> int:
    statement = (
        select(func.count(Contact.email))
        .select_from(Tenancy)
        .join(Tenancy.tenants)
        .where(_build_open_tenancy_filter(tenancy_ids))
    )
    return db.session.execute(statement).scalar_one()


def count_invitable_landlords(landlord_ids: Sequence[UUID]) -> int:
    statement = select(func.count()).where(_build_invitable_contact_filter(landlord_ids))
    return db.session.execute(statement).scalar_one()


def _build_open_tenancy_filter(tenancy_ids: Sequence[UUID]) -> ColumnElement[bool]:
    is_open = Tenancy.status.not_in([TenancyStatus.ENDED, TenancyStatus.CANCELLED])
    return (Tenancy.id == any_(literal(tenancy_ids, ARRAY(Uuid)))) & is_open


def _build_invitable_contact_filter(contact_ids: Sequence[UUID]) -> ColumnElement[bool]:
    pending_invite = select(Invite.id).where(
        Invite.contact_id == Contact.id,
        Invite.status == InviteStatus.PENDING,
        Invite.expires_at > get_now(),
    )
    is_listed = Contact.id == any_(literal(contact_ids, ARRAY(Uuid)))
    return (
        is_listed
        & Contact.email.is_not(None)
        & Contact.user_id.is_(None)
        & ~pending_invite.exists()
    )


def _invite_tenancies(actor: Actor, tenancy_ids: Sequence[UUID]) -> None:
    statement = select(Tenancy.id).where(
        _build_open_tenancy_filter(tenancy_ids), build_manager_filter(actor, Tenancy.property_id)
    )
    for tenancy_id in db.session.scalars(statement).all():
        invite_tenants(lock_tenancy(tenancy_id), actor)


def _invite_landlords(actor: Actor, landlord_ids: Sequence[UUID]) -> None:
    statement = select(Contact).where(
        _build_invitable_contact_filter(landlord_ids), build_contact_filter(actor)
    )
    for contact in db.session.scalars(statement).all():
        assert contact.email is not None
        invite_contact(actor, contact, contact.email, Role.LANDLORD)
