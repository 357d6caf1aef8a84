from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Base, Record


class NotificationCategory(StrEnum):
    """The unit of a user's push and email preferences."""

    ACCOUNT = "account"
    AGREEMENTS = "agreements"
    COMPLIANCE = "compliance"
    DOCUMENTS = "documents"
    INSPECTIONS = "inspections"
    MAINTENANCE = "maintenance"
    MESSAGES = "messages"
    ORDERS = "orders"
    REFERENCING = "referencing"
    RENT_NOTICES = "rentNotices"
    TENANCIES = "tenancies"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "created_at", postgresql_where=text("read_at IS NULL")),
        Index(None, "user_id", "property_id", "created_at", "id"),
        Index(None, "ref_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    actor_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    category: Mapped[NotificationCategory]
    kind: Mapped[str]
    ref_id: Mapped[UUID]
    property_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    is_urgent: Mapped[bool]
    # Whether the phone should alert the user, by their preferences when it was created.
    should_push: Mapped[bool] = mapped_column(default=True)
    read_at: Mapped[datetime | None]


class NotificationPreference(Base):
    """A category without a row has both channels enabled."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    is_push_enabled: Mapped[bool] = mapped_column(default=True)
    is_email_enabled: Mapped[bool] = mapped_column(default=True)
