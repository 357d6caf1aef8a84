from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base, Record
from fanlight.core.records import RecordType

PDF_MIME = "application/pdf"
JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"


class ImageSize(StrEnum):
    FULL = "full"
    PREVIEW = "preview"
    THUMBNAIL = "thumbnail"


class File(Record):
    __tablename__ = "files"

    # Null for a file that the server generated.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    # False while storage holds an image as it was uploaded, possibly with its location data.
    is_normalized: Mapped[bool] = mapped_column(default=True)

    @property
    def is_image(self) -> bool:
        return self.mime.startswith("image/")


class FileAttachment(Base):
    """Links a file to a record that uses it. Access to a file is access to one of its records."""

    __tablename__ = "file_attachments"
    __table_args__ = (Index(None, "record_id"),)

    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("files.id", ondelete="CASCADE"), primary_key=True
    )
    record_type: Mapped[RecordType] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
