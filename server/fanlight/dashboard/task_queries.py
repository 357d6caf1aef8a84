"""Merges the task queries of every feature into one list, most urgent first."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from functools import lru_cache
from operator import attrgetter
from typing import Any

from sqlalchemy import Integer, Row, Select, bindparam, select

from fanlight.core.access import Actor, Role
from fanlight.core.actor_parameters import build_placeholder_actor, get_actor_parameters
from fanlight.core.clock import get_today
from fanlight.core.pagination import Page, PageStatement, build_cursor_value, merge_statements
from fanlight.core.task_list import TASK_QUERIES, TaskPriority, get_task_priorities
from fanlight.properties.models import Property

SORT_COLUMN_NAMES = ("priority", "due_date", "ref_id", "kind")


def fetch_task_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    """Run at most one query per priority, and stop once more urgent tasks fill the page."""
    if not actor.is_manager:
        return {"items": [], "next_cursor": None}
    statements = build_task_statements(
        actor.role, get_today(), has_cursor="cursor" in query, has_property="property_id" in query
    )
    parameters = get_actor_parameters(actor) | {"task_property_id": query.get("property_id")}
    rows: list[Row[Any]] = []
    for priority, statement in statements.items():
        if sum(row.priority < priority for row in rows) > query["limit"]:
            break
        rows += statement.fetch_rows(query, parameters)
    rows.sort(key=attrgetter(*SORT_COLUMN_NAMES))
    return statement.build_page(rows, query["limit"])


@lru_cache(maxsize=16)
def build_task_statements(
    role: Role | None, today: date, *, has_cursor: bool, has_property: bool
) -> dict[TaskPriority, PageStatement]:
    """Group the task queries by the most urgent priority that each can return, in that order.

    The result is cached, because building the statements takes longer than executing them.
    """
    actor = build_placeholder_actor(role)
    statements = [item for task_query in TASK_QUERIES for item in task_query(actor, today)]
    if has_property:
        statements = [
            item.where(item.selected_columns.property_id == bindparam("task_property_id"))
            for item in statements
        ]
    if has_cursor:
        # The planner drops a statement whose priorities all precede the cursor.
        cursor_priority = build_cursor_value(0, Integer())
        statements = [
            item.where(cursor_priority <= max(get_task_priorities(item))) for item in statements
        ]
    groups: dict[TaskPriority, list[Select[Any]]] = defaultdict(list)
    for statement in statements:
        groups[min(get_task_priorities(statement))].append(statement)
    return {
        priority: merge_task_statements(groups[priority], has_cursor=has_cursor)
        for priority in sorted(groups)
    }


def merge_task_statements(statements: Sequence[Select[Any]], *, has_cursor: bool) -> PageStatement:
    tasks = merge_statements(statements, SORT_COLUMN_NAMES, has_cursor=has_cursor)
    property_address = select(Property.address1).where(Property.id == tasks.c.property_id)
    statement = select(tasks, property_address.scalar_subquery().label("property_address"))
    sort_key = [tasks.c[name] for name in SORT_COLUMN_NAMES]
    return PageStatement(statement, sort_key, has_cursor=has_cursor, is_descending=False)
