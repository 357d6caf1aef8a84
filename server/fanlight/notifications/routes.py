from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.access import allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.notifications import queries, services
from fanlight.notifications.models import Notification, NotificationPreference
from fanlight.notifications.schemas import (
    NotificationPreferenceSchema,
    NotificationPreferenceUpdateSchema,
    NotificationQuerySchema,
    NotificationSchema,
    UnreadCountSchema,
)

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@allow_signed_in
@blueprint.arguments(NotificationQuerySchema, location="query")
@blueprint.response(200, build_page_schema(NotificationSchema))
def list_notifications(query: dict[str, Any]) -> Page:
    """List the notifications of all the caller's memberships, newest first."""
    return queries.fetch_notification_page(get_actor(), query)


@blueprint.get("/notifications/unread-count")
@allow_signed_in
@blueprint.response(200, UnreadCountSchema)
def get_unread_notification_count() -> dict[str, int]:
    return {"unread_count": queries.count_unread_notifications(get_actor())}


@blueprint.post("/notifications/read-all")
@allow_signed_in
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    services.mark_notifications_read(get_actor())


@blueprint.get("/notifications/<uuid:notification_id>")
@allow_signed_in
@blueprint.response(200, NotificationSchema)
def get_notification(notification_id: UUID) -> Notification:
    return queries.get_visible_notification(get_actor(), notification_id)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@allow_signed_in
@blueprint.response(200, NotificationSchema)
def mark_notification_read(notification_id: UUID) -> Notification:
    notification = queries.get_visible_notification(get_actor(), notification_id)
    services.mark_notifications_read(get_actor(), Notification.id == notification.id)
    return notification


@blueprint.get("/me/notification-preferences")
@allow_signed_in
@blueprint.response(200, build_page_schema(NotificationPreferenceSchema))
def list_notification_preferences() -> Page:
    """List the preference of each category that applies to the caller's role."""
    return {"items": queries.get_preferences(get_actor()), "next_cursor": None}


@blueprint.patch("/me/notification-preferences")
@allow_signed_in
@blueprint.arguments(NotificationPreferenceUpdateSchema)
@blueprint.response(200, NotificationPreferenceSchema)
def update_notification_preference(body: dict[str, Any]) -> NotificationPreference:
    """Change the channels of `category`. Urgent notifications ignore preferences."""
    category = body.pop("category")
    return services.update_preference(get_actor(), category, body)
