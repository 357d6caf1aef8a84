"""A tenancy is visible to the managers of its property and to its own tenants."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, false, select
from sqlalchemy.orm import joinedload

from fanlight.core.access import Actor, Role
from fanlight.core.records import get_visible_record
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.models import Tenancy, TenancyTenant


def build_tenant_filter(actor: Actor, tenancy_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Return the condition that `actor` is or was a tenant of the tenancy in column `tenancy_id`."""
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
