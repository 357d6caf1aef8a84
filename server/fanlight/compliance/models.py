from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base


class CertificateKind(StrEnum):
    GAS_SAFETY = "gasSafety"
    EPC = "epc"
    EICR = "eicr"
    HMO_LICENCE = "hmoLicence"


class DepositScheme(StrEnum):
    DPS = "dps"
    MYDEPOSITS = "mydeposits"
    TDS = "tds"
    SAFEDEPOSITS_SCOTLAND = "safeDepositsScotland"
    LPS_SCOTLAND = "lpsScotland"


class CertificateReminder(Base):
    """A reminder that one manager has had, for one threshold before one expiry date."""

    __tablename__ = "certificate_reminders"
    __table_args__ = (Index(None, "sent_date", "membership_id"),)

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    kind: Mapped[CertificateKind] = mapped_column(primary_key=True)
    expiry_date: Mapped[date] = mapped_column(primary_key=True)
    threshold_days: Mapped[int] = mapped_column(primary_key=True)
    sent_date: Mapped[date]


class MoveInRecord(Base):
    """The move-in duties of a tenancy that a manager or a job has recorded as done."""

    __tablename__ = "move_in_records"

    tenancy_id: Mapped[UUID] = mapped_column(
        ForeignKey("tenancies.id", ondelete="CASCADE"), primary_key=True
    )
    right_to_rent_date: Mapped[date | None]
    # When a tenant's time-limited status must be checked again.
    right_to_rent_follow_up_date: Mapped[date | None] = mapped_column(index=True)
    gas_safety_given_date: Mapped[date | None]
    epc_given_date: Mapped[date | None]
    eicr_given_date: Mapped[date | None]
    alarms_tested_date: Mapped[date | None]
    deposit_received_date: Mapped[date | None]
    deposit_scheme: Mapped[DepositScheme | None]
    deposit_reference: Mapped[str | None]
    deposit_protected_date: Mapped[date | None]
    prescribed_information_date: Mapped[date | None]
