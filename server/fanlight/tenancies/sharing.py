"""Resolves the tenancies that a property's record is shared with."""

from uuid import UUID

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.core.errors import ConflictError, ForbiddenError, InvalidInputError
from fanlight.tenancies.models import Tenancy, TenancyStatus

CLOSED_STATUSES = (TenancyStatus.ENDED, TenancyStatus.CANCELLED)


def get_property_tenancy(property_id: UUID, tenancy_id: UUID) -> Tenancy:
    """Return the tenancy named in a request body, or raise 403 if it is not of this property."""
    tenancy = db.session.get(Tenancy, tenancy_id)
    if tenancy is None or tenancy.property_id != property_id:
        message = f"Tenancy {tenancy_id} is not a tenancy of property {property_id}"
        raise ForbiddenError("forbidden", message, {"field": "tenancyId"})
    return tenancy


def get_active_tenancies(property_id: UUID) -> list[Tenancy]:
    statement = select(Tenancy).filter_by(property_id=property_id, status=TenancyStatus.ACTIVE)
    return list(db.session.scalars(statement.order_by(Tenancy.room_name)))


def find_default_tenancy(property_id: UUID) -> Tenancy | None:
    """Return the property's only active tenancy, or None if it has none or several."""
    tenancies = get_active_tenancies(property_id)
    return tenancies[0] if len(tenancies) == 1 else None


def resolve_shared_tenancy_ids(
    property_id: UUID, tenancy_id: UUID | None, *, is_shared_with_all_tenancies: bool
) -> list[UUID]:
    tenancies = resolve_shared_tenancies(
        property_id, tenancy_id, is_shared_with_all_tenancies=is_shared_with_all_tenancies
    )
    return [tenancy.id for tenancy in tenancies]


def resolve_shared_tenancies(
    property_id: UUID, tenancy_id: UUID | None, *, is_shared_with_all_tenancies: bool
) -> list[Tenancy]:
    """Return `tenancy_id`, or every active tenancy, or by default the only active one.

    Store the result: a share with the whole house must never reach a later tenancy.
    """
    details = {"field": "tenancyId"}
    if tenancy_id is not None:
        tenancy = get_property_tenancy(property_id, tenancy_id)
        if is_shared_with_all_tenancies:
            message = "`tenancyId` and `isSharedWithAllTenancies` exclude each other"
            raise InvalidInputError("invalidInput", message, details)
        if tenancy.status in CLOSED_STATUSES:
            message = f"Tenancy {tenancy_id} is {tenancy.status}, so nothing new is shared with it"
            raise ConflictError("sharedTenancyClosed", message, details)
        return [tenancy]

    active_tenancies = get_active_tenancies(property_id)
    if not active_tenancies:
        message = f"Property {property_id} has no active tenancy to share with"
        raise InvalidInputError("noTenancyToShareWith", message, details)
    if len(active_tenancies) > 1 and not is_shared_with_all_tenancies:
        message = "With several active tenancies, send `tenancyId` or `isSharedWithAllTenancies`"
        raise InvalidInputError("sharedTenancyAmbiguous", message, details)
    return active_tenancies
