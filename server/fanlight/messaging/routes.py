from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from fanlight.core.access import allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.records import get_column_values
from fanlight.core.schemas import build_page_schema
from fanlight.messaging import queries, services
from fanlight.messaging.models import Message
from fanlight.messaging.permissions import (
    get_thread_message,
    get_visible_message,
    get_visible_thread,
)
from fanlight.messaging.schemas import (
    MessageCreateSchema,
    MessageQuerySchema,
    MessageSchema,
    ThreadDetailSchema,
    ThreadQuerySchema,
    ThreadReadSchema,
    ThreadSchema,
)
from fanlight.notifications.schemas import UnreadCountSchema

blueprint = Blueprint("messaging", __name__)


@blueprint.get("/threads")
@allow_signed_in
@blueprint.arguments(ThreadQuerySchema, location="query")
@blueprint.response(200, build_page_schema(ThreadSchema))
def list_threads(query: dict[str, Any]) -> Page:
    """List threads, most recently active first. A thread has the id of its context."""
    return queries.fetch_thread_page(get_actor(), query)


@blueprint.get("/threads/unread-count")
@allow_signed_in
@blueprint.response(200, UnreadCountSchema)
def get_unread_message_count() -> dict[str, int]:
    return {"unread_count": queries.count_unread_messages(get_actor())}


@blueprint.get("/threads/<uuid:thread_id>")
@allow_signed_in
@blueprint.response(200, ThreadDetailSchema)
def get_thread(thread_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    return queries.get_thread_detail(actor, get_visible_thread(actor, thread_id))


@blueprint.post("/threads/<uuid:thread_id>/read")
@allow_signed_in
@blueprint.arguments(ThreadReadSchema)
@blueprint.response(200, ThreadDetailSchema)
def mark_thread_read(body: dict[str, Any], thread_id: UUID) -> dict[str, Any]:
    """Mark the thread as read up to and including `messageId`."""
    actor = get_actor()
    thread = get_visible_thread(actor, thread_id, lock=True)
    services.mark_thread_read(actor, thread, get_thread_message(actor, thread, body["message_id"]))
    return queries.get_thread_detail(actor, thread)


@blueprint.get("/threads/<uuid:thread_id>/messages")
@allow_signed_in
@blueprint.arguments(MessageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(MessageSchema))
def list_messages(query: dict[str, Any], thread_id: UUID) -> Page:
    """List messages, newest first. With `after`, list the later ones, oldest first."""
    actor = get_actor()
    return queries.fetch_message_page(actor, get_visible_thread(actor, thread_id), query)


@blueprint.post("/threads/<uuid:thread_id>/messages")
@allow_signed_in
@blueprint.arguments(MessageCreateSchema)
@blueprint.response(201, MessageSchema)
def send_message(body: dict[str, Any], thread_id: UUID) -> dict[str, Any]:
    actor = get_actor()
    thread = services.lock_thread_with_audience(actor, thread_id)
    message = services.send_message(actor, thread, **body)
    return {**get_column_values(message), "sender": actor, "attachment": message.attachment}


@blueprint.get("/messages/<uuid:message_id>")
@allow_signed_in
@blueprint.response(200, MessageSchema)
def get_message(message_id: UUID) -> Message:
    return get_visible_message(get_actor(), message_id)
