from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Text, cast, func, literal, select

from fanlight.core.access import Actor, Role
from fanlight.core.database import JsonObject, db
from fanlight.core.pagination import Page, fetch_page
from fanlight.documents.models import Document, DocumentOpening, DocumentShare
from fanlight.documents.permissions import build_document_filter, build_owner_filter
from fanlight.files.models import File
from fanlight.properties.models import Property
from fanlight.tenancies.permissions import build_tenant_filter

PROPERTY_ADDRESS1 = (
    select(Property.address1).where(Property.id == Document.property_id).scalar_subquery()
)


def select_documents(actor: Actor) -> Select[Any]:
    """Select rows for `DocumentSchema`. A tenant's rows omit other tenancies' shares."""
    tenancy_ids = select(DocumentShare.tenancy_id).where(DocumentShare.document_id == Document.id)
    opened_at = select(func.min(DocumentOpening.opened_at)).where(
        DocumentOpening.document_id == Document.id
    )
    visible_to: ColumnElement[Any] = Document.visible_to.expression
    if not actor.is_manager:
        tenancy_ids = tenancy_ids.where(build_tenant_filter(actor, DocumentShare.tenancy_id))
        opened_at = opened_at.where(DocumentOpening.user_id == actor.user_id)
        visible_to = cast(literal([Role.TENANT.value]), ARRAY(Text))

    return select(
        Document.id,
        Document.created_at,
        Document.property_id,
        Document.file_id,
        Document.title,
        Document.category,
        Document.is_sharing_locked,
        Document.uploaded_by.is_(None).label("is_protected"),
        build_owner_filter(actor).label("is_owned"),
        visible_to.label("visible_to"),
        func.array(tenancy_ids.scalar_subquery()).label("tenancy_ids"),
        opened_at.scalar_subquery().label("first_opened_at"),
        File.mime,
        File.size_bytes,
        PROPERTY_ADDRESS1.label("property_address1"),
    ).join(File, File.id == Document.file_id)


def list_documents(actor: Actor, query: Mapping[str, Any]) -> Page:
    statement = select_documents(actor).where(build_document_filter(actor))
    if "property_id" in query:
        statement = statement.where(Document.property_id == query["property_id"])
    if "category" in query:
        statement = statement.where(Document.category == query["category"])
    if query.get("search"):
        statement = statement.where(Document.title.icontains(query["search"], autoescape=True))
    return fetch_page(statement, query, [Document.created_at, Document.id])


def get_document_row(actor: Actor, document_id: UUID) -> JsonObject:
    """Return one authorized document, for `DocumentSchema`."""
    statement = select_documents(actor).where(Document.id == document_id)
    return db.session.execute(statement).one()._asdict()
