"""The dashboard's figures, in one statement."""

from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import Select, func, select

from fanlight.agreements.task_queries import select_agreements_awaiting_signature
from fanlight.compliance.certificate_queries import build_noncompliant_filter
from fanlight.core.access import Actor, Role
from fanlight.core.actor_parameters import (
    build_placeholder_actor,
    get_actor_parameters,
    get_statement_role,
)
from fanlight.core.clock import get_today
from fanlight.core.database import count_rows, db
from fanlight.dashboard.task_queries import fetch_task_page
from fanlight.maintenance.queries import select_open_repairs
from fanlight.marketplace.order_queries import select_orders_awaiting_reply
from fanlight.properties.models import Property, PropertyStatus
from fanlight.properties.permissions import build_property_filter
from fanlight.tenancies.models import RentPeriod, Tenancy, TenancyStatus
from fanlight.tenancies.rules import calculate_annual_rent

DASHBOARD_TASK_COUNT = 5


def get_dashboard(actor: Actor) -> dict[str, Any]:
    statement = select_figures(get_statement_role(actor), get_today())
    figures = db.session.execute(statement, get_actor_parameters(actor)).one()._asdict()
    annual_rent_pence = sum(
        calculate_annual_rent(figures.pop(f"{period}_rent_pence"), period) for period in RentPeriod
    )
    noncompliant_count = figures.pop("noncompliant_property_count")
    task_page = fetch_task_page(actor, {"limit": DASHBOARD_TASK_COUNT})
    return figures | {
        "compliant_property_count": figures["property_count"] - noncompliant_count,
        "monthly_rent_roll_pence": annual_rent_pence // 12,
        "tasks": task_page["items"],
        "has_more_tasks": task_page["next_cursor"] is not None,
    }


@lru_cache(maxsize=8)
def select_figures(role: Role | None, today: date) -> Select[Any]:
    actor = build_placeholder_actor(role)
    properties = select(Property.id).where(build_property_filter(actor))
    active_properties = properties.where(Property.status == PropertyStatus.ACTIVE)
    counted_statements = {
        "property_count": active_properties,
        "draft_property_count": properties.where(Property.status == PropertyStatus.DRAFT),
        # The expiry indexes find these few, where counting the compliant would read every row.
        "noncompliant_property_count": active_properties.where(build_noncompliant_filter(today)),
        "open_maintenance_count": select_open_repairs(actor),
        "orders_awaiting_reply_count": select_orders_awaiting_reply(actor),
        "agreements_awaiting_signature_count": select_agreements_awaiting_signature(actor),
    }
    counts = [count_rows(statement).label(name) for name, statement in counted_statements.items()]
    tenancy_figures = select_tenancy_figures(actor).subquery()
    return select(tenancy_figures, *counts).execution_options(is_inlined=True)


def select_tenancy_figures(actor: Actor) -> Select[Any]:
    rent_totals = [
        func.coalesce(func.sum(Tenancy.rent_pence).filter(Tenancy.rent_period == period), 0).label(
            f"{period}_rent_pence"
        )
        for period in RentPeriod
    ]
    return (
        select(func.count().label("active_tenancy_count"), *rent_totals)
        .join_from(Tenancy, Property)
        .where(build_property_filter(actor), Tenancy.status == TenancyStatus.ACTIVE)
    )
