from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent, select_events
from fanlight.core.database import db
from fanlight.documents.models import Document, DocumentOpening, DocumentShare
from fanlight.documents.permissions import build_document_filter
from fanlight.files.models import File


def get_history(tenancy_id: UUID) -> Sequence[Row[Any]]:
    """Return the tenancy's events, oldest first, without internal ones."""
    statement = select_events(AuditEvent.tenancy_id == tenancy_id, ~AuditEvent.is_internal)
    return db.session.execute(statement.order_by(AuditEvent.created_at)).all()


def get_shared_documents(actor: Actor, tenancy_id: UUID) -> Sequence[Row[Any]]:
    first_opened_at = select(func.min(DocumentOpening.opened_at)).where(
        DocumentOpening.document_id == Document.id, DocumentOpening.tenancy_id == tenancy_id
    )
    statement = (
        select(
            Document.title,
            File.sha256,
            DocumentShare.shared_at,
            first_opened_at.scalar_subquery().label("opened_at"),
        )
        .join_from(Document, DocumentShare)
        .join(File, File.id == Document.file_id)
        .where(DocumentShare.tenancy_id == tenancy_id, build_document_filter(actor))
        .order_by(DocumentShare.shared_at)
    )
    return db.session.execute(statement).all()
