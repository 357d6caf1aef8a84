from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import Contact
from fanlight.core.database import JsonObject, Record
from fanlight.rent_notices.form import ServiceMethod
from fanlight.tenancies.models import RentPeriod, Tenancy

# The date from which a tenancy's 12 months between increases are counted.
INTERVAL_START_DATE = func.coalesce(Tenancy.last_rent_increase_date, Tenancy.start_date)
Index("ix_tenancies_interval_start_date", INTERVAL_START_DATE, Tenancy.id)


class RentNoticeStatus(StrEnum):
    SERVED = "served"
    ACCEPTED = "accepted"
    CHALLENGED = "challenged"
    WITHDRAWN = "withdrawn"
    NOT_SERVED = "notServed"


class TenantResponse(StrEnum):
    ACCEPTED = "accepted"
    CHALLENGED = "challenged"


class Outcome(StrEnum):
    NO_APPLICATION = "noApplication"
    AGREED = "agreed"
    TRIBUNAL = "tribunal"


class RentNoticeRecipient(Record):
    """The service on one joint tenant, and that tenant's response."""

    __tablename__ = "rent_notice_recipients"
    __table_args__ = (UniqueConstraint("notice_id", "position"),)

    notice_id: Mapped[UUID] = mapped_column(ForeignKey("rent_notices.id"))
    position: Mapped[int]
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"), index=True)
    # The address that the notice is emailed to. Null for service on paper.
    email: Mapped[str | None]
    emailed_at: Mapped[datetime | None]
    response: Mapped[TenantResponse | None]
    responded_at: Mapped[datetime | None]
    note: Mapped[str | None]

    contact: Mapped[Contact] = relationship(lazy="raise")


class RentNotice(Record):
    """A notice is open, which means waiting to take effect, until `closed_at` is set."""

    __tablename__ = "rent_notices"
    __table_args__ = (
        CheckConstraint("proposed_rent_pence > current_rent_pence", name="rent_is_higher"),
        CheckConstraint("effective_date >= served_date + interval '2 months'", name="gives_notice"),
        CheckConstraint("new_rent_pence <= proposed_rent_pence", name="rent_within_proposal"),
        CheckConstraint("new_rent_start_date >= effective_date", name="starts_after_notice"),
        Index(None, "tenancy_id", unique=True, postgresql_where=text("closed_at IS NULL")),
        Index(None, "tenancy_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "served_date"),
    )

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"))
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    status: Mapped[RentNoticeStatus] = mapped_column(default=RentNoticeStatus.SERVED)
    rent_period: Mapped[RentPeriod]
    current_rent_pence: Mapped[int]
    proposed_rent_pence: Mapped[int]
    service_method: Mapped[ServiceMethod]
    served_date: Mapped[date]
    effective_date: Mapped[date]
    # When the last tenant's email was sent, provided that it was on `served_date`.
    emailed_at: Mapped[datetime | None]
    # Every value on the form. `FORM_SNAPSHOT_SCHEMA` loads it.
    form_snapshot: Mapped[JsonObject] = mapped_column(deferred=True)
    signature_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    pdf_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"))
    outcome: Mapped[Outcome | None]
    # What the notice changes the rent to, and from when. Null while a challenge has no outcome.
    new_rent_pence: Mapped[int | None]
    new_rent_start_date: Mapped[date | None]
    applied_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    tenancy: Mapped[Tenancy] = relationship(lazy="raise")
    recipients: Mapped[list[RentNoticeRecipient]] = relationship(
        order_by=RentNoticeRecipient.position, lazy="raise"
    )

    @property
    def is_open(self) -> bool:
        return self.closed_at is None

    @property
    def is_awaiting_email(self) -> bool:
        is_email = self.service_method is ServiceMethod.EMAIL
        return self.is_open and is_email and self.emailed_at is None


class RentChange(Record):
    """One entry of a tenancy's rent history. It is pending until `applied_at` is set."""

    __tablename__ = "rent_changes"
    __table_args__ = (
        Index(None, "tenancy_id", unique=True, postgresql_where=text("applied_at IS NULL")),
        Index(None, "tenancy_id", "start_date"),
    )

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"))
    # Null for a change that was made under local rules, where Form 4A does not apply.
    notice_id: Mapped[UUID | None] = mapped_column(ForeignKey("rent_notices.id"), unique=True)
    previous_rent_pence: Mapped[int]
    rent_pence: Mapped[int]
    start_date: Mapped[date]
    applied_at: Mapped[datetime | None]
