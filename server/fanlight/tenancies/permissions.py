"""A tenancy is visible to the managers of its property and to its own tenants."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, select, true
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor, Role
from fanlight.core.audit import AuditEvent
from fanlight.core.errors import ForbiddenError
from fanlight.core.records import RecordType, get_visible_record
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.models import Tenancy, TenancyTenant

# Other records, such as a document or an inspection, may belong to a tenancy without being shared.
TENANT_HISTORY_RECORD_TYPES = (RecordType.TENANCY, RecordType.AGREEMENT, RecordType.RENT_NOTICE)


def build_tenant_filter(actor: Actor, tenancy_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Return the condition that `actor` is or was a tenant of the tenancy in `tenancy_id`."""
    if actor.role != Role.TENANT:
        return false()
    own_tenancy_ids = select(TenancyTenant.tenancy_id).where(
        TenancyTenant.contact_id.in_(actor.contact_ids)
    )
    return tenancy_id.in_(own_tenancy_ids.correlate(None))


def build_tenancy_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return build_manager_filter(actor, Tenancy.property_id)
    return build_tenant_filter(actor, Tenancy.id)


def get_visible_tenancy(actor: Actor, tenancy_id: UUID, *, lock: bool = False) -> Tenancy:
    """Return the tenancy with its `property` and `tenants` loaded."""
    options = [joinedload(Tenancy.property), joinedload(Tenancy.tenants)]
    return get_visible_record(
        Tenancy, tenancy_id, build_tenancy_filter(actor), lock=lock, options=options
    )


def get_tenant_contact(tenancy: Tenancy, contact_id: UUID) -> Contact:
    """Return the tenant `contact_id` of a visible tenancy, or raise 403."""
    for contact in tenancy.tenants:
        if contact.id == contact_id:
            return contact
    raise ForbiddenError("forbidden", f"Contact {contact_id} is not a tenant of {tenancy.id}")


def build_history_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that `actor` may see an `AuditEvent` of a visible tenancy."""
    if actor.is_manager:
        return true()
    # Earlier events may name an applicant whom this tenant replaced.
    earlier_own_contact = (
        select(Contact.id)
        .join(TenancyTenant)
        .where(
            TenancyTenant.tenancy_id == AuditEvent.tenancy_id,
            Contact.id.in_(actor.contact_ids),
            Contact.created_at <= AuditEvent.created_at,
        )
    )
    return and_(
        AuditEvent.record_type.in_(TENANT_HISTORY_RECORD_TYPES),
        ~AuditEvent.is_internal,
        earlier_own_contact.exists(),
    )
