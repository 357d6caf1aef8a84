from typing import Any
from uuid import UUID

from fanlight.accounts.models import Contact, User
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.mail import MailContent, send_mail
from fanlight.notifications.models import Notification


@register_job("notifications.send_email")
def send_notification_email(notification_id: UUID) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None:
        return
    user = db.session.get_one(User, notification.user_id)
    content = MailContent(
        subject=notification.title, paragraphs=[notification.body], action_path=notification.path
    )
    send_mail(user.email, content)


@register_job("notifications.send_contact_mail")
def send_contact_mail(contact_id: UUID, **content: Any) -> None:
    contact = db.session.get(Contact, contact_id)
    if contact is not None and contact.email:
        send_mail(contact.email, MailContent(**content))
