from typing import Any
from uuid import UUID

from flask import request
from flask_smorest import Blueprint

from fanlight.agreements import list_queries, queries
from fanlight.agreements.models import VoidReason
from fanlight.agreements.permissions import (
    get_own_signer,
    get_visible_agreement,
    lock_visible_agreement,
)
from fanlight.agreements.schemas import (
    AgreementCreateSchema,
    AgreementDeclineSchema,
    AgreementQuerySchema,
    AgreementSchema,
    AgreementSignSchema,
    AgreementSummarySchema,
)
from fanlight.agreements.services import drafting, sending, signing, voiding
from fanlight.agreements.terms import Options
from fanlight.agreements.terms_schemas import AgreementOptionsSchema
from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import JsonObject
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.files.attachments import authorize_files
from fanlight.files.models import PDF_MIME
from fanlight.tenancies.permissions import get_visible_tenancy

blueprint = Blueprint("agreements", __name__)

SIGNER_ROLES = (*MANAGER_ROLES, Role.TENANT)


def read_detail(agreement_id: UUID) -> JsonObject:
    return queries.build_detail(get_actor(), get_visible_agreement(get_actor(), agreement_id))


def authorize_uploaded_file(body: dict[str, Any]) -> None:
    if body.get("uploaded_file_id"):
        authorize_files(get_actor(), [body["uploaded_file_id"]], mime_prefix=PDF_MIME)


@blueprint.get("/agreements")
@allow_signed_in
@blueprint.arguments(AgreementQuerySchema, location="query")
@blueprint.response(200, build_page_schema(AgreementSummarySchema))
def list_agreements(query: dict[str, Any]) -> Page:
    """List agreements, newest first. `status` may be repeated."""
    return list_queries.fetch_agreement_page(get_actor(), query)


@blueprint.post("/agreements")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(AgreementCreateSchema)
@blueprint.response(201, AgreementSchema)
def create_agreement(body: dict[str, Any]) -> JsonObject:
    """Draft the agreement of a tenancy, from the template or from `uploadedFileId`."""
    tenancy = get_visible_tenancy(get_actor(), body.pop("tenancy_id"), lock=True)
    authorize_uploaded_file(body)
    return read_detail(drafting.create_agreement(tenancy, get_actor(), Options(**body)).id)


@blueprint.get("/agreements/<uuid:agreement_id>")
@allow_roles(*SIGNER_ROLES)
@blueprint.response(200, AgreementSchema)
def get_agreement(agreement_id: UUID) -> JsonObject:
    return read_detail(agreement_id)


@blueprint.patch("/agreements/<uuid:agreement_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(AgreementOptionsSchema)
@blueprint.response(200, AgreementSchema)
def update_agreement(body: dict[str, Any], agreement_id: UUID) -> JsonObject:
    """Add a draft version, which voids every signature so far."""
    agreement = lock_visible_agreement(get_actor(), agreement_id)
    authorize_uploaded_file(body)
    drafting.edit_agreement(agreement, get_actor(), body)
    return read_detail(agreement_id)


@blueprint.post("/agreements/<uuid:agreement_id>/send")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, AgreementSchema)
def send_agreement(agreement_id: UUID) -> JsonObject:
    """Open a draft for signing, and invite the tenants who have no account or invite."""
    agreement = lock_visible_agreement(get_actor(), agreement_id)
    sending.send_agreement(agreement, get_actor())
    return queries.build_detail(get_actor(), agreement)


@blueprint.post("/agreements/<uuid:agreement_id>/remind")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, AgreementSchema)
def remind_signers(agreement_id: UUID) -> JsonObject:
    agreement = lock_visible_agreement(get_actor(), agreement_id)
    sending.remind_signers(agreement, get_actor())
    return queries.build_detail(get_actor(), agreement)


@blueprint.post("/agreements/<uuid:agreement_id>/reassign")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, AgreementSchema)
def reassign_landlord_signer(agreement_id: UUID) -> JsonObject:
    """Make the caller the signer for the landlord. The tenants' signatures remain valid."""
    agreement = lock_visible_agreement(get_actor(), agreement_id)
    sending.reassign_landlord_signer(agreement, get_actor())
    return queries.build_detail(get_actor(), agreement)


@blueprint.post("/agreements/<uuid:agreement_id>/void")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, AgreementSchema)
def void_agreement(agreement_id: UUID) -> JsonObject:
    agreement = lock_visible_agreement(get_actor(), agreement_id)
    voiding.void_agreement(agreement, get_actor(), VoidReason.WITHDRAWN)
    return queries.build_detail(get_actor(), agreement)


@blueprint.post("/agreements/<uuid:agreement_id>/sign")
@allow_roles(*SIGNER_ROLES)
@blueprint.arguments(AgreementSignSchema)
@blueprint.response(200, AgreementSchema)
def sign_agreement(body: dict[str, Any], agreement_id: UUID) -> JsonObject:
    """Sign the version whose PDF has the hash `pdfSha256`."""
    actor = get_actor()
    agreement = lock_visible_agreement(actor, agreement_id)
    submission = signing.Submission(
        **body, ip_address=request.remote_addr, user_agent=request.user_agent.string
    )
    signing.sign_agreement(agreement, get_own_signer(actor, agreement), actor, submission)
    return queries.build_detail(actor, agreement)


@blueprint.post("/agreements/<uuid:agreement_id>/decline")
@allow_roles(*SIGNER_ROLES)
@blueprint.arguments(AgreementDeclineSchema)
@blueprint.response(200, AgreementSchema)
def decline_agreement(body: dict[str, Any], agreement_id: UUID) -> JsonObject:
    """Refuse to sign, which voids the agreement."""
    actor = get_actor()
    agreement = lock_visible_agreement(actor, agreement_id)
    signing.decline_agreement(agreement, get_own_signer(actor, agreement), actor, body["reason"])
    return queries.build_detail(actor, agreement)
