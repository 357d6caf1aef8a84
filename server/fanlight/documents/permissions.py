"""A document is private to the agency or landlord that uploaded it, until they share it."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select

from fanlight.core.access import Actor, Role
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.documents.models import Document, DocumentShare
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.permissions import build_tenant_filter


def build_owner_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that `actor`, or their agency, uploaded the document. Never null."""
    if actor.is_agent:
        return Document.agency_id.is_not_distinct_from(actor.agency_id)
    if actor.role == Role.LANDLORD:
        is_uploader = Document.uploaded_by.is_not_distinct_from(actor.user_id)
        return and_(Document.agency_id.is_(None), is_uploader)
    return false()


def build_document_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        is_shared = Document.visible_to.any_() == str(actor.role)
        return and_(
            build_manager_filter(actor, Document.property_id),
            or_(is_shared, build_owner_filter(actor)),
        )
    is_own_share = build_tenant_filter(actor, DocumentShare.tenancy_id)
    return Document.id.in_(select(DocumentShare.document_id).where(is_own_share).correlate(None))


def get_visible_document(actor: Actor, document_id: UUID, *, lock: bool = False) -> Document:
    return get_visible_record(Document, document_id, build_document_filter(actor), lock=lock)


def is_document_owner(actor: Actor, document: Document) -> bool:
    return is_record_visible(Document, document.id, build_owner_filter(actor))


@register_file_policy(RecordType.DOCUMENT)
def can_read_document_file(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(Document, attachment.record_id, build_document_filter(actor))
