from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import JsonObject, Record


class ImportStatus(StrEnum):
    PARSING = "parsing"
    READY = "ready"
    IMPORTING = "importing"
    COMPLETED = "completed"
    FAILED = "failed"


class PortfolioImport(Record):
    """An uploaded sheet and its outcome. Nothing refers to the row, so deleting it erases both."""

    __tablename__ = "portfolio_imports"
    __table_args__ = (Index(None, "membership_id", "created_at", "id"),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PARSING)
    file_name: Mapped[str]
    # Null once the import has completed or failed.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    # Each column's index, once the user has corrected the match.
    chosen_indexes: Mapped[JsonObject | None]
    # The contact who owns every home for which the sheet names no landlord.
    default_landlord_id: Mapped[UUID | None]
    # `{code, details}`, when `status` is failed.
    failure: Mapped[JsonObject | None]
    progress: Mapped[float] = mapped_column(default=0)

    sheet_name: Mapped[str | None]
    columns: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    errors: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    # A workbook of the rows that have problems.
    rejected_content: Mapped[bytes | None] = mapped_column(deferred=True)
    error_count: Mapped[int] = mapped_column(default=0)
    rejected_row_count: Mapped[int] = mapped_column(default=0)
    property_count: Mapped[int] = mapped_column(default=0)
    draft_count: Mapped[int] = mapped_column(default=0)
    tenancy_count: Mapped[int] = mapped_column(default=0)
    tenant_count: Mapped[int] = mapped_column(default=0)
    landlord_count: Mapped[int] = mapped_column(default=0)
    existing_property_count: Mapped[int] = mapped_column(default=0)
    existing_tenancy_count: Mapped[int] = mapped_column(default=0)

    # The added tenancies and the owners of the added homes, who can be invited in bulk.
    tenancy_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, deferred=True)
    landlord_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, deferred=True)
    invitable_tenant_count: Mapped[int] = mapped_column(default=0)
    invitable_landlord_count: Mapped[int] = mapped_column(default=0)
    tenants_invited_at: Mapped[datetime | None]
    landlords_invited_at: Mapped[datetime | None]
