from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Record


class EvidencePack(Record):
    """A temporary PDF of a tenancy's history, as the manager who requested it may see it."""

    __tablename__ = "evidence_packs"

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"), index=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    pdf_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
