"""Serving a notice, and recording its responses and outcome."""

from typing import Any
from uuid import UUID

from flask.sansio.blueprints import BlueprintSetupState
from flask_smorest import Blueprint

from fanlight.core.access import MANAGER_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import JsonObject
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.rent_notices import queries, request_schemas, schemas
from fanlight.rent_notices.models import TenantResponse
from fanlight.rent_notices.pdf.template import load_template
from fanlight.rent_notices.permissions import get_visible_notice, lock_visible_notice
from fanlight.rent_notices.services import forms, proposals, responses, serving
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import get_visible_tenancy

blueprint = Blueprint("rent_notices", __name__)


@blueprint.record_once
def check_template(state: BlueprintSetupState) -> None:
    """Refuse to start if `FORM_4A_TEMPLATE_PATH` names anything but the official blank."""
    load_template(state.app.extensions["config"].form_4a_template_path)


@blueprint.get("/rent-notices")
@allow_signed_in
@blueprint.arguments(request_schemas.RentNoticeListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(schemas.RentNoticeListItemSchema))
def list_rent_notices(query: dict[str, Any]) -> Page:
    """List the visible notices, newest first."""
    return queries.list_notices(get_actor(), query)


@blueprint.post("/rent-notices/validate")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(request_schemas.RentNoticeProposalSchema)
@blueprint.response(200, schemas.RentNoticeAssessmentSchema)
def validate_rent_notice(body: dict[str, Any]) -> proposals.Assessment:
    """Report every rule that a notice would break, and its earliest valid date."""
    tenancy = get_visible_tenancy(get_actor(), body.pop("tenancy_id"))
    return proposals.assess_proposal(tenancy, proposals.Proposal(**body))


@blueprint.post("/rent-notices/preview")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(request_schemas.RentNoticeDraftSchema)
@blueprint.response(200, schemas.RentNoticePreviewSchema)
def preview_rent_notice(body: dict[str, Any]) -> JsonObject:
    """Render a valid notice without a signature, and serve nothing."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, body.pop("tenancy_id"))
    return {"file_id": forms.create_preview(tenancy, build_proposal(tenancy, body), actor).id}


@blueprint.post("/rent-notices")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(request_schemas.RentNoticeCreateSchema)
@blueprint.response(201, schemas.RentNoticeSchema)
def serve_rent_notice(body: dict[str, Any]) -> JsonObject:
    """Sign and serve a notice. An invalid one is 422 `noticeInvalid`, with `details.violations`."""
    actor = get_actor()
    tenancy = get_visible_tenancy(actor, body.pop("tenancy_id"), lock=True)
    typed_name, strokes = body.pop("typed_name"), body.pop("strokes")
    notice = serving.serve_notice(
        tenancy, build_proposal(tenancy, body), actor, typed_name, strokes
    )
    return queries.get_notice_detail(actor, notice)


@blueprint.get("/rent-notices/<uuid:notice_id>")
@allow_signed_in
@blueprint.response(200, schemas.RentNoticeSchema)
def get_rent_notice(notice_id: UUID) -> JsonObject:
    """Read a notice."""
    actor = get_actor()
    return queries.get_notice_detail(actor, get_visible_notice(actor, notice_id))


@blueprint.post("/rent-notices/<uuid:notice_id>/accept")
@allow_roles(Role.TENANT)
@blueprint.arguments(request_schemas.RentNoticeResponseSchema, required=False)
@blueprint.response(200, schemas.RentNoticeSchema)
def accept_rent_notice(body: dict[str, Any], notice_id: UUID) -> JsonObject:
    """Accept the proposed rent. The notice is accepted once every tenant has done so."""
    return record_response(notice_id, TenantResponse.ACCEPTED, body["note"])


@blueprint.post("/rent-notices/<uuid:notice_id>/challenge")
@allow_roles(Role.TENANT)
@blueprint.arguments(request_schemas.RentNoticeResponseSchema, required=False)
@blueprint.response(200, schemas.RentNoticeSchema)
def challenge_rent_notice(body: dict[str, Any], notice_id: UUID) -> JsonObject:
    """Notify the landlord of a challenge, which holds the rent until its outcome is recorded."""
    return record_response(notice_id, TenantResponse.CHALLENGED, body["note"])


@blueprint.post("/rent-notices/<uuid:notice_id>/record-challenge")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.RentNoticeSchema)
def record_rent_notice_challenge(notice_id: UUID) -> JsonObject:
    """Record a challenge that was made outside the app. A rent that has started is reverted."""
    actor = get_actor()
    notice = lock_visible_notice(actor, notice_id)
    responses.record_challenge(notice, actor)
    return queries.get_notice_detail(actor, notice)


@blueprint.post("/rent-notices/<uuid:notice_id>/record-outcome")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(request_schemas.RentNoticeOutcomeSchema)
@blueprint.response(200, schemas.RentNoticeSchema)
def record_rent_notice_outcome(body: dict[str, Any], notice_id: UUID) -> JsonObject:
    """Record that no application was made, a written agreement, or the tribunal's decision."""
    actor = get_actor()
    notice = lock_visible_notice(actor, notice_id)
    responses.record_outcome(notice, actor, **body)
    return queries.get_notice_detail(actor, notice)


@blueprint.post("/rent-notices/<uuid:notice_id>/withdraw")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(200, schemas.RentNoticeSchema)
def withdraw_rent_notice(notice_id: UUID) -> JsonObject:
    """Withdraw a notice that has not taken effect."""
    actor = get_actor()
    notice = lock_visible_notice(actor, notice_id)
    responses.withdraw_notice(notice, actor)
    return queries.get_notice_detail(actor, notice)


def build_proposal(tenancy: Tenancy, body: dict[str, Any]) -> proposals.Proposal:
    defaults: JsonObject = {"joint_landlord_names": queries.get_joint_landlord_names(tenancy)}
    return proposals.Proposal(**defaults | body)


def record_response(notice_id: UUID, response: TenantResponse, note: str | None) -> JsonObject:
    actor = get_actor()
    notice = lock_visible_notice(actor, notice_id)
    responses.respond_to_notice(notice, actor, response, note)
    return queries.get_notice_detail(actor, notice)
