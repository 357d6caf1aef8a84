from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, select, true, union
from sqlalchemy.orm import aliased

from fanlight.accounts.models import Agency, Contact, Membership, Supplier, User
from fanlight.core.access import Actor
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.search import build_search_filter, fold_text
from fanlight.messaging.members import FINAL_TENANCY_STATUSES, MEMBER_USER_IDS, MEMBERSHIP_IDS
from fanlight.messaging.models import Message, Thread, UnreadCounter
from fanlight.messaging.permissions import (
    MESSAGE_LOAD_OPTIONS,
    build_audience_filter,
    build_thread_filter,
    get_thread_message,
)
from fanlight.messaging.rules import PREVIEW_LENGTH
from fanlight.notifications.queries import MAX_UNREAD_COUNT
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyTenant


def select_thread_details(actor: Actor, thread_ids: list[UUID]) -> Select[Any]:
    last_message = (
        select(
            func.jsonb_build_object(
                *("body", func.left(Message.body, PREVIEW_LENGTH)),
                *("sender_id", Message.sender_id),
                *("sender_name", User.name),
                *("has_attachment", Message.attachment_file_id.is_not(None)),
            ).label("preview"),
            Message.created_at,
        )
        .join(User)
        .where(Message.thread_id == Thread.id, build_audience_filter(actor))
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .correlate(Thread)
        .lateral()
    )
    is_own_counter = (UnreadCounter.thread_id == Thread.id) & (
        UnreadCounter.membership_id == actor.membership_id
    )
    return (
        SELECT_THREAD_CONTEXTS.add_columns(
            last_message.c.preview.label("last_message"),
            last_message.c.created_at.label("last_message_at"),
            func.coalesce(UnreadCounter.message_count, 0).label("unread_count"),
        )
        .outerjoin_from(Thread, last_message, true())
        .outerjoin_from(Thread, UnreadCounter, is_own_counter)
        .where(Thread.id.in_(thread_ids))
        .order_by(Thread.last_activity_at.desc(), Thread.id.desc())
    )


def select_thread_contexts() -> Select[Any]:
    """Select each thread with the columns that are the same for every member."""
    landlord = aliased(Contact)
    tenant_names = (
        select(Contact.name)
        .join(TenancyTenant)
        .where(TenancyTenant.tenancy_id == Thread.tenancy_id)
        .order_by(TenancyTenant.position)
        .correlate(Thread)
    )
    return (
        select(
            Thread.id,
            Thread.context_type,
            Thread.property_id,
            Thread.subject,
            Property.address1,
            Property.town,
            Tenancy.room_name,
            func.coalesce(Tenancy.status.in_(FINAL_TENANCY_STATUSES), False).label("is_closed"),
            func.coalesce(Agency.name, landlord.name).label("manager_name"),
            Supplier.name.label("supplier_name"),
            func.array(tenant_names.scalar_subquery()).label("tenant_names"),
            MEMBER_USER_IDS.label("member_ids"),
        )
        .join_from(Thread, Property)
        .outerjoin(Agency, Agency.id == Property.agency_id)
        .outerjoin(landlord, landlord.id == Property.landlord_id)
        .outerjoin(Tenancy, Tenancy.id == Thread.tenancy_id)
        .outerjoin(Supplier, Supplier.id == Thread.supplier_id)
    )


SELECT_THREAD_CONTEXTS = select_thread_contexts()


def build_thread_search_filter(search: str) -> ColumnElement[bool]:
    """Match the address, a tenant's name, or an order's supplier and subject."""
    order_text = fold_text(func.concat_ws(" ", Supplier.name, Thread.subject))
    thread_ids = select(Thread.id).correlate(None)
    tenancy_ids = select(TenancyTenant.tenancy_id).join(Contact)
    return Thread.id.in_(
        union(
            thread_ids.join(Property).where(build_search_filter(Property.search_text, search)),
            tenancy_ids.where(build_search_filter(Contact.search_text, search)),
            thread_ids.join(Supplier).where(build_search_filter(order_text, search)),
        )
    )


def fetch_thread_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    """Select the page's ids first, so that details are computed for those rows only."""
    statement = select(Thread.id).where(build_thread_filter(actor))
    for name in ("property_id", "context_type"):
        if name in query:
            statement = statement.where(getattr(Thread, name) == query[name])
    if "has_messages" in query:
        has_messages = Thread.message_count > 0
        statement = statement.where(has_messages if query["has_messages"] else ~has_messages)
    if "is_unread" in query:
        own_counters = select(UnreadCounter.thread_id).filter_by(membership_id=actor.membership_id)
        is_unread = Thread.id.in_(own_counters)
        statement = statement.where(is_unread if query["is_unread"] else ~is_unread)
    if query.get("search"):
        statement = statement.where(build_thread_search_filter(query["search"]))
    page = fetch_page(statement, query, [Thread.last_activity_at, Thread.id])
    rows = db.session.execute(select_thread_details(actor, page["items"])).mappings()
    return {**page, "items": [dict(row) for row in rows]}


def get_thread_detail(actor: Actor, thread: Thread) -> dict[str, Any]:
    row = db.session.execute(select_thread_details(actor, [thread.id])).mappings().one()
    membership_ids = select(func.unnest(MEMBERSHIP_IDS)).select_from(Thread).filter_by(id=thread.id)
    members = db.session.execute(
        select(User.id, User.name, Membership.role)
        .join_from(Membership, User)
        .where(Membership.id == any_(func.array(membership_ids.scalar_subquery())))
        .order_by(User.name)
    )
    return {**row, "members": members.mappings().all()}


def fetch_message_page(actor: Actor, thread: Thread, query: Mapping[str, Any]) -> Page:
    statement = select(Message).where(Message.thread_id == thread.id, build_audience_filter(actor))
    if "after" in query:
        boundary = get_thread_message(actor, thread, query["after"])
        statement = statement.where(Message.sequence_number > boundary.sequence_number)
    return fetch_page(
        statement.options(*MESSAGE_LOAD_OPTIONS),
        query,
        [Message.sequence_number],
        is_descending="after" not in query,
    )


def count_unread_messages(actor: Actor) -> int:
    """Return the number of unread messages, up to `MAX_UNREAD_COUNT`."""
    counts = db.session.scalars(
        select(UnreadCounter.message_count)
        .join(Thread)
        .where(UnreadCounter.membership_id == actor.membership_id, build_thread_filter(actor))
        .limit(MAX_UNREAD_COUNT)
    )
    return min(sum(counts), MAX_UNREAD_COUNT)
