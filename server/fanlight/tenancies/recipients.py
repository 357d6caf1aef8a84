from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select, union_all

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Role
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.models import TenancyTenant

SELECT_TENANT_MEMBERSHIP_IDS = (
    select(Membership.id)
    .join(Contact, Contact.user_id == Membership.user_id)
    .join(TenancyTenant, TenancyTenant.contact_id == Contact.id)
    .where(Membership.role == Role.TENANT, Membership.removed_at.is_(None))
    .correlate(None)
)


def select_tenant_membership_ids(*tenancy_ids: UUID) -> Select[tuple[UUID]]:
    """Select the memberships of the tenancies' tenants who have accepted their invite."""
    return SELECT_TENANT_MEMBERSHIP_IDS.where(TenancyTenant.tenancy_id.in_(tenancy_ids))


def select_party_membership_ids(
    property_id: UUID, *tenancy_ids: UUID
) -> CompoundSelect[tuple[UUID]]:
    """Select the memberships of the property's managers and of the tenancies' tenants."""
    return union_all(
        select_manager_membership_ids(property_id), select_tenant_membership_ids(*tenancy_ids)
    )
