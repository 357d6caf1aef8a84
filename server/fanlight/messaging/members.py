"""SQL expressions for the current members of a thread. Each correlates to `Thread`."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, union

from fanlight.accounts.models import Contact, Membership, User
from fanlight.core.access import Role
from fanlight.messaging.models import Thread
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant

FINAL_TENANCY_STATUSES = (TenancyStatus.ENDED, TenancyStatus.CANCELLED)

SELECT_CURRENT_TENANT_CONTACT_IDS = (
    select(TenancyTenant.contact_id)
    .join(Tenancy)
    .where(Tenancy.id == Thread.tenancy_id, Tenancy.status.not_in(FINAL_TENANCY_STATUSES))
    .correlate(Thread)
)


def build_member_array(column: SQLColumnExpression[Any]) -> ColumnElement[list[UUID]]:
    """Return the distinct values of `column`, a column of `Membership`, among the members."""
    memberships = (
        select(column)
        .join_from(Membership, User)
        .where(Membership.removed_at.is_(None), User.deletion_requested_at.is_(None))
        .correlate(Thread)
    )
    linked_memberships = memberships.join(Contact, Contact.user_id == Membership.user_id)
    staff = memberships.join(Property, Property.agency_id == Membership.agency_id).where(
        Property.id == Thread.property_id
    )
    landlord = linked_memberships.join(Property, Property.landlord_id == Contact.id).where(
        Property.id == Thread.property_id, Membership.role == Role.LANDLORD
    )
    tenants = linked_memberships.where(
        Contact.id.in_(SELECT_CURRENT_TENANT_CONTACT_IDS), Membership.role == Role.TENANT
    )
    supplier_staff = memberships.where(Membership.supplier_id == Thread.supplier_id)
    return func.array(union(staff, landlord, tenants, supplier_staff).scalar_subquery())


MEMBERSHIP_IDS = build_member_array(Membership.id)
MEMBER_USER_IDS = build_member_array(Membership.user_id)
TENANT_CONTACT_IDS = func.array(SELECT_CURRENT_TENANT_CONTACT_IDS.scalar_subquery())
