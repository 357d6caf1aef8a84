from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page, get_schema_columns
from fanlight.core.records import get_visible_record
from fanlight.notifications.models import Notification, NotificationPreference
from fanlight.notifications.permissions import build_notification_filter
from fanlight.notifications.rules import get_role_categories
from fanlight.notifications.schemas import NotificationSchema

# A badge shows any larger count as "99+", so counting stops here.
MAX_UNREAD_COUNT = 100
SELECT_NOTIFICATIONS = select(*get_schema_columns(Notification, NotificationSchema))


def get_visible_notification(actor: Actor, notification_id: UUID) -> Notification:
    return get_visible_record(Notification, notification_id, build_notification_filter(actor))


def fetch_notification_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    statement = SELECT_NOTIFICATIONS.where(build_notification_filter(actor))
    if "property_id" in query:
        statement = statement.where(Notification.property_id == query["property_id"])
    if "is_unread" in query:
        is_unread = Notification.read_at.is_(None)
        statement = statement.where(is_unread if query["is_unread"] else ~is_unread)
    return fetch_page(statement, query, [Notification.created_at, Notification.id])


def count_unread_notifications(actor: Actor) -> int:
    unread_ids = (
        select(Notification.id)
        .where(build_notification_filter(actor), Notification.read_at.is_(None))
        # The ordering makes PostgreSQL scan the index and stop at the limit.
        .order_by(Notification.created_at.desc())
        .limit(MAX_UNREAD_COUNT)
    )
    return db.session.execute(select(func.count()).select_from(unread_ids.subquery())).scalar_one()


def get_preferences(actor: Actor) -> list[NotificationPreference]:
    """Return the stored or default preference of each category that applies to `actor.role`."""
    stored_preferences = {
        preference.category: preference
        for preference in db.session.scalars(
            select(NotificationPreference).filter_by(user_id=actor.user_id)
        )
    }
    return [
        stored_preferences.get(category)
        or NotificationPreference(category=category, is_push_enabled=True, is_email_enabled=True)
        for category in get_role_categories(actor.role)
    ]
