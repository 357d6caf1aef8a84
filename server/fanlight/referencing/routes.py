from collections.abc import Mapping
from typing import Any
from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from fanlight.core.access import MANAGER_ROLES, Actor, allow_roles, allow_signed_in, get_actor
from fanlight.core.audit import get_timeline
from fanlight.core.clock import get_today
from fanlight.core.config import get_config
from fanlight.core.errors import InvalidInputError
from fanlight.core.idempotency import commit_partial_request
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.files.attachments import authorize_files
from fanlight.properties.models import Property
from fanlight.properties.permissions import get_managed_property
from fanlight.referencing.adapters import is_referencing_available
from fanlight.referencing.models import ReferenceRequest
from fanlight.referencing.permissions import get_visible_reference
from fanlight.referencing.queries import fetch_reference_page, find_applicant_tenancy_id
from fanlight.referencing.rules import get_prices, is_overdue, is_refundable
from fanlight.referencing.schemas import (
    ExternalReferenceCreateSchema,
    PaymentSchema,
    ReferenceCatalogSchema,
    ReferenceCreateSchema,
    ReferenceQuerySchema,
    ReferenceSchema,
    ReferenceSummarySchema,
)
from fanlight.referencing.services import orders, payments
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import get_visible_tenancy

blueprint = Blueprint("referencing", __name__)


def build_reply(reference: ReferenceRequest) -> dict[str, Any]:
    columns = ReferenceRequest.__table__.columns.keys()
    return {name: getattr(reference, name) for name in columns} | {
        "property_address": reference.property.address1 if reference.property else None,
        "applicant_tenancy_id": find_applicant_tenancy_id(reference),
        "is_overdue": is_overdue(reference, get_today()),
        "is_refundable": is_refundable(reference, get_today()),
        "timeline": get_timeline(reference.id, get_actor()),
    }


def authorize_subject(
    actor: Actor, body: Mapping[str, Any]
) -> tuple[Property | None, Tenancy | None]:
    """Return the property and the tenancy that `body` names. A tenancy implies its property."""
    home = get_managed_property(actor, body["property_id"]) if body["property_id"] else None
    if body["tenancy_id"] is None:
        return home, None
    tenancy = get_visible_tenancy(actor, body["tenancy_id"])
    if home is not None and home.id != tenancy.property_id:
        message = f"Tenancy {tenancy.id} does not belong to property {home.id}"
        raise InvalidInputError("invalidInput", message, {"field": "tenancyId"})
    return tenancy.property, tenancy


@blueprint.get("/reference-products")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ReferenceCatalogSchema)
def list_reference_products() -> dict[str, Any]:
    prices = get_prices(get_config()).items()
    return {
        "is_available": is_referencing_available(),
        "items": [{"product": product, "price_pence": price} for product, price in prices],
    }


@blueprint.get("/references")
@allow_signed_in
@blueprint.arguments(ReferenceQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ReferenceSummarySchema))
def list_references(query: dict[str, Any]) -> Page:
    return fetch_reference_page(get_actor(), query)


@blueprint.post("/references")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(ReferenceCreateSchema)
@blueprint.response(201, ReferenceSchema)
def create_reference(body: dict[str, Any]) -> dict[str, Any]:
    actor = get_actor()
    home, tenancy = authorize_subject(actor, body)
    return build_reply(orders.order_reference(actor, home, tenancy, body))


@blueprint.post("/references/external")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(ExternalReferenceCreateSchema)
@blueprint.response(201, ReferenceSchema)
def create_external_reference(body: dict[str, Any]) -> dict[str, Any]:
    """Attach a reference that was obtained elsewhere."""
    actor = get_actor()
    home, _ = authorize_subject(actor, body)
    authorize_files(actor, [body["file_id"]])
    return build_reply(orders.attach_external_reference(actor, home, body))


@blueprint.get("/references/<uuid:reference_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ReferenceSchema)
def get_reference(reference_id: UUID) -> dict[str, Any]:
    return build_reply(get_visible_reference(get_actor(), reference_id))


@blueprint.delete("/references/<uuid:reference_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(204)
def delete_reference(reference_id: UUID) -> None:
    """Delete a reference that is unpaid or was obtained elsewhere."""
    actor = get_actor()
    orders.delete_reference(get_visible_reference(actor, reference_id, lock=True), actor)


@blueprint.post("/references/<uuid:reference_id>/pay")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(PaymentSchema)
@blueprint.response(200, ReferenceSchema)
def pay_for_reference(body: dict[str, Any], reference_id: UUID) -> dict[str, Any] | Response:
    """Charge the card once, and submit the reference to the provider."""
    actor = get_actor()
    payments.schedule_reconciliation(get_visible_reference(actor, reference_id))
    # The job must survive a crash between the charge and the request's final commit.
    if duplicate_reply := commit_partial_request():
        return duplicate_reply
    reference = get_visible_reference(actor, reference_id, lock=True)
    payments.pay_for_reference(reference, actor, body["card"])
    return build_reply(reference)


@blueprint.post("/references/<uuid:reference_id>/refund")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, ReferenceSchema)
def refund_reference(reference_id: UUID) -> dict[str, Any]:
    """Refund a failed or overdue reference to the card that paid for it."""
    actor = get_actor()
    reference = get_visible_reference(actor, reference_id, lock=True)
    payments.refund_reference(reference, actor)
    return build_reply(reference)
