from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, func, select, update

from fanlight.core.access import Actor, Role
from fanlight.core.database import db
from fanlight.core.deferred_writes import build_bulk_insert, defer_insert, defer_write
from fanlight.core.errors import ConflictError
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import RecordType, get_visible_row
from fanlight.files.attachments import attach_files, authorize_files
from fanlight.messaging.members import (
    CURRENT_TENANT_CONTACT_IDS,
    SELECT_MEMBERS,
    SELECT_THREAD_PARTIES,
    find_members,
)
from fanlight.messaging.models import Message, Thread, UnreadCounter
from fanlight.messaging.permissions import build_audience_filter, build_thread_filter
from fanlight.messaging.rules import build_preview
from fanlight.notifications.models import NotificationCategory
from fanlight.notifications.services import (
    NotificationContent,
    add_preference_columns,
    delete_notifications,
    mark_record_notifications_read,
    notify_recipients,
)

NOTIFICATION_KIND = "messageReceived"
# A message that is read or followed by another within this time causes no email.
EMAIL_DELAY = timedelta(minutes=10)

SELECT_AUDIENCE = SELECT_THREAD_PARTIES.add_columns(
    Thread.property_id, Thread.message_count, CURRENT_TENANT_CONTACT_IDS.label("tenant_contact_ids")
).with_for_update(of=Thread, key_share=True)
SELECT_RECIPIENTS = add_preference_columns(SELECT_MEMBERS, NotificationCategory.MESSAGES)


def lock_thread_with_audience(actor: Actor, thread_id: UUID) -> Row[Any]:
    """One statement can lock and read, since no holder of a thread's lock changes its audience."""
    return get_visible_row(SELECT_AUDIENCE, Thread, thread_id, build_thread_filter(actor))


def send_message(
    actor: Actor,
    thread: Row[Any],
    *,
    body: str,
    attachment_file_id: UUID | None,
    client_id: UUID | None,
) -> Message:
    """Append a message to `thread`, a row of `lock_thread_with_audience`."""
    file_ids = [attachment_file_id] if attachment_file_id else []
    files = authorize_files(actor, file_ids)
    if actor.role == Role.TENANT and not thread.tenant_contact_ids:
        raise ConflictError("threadClosed", f"The tenancy of thread {thread.id} has ended")
    members = find_members(thread, SELECT_RECIPIENTS)

    message = defer_insert(
        Message(
            thread_id=thread.id,
            sequence_number=thread.message_count + 1,
            sender_id=actor.user_id,
            sender_role=actor.role,
            body=body,
            attachment=files[0] if files else None,
            attachment_file_id=attachment_file_id,
            tenant_contact_ids=thread.tenant_contact_ids or [],
            manager_ids=get_private_manager_ids(thread),
            client_id=client_id,
        )
    )
    defer_write(
        update(Thread)
        .filter_by(id=thread.id)
        .values(message_count=message.sequence_number, last_activity_at=message.created_at)
    )
    attach_files(file_ids, RecordType.MESSAGE, message.id)
    user_ids = [member.user_id for member in members]
    emit_after_commit(user_ids, "message.new", {"id": message.id, "threadId": thread.id})

    if recipient_ids := [member.id for member in members if member.id != actor.membership_id]:
        increment_unread_counters(thread.id, recipient_ids)
        content = NotificationContent(
            category=NotificationCategory.MESSAGES,
            kind=NOTIFICATION_KIND,
            ref_id=thread.id,
            title=f"{actor.name or 'New message'} · {thread.address1}",
            body=build_preview(body),
            path=f"/threads/{thread.id}",
            property_id=thread.property_id,
        )
        delete_notifications(recipient_ids, NOTIFICATION_KIND, thread.id)
        notify_recipients(members, content, actor, email_delay=EMAIL_DELAY)
    return message


def get_private_manager_ids(audience: Row[Any]) -> list[UUID] | None:
    """Return the managers in `audience`, or None if it includes a tenant or a supplier."""
    if audience.tenant_contact_ids or audience.supplier_id:
        return None
    return list(filter(None, [audience.agency_id, audience.landlord_user_id]))


def increment_unread_counters(thread_id: UUID, membership_ids: Sequence[UUID]) -> None:
    rows = [
        {"membership_id": membership_id, "thread_id": thread_id, "message_count": 1}
        for membership_id in membership_ids
    ]
    defer_write(
        build_bulk_insert(UnreadCounter, rows).on_conflict_do_update(
            index_elements=["membership_id", "thread_id"],
            set_={"message_count": UnreadCounter.message_count + 1},
        )
    )


def mark_thread_read(actor: Actor, thread: Thread, last_read_message: Message) -> None:
    """Mark the locked `thread` as read up to `last_read_message`. Later messages stay unread."""
    later_message_count = db.session.execute(
        select(func.count()).where(
            Message.thread_id == thread.id,
            Message.sequence_number > last_read_message.sequence_number,
            Message.sender_id != actor.user_id,
            build_audience_filter(actor),
        )
    ).scalar_one()
    counter_key = {"membership_id": actor.membership_id, "thread_id": thread.id}
    if later_message_count:
        unread_count = func.least(UnreadCounter.message_count, later_message_count)
        defer_write(
            update(UnreadCounter).filter_by(**counter_key).values(message_count=unread_count)
        )
    else:
        defer_write(delete(UnreadCounter).filter_by(**counter_key))
        mark_record_notifications_read(actor, NOTIFICATION_KIND, thread.id)
