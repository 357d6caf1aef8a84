"""Reading, creating and editing tenancies."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.agreements.services.tenancy_changes import refresh_tenancy_agreement
from fanlight.core.access import MANAGER_ROLES, allow_roles, allow_signed_in, get_actor
from fanlight.core.audit import AuditEventSchema
from fanlight.core.database import JsonObject
from fanlight.core.pagination import Page
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.files.attachments import authorize_files
from fanlight.properties.permissions import get_managed_property
from fanlight.rent_notices.services.corrections import check_correction, check_email_change
from fanlight.tenancies import queries, schemas
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import get_tenant_contact, get_visible_tenancy
from fanlight.tenancies.rules import calculate_applicable_deposit_cap
from fanlight.tenancies.services import corrections, invites, onboarding, tenants

blueprint = Blueprint("tenancies", __name__)


@blueprint.get("/deposit-cap")
@allow_signed_in
@blueprint.arguments(schemas.DepositCapQuerySchema, location="query")
@blueprint.response(200, schemas.DepositCapSchema)
def get_deposit_cap(query: dict[str, Any]) -> JsonObject:
    """Calculate the largest deposit that a tenancy may hold."""
    return {"cap_pence": calculate_applicable_deposit_cap(**query)}


@blueprint.get("/tenancies")
@allow_signed_in
@blueprint.arguments(schemas.TenancyListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.TenancySummarySchema))
def list_tenancies(query: dict[str, Any]) -> Page:
    """List the visible tenancies, latest start first."""
    return queries.list_tenancies(get_actor(), query)


@blueprint.post("/tenancies")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.TenancyCreateSchema)
@blueprint.response(201, schemas.TenancySchema)
def create_tenancy(body: dict[str, Any]) -> JsonObject:
    """Create a draft tenancy, or record one that is already signed."""
    actor = get_actor()
    home = get_managed_property(actor, body.pop("property_id"), lock=True)
    tenant_values, file_id = body.pop("tenants"), body.pop("agreement_file_id", None)
    tenancy = onboarding.create_tenancy(home, actor, body, tenant_values)
    if file_id is not None:
        store_agreement_file(tenancy, file_id)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.get("/tenancies/<uuid:tenancy_id>")
@allow_signed_in
@blueprint.response(200, schemas.TenancySchema)
def get_tenancy(tenancy_id: UUID) -> JsonObject:
    """Read a tenancy."""
    actor = get_actor()
    return queries.get_tenancy_detail(actor, get_visible_tenancy(actor, tenancy_id))


@blueprint.patch("/tenancies/<uuid:tenancy_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.TenancyUpdateSchema)
@blueprint.response(200, schemas.TenancySchema)
def update_tenancy(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Edit a tenancy that is not fully signed. A change to its agreement voids the signatures."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    tenant_values = body.pop("tenants", None)
    onboarding.update_unsigned_tenancy(tenancy, actor, body, tenant_values)
    refresh_tenancy_agreement(tenancy, actor)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.get("/tenancies/<uuid:tenancy_id>/events")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(AuditEventSchema))
def list_tenancy_events(query: dict[str, Any], tenancy_id: UUID) -> Page:
    """List a tenancy's history, newest first."""
    actor = get_actor()
    return queries.list_tenancy_events(actor, get_visible_tenancy(actor, tenancy_id), query)


@blueprint.post("/tenancies/<uuid:tenancy_id>/invites")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.TenancySchema)
def invite_tenants(tenancy_id: UUID) -> JsonObject:
    """Invite each tenant who has an email address, no account and no pending invite."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    invites.invite_tenants(tenancy, actor)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.post("/tenancies/<uuid:tenancy_id>/tenants/<uuid:contact_id>/invite")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.TenancySchema)
def resend_tenant_invite(tenancy_id: UUID, contact_id: UUID) -> JsonObject:
    """Send one tenant a new invite, which replaces any earlier one."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    invites.resend_tenant_invite(tenancy, get_tenant_contact(tenancy, contact_id), actor)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.patch("/tenancies/<uuid:tenancy_id>/tenants/<uuid:contact_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.TenantCorrectionSchema)
@blueprint.response(200, schemas.TenancySchema)
def correct_tenant(body: dict[str, Any], tenancy_id: UUID, contact_id: UUID) -> JsonObject:
    """Correct a tenant's name, email or phone. A new email unlinks the tenant's account."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    contact = get_tenant_contact(tenancy, contact_id)
    check_email_change(contact, body)
    tenants.correct_tenant(tenancy, actor, contact, body)
    refresh_tenancy_agreement(tenancy, actor)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.post("/tenancies/<uuid:tenancy_id>/correct")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.TenancyCorrectionSchema)
@blueprint.response(200, schemas.TenancySchema)
def correct_terms(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Record the correction of a typing mistake in an active tenancy."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    check_correction(tenancy, body)
    corrections.correct_terms(tenancy, actor, body)
    return queries.get_tenancy_detail(actor, tenancy)


@blueprint.post("/tenancies/<uuid:tenancy_id>/agreement-file")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(schemas.AgreementFileSchema)
@blueprint.response(200, schemas.TenancySchema)
def add_agreement_file(body: dict[str, Any], tenancy_id: UUID) -> JsonObject:
    """Add the PDF of an already signed tenancy's agreement."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, tenancy_id, lock=True)
    store_agreement_file(tenancy, body["file_id"])
    return queries.get_tenancy_detail(actor, tenancy)


def store_agreement_file(tenancy: Tenancy, file_id: UUID) -> None:
    authorize_files(get_actor(), [file_id], mime_prefix="application/pdf")
    onboarding.set_agreement_file(tenancy, get_actor(), file_id)
    file_protected_document(
        property_id=tenancy.property_id,
        file_id=file_id,
        title="Signed tenancy agreement",
        category=DocumentCategory.AGREEMENT,
        tenancy_ids=[tenancy.id],
        actor=get_actor(),
    )
