from collections.abc import Collection, Mapping
from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from fanlight.accounts.models import Membership, User
from fanlight.accounts.sessions import IS_ENABLED
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.notifications.models import (
    Notification,
    NotificationCategory,
    NotificationPreference,
)

PUSH_RETRY_PERIOD = timedelta(hours=1)


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`title` and `body` may name or quote the acting user, and no other person."""

    category: NotificationCategory
    kind: str
    ref_id: UUID
    title: str
    body: str
    # The path of the screen that the notification opens, such as `/agreements/ID`.
    path: str
    # A recipient who loses access to this property no longer sees the notification.
    property_id: UUID | None = None
    # An urgent notification is pushed and emailed whatever the recipient's preferences.
    is_urgent: bool = False


def notify_members(
    membership_ids: Collection[UUID],
    content: NotificationContent,
    actor: Actor | None,
    *,
    email_delay: timedelta = timedelta(0),
) -> None:
    """Notify each membership, except that through which `actor` caused the notification.

    With `email_delay`, the email is sent only if the notification is still unread by then.
    """
    recipient_ids = set(membership_ids) - {actor.membership_id if actor else None}
    for recipient in db.session.execute(select_recipients(recipient_ids, content.category)).all():
        notification = Notification(
            id=uuid4(),
            user_id=recipient.user_id,
            membership_id=recipient.id,
            actor_user_id=actor.user_id if actor else None,
            should_push=content.is_urgent or recipient.is_push_enabled,
            **asdict(content),
        )
        db.session.add(notification)
        emit_after_commit([recipient.user_id], "notification.new", {"id": notification.id})
        if notification.should_push and recipient.push_token and get_config().push_endpoint_url:
            enqueue_job("notifications.send_push", notification.id, retry_period=PUSH_RETRY_PERIOD)
        if content.is_urgent or recipient.is_email_enabled:
            arguments = {"is_skipped_if_read": bool(email_delay)}
            enqueue_job("notifications.send_email", notification.id, arguments, delay=email_delay)
    db.session.flush()


def select_recipients(
    membership_ids: Collection[UUID], category: NotificationCategory
) -> Select[Any]:
    return (
        select(
            Membership.id,
            Membership.user_id,
            User.push_token,
            NotificationPreference.is_push_enabled.is_not(False).label("is_push_enabled"),
            NotificationPreference.is_email_enabled.is_not(False).label("is_email_enabled"),
        )
        .join_from(Membership, User)
        .outerjoin(
            NotificationPreference,
            (NotificationPreference.user_id == User.id)
            & (NotificationPreference.category == category),
        )
        .where(Membership.id.in_(membership_ids), IS_ENABLED)
    )


def delete_notifications(membership_ids: Collection[UUID], kind: str, ref_id: UUID) -> None:
    """Delete the notifications that a new one of the same `kind` and `ref_id` supersedes."""
    db.session.execute(
        delete(Notification)
        .filter_by(kind=kind, ref_id=ref_id)
        .where(Notification.membership_id.in_(membership_ids))
    )


def mark_notifications_read(actor: Actor, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Notification)
        .filter_by(user_id=actor.user_id, read_at=None)
        .where(*conditions)
        .values(read_at=get_now())
    )


def mark_record_notifications_read(actor: Actor, kind: str, ref_id: UUID) -> None:
    mark_notifications_read(actor, Notification.kind == kind, Notification.ref_id == ref_id)


def update_preference(
    actor: Actor, category: NotificationCategory, changes: Mapping[str, bool]
) -> NotificationPreference:
    statement = (
        insert(NotificationPreference)
        .values(user_id=actor.user_id, category=category, **changes)
        .on_conflict_do_update(
            index_elements=["user_id", "category"], set_={"category": category, **changes}
        )
        .returning(NotificationPreference)
    )
    return db.session.scalars(statement).one()


def enqueue_contact_mail(contact_id: UUID, content: MailContent) -> None:
    """Email a contact, who needs no account. A contact without an address gets nothing."""
    enqueue_job("notifications.send_contact_mail", contact_id, asdict(content))
