from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Record
from fanlight.properties.models import Property


class ReferenceProduct(StrEnum):
    FULL_REPORT = "fullReport"
    CREDIT_ONLY = "creditOnly"
    OPEN_BANKING = "openBanking"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


class ReferenceStatus(StrEnum):
    AWAITING_PAYMENT = "awaitingPayment"
    SUBMITTED = "submitted"
    IN_PROGRESS = "inProgress"
    COMPLETED = "completed"
    # The check was not carried out. This says nothing about the applicant.
    FAILED = "failed"


class ReferenceOutcome(StrEnum):
    ACCEPTABLE = "acceptable"
    GUARANTOR_ADVISED = "guarantorAdvised"
    NEEDS_REVIEW = "needsReview"


OPEN_STATUSES = (ReferenceStatus.SUBMITTED, ReferenceStatus.IN_PROGRESS)


class ReferenceRequest(Record):
    """A reference ordered from the provider or, without a `product`, one obtained elsewhere."""

    __tablename__ = "reference_requests"
    __table_args__ = (
        CheckConstraint("num_nonnulls(agency_id, owner_user_id) = 1", name="one_owner"),
        CheckConstraint(
            "product IS NULL OR (status = 'awaitingPayment') = (payment_id IS NULL)",
            name="submitted_if_paid",
        ),
        Index(None, "created_at", "id"),
        Index(
            None,
            "paid_date",
            postgresql_where=text("payment_status = 'paid' AND status <> 'completed'"),
        ),
    )

    # The agency or the landlord that ordered it, which alone sees it if it has no property.
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"), index=True)
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    orderer_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    property_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("properties.id", ondelete="SET NULL"), index=True
    )
    tenancy_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenancies.id"), index=True)
    applicant_name: Mapped[str]
    applicant_email: Mapped[str]
    monthly_rent_share_pence: Mapped[int | None]
    product: Mapped[ReferenceProduct | None]
    price_pence: Mapped[int] = mapped_column(default=0)
    status: Mapped[ReferenceStatus]
    payment_status: Mapped[PaymentStatus | None]
    # Advances only when the gateway is known to have declined the current attempt.
    payment_attempt_number: Mapped[int] = mapped_column(default=1)
    payment_id: Mapped[str | None] = mapped_column(unique=True)
    paid_date: Mapped[date | None]
    provider_ref: Mapped[str | None]
    provider_accepted_at: Mapped[datetime | None]
    outcome: Mapped[ReferenceOutcome | None]
    result_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))

    property: Mapped[Property | None] = relationship(lazy="raise")
