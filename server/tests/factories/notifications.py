from uuid import uuid4

from sqlalchemy import select

from fanlight.core.database import db
from fanlight.notifications.models import Notification, NotificationCategory
from fanlight.notifications.services import NotificationContent, notify_members


def create_notification(recipient, **values):
    """Notify the membership `recipient`, and return the stored notification."""
    defaults = {
        "category": NotificationCategory.MAINTENANCE,
        "kind": "maintenanceReported",
        "ref_id": uuid4(),
        "title": "New repair",
        "body": "The kitchen tap is leaking.",
        "path": "/maintenance-requests",
    }
    content = NotificationContent(**(defaults | values))
    notify_members([recipient.id], content, None)
    return db.session.scalars(select(Notification).filter_by(ref_id=content.ref_id)).one()
