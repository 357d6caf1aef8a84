from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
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


class TenancyTenant(Base):
    __tablename__ = "tenancy_tenants"

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"), primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id"), primary_key=True, index=True
    )
    position: Mapped[int]


class Tenancy(Record):
    __tablename__ = "tenancies"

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

    property: Mapped[Property] = relationship(lazy="raise")
    tenants: Mapped[list[Contact]] = relationship(
        secondary="tenancy_tenants", order_by=TenancyTenant.position, viewonly=True, lazy="raise"
    )
