from collections.abc import Collection
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Membership
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.core.mail import MailContent
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import add_record
from fanlight.notifications.models import Notification, NotificationCategory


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
    property_id: UUID | None = None
    # An urgent notification is pushed and emailed whatever the recipient's preferences.
    is_urgent: bool = False


def notify_members(
    membership_ids: Collection[UUID], content: NotificationContent, actor: Actor | None
) -> None:
    """Notify each membership, except that through which `actor` caused the notification."""
    recipient_ids = set(membership_ids) - {actor.membership_id if actor else None}
    for membership in db.session.scalars(
        select(Membership).where(Membership.id.in_(recipient_ids))
    ):
        notification = add_record(
            Notification(
                user_id=membership.user_id,
                membership_id=membership.id,
                actor_user_id=actor.user_id if actor else None,
                **asdict(content),
            )
        )
        emit_after_commit([membership.user_id], "notification.new", {"id": notification.id})
        enqueue_job("notifications.send_email", notification.id)


def enqueue_contact_mail(contact_id: UUID, content: MailContent) -> None:
    """Email a contact, who needs no account. A contact without an address gets nothing."""
    enqueue_job("notifications.send_contact_mail", contact_id, asdict(content))
