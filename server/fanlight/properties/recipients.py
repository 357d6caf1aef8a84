from uuid import UUID

from sqlalchemy import select, union_all

from fanlight.accounts.models import Contact, Membership
from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.properties.models import Property


def get_manager_membership_ids(property_id: UUID) -> list[UUID]:
    """Return the current memberships of the property's landlord and of its agency's staff."""
    memberships = select(Membership.id).where(
        Membership.removed_at.is_(None), Property.id == property_id
    )
    staff = memberships.join(Property, Property.agency_id == Membership.agency_id)
    landlord = (
        memberships.join(Contact, Contact.user_id == Membership.user_id)
        .join(Property, Property.landlord_id == Contact.id)
        .where(Membership.role == Role.LANDLORD)
    )
    return list(db.session.scalars(union_all(staff, landlord)))
