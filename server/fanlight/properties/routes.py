from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.accounts.models import Contact, ContactKind
from fanlight.accounts.permissions import get_owned_contact
from fanlight.core.access import MANAGER_ROLES, Actor, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import db
from fanlight.core.errors import ForbiddenError
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.documents.sharing import withdraw_private_shares
from fanlight.files.attachments import authorize_files
from fanlight.properties import queries, services
from fanlight.properties.models import Property
from fanlight.properties.permissions import can_change_landlord, get_managed_property
from fanlight.properties.schemas import (
    PropertyCreateSchema,
    PropertyListQuerySchema,
    PropertySchema,
    PropertySummarySchema,
    PropertyUpdateSchema,
)
from fanlight.rent_notices.services.corrections import check_nation_change

blueprint = Blueprint("properties", __name__)


@blueprint.get("/properties")
@allow_signed_in
@blueprint.arguments(PropertyListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(PropertySummarySchema))
def list_properties(query: dict[str, Any]) -> Page:
    """List the properties that the caller manages, newest first."""
    return queries.list_properties(get_actor(), query)


@blueprint.post("/properties")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(PropertyCreateSchema)
@blueprint.response(201, PropertySchema)
def create_property(body: dict[str, Any]) -> dict[str, Any]:
    """Create a draft at wizard step 2."""
    actor = get_actor()
    return queries.get_property_detail(actor, services.create_property(actor, body).id)


@blueprint.get("/properties/<uuid:property_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, PropertySchema)
def get_property(property_id: UUID) -> dict[str, Any]:
    return queries.get_property_detail(get_actor(), property_id)


@blueprint.patch("/properties/<uuid:property_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(PropertyUpdateSchema(partial=True))
@blueprint.response(200, PropertySchema)
def update_property(body: dict[str, Any], property_id: UUID) -> dict[str, Any]:
    """Change the fields sent."""
    actor = get_actor()
    home = get_managed_property(actor, property_id, lock=True)
    if body.get("landlord_id", home.landlord_id) != home.landlord_id:
        authorize_landlord_change(actor, home, body["landlord_id"])
        withdraw_private_shares(home.id, [Role.LANDLORD])
    if body.get("cover_file_id"):
        authorize_files(actor, [body["cover_file_id"]], mime_prefix="image/")
    check_nation_change(home, body)
    services.update_property(actor, home, body)
    return queries.get_property_detail(actor, property_id)


def authorize_landlord_change(actor: Actor, home: Property, landlord_id: UUID) -> None:
    current_landlord = db.session.get(Contact, home.landlord_id) if home.landlord_id else None
    if not can_change_landlord(actor, current_landlord):
        message = f"The caller cannot change `landlordId` of property {home.id}"
        raise ForbiddenError("ownerNotChangeable", message, {"field": "landlordId"})
    get_owned_contact(actor, landlord_id, ContactKind.LANDLORD)


@blueprint.delete("/properties/<uuid:property_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(204)
def discard_draft(property_id: UUID) -> None:
    """Delete a draft. Any other property can only be archived."""
    services.discard_draft(get_managed_property(get_actor(), property_id, lock=True))


@blueprint.post("/properties/<uuid:property_id>/activate")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, PropertySchema)
def activate_property(property_id: UUID) -> dict[str, Any]:
    """End the wizard."""
    actor = get_actor()
    services.activate_property(actor, get_managed_property(actor, property_id, lock=True))
    return queries.get_property_detail(actor, property_id)


@blueprint.post("/properties/<uuid:property_id>/archive")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, PropertySchema)
def archive_property(property_id: UUID) -> dict[str, Any]:
    """Archive a property that has no active or upcoming tenancy. Its records are kept."""
    actor = get_actor()
    home = get_managed_property(actor, property_id, lock=True)
    services.archive_property(actor, home, len(queries.get_open_tenancies([home.id])[home.id]))
    return queries.get_property_detail(actor, property_id)


@blueprint.post("/properties/<uuid:property_id>/restore")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, PropertySchema)
def restore_property(property_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    services.restore_property(actor, get_managed_property(actor, property_id, lock=True))
    return queries.get_property_detail(actor, property_id)
