from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, select, union_all

from fanlight.accounts.models import Agency, Supplier, User
from fanlight.core.access import Actor
from fanlight.core.audit import get_timeline
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import get_column_values
from fanlight.core.search import build_search_filter, fold_text
from fanlight.marketplace.models import (
    AWAITING_REPLY_STATUSES,
    LATEST_DATE,
    OPEN_STATUSES,
    OrderStatus,
    ServiceOrder,
)
from fanlight.marketplace.permissions import IS_OCCUPYING_TENANCY, build_order_filter
from fanlight.marketplace.rules import get_allowed_actions
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.permissions import build_tenant_filter

SELECT_ORDER_SUMMARIES = (
    select(
        ServiceOrder.id,
        ServiceOrder.created_at,
        ServiceOrder.property_id,
        ServiceOrder.offering_id,
        ServiceOrder.supplier_id,
        ServiceOrder.ordered_by,
        ServiceOrder.service_type,
        ServiceOrder.price_pence,
        ServiceOrder.status,
        ServiceOrder.requested_date,
        ServiceOrder.proposed_date,
        ServiceOrder.notes,
        ServiceOrder.deliverable_file_ids,
        ServiceOrder.is_visit_missed,
        ServiceOrder.has_failed,
        Property.address1,
        Property.postcode,
        Supplier.name.label("supplier_name"),
    )
    .join(ServiceOrder.property)
    .join(ServiceOrder.supplier)
)
VISIT_SORT_KEY = (LATEST_DATE, ServiceOrder.id)


def select_orders_awaiting_reply(actor: Actor) -> Select[Any]:
    return select(ServiceOrder.id).where(
        ServiceOrder.status.in_(AWAITING_REPLY_STATUSES), build_order_filter(actor)
    )


def build_order_search_filter(search: str) -> ColumnElement[bool]:
    """Match the address or the supplier's name, each in its own table, which is far smaller."""
    order_ids = select(ServiceOrder.id).correlate(None)
    return ServiceOrder.id.in_(
        union_all(
            order_ids.join(Property).where(build_search_filter(Property.search_text, search)),
            order_ids.join(Supplier).where(build_search_filter(fold_text(Supplier.name), search)),
        )
    )


def list_orders(actor: Actor, query: Mapping[str, Any]) -> Page:
    statement = SELECT_ORDER_SUMMARIES.where(build_order_filter(actor))
    for name in ("property_id", "service_type"):
        if name in query:
            statement = statement.where(getattr(ServiceOrder, name) == query[name])
    if "status" in query:
        statement = statement.where(ServiceOrder.status.in_(query["status"]))
    if query.get("search"):
        statement = statement.where(build_order_search_filter(query["search"]))

    if set(query.get("status", OrderStatus)) <= set(OPEN_STATUSES):
        return fetch_page(statement, query, VISIT_SORT_KEY, is_descending=False)
    return fetch_page(statement, query, [ServiceOrder.created_at, ServiceOrder.id])


def list_visits(actor: Actor, query: Mapping[str, Any]) -> Page:
    own_tenancy = select(Tenancy.id).where(
        IS_OCCUPYING_TENANCY, build_tenant_filter(actor, Tenancy.id)
    )
    statement = SELECT_ORDER_SUMMARIES.where(
        ServiceOrder.status == OrderStatus.ACCEPTED,
        ServiceOrder.requested_date >= get_today(),
        ~ServiceOrder.is_visit_missed,
        own_tenancy.exists(),
    )
    return fetch_page(statement, query, VISIT_SORT_KEY, is_descending=False)


def get_order_detail(actor: Actor, order: ServiceOrder) -> dict[str, Any]:
    return build_order_detail(actor, order, get_timeline(order.id, actor))


def build_order_detail(
    actor: Actor, order: ServiceOrder, timeline: Sequence[Any]
) -> dict[str, Any]:
    """Return `order` as `actor` sees it. A supplier has the access contact only while booked."""
    home = order.property
    detail = {
        **get_column_values(order),
        "address": home.address,
        "address1": home.address1,
        "postcode": home.postcode,
        "property_type": home.type,
        "bedrooms": home.bedrooms,
        "supplier_name": order.supplier.name,
        "registration_number": order.supplier.registration_number,
        "customer_name": get_customer_name(actor, order),
        "timeline": timeline,
        "allowed_actions": get_allowed_actions(order, get_today(), is_manager=actor.is_manager),
    }
    if not actor.is_manager and order.status != OrderStatus.ACCEPTED:
        detail.update(access_contact_name=None, access_contact_phone=None)
    return detail


def get_customer_name(actor: Actor, order: ServiceOrder) -> str:
    if order.agency_id:
        return db.session.get_one(Agency, order.agency_id).name
    if order.ordered_by == actor.user_id:
        return actor.name
    return db.session.get_one(User, order.ordered_by).name
