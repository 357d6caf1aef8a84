from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    or_,
    select,
    true,
)

from fanlight.accounts.models import Agency, Supplier, User
from fanlight.core.access import Actor, Role
from fanlight.core.cached_pages import fetch_page_with_cached_statement
from fanlight.core.database import db
from fanlight.core.pagination import Page, PageStatement, SortKey, convert_rows, fetch_page
from fanlight.core.search import build_search_filter, fold_text, split_search_terms
from fanlight.messaging.members import (
    IS_CLOSED,
    PARTY_COLUMNS,
    SELECT_THREAD_PARTIES,
    TENANTS,
    Landlord,
    add_member_ids,
    find_members,
)
from fanlight.messaging.models import Message, Thread, UnreadCounter
from fanlight.messaging.permissions import (
    MESSAGE_LOAD_OPTIONS,
    build_audience_filter,
    build_manager_audience_filter,
    build_tenant_audience_filter,
    build_thread_filter,
    get_manager_id,
    get_thread_message,
)
from fanlight.messaging.rules import PREVIEW_LENGTH
from fanlight.notifications.queries import MAX_UNREAD_COUNT
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.queries import build_tenancy_search_filter


def select_thread_details() -> Select[Any]:
    """Select threads for `get_reader_parameters`. The ids are text, which is faster to dump."""
    contact_ids = bindparam("contact_ids", type_=ARRAY(Uuid))
    last_message = (
        select(
            func.left(Message.body, PREVIEW_LENGTH).label("body"),
            cast(Message.sender_id, Text).label("sender_id"),
            User.name.label("sender_name"),
            Message.created_at.label("sent_at"),
        )
        .join(User)
        .where(
            Message.thread_id == Thread.id,
            or_(contact_ids.is_(None), build_tenant_audience_filter(contact_ids)),
            build_manager_audience_filter(bindparam("manager_id", type_=Uuid)),
        )
        .order_by(Message.sequence_number.desc())
        .limit(1)
        .correlate(Thread)
        .lateral()
    )
    unread_count = select(UnreadCounter.message_count).where(
        UnreadCounter.thread_id == Thread.id,
        UnreadCounter.membership_id == bindparam("membership_id"),
    )
    return (
        add_member_ids(
            SELECT_THREAD_PARTIES.with_only_columns(
                cast(Thread.id, Text).label("id"),
                cast(Thread.property_id, Text).label("property_id"),
                Thread.context_type,
                Thread.subject,
                Property.address1,
                Tenancy.room_name,
                IS_CLOSED.label("is_closed"),
                func.coalesce(Agency.name, Landlord.name).label("manager_name"),
                Supplier.name.label("supplier_name"),
                TENANTS.c.names.label("tenant_names"),
                func.coalesce(unread_count.scalar_subquery(), 0).label("unread_count"),
                *last_message.c,
            )
        )
        .outerjoin(Agency, Agency.id == Property.agency_id)
        .outerjoin(Supplier, Supplier.id == Thread.supplier_id)
        .outerjoin(last_message, true())
    )


SELECT_THREADS = (
    select_thread_details()
    .where(Thread.id == any_(bindparam("thread_ids", type_=ARRAY(Uuid))))
    .order_by(Thread.last_activity_at.desc(), Thread.id.desc())
)
SELECT_THREAD = (
    select_thread_details()
    .add_columns(*PARTY_COLUMNS.values())
    .where(Thread.id == bindparam("thread_id"))
)


def get_reader_parameters(actor: Actor) -> dict[str, Any]:
    return {
        "membership_id": actor.membership_id,
        "manager_id": get_manager_id(actor),
        "contact_ids": actor.contact_ids if actor.role == Role.TENANT else None,
    }


def describe_thread(values: dict[str, Any]) -> dict[str, Any]:
    return values | {
        "tenant_names": values["tenant_names"] or [],
        "last_message": values if values["sent_at"] else None,
        "member_ids": list(dict.fromkeys(values["member_ids"])),
    }


def build_thread_search_filter(search: str) -> ColumnElement[bool]:
    """Match the address, a tenant's name, or an order's supplier and subject."""
    return or_(
        build_tenancy_search_filter(Thread.property_id, Thread.tenancy_id, search),
        and_(
            Thread.supplier_id.is_not(None),
            *map(build_order_term_filter, split_search_terms(search)),
        ),
    )


def build_order_term_filter(term: str) -> ColumnElement[bool]:
    """A subject is the ASCII name of a service, so it needs no folding beyond its case."""
    supplier_ids = select(Supplier.id).where(build_search_filter(fold_text(Supplier.name), term))
    return or_(
        Thread.supplier_id.in_(supplier_ids), build_search_filter(func.lower(Thread.subject), term)
    )


def fetch_thread_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    """Select the page's ids first, so that details are computed for those rows only."""
    page = fetch_page_with_cached_statement(build_thread_id_statement, actor, query)
    if not page["items"]:
        return page
    parameters = get_reader_parameters(actor) | {"thread_ids": page["items"]}
    threads = convert_rows(db.session.execute(SELECT_THREADS, parameters).all())
    return {**page, "items": [describe_thread(thread) for thread in threads]}


def build_readable_message_filter(actor: Actor) -> ColumnElement[bool]:
    """Match a `Thread` with a message that `actor` may read. The count selects a partial index."""
    messages = select(Message.id).where(
        Message.thread_id == Thread.id, build_audience_filter(actor)
    )
    return and_(Thread.message_count > 0, messages.exists())


def build_thread_id_statement(actor: Actor, query: Mapping[str, Any]) -> PageStatement:
    statement = select(Thread.id).where(build_thread_filter(actor))
    sort_key: SortKey = [Thread.last_activity_at, Thread.id]
    for name in ("property_id", "context_type"):
        if name in query:
            statement = statement.where(getattr(Thread, name) == query[name])
    if "has_messages" in query:
        has_messages = build_readable_message_filter(actor)
        statement = statement.where(has_messages if query["has_messages"] else ~has_messages)
    if query.get("search"):
        statement = statement.where(build_thread_search_filter(query["search"]))
    unread_ids = select(UnreadCounter.thread_id).filter_by(membership_id=actor.membership_id)
    if query.get("is_unread"):
        # These are sorted first, so that visibility is checked only until the page is full.
        unread_threads = (
            select(*sort_key)
            .where(Thread.id == any_(func.array(unread_ids.scalar_subquery())))
            .order_by(*(column.desc() for column in sort_key))
            .subquery()
        )
        statement = statement.join(unread_threads, unread_threads.c.id == Thread.id)
        sort_key = list(unread_threads.c)
    elif "is_unread" in query:
        statement = statement.where(Thread.id.not_in(unread_ids))
    return PageStatement(statement, sort_key, has_cursor="cursor" in query, is_descending=True)


def get_thread_detail(actor: Actor, thread: Thread) -> dict[str, Any]:
    parameters = get_reader_parameters(actor) | {"thread_id": thread.id}
    row = db.session.execute(SELECT_THREAD, parameters).one()
    return describe_thread(row._asdict()) | {"members": find_members(row)}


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
