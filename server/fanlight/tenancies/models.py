from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text, true
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import Contact
from fanlight.core.database import Base, Record
from fanlight.properties.models import Property


class RentPeriod(StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class TenancyStatus(StrEnum):
    DRAFT = "draft"
    AWAITING_SIGNATURE = "awaitingSignature"
    ACTIVE = "active"
    ENDED = "ended"
    CANCELLED = "cancelled"


class EndReason(StrEnum):
    TENANT_NOTICE = "tenantNotice"
    MUTUAL_AGREEMENT = "mutualAgreement"
    POSSESSION = "possession"
    SHARER_REPLACED = "sharerReplaced"
    OTHER = "other"


# A room is a one-point range and the whole home an unbounded one, which overlaps every room.
ROOM_RANGE = "int8range(hashtext(lower(room_name)), hashtext(lower(room_name)), '[]')"


class TenancyTenant(Base):
    __tablename__ = "tenancy_tenants"

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"), primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id"), primary_key=True, index=True
    )
    position: Mapped[int]


class Tenancy(Record):
    __tablename__ = "tenancies"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="ends_after_start"),
        # A successor overlaps its predecessor until signing sets the predecessor's end date.
        ExcludeConstraint(
            ("property_id", "="),
            (text(ROOM_RANGE), "&&"),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            where="status <> 'cancelled' AND (predecessor_id IS NULL OR signed_at IS NOT NULL)",
            name="ex_tenancies_no_overlap",
        ),
        Index(None, "start_date", "id"),
        Index(None, "status", "start_date"),
        Index(None, "status", "end_date"),
        Index(None, "notice_end_date", postgresql_where=text("notice_end_date IS NOT NULL")),
        Index("ix_tenancies_move_in_open", "start_date", postgresql_where=text("is_move_in_open")),
        Index(
            "ix_tenancies_active_rent",
            "property_id",
            postgresql_include=["rent_period", "rent_pence"],
            postgresql_where=text("status = 'active'"),
        ),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    status: Mapped[TenancyStatus] = mapped_column(default=TenancyStatus.DRAFT)
    # Null when the whole home is let.
    room_name: Mapped[str | None]
    start_date: Mapped[date]
    # The last day of the tenancy.
    end_date: Mapped[date | None]
    period_start_date: Mapped[date]
    rent_pence: Mapped[int]
    rent_period: Mapped[RentPeriod]
    deposit_pence: Mapped[int]
    is_already_signed: Mapped[bool] = mapped_column(default=False)
    allows_email_service: Mapped[bool] = mapped_column(default=False)
    first_rent_increase_date: Mapped[date | None]
    last_rent_increase_date: Mapped[date | None]
    # When the last signer signed, or when an already signed tenancy was recorded. A signed
    # tenancy keeps the status awaitingSignature until its start date.
    signed_at: Mapped[datetime | None]
    # The uploaded copy of the agreement of an already signed tenancy.
    agreement_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    # The tenancy that this one replaces after a change of sharer.
    predecessor_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenancies.id"), index=True)
    # The predecessor's own end when this tenancy was signed, which a cancellation restores.
    predecessor_end_date: Mapped[date | None]
    predecessor_end_reason: Mapped[EndReason | None]
    end_reason: Mapped[EndReason | None]
    # When a tenant gave notice, and the last day that the notice names.
    notice_given_at: Mapped[datetime | None]
    notice_end_date: Mapped[date | None]
    # False once no move-in duty remains, so that the task list skips the tenancy's checklist.
    is_move_in_open: Mapped[bool] = mapped_column(default=True, server_default=true())

    property: Mapped[Property] = relationship(lazy="raise")
    tenants: Mapped[list[Contact]] = relationship(
        secondary="tenancy_tenants", order_by=TenancyTenant.position, viewonly=True, lazy="raise"
    )
