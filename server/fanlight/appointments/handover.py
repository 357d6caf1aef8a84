"""Moves a property, with its contacts and invites, between a landlord and an agency."""

from uuid import UUID

from sqlalchemy import select, update

from fanlight.accounts.models import Contact, ContactKind, Invite, InviteStatus
from fanlight.core.database import db
from fanlight.core.records import add_record, update_record
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyTenant


def transfer_property(home: Property, agency_id: UUID | None) -> None:
    """Give `home`, whose owner has an account, to `agency_id`, or to the owner if that is None."""
    owner = db.session.get_one(Contact, home.landlord_id)
    holder = {"agency_id": agency_id, "owner_user_id": None if agency_id else owner.user_id}
    new_owner = get_or_copy_owner(owner, holder)
    new_owner.has_appointed_agency = agency_id is not None
    update_record(home, {"agency_id": agency_id, "landlord_id": new_owner.id})

    tenant_ids = select(TenancyTenant.contact_id).join(Tenancy).filter_by(property_id=home.id)
    db.session.execute(update(Contact).where(Contact.id.in_(tenant_ids)).values(holder))
    db.session.execute(
        update(Invite)
        .where(Invite.contact_id.in_(tenant_ids), Invite.status == InviteStatus.PENDING)
        .values(agency_id=agency_id, invited_by=owner.user_id)
    )
    # A former agency keeps its copy of the owner, which must stop following the owner's profile.
    remaining_property = select(Property.id).filter_by(landlord_id=owner.id)
    if owner.agency_id is not None and db.session.scalar(remaining_property.limit(1)) is None:
        update_record(owner, {"user_id": None, "has_appointed_agency": False})


def get_or_copy_owner(owner: Contact, holder: dict[str, UUID | None]) -> Contact:
    """Return `holder`'s contact for `owner`, with the same legal name and address for notices."""
    identity = {"kind": ContactKind.LANDLORD, "user_id": owner.user_id, "name": owner.name}
    for contact in db.session.scalars(select(Contact).filter_by(**holder, **identity)):
        if contact.address == owner.address:
            return contact
    return add_record(
        Contact(**holder, **identity, email=owner.email, phone=owner.phone, address=owner.address)
    )
