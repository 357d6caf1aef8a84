from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy.orm import joinedload

from fanlight.core.access import (
    MANAGER_ROLES,
    Actor,
    Role,
    allow_roles,
    allow_signed_in,
    get_actor,
)
from fanlight.core.pagination import Page
from fanlight.core.records import get_column_values
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.files.attachments import authorize_files
from fanlight.maintenance import queries, schemas, services
from fanlight.maintenance.permissions import get_reporter_tenancy, get_visible_repair
from fanlight.maintenance.rules import TRANSITIONS, MaintenanceAction
from fanlight.properties.models import Property
from fanlight.properties.permissions import get_managed_property
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.sharing import (
    find_default_tenancy,
    resolve_shared_tenancies,
    resolve_shared_tenancy_ids,
)

blueprint = Blueprint("maintenance", __name__)

REQUEST_PATH = "/maintenance-requests/<uuid:request_id>"


@blueprint.get("/maintenance-requests")
@allow_signed_in
@blueprint.arguments(schemas.MaintenanceListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MaintenanceSummarySchema))
def list_repairs(query: dict[str, Any]) -> Page:
    """List requests. Managers get open emergencies first, then the oldest; tenants the newest."""
    return queries.list_repairs(get_actor(), query)


@blueprint.get("/maintenance-homes")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MaintenanceHomeSchema))
def list_reportable_homes(query: dict[str, Any]) -> Page:
    """List the homes at which a tenant can report a repair, with the emergency phone number."""
    return queries.list_reportable_homes(get_actor(), query)


@blueprint.post("/maintenance-requests")
@allow_roles(*MANAGER_ROLES, Role.TENANT)
@blueprint.arguments(schemas.MaintenanceCreateSchema)
@blueprint.response(201, schemas.MaintenanceRequestSchema)
def create_repair(body: dict[str, Any]) -> dict[str, Any]:
    """Report a repair. It is shared with the reporter's tenancy, or the only active one."""
    actor = get_actor()
    home, tenancies = authorize_audience(
        actor,
        body.pop("property_id"),
        tenancy_id=body.pop("tenancy_id"),
        is_shared_with_all=body.pop("is_shared_with_all_tenancies"),
        is_managers_only=body.pop("is_managers_only"),
    )
    services.check_photo_count(body["photo_file_ids"])
    authorize_files(actor, body["photo_file_ids"], mime_prefix="image/")
    tenancy_ids = [tenancy.id for tenancy in tenancies]
    repair, event = services.create_repair(actor, home, tenancy_ids, body)
    return queries.build_new_repair_detail(actor, repair, tenancies, event)


def authorize_audience(
    actor: Actor,
    property_id: UUID,
    *,
    tenancy_id: UUID | None,
    is_shared_with_all: bool,
    is_managers_only: bool,
) -> tuple[Property, list[Tenancy]]:
    """Return the property of a new request of `actor`, and the tenancies that will see it."""
    if not actor.is_manager:
        own_tenancy = get_reporter_tenancy(actor, property_id, tenancy_id)
        return own_tenancy.property, [own_tenancy]
    home = get_managed_property(actor, property_id, options=[joinedload(Property.landlord)])
    if is_managers_only:
        return home, []
    if tenancy_id is None and not is_shared_with_all:
        default_tenancy = find_default_tenancy(property_id)
        return home, [default_tenancy] if default_tenancy else []
    return home, resolve_shared_tenancies(
        property_id, tenancy_id, is_shared_with_all_tenancies=is_shared_with_all
    )


@blueprint.get(REQUEST_PATH)
@allow_signed_in
@blueprint.response(200, schemas.MaintenanceRequestSchema)
def get_repair(request_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return queries.get_repair_detail(actor, get_visible_repair(actor, request_id))


@blueprint.patch(REQUEST_PATH)
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.MaintenanceUpdateSchema)
@blueprint.response(200, schemas.MaintenanceRequestSchema)
def update_repair(changes: dict[str, Any], request_id: UUID) -> dict[str, Any]:
    """Change an open request's category, urgency, assignee, contractor or visit date."""
    actor = get_actor()
    repair = get_visible_repair(actor, request_id, is_write=True)
    services.update_repair(actor, repair, changes)
    return queries.get_repair_detail(actor, repair)


@blueprint.post(f"{REQUEST_PATH}/share")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.MaintenanceShareSchema)
@blueprint.response(200, schemas.MaintenanceRequestSchema)
def share_repair(body: dict[str, Any], request_id: UUID) -> dict[str, Any]:
    """Show a managers-only request to one tenancy or to the whole house."""
    actor = get_actor()
    repair = get_visible_repair(actor, request_id, is_write=True)
    services.share_repair(actor, repair, resolve_shared_tenancy_ids(repair.property_id, **body))
    return queries.get_repair_detail(actor, repair)


@blueprint.get(f"{REQUEST_PATH}/assignees")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.MaintenanceAssigneeSchema))
def list_assignees(query: dict[str, Any], request_id: UUID) -> Page:
    """List the memberships that the request can be assigned to."""
    return queries.list_assignees(get_visible_repair(get_actor(), request_id), query)


@blueprint.post(f"{REQUEST_PATH}/comments")
@allow_roles(*MANAGER_ROLES, Role.TENANT)
@blueprint.arguments(schemas.MaintenanceCommentCreateSchema)
@blueprint.response(201, schemas.MaintenanceCommentSchema)
def create_comment(body: dict[str, Any], request_id: UUID) -> dict[str, Any]:
    """Add a comment. Tenants never see one that has `isInternal`."""
    actor = get_actor()
    repair = get_visible_repair(actor, request_id, is_write=True)
    comment = services.create_comment(actor, repair, body)
    return {**get_column_values(comment), "author_name": actor.name}


def register_action_route(action: MaintenanceAction) -> None:
    transition = TRANSITIONS[action]

    @blueprint.post(f"{REQUEST_PATH}/{action}", endpoint=f"{action}_repair")
    @allow_roles(*transition.roles)
    @blueprint.doc(summary=f"Move the request to {transition.target_status}.")
    @blueprint.arguments(schemas.MaintenanceActionSchema)
    @blueprint.response(200, schemas.MaintenanceRequestSchema)
    def transition_repair(body: dict[str, Any], request_id: UUID) -> dict[str, Any]:
        actor = get_actor()
        repair = get_visible_repair(actor, request_id, is_write=True)
        services.transition_repair(actor, repair, action, body["note"])
        return queries.get_repair_detail(actor, repair)


for maintenance_action in MaintenanceAction:
    register_action_route(maintenance_action)
