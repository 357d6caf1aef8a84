"""Merges the task queries of every feature into one list, most urgent first."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from fanlight.core.access import Actor
from fanlight.core.clock import get_today
from fanlight.core.pagination import Page, fetch_page, merge_statements
from fanlight.core.task_list import TASK_QUERIES
from fanlight.properties.models import Property

SORT_COLUMN_NAMES = ("priority", "due_date", "ref_id", "kind")


def fetch_task_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    if not actor.is_manager:
        return {"items": [], "next_cursor": None}
    today = get_today()
    statements = [item for task_query in TASK_QUERIES for item in task_query(actor, today)]
    if "property_id" in query:
        statements = [
            item.where(item.selected_columns.property_id == query["property_id"])
            for item in statements
        ]
    tasks = merge_statements(statements, query, SORT_COLUMN_NAMES)
    property_address = select(Property.address1).where(Property.id == tasks.c.property_id)
    statement = select(tasks, property_address.scalar_subquery().label("property_address"))
    sort_key = [tasks.c[name] for name in SORT_COLUMN_NAMES]
    return fetch_page(statement, query, sort_key, is_descending=False)
