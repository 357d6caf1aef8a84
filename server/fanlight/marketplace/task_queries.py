from collections.abc import Sequence
from datetime import date
from functools import partial
from typing import Any

from sqlalchemy import Select, case, or_, select
from sqlalchemy.orm import aliased

from fanlight.core.access import Actor
from fanlight.core.task_list import TaskPriority, register_task_query, select_tasks
from fanlight.documents.models import Document
from fanlight.marketplace.models import LATEST_DATE, OPEN_STATUSES, OrderStatus, ServiceOrder
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.permissions import build_property_filter

LaterOrder = aliased(ServiceOrder)

IS_REORDERED = (
    select(LaterOrder.id)
    .where(
        LaterOrder.property_id == ServiceOrder.property_id,
        LaterOrder.service_type == ServiceOrder.service_type,
        LaterOrder.created_at > ServiceOrder.created_at,
    )
    .exists()
)
HAS_LATER_CERTIFICATE = (
    select(Document.id)
    .where(
        Document.property_id == ServiceOrder.property_id,
        Document.category == ServiceOrder.service_type,
        Document.created_at > ServiceOrder.completed_at,
    )
    .exists()
)
IS_PROPOSED = ServiceOrder.status == OrderStatus.DATE_PROPOSED
OPEN_ORDER_TASK_KIND = case(
    (IS_PROPOSED, "orderDateProposed"),
    (ServiceOrder.is_visit_missed, "orderVisitMissed"),
    (ServiceOrder.status == OrderStatus.REQUESTED, "orderUnanswered"),
    else_="orderReportOverdue",
)


@register_task_query
def select_order_tasks(actor: Actor, today: date) -> Sequence[Select[Any]]:
    """Select at most one task per order."""
    select_orders = partial(
        select_tasks,
        ref_id=ServiceOrder.id,
        property_id=ServiceOrder.property_id,
        due_date=LATEST_DATE,
    )
    statements = [
        select_orders(OPEN_ORDER_TASK_KIND, TaskPriority.DUE_SOON).where(
            ServiceOrder.status.in_(OPEN_STATUSES),
            or_(IS_PROPOSED, ServiceOrder.is_visit_missed, ServiceOrder.requested_date < today),
        ),
        select_orders("orderDeclined", TaskPriority.DUE_SOON).where(
            ServiceOrder.status == OrderStatus.DECLINED,
            ServiceOrder.requested_date >= today,
            ~IS_REORDERED,
        ),
        select_orders("orderCheckFailed", TaskPriority.OVERDUE).where(
            ServiceOrder.has_failed, ~HAS_LATER_CERTIFICATE
        ),
    ]
    is_managed = build_property_filter(actor) & (Property.status != PropertyStatus.ARCHIVED)
    return [statement.join(ServiceOrder.property).where(is_managed) for statement in statements]
