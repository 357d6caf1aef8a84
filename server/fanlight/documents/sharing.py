"""Shares with tenancies, and the record of when tenants received and opened them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fanlight.core.access import Actor, Role
from fanlight.core.audit import record_event
from fanlight.core.database import db
from fanlight.core.records import RecordType
from fanlight.documents.models import (
    CATEGORY_LABELS,
    Document,
    DocumentCategory,
    DocumentOpening,
    DocumentShare,
)
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import MembershipIds, NotificationContent, notify_members
from fanlight.properties.models import Property
from fanlight.tenancies.permissions import build_tenant_filter
from fanlight.tenancies.recipients import select_tenant_membership_ids

# These concern the owner's or the agency's own affairs; the others, the property or a tenancy.
PRIVATE_CATEGORIES = (DocumentCategory.INSURANCE, DocumentCategory.INVOICE, DocumentCategory.OTHER)


def record_document_event(
    actor: Actor | None,
    document: Document,
    event_type: str,
    action_text: str,
    tenancy_id: UUID | None = None,
) -> None:
    """Append an event whose summary names the category, since a title is erasable free text."""
    record_event(
        actor,
        RecordType.DOCUMENT,
        document.id,
        event_type,
        f"{CATEGORY_LABELS[document.category]} {action_text}",
        property_id=document.property_id,
        tenancy_id=tenancy_id,
        is_internal=tenancy_id is None,
    )


def notify_of_document(
    actor: Actor | None, document: Document, membership_ids: MembershipIds
) -> None:
    content = NotificationContent(
        category=NotificationCategory.DOCUMENTS,
        kind="documentShared",
        ref_id=document.id,
        title=f"{CATEGORY_LABELS[document.category]} shared with you",
        body="Open it to read it or to keep a copy.",
        path=f"/documents/{document.id}",
        property_id=document.property_id,
    )
    notify_members(membership_ids, content, actor)


def share_document(
    actor: Actor | None,
    document: Document,
    tenancy_ids: Collection[UUID],
    *,
    should_notify: bool = True,
) -> None:
    """Add a share with each of `tenancy_ids` that lacks one. The caller authorizes the ids."""
    if not tenancy_ids:
        return
    rows = [{"document_id": document.id, "tenancy_id": tenancy_id} for tenancy_id in tenancy_ids]
    statement = insert(DocumentShare).on_conflict_do_nothing().returning(DocumentShare.tenancy_id)
    new_tenancy_ids = db.session.scalars(statement, rows).all()
    for tenancy_id in new_tenancy_ids:
        record_document_event(
            actor, document, "document.shared", "shared with the tenants", tenancy_id
        )
    if should_notify and new_tenancy_ids:
        notify_of_document(actor, document, select_tenant_membership_ids(*new_tenancy_ids))
    document.visible_to = sorted({*document.visible_to, Role.TENANT})


def unshare_document(
    actor: Actor | None, document: Document, retained_tenancy_ids: Collection[UUID] = ()
) -> None:
    """Remove every share except those with `retained_tenancy_ids`."""
    statement = (
        delete(DocumentShare)
        .filter_by(document_id=document.id)
        .where(DocumentShare.tenancy_id.not_in(retained_tenancy_ids))
        .returning(DocumentShare.tenancy_id)
    )
    for tenancy_id in db.session.scalars(statement).all():
        record_document_event(
            actor, document, "document.unshared", "no longer shared with the tenants", tenancy_id
        )
    if not retained_tenancy_ids:
        document.visible_to = sorted(set(document.visible_to) - {Role.TENANT})


def share_tenant_documents_with_landlord(home: Property) -> None:
    """Let the landlord read what the departing agency gave tenants, which is their evidence."""
    statement = select(Document).filter_by(property_id=home.id, agency_id=home.agency_id)
    for document in db.session.scalars(statement.with_for_update(key_share=True)):
        if Role.TENANT in document.visible_to:
            document.visible_to = sorted({*document.visible_to, Role.LANDLORD})


def withdraw_private_shares(property_id: UUID, roles: Collection[Role]) -> None:
    """Unshare the managers' private documents from `roles`, which are passing to someone else."""
    statement = select(Document).where(
        Document.property_id == property_id,
        Document.uploaded_by.is_not(None),
        Document.category.in_(PRIVATE_CATEGORIES),
    )
    for document in db.session.scalars(statement.with_for_update(key_share=True)):
        if Role.TENANT not in document.visible_to:
            document.visible_to = sorted(set(document.visible_to) - set(roles))


def record_first_opening(actor: Actor, file_id: UUID) -> None:
    """Record, once per tenant and share, that `actor` downloaded a shared document's file."""
    if actor.role != Role.TENANT:
        return
    shares = (
        select(Document, DocumentShare.tenancy_id)
        .join(DocumentShare)
        .where(Document.file_id == file_id, build_tenant_filter(actor, DocumentShare.tenancy_id))
    )
    for document, tenancy_id in db.session.execute(shares).all():
        statement = (
            insert(DocumentOpening)
            .values(document_id=document.id, tenancy_id=tenancy_id, user_id=actor.user_id)
            .on_conflict_do_nothing()
            .returning(DocumentOpening.opened_at)
        )
        if db.session.scalar(statement):
            record_document_event(actor, document, "document.opened", "opened", tenancy_id)
