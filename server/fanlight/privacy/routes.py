from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import select

from fanlight.core.access import (
    MANAGER_ROLES,
    allow_anonymous,
    allow_roles,
    allow_signed_in,
    get_actor,
)
from fanlight.core.config import get_config
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import get_visible_record
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.privacy import queries
from fanlight.privacy.closure import close_account
from fanlight.privacy.erasure.services import request_applicant_erasure, request_contact_erasure
from fanlight.privacy.exports import request_export
from fanlight.privacy.models import DataExport, Erasure
from fanlight.privacy.permissions import build_export_filter, lock_erasable_contact
from fanlight.privacy.schemas import (
    DataExportSchema,
    DeletionPreviewSchema,
    ErasureSchema,
    PrivacyContactSchema,
)
from fanlight.referencing.permissions import get_visible_reference

blueprint = Blueprint("privacy", __name__)


@blueprint.get("/privacy-contact")
@allow_anonymous
@blueprint.response(200, PrivacyContactSchema)
def get_privacy_contact() -> dict[str, str]:
    """Return the address for privacy questions and complaints."""
    return {"email": get_config().privacy_contact_email}


@blueprint.post("/me/exports")
@allow_signed_in
@blueprint.response(201, DataExportSchema)
def create_export() -> DataExport:
    """Request a ZIP of the caller's data. It replaces earlier ones, and is kept for 7 days."""
    return request_export(get_actor().user_id)


@blueprint.get("/me/exports")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(DataExportSchema))
def list_exports(query: dict[str, Any]) -> Page:
    statement = select(DataExport).where(build_export_filter(get_actor()))
    return fetch_page(statement, query, [DataExport.created_at, DataExport.id])


@blueprint.get("/me/exports/<uuid:export_id>")
@allow_signed_in
@blueprint.response(200, DataExportSchema)
def get_export(export_id: UUID) -> DataExport:
    return get_visible_record(DataExport, export_id, build_export_filter(get_actor()))


@blueprint.get("/me/deletion-preview")
@allow_signed_in
@blueprint.response(200, DeletionPreviewSchema)
def get_deletion_preview() -> queries.DeletionPreview:
    """Return what a deletion request would do today, across all of the caller's roles."""
    return queries.get_deletion_preview(get_actor().user_id)


@blueprint.post("/me/deletion-request")
@allow_signed_in
@blueprint.response(201, ErasureSchema)
def create_deletion_request() -> Erasure:
    """Disable the caller's account now, and erase their personal data on `erasureDate`."""
    return close_account(get_actor().user_id)


@blueprint.post("/contacts/<uuid:contact_id>/erasure")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(201, ErasureSchema)
def create_contact_erasure(contact_id: UUID) -> Erasure:
    """Erase a tenant or an owner who has no account. A job does it at once."""
    return request_contact_erasure(lock_erasable_contact(get_actor(), contact_id))


@blueprint.post("/references/<uuid:reference_id>/erasure")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(201, ErasureSchema)
def create_applicant_erasure(reference_id: UUID) -> Erasure:
    """Erase an applicant who did not become a tenant, with their report. A job does it at once."""
    return request_applicant_erasure(get_visible_reference(get_actor(), reference_id, lock=True))
