from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import User
from fanlight.core.access import Role
from fanlight.core.database import Base, Record
from fanlight.files.models import File


class ThreadContextType(StrEnum):
    PROPERTY = "property"
    TENANCY = "tenancy"
    ORDER = "order"


class Thread(Record):
    """The conversation about one property, tenancy or order, whose id it shares.

    Its members are the property's managers, with the tenants of `tenancy_id` or the staff of
    `supplier_id`. They are derived on every read and never stored.
    """

    __tablename__ = "threads"
    __table_args__ = (
        CheckConstraint("(context_type = 'tenancy') = (tenancy_id IS NOT NULL)", name="tenancy"),
        CheckConstraint("(context_type = 'order') = (supplier_id IS NOT NULL)", name="supplier"),
        # A search filters by the included columns, and so reads no rows of the table.
        Index(
            "ix_threads_for_search",
            "last_activity_at",
            "id",
            postgresql_include=["property_id", "tenancy_id", "supplier_id", "subject"],
        ),
        Index(None, "supplier_id", "context_type", "last_activity_at", "id"),
        Index(None, "context_type", "last_activity_at", "id"),
        Index(
            "ix_threads_with_messages",
            "last_activity_at",
            "id",
            postgresql_where=text("message_count > 0"),
        ),
    )

    context_type: Mapped[ThreadContextType]
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    tenancy_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tenancies.id", ondelete="CASCADE"), index=True
    )
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    # What an order is for, such as "Gas safety check".
    subject: Mapped[str | None]
    message_count: Mapped[int] = mapped_column(server_default="0")
    last_activity_at: Mapped[datetime]


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("body <> '' OR attachment_file_id IS NOT NULL", name="has_content"),
        Index(None, "thread_id", "sequence_number", unique=True),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # Assigned under the thread's row lock, so it increases in commit order.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    sender_role: Mapped[Role]
    body: Mapped[str]
    attachment_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    # The tenants at the time of sending. No earlier or later tenant may read the message.
    tenant_contact_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Set when only managers could read the message: the agency and the landlord's user at the time
    # of sending. No later agency or landlord may read it.
    manager_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    # Lets the sending app match the message to its queued draft.
    client_id: Mapped[UUID | None]

    sender: Mapped[User] = relationship(lazy="raise")
    attachment: Mapped[File | None] = relationship(lazy="raise")


class UnreadCounter(Base):
    """The number of messages in a thread that a member has not read. Zero has no row."""

    __tablename__ = "unread_counters"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    message_count: Mapped[int]
