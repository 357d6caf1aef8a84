from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import User
from fanlight.core.database import Base, JsonObject, Record
from fanlight.properties.models import Property

MAX_ITEM_COUNT = 1000
MAX_PHOTO_COUNT = 600


class InspectionType(StrEnum):
    MID_TERM = "midTerm"
    HMO = "hmo"
    HHSRS = "hhsrs"


class InspectionStatus(StrEnum):
    IN_PROGRESS = "inProgress"
    FINAL = "final"


class ItemKind(StrEnum):
    CONDITION = "condition"
    ALARM = "alarm"
    METER = "meter"
    OCCUPANCY = "occupancy"
    BEDROOM_SIZE = "bedroomSize"
    HAZARD = "hazard"


class Inspection(Record):
    __tablename__ = "inspections"
    __table_args__ = (
        CheckConstraint("(status = 'final') = (finalised_at IS NOT NULL)", name="finalised_at"),
        CheckConstraint("status = 'final' OR NOT shared_with_tenant", name="shared_when_final"),
        Index(None, "created_at", "id"),
        Index(None, "status", "created_at", "id"),
        Index(None, "status", "inspected_date"),
        Index(None, "property_id", "created_at", "id"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    # The default audience. Only an `InspectionShare` gives tenants access.
    tenancy_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenancies.id"), index=True)
    inspector_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The property's latest final inspection of this type when this one was created.
    previous_inspection_id: Mapped[UUID | None] = mapped_column(ForeignKey("inspections.id"))
    type: Mapped[InspectionType]
    status: Mapped[InspectionStatus] = mapped_column(default=InspectionStatus.IN_PROGRESS)
    inspected_date: Mapped[date]
    finalised_at: Mapped[datetime | None]
    shared_with_tenant: Mapped[bool] = mapped_column(default=False)
    pdf_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"), index=True)
    # Derived from the items on each edit, so that a list reads no items.
    item_count: Mapped[int] = mapped_column(default=0)
    inspected_count: Mapped[int] = mapped_column(default=0)
    action_count: Mapped[int] = mapped_column(default=0)

    property: Mapped[Property] = relationship(lazy="raise")
    inspector: Mapped[User] = relationship(lazy="raise")


class InspectionItem(Base):
    """An item keeps its `id` in the property's next inspection, which matches it after a rename."""

    __tablename__ = "inspection_items"
    __table_args__ = (CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),)

    inspection_id: Mapped[UUID] = mapped_column(
        ForeignKey("inspections.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    kind: Mapped[ItemKind]
    room: Mapped[str]
    item: Mapped[str]
    rating: Mapped[int | None]
    note: Mapped[str | None]
    photo_file_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    meter_reading: Mapped[str | None]
    occupier_count: Mapped[int | None]
    area_square_metres: Mapped[float | None]
    # `likelihood_denominator`, `outcome_percentages` and `action`, for a hazard that was found.
    hazard: Mapped[JsonObject | None]
    previous_rating: Mapped[int | None]
    previous_photo_file_id: Mapped[UUID | None]
    repair_id: Mapped[UUID | None] = mapped_column(ForeignKey("maintenance_requests.id"))
    # Kept until the inspection is final, because another phone may still hold an edit to it.
    is_removed: Mapped[bool] = mapped_column(default=False)


class InspectionShare(Base):
    __tablename__ = "inspection_shares"

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("inspections.id"), primary_key=True)
    tenancy_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenancies.id"), primary_key=True, index=True
    )


class InspectionComment(Record):
    __tablename__ = "inspection_comments"
    __table_args__ = (Index(None, "inspection_id", "created_at"),)

    inspection_id: Mapped[UUID] = mapped_column(ForeignKey("inspections.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
    # The tenancies that see it: a tenant's own, or the current shares for a manager's comment.
    tenancy_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
