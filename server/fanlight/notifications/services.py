from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SelectBase, Update, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from fanlight.accounts.models import Membership, User
from fanlight.accounts.sessions import IS_ENABLED
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.core.deferred_writes import defer_insert, defer_write
from fanlight.core.jobs import enqueue_job
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.notifications.models import (
    Notification,
    NotificationCategory,
    NotificationPreference,
)

# The ids, or a select of them, which saves a query.
MembershipIds = Collection[UUID] | SelectBase

PUSH_RETRY_PERIOD = timedelta(hours=1)
SELECT_ENABLED_MEMBERSHIPS = (
    select(Membership.id, Membership.user_id, Membership.role)
    .join_from(Membership, User)
    .where(IS_ENABLED)
)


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
    membership_ids: MembershipIds,
    content: NotificationContent,
    actor: Actor | None,
    *,
    email_delay: timedelta = timedelta(0),
) -> None:
    """Notify each membership, except that through which `actor` caused the notification.

    With `email_delay`, the email is sent only if the notification is still unread by then.
    """
    recipients = find_recipients(membership_ids, content.category)
    notify_recipients(recipients, content, actor, email_delay=email_delay)


def notify_recipients(
    recipients: Iterable[Row[Any]],
    content: NotificationContent,
    actor: Actor | None,
    *,
    email_delay: timedelta = timedelta(0),
) -> None:
    """Do the same as `notify_members`, without a query, for rows of `find_recipients`."""
    values = {**asdict(content), "actor_user_id": actor.user_id if actor else None}
    for recipient in recipients:
        if actor is not None and recipient.id == actor.membership_id:
            continue
        should_push = content.is_urgent or recipient.is_push_enabled
        notification = defer_insert(
            Notification(
                user_id=recipient.user_id,
                membership_id=recipient.id,
                should_push=should_push,
                **values,
            )
        )
        emit_after_commit([recipient.user_id], "notification.new", {"id": notification.id})
        if should_push and recipient.push_token and get_config().push_endpoint_url:
            enqueue_job("notifications.send_push", notification.id, retry_period=PUSH_RETRY_PERIOD)
        if content.is_urgent or recipient.is_email_enabled:
            arguments = {"is_skipped_if_read": bool(email_delay)}
            enqueue_job("notifications.send_email", notification.id, arguments, delay=email_delay)


def find_recipients(
    membership_ids: MembershipIds, category: NotificationCategory
) -> Sequence[Row[Any]]:
    """Return the enabled memberships among `membership_ids`, with their preferences."""
    statement = add_preference_columns(SELECT_ENABLED_MEMBERSHIPS, category)
    return db.session.execute(statement.where(Membership.id.in_(membership_ids))).all()


def add_preference_columns(statement: Select[Any], category: NotificationCategory) -> Select[Any]:
    """Add what `notify_recipients` reads to a select of memberships and their users."""
    return statement.add_columns(
        User.push_token,
        NotificationPreference.is_push_enabled.is_not(False).label("is_push_enabled"),
        NotificationPreference.is_email_enabled.is_not(False).label("is_email_enabled"),
    ).outerjoin(
        NotificationPreference,
        (NotificationPreference.user_id == User.id) & (NotificationPreference.category == category),
    )


def delete_notifications(membership_ids: Collection[UUID], kind: str, ref_id: UUID) -> None:
    """Delete the notifications that a new one of the same `kind` and `ref_id` supersedes."""
    defer_write(
        delete(Notification)
        .filter_by(kind=kind, ref_id=ref_id)
        .where(Notification.membership_id.in_(membership_ids))
    )


def build_read_update(actor: Actor) -> Update:
    return (
        update(Notification)
        .filter_by(user_id=actor.user_id, read_at=None)
        .values(read_at=get_now())
    )


def mark_notifications_read(actor: Actor, *conditions: ColumnElement[bool]) -> None:
    db.session.execute(build_read_update(actor).where(*conditions))


def mark_record_notifications_read(actor: Actor, kind: str, ref_id: UUID) -> None:
    defer_write(build_read_update(actor).filter_by(kind=kind, ref_id=ref_id))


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
