"""The rent of one tenancy."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.access import MANAGER_ROLES, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import JsonObject
from fanlight.rent_notices import queries, request_schemas, schemas
from fanlight.rent_notices.rules import NewRent
from fanlight.rent_notices.services import rent_changes
from fanlight.tenancies.permissions import get_visible_tenancy

blueprint = Blueprint("tenancy_rent", __name__)


@blueprint.get("/tenancies/<uuid:tenancy_id>/rent-history")
@allow_signed_in
@blueprint.response(200, schemas.RentHistorySchema)
def get_rent_history(tenancy_id: UUID) -> JsonObject:
    """List a tenancy's notices, changes and corrections, and when its rent can next rise."""
    return queries.get_rent_history(get_visible_tenancy(get_actor(), tenancy_id))


@blueprint.get("/tenancies/<uuid:tenancy_id>/rent-notice-defaults")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.RentNoticeDefaultsSchema)
def get_rent_notice_defaults(tenancy_id: UUID) -> JsonObject:
    """Read the methods of service and the initial values of a new notice."""
    return queries.get_notice_defaults(get_visible_tenancy(get_actor(), tenancy_id))


@blueprint.post("/tenancies/<uuid:tenancy_id>/change-rent")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(request_schemas.RentChangeCreateSchema)
@blueprint.response(200, schemas.RentHistorySchema)
def record_rent_change(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Record a change made under local rules, for a tenancy to which Form 4A does not apply."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    rent_changes.record_local_change(tenancy, actor, NewRent(**body))
    return queries.get_rent_history(tenancy)


@blueprint.post("/tenancies/<uuid:tenancy_id>/cancel-rent-change")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.RentHistorySchema)
def cancel_rent_change(tenancy_id: UUID) -> JsonObject:
    """Cancel a recorded change whose date has not come."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    rent_changes.cancel_local_change(tenancy, actor)
    return queries.get_rent_history(tenancy)
