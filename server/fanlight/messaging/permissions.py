"""A thread is visible to its property's managers, and to its own tenants or supplier."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, any_, func, or_, select, type_coerce
from sqlalchemy.orm import joinedload

from fanlight.accounts.models import Contact
from fanlight.core.access import Actor, Role
from fanlight.core.records import RecordType, get_visible_record, is_record_visible
from fanlight.files.attachments import register_file_policy
from fanlight.files.models import FileAttachment
from fanlight.messaging.models import Message, Thread
from fanlight.properties.permissions import build_manager_filter
from fanlight.tenancies.permissions import build_tenant_filter

MESSAGE_LOAD_OPTIONS = (joinedload(Message.sender, innerjoin=True), joinedload(Message.attachment))


def build_thread_filter(actor: Actor) -> ColumnElement[bool]:
    if actor.role == Role.SUPPLIER:
        return Thread.supplier_id == actor.supplier_id
    if actor.role == Role.TENANT:
        return build_tenant_filter(actor, Thread.tenancy_id)
    return build_manager_filter(actor, Thread.property_id)


def build_tenant_audience_filter(contact_ids: ColumnElement[Any]) -> ColumnElement[bool]:
    return Message.tenant_contact_ids.bool_op("&&")(contact_ids)


def get_manager_id(actor: Actor) -> UUID:
    """Return the value by which `Message.manager_ids` names `actor`, which may be a placeholder."""
    return actor.agency_id if actor.is_agent and actor.agency_id is not None else actor.user_id


def build_manager_audience_filter(manager_id: UUID | ColumnElement[Any]) -> ColumnElement[bool]:
    is_named = type_coerce(manager_id, Uuid) == any_(Message.manager_ids)
    return or_(Message.manager_ids.is_(None), is_named)


def build_audience_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that `actor` may read a `Message` of a visible thread."""
    if actor.role == Role.TENANT:
        # A placeholder that the thread filter expands with IN cannot also be bound as an array.
        contact_ids = select(Contact.id).where(Contact.id.in_(actor.contact_ids)).correlate(None)
        return build_tenant_audience_filter(func.array(contact_ids.scalar_subquery()))
    return build_manager_audience_filter(get_manager_id(actor))


def build_message_filter(actor: Actor) -> ColumnElement[bool]:
    thread = select(Thread.id).where(Thread.id == Message.thread_id, build_thread_filter(actor))
    return and_(thread.exists(), build_audience_filter(actor))


def get_visible_thread(actor: Actor, thread_id: UUID, *, lock: bool = False) -> Thread:
    return get_visible_record(Thread, thread_id, build_thread_filter(actor), lock=lock)


def get_visible_message(actor: Actor, message_id: UUID) -> Message:
    message_filter = build_message_filter(actor)
    return get_visible_record(Message, message_id, message_filter, options=MESSAGE_LOAD_OPTIONS)


def get_thread_message(actor: Actor, thread: Thread, message_id: UUID) -> Message:
    """Return the message, or raise 403 unless it is a readable message of the visible `thread`."""
    message_filter = and_(Message.thread_id == thread.id, build_audience_filter(actor))
    return get_visible_record(Message, message_id, message_filter)


@register_file_policy(RecordType.MESSAGE)
def can_read_attachment(actor: Actor, attachment: FileAttachment) -> bool:
    return is_record_visible(Message, attachment.record_id, build_message_filter(actor))
