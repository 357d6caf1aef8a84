from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import Row

from fanlight.accounts.models import Supplier
from fanlight.accounts.permissions import INVITER_ROLES
from fanlight.core.access import Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.records import get_visible_record, update_record
from fanlight.core.schemas import build_page_schema
from fanlight.marketplace import schemas, supplier_queries
from fanlight.marketplace.models import ServiceOffering
from fanlight.marketplace.permissions import build_supplier_filter, get_visible_offering
from fanlight.marketplace.services import suppliers
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("suppliers", __name__)


@blueprint.get("/supplier")
@allow_roles(Role.SUPPLIER)
@blueprint.response(200, schemas.SupplierSchema)
def get_own_supplier() -> Row[Any]:
    return supplier_queries.get_supplier(get_actor().supplier_id)


@blueprint.patch("/supplier")
@allow_roles(Role.SUPPLIER)
@blueprint.arguments(schemas.SupplierUpdateSchema)
@blueprint.response(200, schemas.SupplierSchema)
def update_supplier(changes: dict[str, Any]) -> Row[Any]:
    actor = get_actor()
    suppliers.update_supplier(actor, changes)
    return supplier_queries.get_supplier(actor.supplier_id)


@blueprint.get("/suppliers")
@allow_signed_in
@blueprint.arguments(schemas.SupplierQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.SupplierSchema))
def list_own_suppliers(query: dict[str, Any]) -> Page:
    """List the suppliers that accepted an invite from the caller or their agency."""
    return supplier_queries.list_own_suppliers(get_actor(), query)


@blueprint.get("/suppliers/<uuid:supplier_id>")
@allow_signed_in
@blueprint.response(200, schemas.SupplierSchema)
def get_supplier(supplier_id: UUID) -> Row[Any]:
    get_visible_record(Supplier, supplier_id, build_supplier_filter(get_actor()))
    return supplier_queries.get_supplier(supplier_id)


@blueprint.delete("/suppliers/<uuid:supplier_id>/approval")
@allow_roles(*INVITER_ROLES[Role.SUPPLIER])
@blueprint.response(204)
def withdraw_approval(supplier_id: UUID) -> None:
    """Withdraw the supplier's approval for the caller's portfolio. Its open orders continue."""
    suppliers.withdraw_own_approval(get_actor(), supplier_id)


@blueprint.get("/offerings")
@allow_signed_in
@blueprint.arguments(schemas.OfferingQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.OfferingSchema))
def list_offerings(query: dict[str, Any]) -> Page:
    """List by service, cheapest first. With `propertyId`, only those that cover the property."""
    actor = get_actor()
    home = get_managed_property(actor, query["property_id"]) if "property_id" in query else None
    return supplier_queries.list_offerings(actor, home, query)


@blueprint.post("/offerings")
@allow_roles(Role.SUPPLIER)
@blueprint.arguments(schemas.OfferingCreateSchema)
@blueprint.response(201, schemas.OfferingSchema)
def create_offering(body: dict[str, Any]) -> ServiceOffering:
    return suppliers.create_offering(get_actor(), body)


@blueprint.get("/offerings/<uuid:offering_id>")
@allow_signed_in
@blueprint.response(200, schemas.OfferingSchema)
def get_offering(offering_id: UUID) -> ServiceOffering:
    return get_visible_offering(get_actor(), offering_id)


@blueprint.patch("/offerings/<uuid:offering_id>")
@allow_roles(Role.SUPPLIER)
@blueprint.arguments(schemas.OfferingUpdateSchema)
@blueprint.response(200, schemas.OfferingSchema)
def update_offering(changes: dict[str, Any], offering_id: UUID) -> ServiceOffering:
    """Change the offering. Existing orders keep their price."""
    offering = get_visible_offering(get_actor(), offering_id)
    update_record(offering, changes)
    return offering
