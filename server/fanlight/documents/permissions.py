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


def build_manager_share_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that the document is shared with the role of the manager `actor`.

    An uploader who names their own role means themselves, and not a later owner or agency.
    """
    names_landlord = Document.visible_to.any_() == str(Role.LANDLORD)
    if not actor.is_agent:
        return names_landlord & (Document.agency_id.is_not(None) | Document.uploaded_by.is_(None))
    # The role `agentAdmin` has all the access of `agentStaff`.
    roles = sorted({str(actor.role), str(Role.AGENT_STAFF)})
    names_agent = or_(*(Document.visible_to.any_() == role for role in roles))
    return names_agent & (Document.agency_id.is_(None) | names_landlord)


def build_document_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.is_manager:
        return and_(
            build_manager_filter(actor, Document.property_id),
            or_(build_manager_share_filter(actor), build_owner_filter(actor)),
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
