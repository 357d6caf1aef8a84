from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Membership
from fanlight.core.access import MANAGER_ROLES, Actor, Role
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, ForbiddenError
from fanlight.core.records import RecordType, add_record, update_record
from fanlight.documents.models import MAX_TITLE_LENGTH, Document, DocumentCategory, DocumentShare
from fanlight.documents.permissions import is_document_owner
from fanlight.documents.sharing import (
    notify_of_document,
    record_document_event,
    share_document,
    unshare_document,
)
from fanlight.files.attachments import attach_files, detach_files
from fanlight.files.services import delete_file_if_unattached
from fanlight.properties.recipients import select_manager_membership_ids
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.sharing import (
    CLOSED_STATUSES,
    get_property_tenancy,
    resolve_shared_tenancy_ids,
)

SHARING_FIELDS = frozenset({"visible_to", "tenancy_id", "is_shared_with_all_tenancies"})


def file_protected_document(
    *,
    property_id: UUID,
    file_id: UUID,
    title: str,
    category: DocumentCategory,
    tenancy_ids: Collection[UUID] = (),
    is_sharing_locked: bool = True,
    actor: Actor | None = None,
) -> Document:
    """File a document that every manager sees and nobody can edit or delete. Idempotent per file.

    It is shared with `tenancy_ids`, without a notification. Pass `is_sharing_locked=False` for one
    that managers may share with other tenancies, such as a certificate.
    """
    statement = select(Document).filter_by(
        property_id=property_id, file_id=file_id, uploaded_by=None
    )
    document = db.session.scalar(statement) or add_record(
        Document(
            property_id=property_id,
            file_id=file_id,
            title=title[:MAX_TITLE_LENGTH],
            category=category,
            visible_to=sorted(MANAGER_ROLES),
            is_sharing_locked=is_sharing_locked,
        )
    )
    attach_files([file_id], RecordType.DOCUMENT, document.id)
    share_document(actor, document, tenancy_ids, should_notify=False)
    return document


def create_document(actor: Actor, body: Mapping[str, Any]) -> Document:
    """Create an uploaded document. The caller authorizes `property_id` and `file_id`."""
    values = {name: value for name, value in body.items() if name not in SHARING_FIELDS}
    document = add_record(Document(**values, uploaded_by=actor.user_id, agency_id=actor.agency_id))
    attach_files([document.file_id], RecordType.DOCUMENT, document.id)
    update_sharing(actor, document, body)
    return document


def update_document(actor: Actor, document: Document, changes: Mapping[str, Any]) -> None:
    values = {name: value for name, value in changes.items() if name not in SHARING_FIELDS}
    if values:
        require_unprotected_document(document)
        update_record(document, values)
    if SHARING_FIELDS & changes.keys():
        if document.is_sharing_locked:
            raise ConflictError("documentProtected", f"Shares of document {document.id} are locked")
        update_sharing(actor, document, changes)


def delete_document(actor: Actor, document: Document) -> None:
    require_unprotected_document(document)
    require_owner(actor, document)
    unshare_document(actor, document)
    record_document_event(actor, document, "document.deleted", "deleted")
    detach_files([document.file_id], RecordType.DOCUMENT, document.id)
    db.session.delete(document)
    db.session.flush()
    delete_file_if_unattached(document.file_id)


def require_unprotected_document(document: Document) -> None:
    if document.uploaded_by is None:
        raise ConflictError("documentProtected", f"Document {document.id} is protected")


def require_owner(actor: Actor, document: Document) -> None:
    if not is_document_owner(actor, document):
        message = f"Document {document.id} was uploaded by the property's other manager"
        raise ForbiddenError("documentNotOwned", message)


def update_sharing(actor: Actor, document: Document, changes: Mapping[str, Any]) -> None:
    """Apply the `SHARING_FIELDS` in `changes`. Shares change only if it names their tenancies."""
    roles = set(changes.get("visible_to", document.visible_to))
    tenancy_id = changes.get("tenancy_id")
    is_whole_house = changes.get("is_shared_with_all_tenancies", False)
    if tenancy_id is not None:
        get_property_tenancy(document.property_id, tenancy_id)

    update_manager_roles(actor, document, roles - {Role.TENANT})
    if Role.TENANT not in roles:
        unshare_document(actor, document)
    elif tenancy_id or is_whole_house or Role.TENANT not in document.visible_to:
        tenancy_ids = resolve_shared_tenancy_ids(
            document.property_id, tenancy_id, is_shared_with_all_tenancies=is_whole_house
        )
        unshare_document(actor, document, [*tenancy_ids, *get_closed_tenancy_ids(document)])
        share_document(actor, document, tenancy_ids)
    db.session.flush()


def get_closed_tenancy_ids(document: Document) -> list[UUID]:
    """Return the former tenancies that have `document`, which they keep when its shares move."""
    statement = (
        select(Tenancy.id)
        .join(DocumentShare)
        .where(DocumentShare.document_id == document.id, Tenancy.status.in_(CLOSED_STATUSES))
    )
    return list(db.session.scalars(statement))


def update_manager_roles(actor: Actor, document: Document, roles: set[str]) -> None:
    current_roles = set(document.visible_to) - {Role.TENANT}
    # Every manager sees a protected document, whatever a request lists.
    if roles == current_roles or document.uploaded_by is None:
        return
    require_owner(actor, document)
    document.visible_to = sorted(roles | (set(document.visible_to) - current_roles))
    new_readers = select(Membership.id).where(
        Membership.id.in_(select_manager_membership_ids(document.property_id)),
        Membership.role.in_(roles - current_roles),
        Membership.agency_id.is_distinct_from(actor.agency_id),
    )
    notify_of_document(actor, document, new_readers.correlate(None))
