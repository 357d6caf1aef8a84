from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.clock import get_now
from fanlight.core.database import Base, Record

MAX_TITLE_LENGTH = 120


class DocumentCategory(StrEnum):
    AGREEMENT = "agreement"
    NOTICE = "notice"
    GAS_SAFETY = "gasSafety"
    EPC = "epc"
    EICR = "eicr"
    DEPOSIT = "deposit"
    INVENTORY = "inventory"
    INSPECTION = "inspection"
    LICENCE = "licence"
    INSURANCE = "insurance"
    INVOICE = "invoice"
    OTHER = "other"


CATEGORY_LABELS = {
    DocumentCategory.AGREEMENT: "Tenancy agreement",
    DocumentCategory.NOTICE: "Notice",
    DocumentCategory.GAS_SAFETY: "Gas safety record",
    DocumentCategory.EPC: "Energy performance certificate",
    DocumentCategory.EICR: "Electrical safety report",
    DocumentCategory.DEPOSIT: "Deposit document",
    DocumentCategory.INVENTORY: "Inventory",
    DocumentCategory.INSPECTION: "Inspection report",
    DocumentCategory.LICENCE: "Licence",
    DocumentCategory.INSURANCE: "Insurance document",
    DocumentCategory.INVOICE: "Invoice",
    DocumentCategory.OTHER: "Document",
}


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "title", postgresql_using="gin", postgresql_ops={"title": "gin_trgm_ops"}),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"), index=True)
    title: Mapped[str]
    category: Mapped[DocumentCategory]
    # `Role` values. Tenants read a document only through a `DocumentShare`.
    visible_to: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Null for a protected document: one that another feature filed, and nobody can delete.
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # Set when an agent uploaded it, which makes it the agency's document rather than the user's.
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    # Only the feature that filed the document changes its shares.
    is_sharing_locked: Mapped[bool] = mapped_column(default=False)


class DocumentShare(Base):
    __tablename__ = "document_shares"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    tenancy_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenancies.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    shared_at: Mapped[datetime] = mapped_column(default=get_now)


class DocumentOpening(Base):
    """The first time that a tenant opened a document shared with their tenancy."""

    __tablename__ = "document_openings"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    tenancy_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenancies.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    opened_at: Mapped[datetime] = mapped_column(default=get_now)
