from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base, Record
from fanlight.core.records import RecordType


class File(Record):
    __tablename__ = "files"

    # Null for a file that the server generated.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]


class FileAttachment(Base):
    """Links a file to a record that uses it. Access to a file is access to one of its records."""

    __tablename__ = "file_attachments"
    __table_args__ = (Index(None, "record_id"),)

    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", ondelete="CASCADE"), primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
