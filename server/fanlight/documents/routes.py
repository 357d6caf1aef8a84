from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.access import MANAGER_ROLES, allow_roles, allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.documents import queries, services
from fanlight.documents.permissions import get_visible_document
from fanlight.documents.schemas import (
    DocumentCreateSchema,
    DocumentListQuerySchema,
    DocumentSchema,
    DocumentUpdateSchema,
)
from fanlight.files.attachments import authorize_files
from fanlight.properties.permissions import get_managed_property

blueprint = Blueprint("documents", __name__)


@blueprint.get("/documents")
@allow_signed_in
@blueprint.arguments(DocumentListQuerySchema, location="query")
@blueprint.response(200, build_page_schema(DocumentSchema))
def list_documents(query: dict[str, Any]) -> Page:
    """List the documents that the caller may read, newest first."""
    return queries.list_documents(get_actor(), query)


@blueprint.post("/documents")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(DocumentCreateSchema)
@blueprint.response(201, DocumentSchema)
def create_document(body: dict[str, Any]) -> dict[str, Any]:
    """File an upload under a property. It is private unless `visibleTo` names a role."""
    actor = get_actor()
    get_managed_property(actor, body["property_id"])
    authorize_files(actor, [body["file_id"]])
    return queries.get_document_row(actor, services.create_document(actor, body).id)


@blueprint.get("/documents/<uuid:document_id>")
@allow_signed_in
@blueprint.response(200, DocumentSchema)
def get_document(document_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return queries.get_document_row(actor, get_visible_document(actor, document_id).id)


@blueprint.patch("/documents/<uuid:document_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.arguments(DocumentUpdateSchema)
@blueprint.response(200, DocumentSchema)
def update_document(changes: dict[str, Any], document_id: UUID) -> dict[str, Any]:
    """Rename a document, or change its category or who it is shared with."""
    actor = get_actor()
    services.update_document(actor, get_visible_document(actor, document_id, lock=True), changes)
    return queries.get_document_row(actor, document_id)


@blueprint.delete("/documents/<uuid:document_id>")
@allow_roles(*MANAGER_ROLES)
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    actor = get_actor()
    services.delete_document(actor, get_visible_document(actor, document_id, lock=True))
