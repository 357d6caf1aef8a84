from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.tenancies.models import TenancyTenant


def get_tenant_membership_ids(tenancy_id: UUID) -> list[UUID]:
    """Return the memberships of the tenancy's tenants who have accepted their invite."""
    statement = (
        select(Membership.id)
        .join(Contact, Contact.user_id == Membership.user_id)
        .join(TenancyTenant, TenancyTenant.contact_id == Contact.id)
        .where(
            TenancyTenant.tenancy_id == tenancy_id,
            Membership.role == Role.TENANT,
            Membership.removed_at.is_(None),
        )
    )
    return list(db.session.scalars(statement))
