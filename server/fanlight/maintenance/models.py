from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Computed, ForeignKey, Index, Uuid, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.clock import get_today
from fanlight.core.database import Base, Record
from fanlight.core.search import build_search_column
from fanlight.properties.models import Property

MAX_PHOTO_COUNT = 6


class MaintenanceCategory(StrEnum):
    PLUMBING = "plumbing"
    HEATING = "heating"
    GAS = "gas"
    ELECTRICAL = "electrical"
    APPLIANCES = "appliances"
    DAMP_AND_MOULD = "dampAndMould"
    DOORS_AND_WINDOWS = "doorsAndWindows"
    STRUCTURE = "structure"
    ALARMS = "alarms"
    PESTS = "pests"
    GARDEN = "garden"
    OTHER = "other"


class Urgency(StrEnum):
    EMERGENCY = "emergency"
    URGENT = "urgent"
    ROUTINE = "routine"


class MaintenanceStatus(StrEnum):
    REPORTED = "reported"
    ACKNOWLEDGED = "acknowledged"
    IN_PROGRESS = "inProgress"
    RESOLVED = "resolved"
    CLOSED = "closed"


OPEN_STATUSES = (
    MaintenanceStatus.REPORTED,
    MaintenanceStatus.ACKNOWLEDGED,
    MaintenanceStatus.IN_PROGRESS,
)


class MaintenanceRequest(Record):
    __tablename__ = "maintenance_requests"
    __table_args__ = (
        CheckConstraint(f"cardinality(photo_file_ids) <= {MAX_PHOTO_COUNT}", name="photo_count"),
        Index(None, "created_at", "id"),
        Index(None, "sort_rank", "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "property_id", "created_at"),
        Index(
            "ix_maintenance_requests_open",
            "property_id",
            postgresql_where="status IN ('reported', 'acknowledged', 'inProgress')",
        ),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    reported_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_date: Mapped[date] = mapped_column(default=get_today)
    category: Mapped[MaintenanceCategory]
    urgency: Mapped[Urgency]
    status: Mapped[MaintenanceStatus] = mapped_column(default=MaintenanceStatus.REPORTED)
    description: Mapped[str]
    photo_file_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    allows_key_access: Mapped[bool] = mapped_column(default=False)
    access_notes: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    contractor_name: Mapped[str | None]
    contractor_phone: Mapped[str | None]
    visit_date: Mapped[date | None] = mapped_column(index=True)
    search_text: Mapped[str] = mapped_column(
        build_search_column(literal_column("description")), deferred=True
    )
    # Orders a manager's list: open emergencies, other open requests, then the rest.
    sort_rank: Mapped[int] = mapped_column(
        Computed(
            "CASE WHEN status IN ('resolved', 'closed') THEN 2"
            " WHEN urgency = 'emergency' THEN 0 ELSE 1 END",
            persisted=True,
        )
    )

    property: Mapped[Property] = relationship(lazy="raise")


class MaintenanceShare(Base):
    """A tenancy whose tenants see the request. A request without one is for managers only."""

    __tablename__ = "maintenance_shares"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("maintenance_requests.id"), primary_key=True
    )
    tenancy_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenancies.id"), primary_key=True, index=True
    )


class MaintenanceComment(Record):
    __tablename__ = "maintenance_comments"
    __table_args__ = (Index(None, "request_id", "created_at"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("maintenance_requests.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
    # Shown to the property's managers only.
    is_internal: Mapped[bool]
