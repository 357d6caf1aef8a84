from typing import Any
from uuid import UUID

import requests
from sqlalchemy import select

from fanlight.accounts.models import Contact, Membership, User
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.mail import MailContent, send_mail
from fanlight.notifications.models import Notification
from fanlight.notifications.permissions import RECIPIENT_HAS_ACCESS

PUSH_TIMEOUT_SECONDS = 5


def find_deliverable_notification(notification_id: UUID) -> Notification | None:
    """Return the notification, unless it was deleted or its recipient has since lost access."""
    statement = select(Notification).where(Notification.id == notification_id, RECIPIENT_HAS_ACCESS)
    return db.session.scalar(statement)


@register_job("notifications.send_email")
def send_notification_email(notification_id: UUID, *, is_skipped_if_read: bool) -> None:
    notification = find_deliverable_notification(notification_id)
    if notification is None or (is_skipped_if_read and notification.read_at):
        return
    role = db.session.get_one(Membership, notification.membership_id).role
    content = MailContent(
        subject=notification.title,
        paragraphs=[notification.body],
        action_path=f"{notification.path}?role={role}",
    )
    send_mail(db.session.get_one(User, notification.user_id).email, content)


@register_job("notifications.send_push")
def send_notification_push(notification_id: UUID) -> None:
    """Post the notification to PUSH_ENDPOINT_URL. An error reply raises, so the job is retried."""
    notification = find_deliverable_notification(notification_id)
    if notification is None or notification.read_at:
        return
    push_token = db.session.get_one(User, notification.user_id).push_token
    endpoint_url = get_config().push_endpoint_url
    if push_token and endpoint_url:
        payload = {
            "pushToken": push_token,
            "notificationId": str(notification.id),
            "title": notification.title,
            "body": notification.body,
            "isUrgent": notification.is_urgent,
        }
        requests.post(endpoint_url, json=payload, timeout=PUSH_TIMEOUT_SECONDS).raise_for_status()


@register_job("notifications.send_contact_mail")
def send_contact_mail(contact_id: UUID, **content: Any) -> None:
    contact = db.session.get(Contact, contact_id)
    if contact is not None and contact.email:
        send_mail(contact.email, MailContent(**content))
