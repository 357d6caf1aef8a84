from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select, union_all

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.properties.models import Property


def select_property_managers() -> CompoundSelect[tuple[UUID, UUID]]:
    """Pair each property with the current memberships of its landlord and its agency's staff."""
    pairs = (
        select(Property.id.label("property_id"), Membership.id.label("membership_id"))
        .select_from(Membership)
        .where(Membership.removed_at.is_(None))
    )
    staff = pairs.join(Property, Property.agency_id == Membership.agency_id)
    landlord = (
        pairs.join(Contact, Contact.user_id == Membership.user_id)
        .join(Property, Property.landlord_id == Contact.id)
        .where(Membership.role == Role.LANDLORD)
    )
    return union_all(staff, landlord)


PROPERTY_MANAGERS = select_property_managers().subquery("managers")


def select_manager_membership_ids(property_id: UUID) -> Select[tuple[UUID]]:
    columns = PROPERTY_MANAGERS.c
    return select(columns.membership_id).where(columns.property_id == property_id)


def get_manager_membership_ids(property_id: UUID) -> list[UUID]:
    return list(db.session.scalars(select_manager_membership_ids(property_id)))
