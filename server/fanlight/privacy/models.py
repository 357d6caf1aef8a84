from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base, Record


class ExportStatus(StrEnum):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"


class DataExport(Record):
    __tablename__ = "data_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PREPARING)
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    expires_at: Mapped[datetime]


class Erasure(Record):
    """The erasure of a user, of a contact without an account, or of a reference's applicant."""

    __tablename__ = "erasures"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, contact_id, reference_id) = 1", name="one_subject"),
        Index(None, "erasure_date", postgresql_where=text("completed_at IS NULL")),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    reference_id: Mapped[UUID | None]
    erasure_date: Mapped[date]
    completed_at: Mapped[datetime | None]


class ArchivedFile(Base):
    """The original bytes of an agreement or notice that names an erased person."""

    __tablename__ = "archived_files"

    # No foreign key: the archive outlives a deleted file.
    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"))
    # The file cannot be regenerated, so the other parties keep it until the tenancy ends.
    is_still_served: Mapped[bool]
