from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import Row

from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.inspections import queries, schemas
from fanlight.inspections.permissions import get_visible_inspection
from fanlight.inspections.services import editing, reports
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("inspections", __name__)

INSPECTION_PATH = "/inspections/<uuid:inspection_id>"


@blueprint.get("/inspections")
@allow_signed_in
@blueprint.arguments(schemas.InspectionListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.InspectionSummarySchema))
def list_inspections(query: dict[str, Any]) -> Page:
    """List inspections, newest first. Tenants get the reports that are shared with them."""
    return queries.list_inspections(get_actor(), query)


@blueprint.get("/inspection-baselines")
@allow_signed_in
@blueprint.arguments(schemas.InspectionBaselineQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.InspectionBaselineSchema))
def list_baselines(query: dict[str, Any]) -> Page:
    """List each property's latest final inspection of each type, from which the next one starts."""
    return queries.list_baselines(get_actor(), query)


@blueprint.post("/inspections")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.InspectionCreateSchema)
@blueprint.response(201, schemas.InspectionSchema)
def create_inspection(body: dict[str, Any]) -> dict[str, Any]:
    actor = get_actor()
    home = get_managed_property(actor, body["property_id"])
    inspection_id = editing.create_inspection(actor, home, body).id
    return queries.get_inspection_detail(actor, get_visible_inspection(actor, inspection_id))


@blueprint.get(INSPECTION_PATH)
@allow_signed_in
@blueprint.response(200, schemas.InspectionSchema)
def get_inspection(inspection_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return queries.get_inspection_detail(actor, get_visible_inspection(actor, inspection_id))


@blueprint.patch(INSPECTION_PATH)
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.InspectionUpdateSchema)
@blueprint.response(200, schemas.InspectionSchema)
def update_inspection(body: dict[str, Any], inspection_id: UUID) -> dict[str, Any]:
    """Upsert items by `id` and remove `removedItemIds`. Other items are left as they are."""
    actor = get_actor()
    inspection = get_visible_inspection(actor, inspection_id, lock=True)
    editing.update_items(actor, inspection, body["items"], body["removed_item_ids"])
    return queries.get_inspection_detail(actor, inspection)


@blueprint.delete(INSPECTION_PATH)
@allow_roles(*MANAGER_ROLES)
@blueprint.response(204)
def discard_inspection(inspection_id: UUID) -> None:
    """Delete an inspection that is in progress, with its photos."""
    editing.discard_inspection(get_visible_inspection(get_actor(), inspection_id, lock=True))


@blueprint.post(f"{INSPECTION_PATH}/finalise")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.InspectionFinaliseSchema)
@blueprint.response(200, schemas.InspectionSchema)
def finalise_inspection(body: dict[str, Any], inspection_id: UUID) -> dict[str, Any]:
    """Lock the inspection and generate its PDF. A vacant home's report stays unshared."""
    actor = get_actor()
    inspection = get_visible_inspection(actor, inspection_id, lock=True)
    reports.finalise_inspection(actor, inspection)
    if body.pop("shared_with_tenant"):
        reports.share_report_if_occupied(actor, inspection, **body)
    return queries.get_inspection_detail(actor, inspection)


@blueprint.post(f"{INSPECTION_PATH}/share")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.InspectionShareSchema)
@blueprint.response(200, schemas.InspectionSchema)
def share_report(body: dict[str, Any], inspection_id: UUID) -> dict[str, Any]:
    """Share a final report with one tenancy or with the whole house."""
    actor = get_actor()
    inspection = get_visible_inspection(actor, inspection_id, lock=True)
    reports.share_report(actor, inspection, **body)
    return queries.get_inspection_detail(actor, inspection)


@blueprint.post(f"{INSPECTION_PATH}/comments")
@allow_roles(*MANAGER_ROLES, Role.TENANT)
@blueprint.arguments(schemas.InspectionCommentCreateSchema)
@blueprint.response(201, schemas.InspectionCommentSchema)
def create_comment(body: dict[str, Any], inspection_id: UUID) -> Row[Any]:
    """Comment on a shared report. No other tenancy sees a tenant's comment."""
    actor = get_actor()
    inspection = get_visible_inspection(actor, inspection_id)
    return queries.get_comment(reports.create_comment(actor, inspection, body["body"]).id)


@blueprint.post(f"{INSPECTION_PATH}/items/<uuid:item_id>/repair")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.InspectionSchema)
def raise_repair(inspection_id: UUID, item_id: UUID) -> dict[str, Any]:
    """Create a repair from the item, with its note and photos, and set the item's `repairId`."""
    actor = get_actor()
    inspection = get_visible_inspection(actor, inspection_id, lock=True)
    reports.raise_repair(actor, inspection, item_id)
    return queries.get_inspection_detail(actor, inspection)
