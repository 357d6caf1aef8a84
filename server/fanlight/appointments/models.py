from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.core.database import Record
from fanlight.properties.models import Property


class AppointmentStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Appointment(Record):
    """A landlord's request that an agency manage a property. `Property.agency_id` is the result."""

    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "property_id", unique=True, postgresql_where=text("status = 'pending'")),
    )

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id", ondelete="CASCADE"))
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The address of the agency's admin, who need not have an account yet.
    email: Mapped[str] = mapped_column(index=True)
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.PENDING)

    property: Mapped[Property] = relationship(lazy="raise")
