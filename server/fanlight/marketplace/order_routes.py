from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from marshmallow import Schema
from sqlalchemy.orm import joinedload

from fanlight.compliance import certificates
from fanlight.compliance.models import CertificateKind
from fanlight.core.access import (
    MANAGER_ROLES,
    Actor,
    Role,
    allow_roles,
    allow_signed_in,
    get_actor,
)
from fanlight.core.audit import build_timeline_entry
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.pagination import Page
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.files.attachments import authorize_files
from fanlight.marketplace import order_queries, schemas
from fanlight.marketplace.models import ServiceOrder
from fanlight.marketplace.permissions import get_visible_offering, get_visible_order
from fanlight.marketplace.services import completion, orders
from fanlight.properties.models import Property
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("orders", __name__)

ActionHandler = Callable[[Actor, ServiceOrder, dict[str, Any]], None]


@blueprint.get("/orders")
@allow_signed_in
@blueprint.arguments(schemas.OrderQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.OrderSummarySchema))
def list_orders(query: dict[str, Any]) -> Page:
    """List orders, newest first. If `status` holds only open ones, by the date of the visit."""
    return order_queries.list_orders(get_actor(), query)


@blueprint.get("/visits")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.VisitSchema))
def list_visits(query: dict[str, Any]) -> Page:
    """List the visits that are booked at a tenant's home, soonest first."""
    return order_queries.list_visits(get_actor(), query)


@blueprint.post("/orders")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.OrderCreateSchema)
@blueprint.response(201, schemas.OrderSchema)
def create_order(body: dict[str, Any]) -> dict[str, Any]:
    """Order a service at the offering's current price, which the order keeps."""
    actor = get_actor()
    home = get_managed_property(actor, body["property_id"], options=[joinedload(Property.agency)])
    offering = get_visible_offering(actor, body["offering_id"], home)
    order, event = orders.create_order(actor, home, offering, body)
    return order_queries.build_order_detail(actor, order, [build_timeline_entry(event, actor)])


@blueprint.get("/orders/<uuid:order_id>")
@allow_signed_in
@blueprint.response(200, schemas.OrderSchema)
def get_order(order_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return order_queries.get_order_detail(actor, get_visible_order(actor, order_id))


def complete_order(actor: Actor, order: ServiceOrder, body: dict[str, Any]) -> None:
    """Deliver the files. A certificate updates the property, unless the check has failed."""
    authorize_files(actor, body["deliverable_file_ids"])
    completion.complete_order(actor, order, body)
    if not completion.has_certificate(order):
        return
    home, kind = order.property, CertificateKind(order.service_type)
    db.session.refresh(home, with_for_update={"key_share": True})
    issue_date = body["issue_date"] or min(order.requested_date, get_today())
    expiry_date = body["expiry_date"] or certificates.derive_expiry_date(home, kind, issue_date)
    certificates.record_certificate(
        actor,
        home,
        kind,
        file_id=order.deliverable_file_ids[0],
        expiry_date=expiry_date,
        epc_rating=body["epc_rating"],
    )
    order.expiry_date = expiry_date


def register_action_route(
    name: str, handler: ActionHandler, body_schema: type[Schema], *roles: Role
) -> None:
    @blueprint.post(f"/orders/<uuid:order_id>/{name}", endpoint=handler.__name__)
    @allow_roles(*roles)
    @blueprint.doc(summary=handler.__doc__)
    @blueprint.arguments(body_schema)
    @blueprint.response(200, schemas.OrderSchema)
    def apply_action(body: dict[str, Any], order_id: UUID) -> dict[str, Any]:
        actor = get_actor()
        order = get_visible_order(actor, order_id, lock=True)
        handler(actor, order, body)
        return order_queries.get_order_detail(actor, order)


PARTY_ROLES = (*MANAGER_ROLES, Role.SUPPLIER)

register_action_route("accept", orders.accept_order, schemas.OrderActionSchema, Role.SUPPLIER)
register_action_route("decline", orders.decline_order, schemas.OrderActionSchema, Role.SUPPLIER)
register_action_route(
    "propose-date", orders.propose_date, schemas.OrderProposalSchema, Role.SUPPLIER
)
register_action_route("complete", complete_order, schemas.OrderCompletionSchema, Role.SUPPLIER)
register_action_route(
    "accept-proposal",
    orders.accept_proposed_date,
    schemas.OrderProposalAcceptanceSchema,
    *MANAGER_ROLES,
)
register_action_route("cancel", orders.cancel_order, schemas.OrderActionSchema, *MANAGER_ROLES)
register_action_route(
    "reschedule", orders.reschedule_order, schemas.OrderProposalSchema, *PARTY_ROLES
)
register_action_route("no-access", orders.record_no_access, schemas.OrderActionSchema, *PARTY_ROLES)
