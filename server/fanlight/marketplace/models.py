from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Date, ForeignKey, Index, Uuid, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import Supplier
from fanlight.core.database import Record
from fanlight.properties.models import Property


class ServiceType(StrEnum):
    INVENTORY = "inventory"
    CHECK_IN = "checkIn"
    CHECK_OUT = "checkOut"
    EPC = "epc"
    GAS_SAFETY = "gasSafety"
    EICR = "eicr"
    CLEANING = "cleaning"


class OrderStatus(StrEnum):
    REQUESTED = "requested"
    DATE_PROPOSED = "dateProposed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


AWAITING_REPLY_STATUSES = (OrderStatus.REQUESTED, OrderStatus.DATE_PROPOSED)
OPEN_STATUSES = (*AWAITING_REPLY_STATUSES, OrderStatus.ACCEPTED)


class ServiceOffering(Record):
    """A service at a fixed price. A supplier may have several of a type, such as one per size."""

    __tablename__ = "service_offerings"
    __table_args__ = (CheckConstraint("price_pence > 0", name="price"),)

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"), index=True)
    service_type: Mapped[ServiceType]
    price_pence: Mapped[int]
    description: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)

    supplier: Mapped[Supplier] = relationship(lazy="raise")


class ServiceOrder(Record):
    __tablename__ = "service_orders"
    __table_args__ = (
        CheckConstraint("status <> 'dateProposed' OR proposed_date IS NOT NULL", name="proposal"),
        CheckConstraint(
            "(status = 'completed') = (cardinality(deliverable_file_ids) > 0)", name="deliverable"
        ),
        Index(None, "created_at", "id"),
        Index(None, "status", "requested_date", "id"),
        Index(
            "ix_service_orders_open",
            text("coalesce(proposed_date, requested_date)"),
            "id",
            postgresql_where=text("status IN ('requested', 'dateProposed', 'accepted')"),
        ),
        Index(None, "property_id", "created_at"),
        Index(None, "supplier_id", "created_at", "id"),
        Index(None, "completed_at", postgresql_where="has_failed"),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("service_offerings.id"))
    ordered_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The orderer's agency, which the supplier invoices. Null if a landlord ordered.
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    # These four are copies of the offering's values at order time.
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    service_type: Mapped[ServiceType]
    price_pence: Mapped[int]
    description: Mapped[str | None]

    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.REQUESTED)
    # The note sent with the latest action, such as the reason for declining.
    status_note: Mapped[str | None]
    # Once the order is accepted, the date of the visit.
    requested_date: Mapped[date]
    proposed_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
    access_contact_name: Mapped[str | None]
    access_contact_phone: Mapped[str | None]
    no_access_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    # The supplier had no access on `requested_date`, and no new date has been requested.
    is_visit_missed: Mapped[bool] = mapped_column(default=False)
    deliverable_file_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    completed_at: Mapped[datetime | None]
    expiry_date: Mapped[date | None]
    has_failed: Mapped[bool] = mapped_column(default=False)

    property: Mapped[Property] = relationship(lazy="raise")
    supplier: Mapped[Supplier] = relationship(lazy="raise")


LATEST_DATE = func.coalesce(ServiceOrder.proposed_date, ServiceOrder.requested_date)
