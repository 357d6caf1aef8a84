"""The ways in which a tenancy ends."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.agreements.services.tenancy_changes import void_tenancy_agreement
from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, get_actor
from fanlight.core.database import JsonObject
from fanlight.tenancies import schemas
from fanlight.tenancies.permissions import get_tenant_contact, get_visible_tenancy
from fanlight.tenancies.queries import get_tenancy_detail
from fanlight.tenancies.services import endings, lifecycle, onboarding

blueprint = Blueprint("tenancy_endings", __name__, url_prefix="/tenancies/<uuid:tenancy_id>")


@blueprint.post("/cancel")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.TenancySchema)
def cancel_tenancy(tenancy_id: UUID) -> JsonObject:
    """Cancel a tenancy that has not started, revoke its invites and notify its signers."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    lifecycle.cancel_tenancy(tenancy, actor)
    void_tenancy_agreement(tenancy, actor)
    return get_tenancy_detail(actor, tenancy)


@blueprint.post("/give-notice")
@allow_roles(Role.TENANT)
@blueprint.arguments(schemas.TenantNoticeSchema)
@blueprint.response(200, schemas.TenancySchema)
def give_notice(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Give a tenant's notice, which ends the tenancy for every joint tenant."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    endings.give_notice(tenancy, actor, body["end_date"])
    return get_tenancy_detail(actor, tenancy)


@blueprint.post("/end")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.TenancyEndSchema)
@blueprint.response(200, schemas.TenancySchema)
def record_end(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Record the last day of an active tenancy. Today or an earlier date ends it at once."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    endings.record_end(tenancy, actor, body["end_date"], body["reason"])
    return get_tenancy_detail(actor, tenancy)


@blueprint.post("/withdraw-end")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.TenancySchema)
def withdraw_end(tenancy_id: UUID) -> JsonObject:
    """Remove an active tenancy's end date and any tenant's notice."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    endings.withdraw_end(tenancy, actor)
    return get_tenancy_detail(actor, tenancy)


@blueprint.post("/successors")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.SuccessorCreateSchema)
@blueprint.response(201, schemas.TenancySchema)
def create_successor(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Draft the tenancy that replaces this one after a change of sharer."""
    actor = get_actor()
    predecessor = get_visible_tenancy(actor, tenancy_id, lock=True)
    successor = onboarding.create_successor(
        predecessor,
        actor,
        start_date=body["start_date"],
        leaving_tenants=[
            get_tenant_contact(predecessor, item) for item in body["leaving_tenant_ids"]
        ],
        new_tenants=body["new_tenants"],
        deposit_pence=body.get("deposit_pence", predecessor.deposit_pence),
    )
    return get_tenancy_detail(actor, successor)
