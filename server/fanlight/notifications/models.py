from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.database import Record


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
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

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
    read_at: Mapped[datetime | None]
